import type { Booking, BookingDetail } from '@baylet/types'

/** Until its details have loaded, a booking is only what a list said of it. */
export type KnownBooking = Booking & Partial<BookingDetail>
