import { allows } from '@baylet/rules'
import * as Booking from '../../models/booking/Booking'
import type { Database } from '../../models/database'
import * as Payment from '../../models/money/Payment'
import { transaction } from '../../models/transaction'
import { lockBooking } from '../booking/access'
import { saveChanges, toBoth, transition } from '../booking/changes'

/**
 * The operator's refund. It also cancels a booking that has not been checked in. Gives what the provider has yet
 * to pay back, or undefined if there is no such booking.
 */
export const refundBooking = (
  db: Database,
  id: string,
  now: number,
): Promise<{ booking: Booking.BookingRow; amount: number } | undefined> =>
  transaction(db, async (tx) => {
    const keys = await Booking.readKeys(tx, { id })
    const before = keys && (await lockBooking(tx, keys, now))
    if (!before) {
      return undefined
    }
    await Payment.queueRefunds(tx, { ids: [], bookingIds: [id] })
    const changes = allows(before, 'host_cancel', now)
      ? [transition(before, 'host_cancel', now, { cancelCause: 'operator' }, toBoth('booking_cancelled'))]
      : []
    await saveChanges(tx, changes, now)
    const [{ amount }] = await Payment.sumRefundsDue(tx, { bookingId: id })
    return { booking: changes[0]?.booking ?? before, amount }
  })
