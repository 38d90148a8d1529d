import { addedStay, deadlineOf, extensionRefusal, type ReminderKind, remindersAfter, toIso } from '@baylet/rules'
import * as Booking from '../../models/booking/Booking'
import * as Surroundings from '../../models/booking/Surroundings'
import type { Transaction } from '../../models/database'
import type { Notice } from '../../models/inbox/Notification'
import * as Spot from '../../models/listing/Spot'
import { type Change, NO_EXTENSION, saveChanges, toBoth, transition } from './changes'

const advance = (before: Booking.BookingRow, around: Surroundings.Surroundings | undefined, now: number): Change => {
  const deadline = deadlineOf(before)
  const event = deadline && deadline.time <= now ? deadline.event : null

  const oneMore = addedStay(before, 1)
  const applies: Record<ReminderKind, () => unknown> = {
    start_reminder: () => true,
    end_reminder: () => true,
    previous_car_present: () => !event && around?.otherCarUntil,
    extension_offer: () => !event && around?.room && !extensionRefusal(around.room, before.unit, oneMore, now),
  }
  const reminders = remindersAfter(before, Date.parse(before.remindedUntil))
    .filter(({ kind, time }) => time <= now && applies[kind]())
    .map(({ kind }): Notice => ({ to: 'driver', kind }))

  if (event) {
    const notices = event === 'overstay' ? [...reminders, ...toBoth('completed_automatically')] : reminders
    return transition(before, event, now, event === 'lapse' ? { cancelCause: 'hold_lapsed' } : {}, notices)
  }
  const extensionLapsed = before.extensionExpiresAt !== null && Date.parse(before.extensionExpiresAt) <= now
  return {
    before,
    booking: { ...before, remindedUntil: toIso(now), ...(extensionLapsed && NO_EXTENSION) },
    notices: reminders,
  }
}

/** Applies the deadlines and writes the reminders of those bookings that are still due. Their spots must be locked. */
export const settle = async (tx: Transaction, bookings: { id: string }[], now: number): Promise<unknown> => {
  if (bookings.length > 0) {
    const ids = bookings.map((booking) => booking.id)
    const [due, rows] = await Promise.all([
      Booking.lockDue(tx, { ids, now: toIso(now) }),
      Surroundings.list(tx, { ids }),
    ])
    const around = new Map(rows.map((row) => [row.id, row]))
    return saveChanges(
      tx,
      due.map((booking) => advance(booking, around.get(booking.id), now)),
      now,
    )
  }
}

/**
 * Locks spots and does what is due on them; true if anything was. Every write starts here, so a deadline holds even if
 * no job has run.
 */
export const settleSpots = async (tx: Transaction, spotIds: (string | null)[], now: number): Promise<boolean> => {
  const [, due] = await Promise.all([
    Spot.lock(tx, { ids: spotIds }),
    Booking.listDueOnSpots(tx, { spotIds, now: toIso(now) }),
  ])
  await settle(tx, due, now)
  return due.length > 0
}

export const settleZone = async (tx: Transaction, zoneId: string | null, now: number): Promise<void> => {
  const [, due] = await Promise.all([
    Spot.lockInZone(tx, { zoneId }),
    Booking.listDueInZone(tx, { zoneId, now: toIso(now) }),
  ])
  await settle(tx, due, now)
}

/** The bookings that are still live once the spots have been settled. */
export const liveOnSpots = async (
  tx: Transaction,
  spotIds: (string | null)[],
  now: number,
): Promise<Booking.BookingRow[]> => {
  await settleSpots(tx, spotIds, now)
  return Booking.lockLiveOnSpots(tx, { spotIds })
}
