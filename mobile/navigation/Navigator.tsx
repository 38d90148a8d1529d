import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { type ReactNode, useMemo, useState } from 'react'
import Upkeep from '@/components/account/Upkeep'
import NewsBanner from '@/components/inbox/NewsBanner'
import OverlayHost from '@/components/overlay/OverlayHost'
import { useAuth } from '@/context/AuthContext'
import { usePalette } from '@/context/PaletteContext'
import NotificationsScreen from '@/screens/account/notifications'
import SignInScreen from '@/screens/account/sign-in'
import VehiclesScreen from '@/screens/account/vehicles'
import BookingScreen from '@/screens/booking/booking'
import BookingFormScreen from '@/screens/booking/booking-form'
import MyBookingsScreen from '@/screens/booking/my-bookings'
import ScannerScreen from '@/screens/booking/scanner'
import SavedZonesScreen from '@/screens/find/saved-zones'
import SpotScreen from '@/screens/find/spot'
import ZoneScreen from '@/screens/find/zone'
import BlockFormScreen from '@/screens/host/block-form'
import BlocksScreen from '@/screens/host/blocks'
import EarningsScreen from '@/screens/host/earnings'
import HostBookingsScreen from '@/screens/host/host-bookings'
import SpotFormScreen from '@/screens/host/spot-form'
import SpotQrScreen from '@/screens/host/spot-qr'
import ZoneFormScreen from '@/screens/host/zone-form'
import type { StackParams } from '@/types/navigation'
import { linking } from './linking'
import { navigationRef } from './navigationRef'
import Scene from './Scene'
import Tabs from './Tabs'

const Stack = createNativeStackNavigator<StackParams>()

const SCREENS = (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="Tabs" component={Tabs} />
    <Stack.Group screenLayout={({ children }) => <Scene place="stack">{children}</Scene>}>
      <Stack.Screen name="Zone" component={ZoneScreen} />
      <Stack.Screen name="Spot" component={SpotScreen} />
      <Stack.Screen name="SavedZones" component={SavedZonesScreen} />
      <Stack.Screen name="BookingForm" component={BookingFormScreen} />
      <Stack.Screen name="Booking" component={BookingScreen} />
      <Stack.Screen name="Scanner" component={ScannerScreen} />
      <Stack.Screen name="MyBookings" component={MyBookingsScreen} />
      <Stack.Screen name="ZoneForm" component={ZoneFormScreen} />
      <Stack.Screen name="SpotForm" component={SpotFormScreen} />
      <Stack.Screen name="SpotQr" component={SpotQrScreen} />
      <Stack.Screen name="Blocks" component={BlocksScreen} />
      <Stack.Screen name="BlockForm" component={BlockFormScreen} />
      <Stack.Screen name="HostBookings" component={HostBookingsScreen} />
      <Stack.Screen name="Earnings" component={EarningsScreen} />
      <Stack.Screen name="Vehicles" component={VehiclesScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      {/* It comes up like a modal without being a native one, behind which toasts would be drawn. */}
      <Stack.Screen name="SignIn" component={SignInScreen} options={{ animation: 'slide_from_bottom' }} />
    </Stack.Group>
  </Stack.Navigator>
)

const Navigator = ({ children }: { children: ReactNode }): ReactNode => {
  const { user } = useAuth()
  const { page } = usePalette()
  const [ready, setReady] = useState(false)
  const theme = useMemo(() => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }), [page])
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <OverlayHost>{SCREENS}</OverlayHost>
      {ready && user && <Upkeep key={user.id} />}
      {ready && <NewsBanner />}
      {children}
    </NavigationContainer>
  )
}

export default Navigator
