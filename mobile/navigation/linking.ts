import { LINK_PREFIX } from '@baylet/rules'
import type { LinkingOptions } from '@react-navigation/native'
import { Linking } from 'react-native'
import type { StackParams } from '@/types/navigation'

export const linking: LinkingOptions<StackParams> = {
  prefixes: [LINK_PREFIX],
  // Another app may open a zone or a booking, and nothing else. The other paths name screens in a browser's address bar.
  filter: (url) => /^\w+:\/\/\/?(zones|bookings)\/[\w-]+\/?$/.test(url),
  // The default gives up after 150 ms, which a cold start can miss.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Map: '', Zones: 'my-zones', Spots: 'my-spots', Profile: 'profile' } },
      Zone: 'zones/:id',
      Spot: 'spots/:id',
      SavedZones: 'saved',
      BookingForm: { path: 'spots/:spotId/book', parse: { quantity: Number } },
      Booking: 'bookings/:id',
      Scanner: 'bookings/:id/:action(checkIn|checkOut)',
      MyBookings: 'bookings',
      ZoneForm: 'zone-form/:id?',
      SpotForm: 'spot-form/:id?',
      SpotQr: 'spots/:id/qr',
      Blocks: 'zones/:zoneId/blocks',
      BlockForm: 'zones/:zoneId/blocks/new',
      HostBookings: 'host-bookings',
      Earnings: 'earnings',
      SignIn: { path: 'sign-in', parse: { expired: (value) => value === 'true' } },
      Vehicles: 'vehicles',
      Notifications: 'notifications',
    },
  },
}
