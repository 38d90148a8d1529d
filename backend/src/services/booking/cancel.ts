import { allows, driverMayCancel, isInRestOf } from '@baylet/rules'
import type { Handler } from '../../call'
import * as User from '../../models/account/User'
import * as Booking from '../../models/booking/Booking'
import * as BookingList from '../../models/booking/BookingList'
import type { Transaction } from '../../models/database'
import type { Notice } from '../../models/inbox/Notification'
import * as Zone from '../../models/listing/Zone'
import { onlyPage } from '../../models/paging'
import { transaction } from '../../models/transaction'
import { Refusal } from '../../refusal'
import { changeBooking, findOwnBooking, lockOwnBooking } from './access'
import { byDriver, type Change, saveChanges, transition } from './changes'
import { liveOnSpots } from './settle'

const TELL_DRIVER: Notice = { to: 'driver', kind: 'booking_cancelled' }

/** A host whose gate code the driver could already read is told so. */
export const withdrawalNotices = async (
  tx: Transaction,
  booking: Booking.BookingRow,
  now: number,
): Promise<Notice[]> => {
  const zone = allows(booking, 'read_access_notes', now) ? await Zone.read(tx, { id: booking.zoneId }) : undefined
  return byDriver([
    TELL_DRIVER,
    { to: 'host', kind: zone?.accessNotes ? 'cancelled_after_access' : 'booking_cancelled' },
  ])
}

const withdraw = async (tx: Transaction, booking: Booking.BookingRow, now: number): Promise<Change> =>
  allows(booking, 'release', now)
    ? transition(booking, 'release', now, { cancelCause: 'driver' })
    : transition(booking, 'cancel', now, { cancelCause: 'driver' }, await withdrawalNotices(tx, booking, now))

export const cancel: Handler<'cancel'> = (call) =>
  changeBooking(call, async (tx) => withdraw(tx, await lockOwnBooking(tx, call, 'driver'), call.now))

/** Cancels what can still be cancelled of the series, from this booking on. */
export const cancelRest: Handler<'cancelRest'> = (call) =>
  transaction(call.db, async (tx) => {
    const { now, userId } = call
    await User.lock(tx, { id: userId })
    const first = await findOwnBooking(tx, call, 'driver')
    const inRest = (booking: Booking.BookingKeys): boolean => isInRestOf(first, booking)

    const spotIds = (await Booking.listLiveOf(tx, { driverId: userId })).filter(inRest).map((booking) => booking.spotId)
    const rest = (await liveOnSpots(tx, spotIds, now)).filter(
      (booking) => inRest(booking) && driverMayCancel(booking, now),
    )
    await saveChanges(tx, await Promise.all(rest.map((booking) => withdraw(tx, booking, now))), now)
    return onlyPage(await BookingList.listByIds(tx, { ids: rest.map((booking) => booking.id) }))
  })

export const cancelAsHost: Handler<'cancelAsHost'> = (call) =>
  changeBooking(call, async (tx) => {
    const booking = await lockOwnBooking(tx, call, 'host')
    return transition(booking, 'host_cancel', call.now, { cancelCause: 'host', cancelReason: call.body.reason }, [
      TELL_DRIVER,
    ])
  })

/** Before a zone, spot or vehicle is deleted: a firm booking refuses, and unpaid holds are cancelled. */
export const clearForRemoval = async (
  tx: Transaction,
  live: Booking.BookingRow[],
  removed: 'zone' | 'spot' | 'vehicle',
  now: number,
): Promise<void> => {
  const firm = live.filter((booking) => booking.status !== 'pending_payment')
  if (firm.length > 0) {
    throw new Refusal(`${removed}_has_bookings`, { values: { bookings: firm.length } })
  }
  const notices = removed === 'vehicle' ? byDriver([TELL_DRIVER]) : [TELL_DRIVER]
  await saveChanges(
    tx,
    live.map((hold) => transition(hold, 'release', now, { cancelCause: 'removed' }, notices)),
    now,
  )
}
