import { cashDueOf, deadlineOf, type Range, remindersAfter, toIso } from '@baylet/rules'
import type { Clash } from '@baylet/types'
import { eq, getTableColumns, type SQL, sql } from 'drizzle-orm'
import type { Transaction } from '../database'
import { columnNames, givenRows, givenValues, lookup, type Placeholders, selectList, statement } from '../statement'
import { bookings, LIVE } from '../tables/bookings'
import { toPeriods } from '../tables/columns'

/** What is left out follows from the rest, and is worked out on writing. */
export type BookingRow = Omit<typeof bookings.$inferSelect, 'cashDue' | 'dueAt' | 'driverSearchName'>

const { driverSearchName: _name, ...columns } = getTableColumns(bookings)
const { cashDue: _cash, dueAt: _due, ...rowColumns } = columns
const { id: _id, driverId: _driverId, ...changeable } = columns

const nextDue = (booking: BookingRow): string | null => {
  const deadline = deadlineOf(booking)
  const [reminder] = remindersAfter(booking, Date.parse(booking.remindedUntil))
  const extensionLapse = booking.extensionExpiresAt ? Date.parse(booking.extensionExpiresAt) : Infinity
  return deadline && toIso(Math.min(deadline.time, reminder?.time ?? Infinity, extensionLapse))
}

const toJson = (rows: BookingRow[]): { json: string } => ({
  json: JSON.stringify(rows.map((row) => ({ cashDue: cashDueOf(row), dueAt: nextDue(row), ...row }))),
})

/** A live booking has one claim, which also covers its pending extension. Writing it fails on `no_overlap`. */
const CLAIM_SAVED = sql`
  insert into claims (booking_id, zone_id, spot_id, start_at, end_at, parked)
  select id, zone_id, spot_id, greatest(start_at, moved_at), greatest(end_at, extension_end_at), status = 'checked_in'
  from saved where status in ${LIVE}`

export const searchNameOf = (userId: SQL | string): SQL =>
  sql`(select search_name from users where users.id = ${userId})`

const insertGiven = statement<{ json: string }>(
  (arg) => sql`
    with saved as (
      insert into bookings (${columnNames(columns)}, driver_search_name)
      select ${givenValues(columns)}, ${searchNameOf(sql`"driverId"`)} from ${givenRows(columns, arg.json)} returning *
    ) ${CLAIM_SAVED}`,
)

const updateGiven = statement<{ json: string; ids: string[] }>(
  (arg) => sql`
    with saved as (
      update bookings set (${columnNames(changeable)}) = (${givenValues(changeable)})
      from ${givenRows(columns, arg.json)} where bookings.id = given.id and bookings.id = any(${arg.ids}) returning bookings.*
    ), released as (
      delete from claims where booking_id = any(array(select id from saved where status not in ${LIVE}))
    ) ${CLAIM_SAVED}
    on conflict (booking_id) do update
    set spot_id = excluded.spot_id, start_at = excluded.start_at, end_at = excluded.end_at, parked = excluded.parked
    where claims is distinct from excluded`,
)

export const insert = (tx: Transaction, rows: BookingRow[]): Promise<unknown> => insertGiven(tx, toJson(rows))

export const update = (tx: Transaction, rows: BookingRow[]): Promise<unknown> =>
  updateGiven(tx, { ...toJson(rows), ids: rows.map((row) => row.id) })

const locking = (where: SQL): SQL =>
  sql`select ${selectList(rowColumns)} from bookings where ${where} for no key update`

export const lock = lookup<{ id: string }, BookingRow>((arg) => locking(sql`id = ${arg.id}`))

export const lockLiveOnSpots = statement<{ spotIds: (string | null)[] }, BookingRow>((arg) =>
  locking(sql`spot_id = any(${arg.spotIds}) and status in ${LIVE}`),
)

export const listDueOnSpots = statement<{ spotIds: (string | null)[]; now: string }, { id: string }>(
  (arg) =>
    sql`select id from bookings where spot_id = any(${arg.spotIds}) and status in ${LIVE} and due_at <= ${arg.now}`,
)

