import type { KnownBooking } from '@/types/booking'
import * as format from './format'
import { t } from './i18n'

/** What the total is made of, and what has become of the money since. For the screen and the receipt alike. */
export const chargesOf = (
  booking: KnownBooking,
  forHost = false,
): Record<'items' | 'afterwards', [label: string, amount: string][]> => {
  const {
    unit,
    rate,
    currency,
    extensions = [],
    refundedAmount = 0,
    refundPending = 0,
    cashReceived,
    cashDue,
  } = booking
  const line = (label: string, amount: number): [string, string] => [label, format.money(amount, currency)]

  const added = extensions.filter(({ paymentStatus }) => paymentStatus !== 'pending' && paymentStatus !== 'failed')
  const booked = added.reduce((rest, { addedQuantity }) => rest - addedQuantity, booking.quantity)
  const owed = forHost ? 'payment.youOwe' : 'payment.hostOwes'
  const since = [
    [booking.status === 'cancelled' ? owed : 'payment.paidInCash', cashReceived],
    ['payment.stillDue', cashReceived > 0 ? cashDue : 0],
    ['payment.toRefund', refundPending],
    ['payment.returned', refundedAmount],
  ] as const

  return {
    items: [
      line(`${format.length(unit, booked)} × ${format.money(rate, currency)}`, booked * rate),
      ...added.map(({ addedQuantity, price }) =>
        line(t('extend.line', { length: format.length(unit, addedQuantity) }), price),
      ),
    ],
    afterwards: since.filter(([, amount]) => amount > 0).map(([key, amount]) => line(t(key), amount)),
  }
}
