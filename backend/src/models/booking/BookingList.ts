import { memoize, searchText } from '@baylet/rules'
import {
  type Booking,
  bookingSchema,
  type BookingTab,
  type HostFilter,
  normalizePlate,
  type Query,
} from '@baylet/types'
import { getTableColumns, type Placeholder, type SQL, sql } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'
import type { Db } from '../database'
import { encodePage, LOWEST_ID, readCursor, timeCursor, toPage } from '../paging'
import { encodedStatement, selectList, statement } from '../statement'
import { users } from '../tables/accounts'
import { bookings, LIVE } from '../tables/bookings'

const available = { ...getTableColumns(bookings), driverName: users.displayName }

/** The contract's fields and no others. `users` is the driver. */
export const bookingFields: Record<string, PgColumn> = Object.fromEntries(
  bookingSchema.keyof().options.map((key) => [key, available[key]]),
)

const WITH_DRIVER = sql`bookings join users on users.id = driver_id`

export const SELECT = sql`select ${selectList(bookingFields)} from ${WITH_DRIVER}`

type View = BookingTab | HostFilter | 'all'

/** `is true` hides the rest from the planner, which then reads the small index of live bookings in order. */
const liveAnd = (rest: SQL): SQL => sql`status in ${LIVE} and (${rest}) is true`

const VIEWS: Record<View, (now: Placeholder) => SQL> = {
  all: () => sql`true`,
  upcoming: (now) => liveAnd(sql`status = 'pending_payment' or status = 'confirmed' and start_at > ${now}`),
  active: (now) => liveAnd(sql`status = 'checked_in' or status = 'confirmed' and start_at <= ${now}`),
  past: () => sql`status not in ${LIVE}`,
  arriving: (now) => liveAnd(sql`status = 'confirmed' and start_at < ${now}::timestamptz + interval '24 hours'`),
  parked: () => liveAnd(sql`status = 'checked_in'`),
  overdue: (now) => liveAnd(sql`status = 'checked_in' and end_at <= ${now}`),
  cash_due: () => sql`cash_due > 0`,
}

/** These run into the past without end, so they start at the latest; the others start at the soonest. */
const LATEST_FIRST: View[] = ['all', 'past', 'cash_due']

const isLatestFirst = (...views: View[]): boolean => views.every((view) => LATEST_FIRST.includes(view))

interface ListArgs {
  userId: string
  now: string
  startAt: string
  id: string
  limit: number
  zoneId?: string
  plate: string | null
  name: string
}

const listing = memoize(
  (side: 'driver' | 'host', tab: View, filter: View, zone: 'one' | 'any', search: 'text' | 'none') =>
    encodedStatement<ListArgs>(bookingFields, (arg) => {
      const inHistory = isLatestFirst(tab, filter)
      const [beyond, direction] = inHistory ? [sql`<`, sql`desc`] : [sql`>`, sql`asc`]
      const order = sql`order by start_at ${direction}, bookings.id ${direction}`
      const page = sql`
        where ${bookings[`${side}Id`]} = ${arg.userId} and ${VIEWS[tab](arg.now)} and ${VIEWS[filter](arg.now)}
          ${sql`and (zone_id = ${arg.zoneId}) is true`.if(zone === 'one')}
          ${sql`and (strpos(plate, ${arg.plate}) > 0 or strpos(driver_search_name, ${arg.name}) > 0)`.if(search === 'text')}
          and (start_at, bookings.id) ${beyond} (${arg.startAt}, ${arg.id})
        ${order} limit ${arg.limit} + 1`
      // Sifting history for ids alone stays within the host's index, and `is true` keeps the planner from the zone's.
      return inHistory && (zone === 'one' || search === 'text')
        ? sql`${WITH_DRIVER} where bookings.id = any(array(select id from bookings ${page})) ${order}`
        : sql`${WITH_DRIVER} ${page}`
    }),
)

/** A page of bookings, as JSON. */
export const list = async (
  db: Db,
  side: 'driver' | 'host',
  userId: string,
  { tab, filter, zoneId, q = '', cursor, limit }: Query<'listHostBookings'>,
  now: string,
): Promise<string> => {
  const views = [tab ?? 'all', filter ?? 'all'] as const
  const [startAt, id] = readCursor(cursor, timeCursor, [isLatestFirst(...views) ? 'infinity' : '-infinity', LOWEST_ID])
  const run = listing(side, ...views, zoneId ? 'one' : 'any', q ? 'text' : 'none')
  const rows = await run(db, {
    userId,
    now,
    startAt,
    id,
    limit,
    zoneId,
    plate: normalizePlate(q) || null,
    name: searchText(q),
  })
  return encodePage(
    toPage(rows, limit, (row) => {
      const last: Booking = JSON.parse(row)
      return [last.startAt, last.id]
    }),
  )
}

export const listByIds = statement<{ ids: string[] }, Booking>(
  (arg) => sql`${SELECT} where bookings.id = any(${arg.ids}) order by start_at`,
)
