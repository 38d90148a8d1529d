import { allows, walletDueOf } from '@baylet/rules'
import type { Handler } from '../../call'
import { describeError } from '../../config/logger.config'
import * as Booking from '../../models/booking/Booking'
import * as Extension from '../../models/booking/Extension'
import type { Transaction } from '../../models/database'
import * as Payment from '../../models/money/Payment'
import * as PaymentWatch from '../../models/money/PaymentWatch'
import { transaction } from '../../models/transaction'
import type { ProviderPayment } from '../../payment/PaymentProvider'
import { found, Refusal } from '../../refusal'
import type { Runtime } from '../../runtime'
import { changeBooking, findOwnBooking, lockBooking } from '../booking/access'
import { byDriver, type Change, NO_EXTENSION, saveChanges, toBoth, transition } from '../booking/changes'
import { lengthenedTo } from '../booking/extend'

const rowOf = (
  bookingId: string,
  { providerRef, amount, currency }: ProviderPayment,
  status: 'paid' | 'failed',
): Payment.NewPayment => ({
  bookingId,
  providerRef,
  amount,
  currency,
  status,
  method: 'wallet',
})

const pays = (payment: ProviderPayment, booking: Booking.BookingRow, now: number): boolean =>
  (booking.extensionEndAt !== null || allows(booking, 'pay', now)) &&
  payment.amount === walletDueOf(booking) &&
  payment.currency === booking.currency

const accept = async (
  tx: Transaction,
  booking: Booking.BookingRow,
  payment: ProviderPayment,
  now: number,
): Promise<Change> => {
  const [extension] = await Extension.changeStatus(tx, { bookingIds: [booking.id], from: 'pending', to: 'paid' })
  found(await Payment.insert(tx, { ...rowOf(booking.id, payment, 'paid'), extensionId: extension?.id }, now, booking))
  return booking.extensionEndAt
    ? transition(booking, 'extend', now, lengthenedTo(booking, booking.extensionEndAt))
    : transition(booking, 'pay', now, { paymentStatus: 'paid' }, toBoth('booking_confirmed'))
}

/** Counts each paid reference once: one that fits the open hold pays it, and any other is refunded. */
const reconcile = async (
  tx: Transaction,
  bookingId: string,
  booking: Booking.BookingRow | undefined,
  payments: ProviderPayment[],
  now: number,
): Promise<{ change: Change | null; strays: ProviderPayment[] }> => {
  const paid = payments.filter((payment) => payment.status === 'paid')
  const known = await Payment.knownReferences(
    tx,
    paid.map((payment) => payment.providerRef),
  )
  const fresh = paid.filter((payment) => !known.includes(payment.providerRef))
  const fitting = booking && fresh.find((payment) => pays(payment, booking, now))

  const strays = fresh.filter((payment) => payment !== fitting)
  for (const stray of strays) {
    const row = await Payment.insert(tx, rowOf(bookingId, stray, 'paid'), now)
    await Payment.queueRefunds(tx, { ids: row ? [row.id] : [], bookingIds: [] })
  }
  // Another try that is still under way may yet go through, and nobody would report it.
  if (fitting && payments.some((payment) => payment.status === 'pending')) {
    await PaymentWatch.start(tx, [bookingId], now)
  }
  return { change: fitting ? await accept(tx, booking, fitting, now) : null, strays }
}

/** Null if the provider does not answer. */
const askProvider = async ({ wallet, logger }: Runtime, bookingId: string): Promise<ProviderPayment[] | null> => {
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