/** The range and `is true` lead the planner to the few bookings that are due, and not through the zone's. */
export const listDueInZone = statement<{ zoneId: string | null; now: string }, { id: string }>(
  (arg) =>
    sql`select id from bookings where due_at between '-infinity' and ${arg.now} and (zone_id = ${arg.zoneId}) is true`,
)

export const lockDue = statement<{ ids: string[]; now: string }, BookingRow>((arg) =>
  locking(sql`id = any(${arg.ids}) and due_at <= ${arg.now}`),
)

/** Enough of a booking to find the locks that it needs. */
export type BookingKeys = Pick<
  BookingRow,
  'id' | 'spotId' | 'zoneId' | 'driverId' | 'hostId' | 'vehicleId' | 'seriesId' | 'startAt'
>

const { id, spotId, zoneId, driverId, hostId, vehicleId, seriesId, startAt } = bookings
const KEYS = sql`select ${selectList({ id, spotId, zoneId, driverId, hostId, vehicleId, seriesId, startAt })} from bookings`

export const readKeys = lookup<{ id: string }, BookingKeys>((arg) => sql`${KEYS} where id = ${arg.id}`)

export const listLiveOf = statement<{ driverId: string }, BookingKeys>(
  (arg) => sql`${KEYS} where driver_id = ${arg.driverId} and status in ${LIVE}`,
)

export type Due = Pick<BookingRow, 'id' | 'spotId'>

/** `holding` picks the bookings that await a wallet payment, or the others. */
export const listDue = statement<{ now: string; holding: boolean; limit: number }, Due>(
  (arg) => sql`
    select ${selectList({ id, spotId })} from bookings
    where due_at <= ${arg.now} and (status = 'pending_payment' or extension_end_at is not null) = ${arg.holding}
    order by due_at limit ${arg.limit}`,
)

export interface UnpaidScope {
  driverId: string
  now: string
  startAt: string
  endAt: string
}

export interface UnpaidTally {
  count: number
  /** Of those that touch the time asked about. */
  spans: { startAt: string; endAt: string }[] | null
}

/** Leaves out the holds that have run out, which on other spots may not have been settled yet. */
export const unpaidOf = (arg: Placeholders<UnpaidScope>): SQL => sql`
    select count(*), json_agg(json_build_object('startAt', start_at, 'endAt', end_at))
      filter (where start_at < ${arg.endAt} and end_at > ${arg.startAt}) as spans
    from bookings where driver_id = ${arg.driverId} and status in ${LIVE}
      and (payment_status = 'cash_due' or payment_status = 'pending' and due_at > ${arg.now})`

export const tallyUnpaid = statement<UnpaidScope, UnpaidTally>(unpaidOf)

type Place = { zoneId: string; spotId: string | null }

const listHoldingIn = statement<Place & { times: string }, Clash>(
  (arg) => sql`
    select booking_id as "bookingId", spot_label as "spotLabel", display_name as "driverName",
      claims.start_at as "startAt", claims.end_at as "endAt"
    from (select ${arg.times}::tstzmultirange as times) given,
      claims join bookings on bookings.id = booking_id join users on users.id = driver_id
    where claims.zone_id = ${arg.zoneId} and claims.spot_id = coalesce(${arg.spotId}, claims.spot_id)
      and claims.start_at < upper(times) and claims.end_at > lower(times)
      and tstzrange(claims.start_at, claims.end_at) && times and booking_id is not null
    order by claims.start_at`,
)

/** The bookings that hold a spot, or any spot of a zone, in any of these times. */
export const listHolding = (tx: Transaction, place: Place, ranges: Range[]): Promise<Clash[]> =>
  listHoldingIn(tx, { times: toPeriods(ranges), ...place })

export const removeAllOf = async (tx: Transaction, userId: string): Promise<string[]> =>
  (await tx.delete(bookings).where(eq(driverId, userId)).returning({ id })).map((row) => row.id)

/** Drivers keep the times and amounts of their stays, without the host or the place. */
export const forgetHost = async (tx: Transaction, userId: string): Promise<void> => {
  await tx
    .update(bookings)
    .set({
      hostId: null,
      zoneId: null,
      spotId: null,
      zoneName: null,
      address: null,
      spotLabel: null,
      movedFrom: null,
      cancelReason: null,
    })
    .where(eq(hostId, userId))
}
