import type { BookingTab, PaymentMethod } from '@baylet/types'
import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack'
import type { Stay } from './stay'

export type TabParams = {
  Map: undefined
  Zones: undefined
  Spots: { zoneId?: string } | undefined
  Profile: undefined
}

/** Empty for a whole zone. */
export type BlockedSpot = { spotId?: string; spotLabel?: string }

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined
  Zone: { id: string }
  Spot: { id: string }
  SavedZones: undefined
  BookingForm: { spotId: string; vehicleId?: string; paymentMethod?: PaymentMethod } & Partial<Stay>
  Booking: { id: string; open?: 'payment' | 'extension' }
  Scanner: { id: string; action: 'checkIn' | 'checkOut' }
  MyBookings: { tab?: BookingTab } | undefined
  ZoneForm: { id?: string }
  SpotForm: { id?: string; zoneId?: string }
  SpotQr: { id: string }
  Blocks: { zoneId: string } & BlockedSpot
  BlockForm: { zoneId: string } & BlockedSpot
  HostBookings: undefined
  Earnings: undefined
  SignIn: { expired?: boolean } | undefined
  Vehicles: undefined
  Notifications: undefined
}

export type Navigation = NativeStackNavigationProp<StackParams>

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>
