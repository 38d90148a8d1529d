import type { Booking, BookingDetail } from '@baylet/types'
import { t } from '@/lang/i18n'
import type { Wallet, WalletPayment } from '@/types/wallet'
import { call, Explained, isDefinite } from './apiClient'

/** Payments that the server has yet to rule on, by booking or extension. Paying again reports the same one, and charges nothing. */
const unsettled = new Map<string, Promise<WalletPayment>>()

/** Gives the booking as the server then has it, which alone says whether the payment counted. */
export const pay = async (
  wallet: Wallet,
  booking: Booking,
  extension?: { id: string; price: number },
): Promise<BookingDetail> => {
  const charge = (extension ?? booking).id
  const payment = unsettled.get(charge) ?? wallet.createPayment(booking.id, extension?.price ?? booking.totalPrice)
  unsettled.set(charge, payment)
  const { providerRef } = await payment.catch((error) => {
    unsettled.delete(charge)
    throw error
  })
  const result = await call('reportPayment', { id: booking.id, body: { providerRef } }).catch((error) => {
    if (isDefinite(error)) {
      unsettled.delete(charge)
    }
    throw error
  })
  if (result.walletDue > 0) {
    throw new Explained(t('pay.stillPending'))
  }
  unsettled.delete(charge)
  return result
}

/** `unknown`: the connection went before the server could say. */
export type SeriesOutcome = { booking: Booking; state: 'booked' | 'released' | 'unknown' }[]

/** Pays for each booking in turn. At the first that fails it stops, keeps those before it, and releases the rest. */
export const payEach = async (wallet: Wallet | undefined, bookings: Booking[]): Promise<SeriesOutcome> => {
  // A reply that is repeated can hold dates that have been cancelled since.
  const asGiven = (booking: Booking): 'booked' | 'released' => (booking.status === 'cancelled' ? 'released' : 'booked')
  for (const [index, booking] of bookings.entries()) {
    if (booking.status !== 'pending_payment') {
      continue
    }
    // After a lost reply the booking itself says whether the payment counted.
    const reread = (): Promise<BookingDetail | null> => call('readBooking', { id: booking.id }).catch(() => null)
    const result = wallet ? await pay(wallet, booking).catch(reread) : booking
    if (result?.status !== 'confirmed') {
      // If this gets no answer either, the unpaid holds lapse by themselves.
      const released = await call('cancelRest', { id: booking.id }).catch(() => null)
      const failed = released || result?.status === 'cancelled' ? 'released' : 'unknown'
      return bookings.map((each, at) => ({
        booking: each,
        state: at < index ? asGiven(each) : at === index ? failed : 'released',
      }))
    }
  }
  return bookings.map((booking) => ({ booking, state: asGiven(booking) }))
}
