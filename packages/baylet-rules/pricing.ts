import type { Booking, Spot, Unit } from '@baylet/types'
import { DAY, HOUR, type Range, rangeOf } from './time/ranges'

export type Rates = Pick<Spot, 'pricePerHour' | 'pricePerDay'>

/** A day is 24 hours, also across a clock change. */
const UNIT_LENGTH: Record<Unit, number> = { hour: HOUR, day: DAY }

export const rateOf = (rates: Rates, unit: Unit): number => (unit === 'hour' ? rates.pricePerHour : rates.pricePerDay)

export const priceOf = (rates: Rates, unit: Unit, quantity: number): number => rateOf(rates, unit) * quantity

export const stayOf = (start: number, unit: Unit, quantity: number): Range => ({
  start,
  end: start + quantity * UNIT_LENGTH[unit],
})

/** The time that an extension would add. */
export const addedStay = ({ endAt, unit }: Pick<Booking, 'endAt' | 'unit'>, quantity: number): Range =>
  stayOf(Date.parse(endAt), unit, quantity)

/** The units that it takes to cover a range. */
export const quantityOf = ({ start, end }: Range, unit: Unit): number => Math.ceil((end - start) / UNIT_LENGTH[unit])

/** What booking one day would save over that many hours; 0 if nothing. */
export const daySaving = (rates: Rates, hours: number): number =>
  Math.max(0, priceOf(rates, 'hour', hours) - rates.pricePerDay)

/** What the wallet is to pay now: for the booking, or for its pending extension. */
export const walletDueOf = (
  booking: Pick<Booking, 'status' | 'totalPrice' | 'rate' | 'unit' | 'endAt'> & { extensionEndAt: string | null },
): number => {
  if (booking.extensionEndAt) {
    return booking.rate * quantityOf(rangeOf({ startAt: booking.endAt, endAt: booking.extensionEndAt }), booking.unit)
  }
  return booking.status === 'pending_payment' ? booking.totalPrice : 0
}
