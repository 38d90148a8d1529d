import type { RoomToExtend } from '@baylet/rules'
import type { Language, NotificationKind, Page, PageQuery } from '@baylet/types'
import { sql } from 'drizzle-orm'
import * as z from 'zod'
import type { BookingRow } from '../booking/Booking'
import { roomToExtend } from '../booking/Surroundings'
import type { Db, Transaction } from '../database'
import { readCursor, toPage } from '../paging'
import { columnNames, givenRows, givenValues, selectList, statement, wideStatement } from '../statement'
import { bookings } from '../tables/bookings'
import { notifications } from '../tables/notifications'

export interface Notice {
  to: 'driver' | 'host'
  kind: NotificationKind
  amount?: number
  read?: boolean
}

/** These also go out by e-mail. */
const MAILED: NotificationKind[] = [
  'booking_confirmed',
  'start_reminder',
  'end_reminder',
  'booking_cancelled',
  'cancelled_after_access',
]

const { serial, id, userId, bookingId, kind, endAt, amount, read, createdAt } = notifications
const written = { userId, bookingId, kind, endAt, amount, read, createdAt }

const insertGiven = statement<{ json: string }>(
  (arg) => sql`
    with added as (
      insert into notifications (${columnNames(written)}) select ${givenValues(written)} from ${givenRows(written, arg.json)}
      returning serial, user_id, kind
    )
    insert into outbox select serial from added
    where kind in ${MAILED} and (select email_confirmed and mail_enabled from users where id = user_id)`,
)

/** Writes the notifications and, in the same statement, which of them are to be mailed. */
export const insert = (
  tx: Transaction,
  news: { booking: BookingRow; notices: Notice[] }[],
  now: string,
): Promise<unknown> => {
  const rows = news
    .flatMap(({ booking, notices }) =>
      notices.map((notice) => ({
        userId: booking[`${notice.to}Id`],
        bookingId: booking.id,
        endAt: booking.endAt,
        read: false,
        createdAt: now,
        ...notice,
      })),
    )
    .filter((row) => row.userId)
  return rows.length > 0 ? insertGiven(tx, { json: JSON.stringify(rows) }) : Promise.resolve()
}

const { driverId, status, unit, rate, currency, startAt, plate, cancelCause, cancelReason } = bookings
const { timeZone, zoneName, spotLabel, movedFrom } = bookings
const place = { timeZone, zoneName, spotLabel, movedFrom }
const about = { driverId, status, unit, rate, currency, startAt, plate, cancelCause, cancelReason, ...place }

/** A notification with the facts that its text is made from. */
export type NotificationFacts = typeof notifications.$inferSelect &
  Pick<BookingRow, keyof typeof about> & {
    driverName: string
    /** Set for a reminder of an end that still stands. */
    room: RoomToExtend | null
  }

const facts = {
  ...{ serial, id, ...written, ...about },
  driverName: sql`(select display_name from users where id = driver_id)`,
  room: sql`case when kind in ('end_reminder', 'extension_offer') and ${endAt} = bookings.end_at then ${roomToExtend} end`,
}

const WITH_BOOKING = sql`notifications join bookings on bookings.id = booking_id`

const unreadCount = sql`(select count(*) from (
  select from notifications where user_id = ${sql.placeholder('userId')} and not read limit 100) unread)`

const listBefore = wideStatement<
  { userId: string; before: number; limit: number },
  NotificationFacts & { unreadCount: number }
>(
  { ...facts, unreadCount },
  (arg) => sql`
    ${WITH_BOOKING} where user_id = ${arg.userId} and serial < ${arg.before} order by serial desc limit ${arg.limit} + 1`,
)

const cursorSchema = z.tuple([z.int()])

export const list = async (
  db: Db,
  user: string,
  { cursor, limit }: PageQuery,
): Promise<Page<NotificationFacts> & { unreadCount: number }> => {
  const [before] = readCursor(cursor, cursorSchema, [Number.MAX_SAFE_INTEGER])
  const rows = await listBefore(db, { userId: user, before, limit })
  return { unreadCount: rows[0]?.unreadCount ?? 0, ...toPage(rows, limit, (row) => [row.serial]) }
}

export const countUnread = statement<{ userId: string }, { unreadCount: number }>(
  () => sql`select ${selectList({ unreadCount })}`,
)

export const markRead = statement<{ userId: string; ids: string[] | null }>(
  (arg) => sql`
    update notifications set read = true
    where user_id = ${arg.userId} and not read and (${arg.ids}::uuid[] is null or id = any(${arg.ids}))`,
)

/** Leaves out those that have gone, or whose reader no longer wants mail. */
export const listForMail = statement<
  { serials: number[] },
  NotificationFacts & { email: string; language: Language; address: string | null }
>(
  (arg) => sql`
    select ${selectList(facts)}, email, language, address from ${WITH_BOOKING} join users on users.id = user_id
    where serial = any(${arg.serials}) and email_confirmed and mail_enabled order by start_at`,
)
