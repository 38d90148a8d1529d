import { sql } from 'drizzle-orm'
import { boolean, check, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { bookings } from './bookings'
import { instant, periods } from './columns'
import { spots, zones } from './listings'

/** A spot, or with no spot a whole zone, for a time. */
const placeAndTime = {
  zoneId: uuid()
    .notNull()
    .references(() => zones.id, { onDelete: 'cascade' }),
  spotId: uuid().references(() => spots.id, { onDelete: 'cascade' }),
  startAt: instant().notNull(),
  endAt: instant().notNull(),
}

export const blocks = pgTable(
  'blocks',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...placeAndTime,
    weekdays: integer().array().notNull(),
    skippedDates: text().array().notNull(),
    timeZone: text().notNull(),
    /** How far a weekly block's claim has been written. Null for a block that happens once. */
    claimedUntil: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('blocks_by_zone').on(table.zoneId, table.startAt, table.id),
    index('blocks_by_spot').on(table.spotId),
    index('blocks_by_horizon').on(table.claimedUntil, table.endAt),
  ],
)

/** Why a spot is taken. The `no_overlap` constraint, which Drizzle cannot express, is in the migrations. */
export const claims = pgTable(
  'claims',
  {
    ...placeAndTime,
    bookingId: uuid().references(() => bookings.id),
    blockId: uuid().references(() => blocks.id, { onDelete: 'cascade' }),
    /** The car is checked in, so the spot is booked now even outside the claim's time. */
    parked: boolean().notNull().default(false),
    /** What a block holds between the claim's start and end. A booking holds all of it, and has none. */
    parts: periods(),
  },
  (table) => [
    check('one_reason', sql`(booking_id is null) <> (block_id is null)`),
    uniqueIndex('claims_by_booking').on(table.bookingId),
    index('claims_by_block')
      .on(table.blockId)
      .where(sql`block_id is not null`),
    index('claims_by_spot').on(table.spotId, table.zoneId, table.endAt),
    // An entry has room for 120 parts.
    index('claims_by_zone').on(table.zoneId, table.startAt, table.endAt, table.parked, table.spotId, table.parts),
  ],
)
