import type { PaymentMethod, Unit } from '@baylet/types'

export interface Stay {
  /** Null is "Now", which is resolved at the moment of asking. */
  startAt: string | null
  unit: Unit
  quantity: number
}

export interface Repeat {
  /** 0 is Sunday. */
  weekdays: number[]
  /** The last date, in the zone's time. */
  until: string
}

/** What the Booking Form holds. */
export interface Order {
  stay: Stay
  repeat: Repeat | null
  /** Null until the driver picks one; their usual vehicle stands in. */
  vehicleId: string | null
  paymentMethod: PaymentMethod
}
