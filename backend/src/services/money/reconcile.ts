import { allows, walletDueOf } from '@baylet/rules'
import type * as Booking from '../../models/booking/Booking'
import * as Extension from '../../models/booking/Extension'
import type { Transaction } from '../../models/database'
import * as Payment from '../../models/money/Payment'
import * as PaymentWatch from '../../models/money/PaymentWatch'
import type { ProviderPayment } from '../../payment/PaymentProvider'
import { found } from '../../refusal'
import { type Change, toBoth, transition } from '../booking/changes'
import { lengthenedTo } from '../booking/extend'

export const rowOf = (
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

export const pays = (payment: ProviderPayment, booking: Booking.BookingRow, now: number): boolean =>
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
export const reconcile = async (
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
