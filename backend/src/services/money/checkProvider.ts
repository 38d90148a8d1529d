import { describeError } from '../../config/logger.config'
import * as Booking from '../../models/booking/Booking'
import * as PaymentWatch from '../../models/money/PaymentWatch'
import { transaction } from '../../models/transaction'
import type { ProviderPayment } from '../../payment/PaymentProvider'
import type { Runtime } from '../../runtime'
import { lockBooking } from '../booking/access'
import { saveChanges } from '../booking/changes'
import { reconcile } from './reconcile'

/** Null if the provider does not answer. */
export const askProvider = async (
  { wallet, logger }: Runtime,
  bookingId: string,
): Promise<ProviderPayment[] | null> => {
  try {
    return wallet ? await wallet.listPayments(bookingId) : null
  } catch (error) {
    logger.warn('The wallet did not list payments', { bookingId, error: describeError(error) })
    return null
  }
}

/** Picks up payments that were never reported. False if the provider does not answer. */
export const checkProvider = async (runtime: Runtime, bookingId: string): Promise<boolean> => {
  const payments = await askProvider(runtime, bookingId)
  if (payments?.some((payment) => payment.status === 'paid')) {
    await transaction(runtime.db, async (tx) => {
      const now = runtime.clock()
      const keys = await Booking.readKeys(tx, { id: bookingId })
      const booking = keys && (await lockBooking(tx, keys))
      // Once a deleted booking's watch has ended its references are forgotten, and money counted would look new.
      if (booking || (await PaymentWatch.lock(tx, bookingId))) {
        const { change } = await reconcile(tx, bookingId, booking, payments, now)
        if (change) {
          await saveChanges(tx, [change], now)
          // An app that died after paying may be paying again at this moment.
          await PaymentWatch.start(tx, [bookingId], now)
        }
      }
    })
  }
  return payments !== null
}
