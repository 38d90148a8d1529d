import { allows, cashDueOf, opensAt, toIso, walletDueOf } from '@baylet/rules'
import type { BookingDetail } from '@baylet/types'
import { getTableColumns, type SQL, sql } from 'drizzle-orm'
import { found } from '../../refusal'
import type { Db } from '../database'
import { listed } from '../listing/Spot'
import { selectList, wideLookup } from '../statement'
import { users, vehicles } from '../tables/accounts'
import { bookings, extensions } from '../tables/bookings'
import { zones } from '../tables/listings'
import type { BookingRow } from './Booking'
import { bookingFields } from './BookingList'
import { otherCarUntil } from './Surroundings'

type Stored = Omit<BookingDetail, 'accessNotes' | 'hasAccessNotes' | 'walletDue' | 'previousCarPresent'> & {
  accessNotes: string | null
  extensionEndAt: string | null
  otherCarUntil: string | null
}

const paymentsThatAre = (status: 'refunded' | 'refund_due'): SQL =>
  sql`(select coalesce(sum(amount), 0)::bigint from payments where booking_id = bookings.id and payments.status = ${status})`

/** What a booking shows of its place, its people and its car. */
export const settingFields = {
  driverName: users.displayName,
  lat: zones.lat,
  lng: zones.lng,
  hostName: sql`(select display_name from users where id = host_id)`,
  vehicleMake: vehicles.make,
  vehicleColour: vehicles.colour,
  noSignal: sql`no_signal is true`,
  spotListed: sql`${listed} is true`,
  accessNotes: zones.accessNotes,
  otherCarUntil,
}

export type Setting = Pick<Stored, keyof typeof settingFields>

const storedFields = {
  ...bookingFields,
  ...settingFields,
  extensions: sql`(
    select coalesce(json_agg(added order by "createdAt"), '[]')
    from (select ${selectList(getTableColumns(extensions))} from extensions where booking_id = bookings.id) added)`,
  extensionEndAt: bookings.extensionEndAt,
  holdExpiresAt: bookings.extensionExpiresAt,
  refundedAmount: paymentsThatAre('refunded'),
  refundPending: paymentsThatAre('refund_due'),
  cancelCause: bookings.cancelCause,
  cancelReason: bookings.cancelReason,
  takenOutcome: bookings.takenOutcome,
}

const readStored = wideLookup<{ id: string; userId: string }, Stored>(
  storedFields,
  (arg) => sql`
    bookings
    join users on users.id = driver_id
    left join zones on zones.id = bookings.zone_id
    left join spots on spots.id = spot_id
    left join vehicles on vehicles.id = vehicle_id
    where bookings.id = ${arg.id} and ${arg.userId}::uuid in (driver_id, host_id)`,
)

/** The booking as its driver or its host may see it. */
const shownTo = (userId: string, stored: Stored, now: number): BookingDetail => {
  const { accessNotes, extensionEndAt: _held, otherCarUntil: otherCar, ...booking } = stored
  const readsNotes = booking.driverId === userId && allows(booking, 'read_access_notes', now)
  return Object.assign(booking, {
    accessNotes: (readsNotes && accessNotes) || undefined,
    extensions: booking.extensions.map((added) => ({ ...added, createdAt: toIso(Date.parse(added.createdAt)) })),
    hasAccessNotes: accessNotes !== null,
    walletDue: walletDueOf(stored),
    holdExpiresAt: booking.status === 'pending_payment' ? toIso(opensAt(booking, 'lapse')) : booking.holdExpiresAt,
    previousCarPresent: otherCar !== null && allows(booking, 'check_in', now),
  })
}

export const readFor = async (db: Db, id: string, userId: string, now: number): Promise<BookingDetail> =>
  shownTo(userId, found(await readStored(db, { id, userId })), now)

const NO_HISTORY = { extensions: [], holdExpiresAt: null, refundedAmount: 0, refundPending: 0 }
const KEYS = Object.keys(storedFields) as (keyof Stored)[]

/** What `readFor` would give the driver of a booking that has just been made. */
export const ofNew = (row: BookingRow, setting: Setting, now: number): BookingDetail => {
  const known: Stored = { cashDue: cashDueOf(row), ...NO_HISTORY, ...row, ...setting }
  return shownTo(row.driverId, Object.fromEntries(KEYS.map((key) => [key, known[key]])) as Stored, now)
}
