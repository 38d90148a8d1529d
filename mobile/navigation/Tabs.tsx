import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactNode } from 'react'
import { enableScreens } from 'react-native-screens'
import ProfileScreen from '@/screens/account/profile'
import MapScreen from '@/screens/find/map'
import SpotsScreen from '@/screens/host/spots'
import ZonesScreen from '@/screens/host/zones'
import type { TabParams } from '@/types/navigation'
import Scene from './Scene'
import TabBar from './TabBar'

// On everywhere, so that a tab that is out of sight is out of the keyboard's reach too.
enableScreens()

const Tab = createBottomTabNavigator<TabParams>()

const Tabs = (): ReactNode => (
  <Tab.Navigator
    screenOptions={{ headerShown: false }}
    screenLayout={({ children }) => <Scene place="tab">{children}</Scene>}
    tabBar={(props) => <TabBar {...props} />}
  >
    <Tab.Screen name="Map" component={MapScreen} />
    <Tab.Screen name="Zones" component={ZonesScreen} />
    <Tab.Screen name="Spots" component={SpotsScreen} />
    <Tab.Screen name="Profile" component={ProfileScreen} />
  </Tab.Navigator>
)

export default Tabs
