import { toIso } from '@baylet/rules'
import * as Booking from '../../models/booking/Booking'
import * as Extension from '../../models/booking/Extension'
import * as Notification from '../../models/inbox/Notification'
import * as Payment from '../../models/money/Payment'
import { transaction } from '../../models/transaction'
import type { Runtime } from '../../runtime'

/** A payment shows as refunded only once the provider has accepted. Throws, to be tried again, until it has. */
export const refund = async ({ db, wallet, clock }: Runtime, paymentId: string): Promise<void> => {
  const payment = await Payment.readRefundDue(db, paymentId)
  if (!payment?.providerRef || !payment.bookingId) {
    return
  }
  if (!wallet) {
    throw new Error('A refund is due, and this instance has no wallet')
  }
  await wallet.refund(payment.providerRef)

  const { bookingId, extensionId, amount, localDate } = payment
  await transaction(db, async (tx) => {
    const booking = await Booking.lock(tx, { id: bookingId })
    if (!(await Payment.markRefunded(tx, paymentId))) {
      return
    }
    if (!booking) {
      return Payment.forgetDriver(tx, [bookingId])
    }
    await Extension.markRefunded(tx, { id: extensionId })
    const wasItsPayment = booking.paymentMethod === 'wallet' && (localDate !== null || booking.status === 'cancelled')
    if (wasItsPayment && !(await Payment.holdsMoneyFor(tx, bookingId))) {
      await Booking.update(tx, [{ ...booking, paymentStatus: 'refunded' }])
    }
    await Notification.insert(
      tx,
      [{ booking, notices: [{ to: 'driver', kind: 'payment_refunded', amount }] }],
      toIso(clock()),
    )
  })
}
