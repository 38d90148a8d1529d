import { allows, opensAt, toIso, walletDueOf } from '@baylet/rules'
import type { BookingDetail } from '@baylet/types'
import { getTableColumns, type SQL, sql } from 'drizzle-orm'
import { found } from '../../refusal'
import type { Db } from '../database'
import { listed } from '../listing/Spot'
import { selectList, wideLookup } from '../statement'
import { vehicles } from '../tables/accounts'
import { bookings, extensions } from '../tables/bookings'
import { zones } from '../tables/listings'
import { bookingFields } from './BookingList'
import { otherCarUntil } from './Surroundings'

type Stored = Omit<BookingDetail, 'accessNotes' | 'hasAccessNotes' | 'walletDue' | 'previousCarPresent'> & {
  accessNotes: string | null
  extensionEndAt: string | null
  otherCarUntil: string | null
}

const paymentsThatAre = (status: 'refunded' | 'refund_due'): SQL =>
  sql`(select coalesce(sum(amount), 0)::bigint from payments where booking_id = bookings.id and payments.status = ${status})`

const storedFields = {
  ...bookingFields,
  lat: zones.lat,
  lng: zones.lng,
  hostName: sql`(select display_name from users where id = host_id)`,
  vehicleMake: vehicles.make,
  vehicleColour: vehicles.colour,
  noSignal: sql`no_signal is true`,
  spotListed: sql`${listed} is true`,
  accessNotes: zones.accessNotes,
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
  otherCarUntil,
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
export const readFor = async (db: Db, id: string, userId: string, now: number): Promise<BookingDetail> => {
  const stored = found(await readStored(db, { id, userId }))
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
