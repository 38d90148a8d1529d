import type { NotificationKind } from '@baylet/types'
import { sql } from 'drizzle-orm'
import { bigint, boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { users } from './accounts'
import { bookings } from './bookings'
import { instant, money } from './columns'

export const notifications = pgTable(
  'notifications',
  {
    serial: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    id: uuid().notNull().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text().$type<NotificationKind>().notNull(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id, { onDelete: 'cascade' }),
    /** The booking's end when this was written. If it has moved since, a reminder of it no longer holds. */
    endAt: instant().notNull(),
    amount: money(),
    read: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('notifications_by_user').on(table.userId, table.serial),
    index('unread_notifications')
      .on(table.userId)
      .where(sql`not read`),
    index('notifications_by_booking').on(table.bookingId),
  ],
)

/** Notifications whose mail is yet to be queued. Queueing sends a NOTIFY, and transactions that do so commit one by one. */
export const outbox = pgTable('outbox', { serial: bigint({ mode: 'number' }).primaryKey() })
