import { allows, walletDueOf } from '@baylet/rules'
import type { Handler } from '../../call'
import * as Booking from '../../models/booking/Booking'
import * as Payment from '../../models/money/Payment'
import * as PaymentWatch from '../../models/money/PaymentWatch'
import { transaction } from '../../models/transaction'
import type { ProviderPayment } from '../../payment/PaymentProvider'
import { found, Refusal } from '../../refusal'
import { changeBooking, findOwnBooking, lockBooking } from '../booking/access'
import { byDriver, type Change, NO_EXTENSION, transition } from '../booking/changes'
import { askProvider } from './checkProvider'
import { pays, reconcile, rowOf } from './reconcile'

const fail = (booking: Booking.BookingRow, payment: ProviderPayment, now: number): Change | null => {
  if (allows(booking, 'fail_payment', now)) {
    return transition(booking, 'fail_payment', now, { cancelCause: 'payment_failed' })
  }
  // A failure that would not have paid for the pending extension is a late one, of something earlier.
  return pays(payment, booking, now) ? transition(booking, 'extend', now, NO_EXTENSION) : null
}

export const reportPayment: Handler<'reportPayment'> = async (call) => {
  const { now, body } = call
  const keys = await findOwnBooking(call.db, call, 'driver')
  if (!call.wallet) {
    throw new Refusal('wallet_unavailable')
  }
  const payments = await askProvider(call, keys.id)
  if (!payments) {
    await transaction(call.db, async (tx) => (await Booking.lock(tx, keys)) && PaymentWatch.start(tx, [keys.id], now))
    throw new Refusal('wallet_down')
  }
  const reported = payments.find((payment) => payment.providerRef === body.providerRef)
  if (!reported) {
    throw new Refusal('payment_unknown', { field: 'providerRef' })
  }

  let wrongAmount = false
  const result = await changeBooking(call, async (tx) => {
    const booking = found(await lockBooking(tx, keys, now))
    const reportedFirst = [reported, ...payments.filter((payment) => payment !== reported)]
    const { change, strays } = await reconcile(tx, booking.id, booking, reportedFirst, now)
    wrongAmount = !change && strays.includes(reported) && walletDueOf(booking) > 0
    const newlyFailed =
      reported.status === 'failed' && (await Payment.insert(tx, rowOf(booking.id, reported, 'failed'), now))
    if (change) {
      return { ...change, notices: byDriver(change.notices) }
    }
    return newlyFailed ? fail(booking, reported, now) : null
  })
  // Refused only now, so that the refund has been committed.
  if (wrongAmount) {
    throw new Refusal('payment_mismatch')
  }
  return result
}
