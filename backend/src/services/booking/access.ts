import type { BookingDetail as DetailReply } from '@baylet/types'
import type { SignedIn } from '../../call'
import * as Booking from '../../models/booking/Booking'
import * as BookingDetail from '../../models/booking/BookingDetail'
import type { Db, Transaction } from '../../models/database'
import * as Spot from '../../models/listing/Spot'
import { transaction } from '../../models/transaction'
import { found, Refusal } from '../../refusal'
import { type Change, saveChanges } from './changes'
import { settleSpots } from './settle'

export type BookingCall = SignedIn & { params: { id: string } }

type Side = 'driver' | 'host'

/** The other side is told no; anyone else, that there is no such booking. */
export const findOwnBooking = async (
  db: Db,
  { params, userId }: BookingCall,
  side: Side,
): Promise<Booking.BookingKeys> => {
  const keys = found(await Booking.readKeys(db, params))
  if (keys[`${side}Id`] !== userId) {
    throw new Refusal([keys.driverId, keys.hostId].includes(userId) ? 'forbidden' : 'not_found')
  }
  return keys
}

/** Locks the booking's spot and then the booking. With `now`, it settles the spot in between. */
export const lockBooking = async (
  tx: Transaction,
  { id, spotId }: Booking.BookingKeys,
  now?: number,
): Promise<Booking.BookingRow | undefined> => {
  await (now === undefined ? Spot.lock(tx, { ids: [spotId] }) : settleSpots(tx, [spotId], now))
  const booking = await Booking.lock(tx, { id })
  const movedMeanwhile = booking && booking.spotId !== spotId
  return movedMeanwhile ? lockBooking(tx, booking, now) : booking
}

export const lockOwnBooking = async (tx: Transaction, call: BookingCall, side: Side): Promise<Booking.BookingRow> =>
  found(await lockBooking(tx, await findOwnBooking(tx, call, side), call.now))

/** Saves the change that `decide` makes, if any, and gives the booking as it then is. */
export const changeBooking = (
  call: BookingCall,
  decide: (tx: Transaction) => Promise<Change | null>,
): Promise<DetailReply> =>
  transaction(call.db, async (tx, commit) => {
    const change = await decide(tx)
    await saveChanges(tx, change ? [change] : [], call.now)
    const [booking] = await Promise.all([BookingDetail.readFor(tx, call.params.id, call.userId, call.now), commit()])
    return booking
  })
