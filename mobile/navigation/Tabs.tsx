import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { enableScreens } from 'react-native-screens'
import Icon, { type IconName } from '@/components/ui/Icon'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import Touchable from '@/components/ui/Touchable'
import { COLUMN } from '@/config/theme.config'
import { usePalette } from '@/context/PaletteContext'
import { usePreferences } from '@/context/PreferencesContext'
import { t } from '@/lang/i18n'
import ProfileScreen from '@/screens/account/profile'
import MapScreen from '@/screens/find/map'
import SpotsScreen from '@/screens/host/spots'
import ZonesScreen from '@/screens/host/zones'
import type { TabParams } from '@/types/navigation'
import Scene from './Scene'

// On everywhere, so that a tab that is out of sight is out of the keyboard's reach too.
enableScreens()

const Tab = createBottomTabNavigator<TabParams>()

const ICONS: Record<keyof TabParams, IconName> = {
  Map: 'map',
  Zones: 'place',
  Spots: 'local-parking',
  Profile: 'person',
}

/** Grows with the phone's text size, which the stock bar does not. */
const TabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactNode => {
  const { card, border, tint } = usePalette()
  return (
    <View
      key={usePreferences().language}
      role="navigation"
      style={[styles.bar, { backgroundColor: card, borderColor: border, paddingBottom: insets.bottom }]}
    >
      <Row role="tablist" gap={0} style={styles.tabs}>
        {(state.routeNames as (keyof TabParams)[]).map((name, index) => {
          const current = index === state.index
          const ink = current ? 'accent' : 'muted'
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={current}
              style={styles.tab}
              onPress={() => navigation.navigate(name)}
            >
              <View style={[styles.icon, { backgroundColor: current ? tint : card }]}>
                <Icon name={ICONS[name]} ink={ink} />
              </View>
              <Text kind="label" ink={ink} numberOfLines={1} adjustsFontSizeToFit>
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          )
        })}
      </Row>
    </View>
  )
}

const Tabs = (): ReactNode => (
  <Tab.Navigator
    screenOptions={{ headerShown: false }}
    screenLayout={({ children }) => <Scene>{children}</Scene>}
    tabBar={(props) => <TabBar {...props} />}
  >
    <Tab.Screen name="Map" component={MapScreen} />
    <Tab.Screen name="Zones" component={ZonesScreen} />
    <Tab.Screen name="Spots" component={SpotsScreen} />
    <Tab.Screen name="Profile" component={ProfileScreen} />
  </Tab.Navigator>
)

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { ...COLUMN, padding: 0 },
  tab: { flex: 1, alignItems: 'center', gap: 1, paddingVertical: 6 },
  icon: { paddingHorizontal: 18, paddingVertical: 2, borderRadius: 14 },
})

export default Tabs
