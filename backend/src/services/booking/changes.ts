import { type BookingEvent, eventRefusal, isLive, LIFECYCLE, toIso } from '@baylet/rules'
import * as Booking from '../../models/booking/Booking'
import * as Extension from '../../models/booking/Extension'
import type { Transaction } from '../../models/database'
import * as Notification from '../../models/inbox/Notification'
import * as Payment from '../../models/money/Payment'
import * as PaymentWatch from '../../models/money/PaymentWatch'
import { Refusal } from '../../refusal'

export interface Change {
  before: Booking.BookingRow
  booking: Booking.BookingRow
  notices: Notification.Notice[]
}

export const NO_EXTENSION = { extensionEndAt: null, extensionExpiresAt: null }

export const toBoth = (kind: Notification.Notice['kind']): Notification.Notice[] => [
  { to: 'driver', kind },
  { to: 'host', kind },
]

/** What drivers do themselves is no news to them. */
export const byDriver = (notices: Notification.Notice[]): Notification.Notice[] =>
  notices.map((notice) => ({ read: notice.to === 'driver', ...notice }))

export const requireEvent = (booking: Booking.BookingRow, event: BookingEvent, now: number): void => {
  const refusal = eventRefusal(booking, event, now)
  if (refusal) {
    throw new Refusal(refusal)
  }
}

/** What an event of the lifecycle makes of a booking. Refuses if the lifecycle does not allow it. */
export const transition = (
  before: Booking.BookingRow,
  event: BookingEvent,
  now: number,
  values: Partial<Booking.BookingRow> = {},
  notices: Notification.Notice[] = [],
): Change => {
  requireEvent(before, event, now)
  const booking = { ...before, status: LIFECYCLE[event].to ?? before.status, ...values }
  if (!isLive(booking)) {
    Object.assign(booking, NO_EXTENSION, booking.paymentStatus === 'pending' && { paymentStatus: 'failed' })
  }
  return { before, booking, notices }
}

const endsHoldUnpaid = ({ before, booking }: Change): boolean =>
  before.status === 'pending_payment'
    ? booking.status === 'cancelled'
    : before.extensionEndAt !== null && booking.extensionEndAt === null && booking.endAt === before.endAt

const owesRefund = ({ booking }: Change): boolean => booking.status === 'cancelled' && booking.paymentStatus === 'paid'

/** Every event of the lifecycle is saved here, so that the claim, the money and the notifications always follow. */
export const saveChanges = async (tx: Transaction, changes: Change[], now: number): Promise<unknown> => {
  if (changes.length === 0) {
    return
  }
  const unpaid = changes.filter(endsHoldUnpaid).map(({ booking }) => booking.id)
  const refunded = changes.filter(owesRefund).map(({ booking }) => booking.id)
  // Returned and not awaited, here and around it, so that a batch's rows can be collected while it is being written.
  return Promise.all([
    Booking.update(
      tx,
      changes.map(({ booking }) => booking),
    ),
    Notification.insert(tx, changes, toIso(now)),
    unpaid.length > 0 && Extension.changeStatus(tx, { bookingIds: unpaid, from: 'pending', to: 'failed' }),
    unpaid.length > 0 && PaymentWatch.start(tx, unpaid, now),
    refunded.length > 0 && Payment.queueRefunds(tx, { ids: [], bookingIds: refunded }),
  ])
}
