import { LIVE_STATUSES } from '@baylet/rules'
import type { BookingStatus, CancelCause, PaymentMethod, PaymentStatus, TakenOutcome, Unit } from '@baylet/types'
import { sql } from 'drizzle-orm'
import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { users } from './accounts'
import { instant, money } from './columns'

/** Spelled out, so that the planner can match it to the partial indexes. */
export const LIVE = sql.raw(`(${LIVE_STATUSES.map((status) => `'${status}'`).join(', ')})`)

/** The bookings that can have a payment. */
export const WITH_PAYMENTS = sql`(payment_method = 'wallet' or cash_received > 0)`

/** A booking outlives its zone, spot and vehicle: it has its own copy of their facts, and no foreign key to them. */
export const bookings = pgTable(
  'bookings',
  {
    id: uuid().primaryKey(),
    spotId: uuid(),
    zoneId: uuid(),
    hostId: uuid(),
    driverId: uuid()
      .notNull()
      .references(() => users.id),
    vehicleId: uuid(),
    seriesId: uuid(),
    unit: text().$type<Unit>().notNull(),
    quantity: integer().notNull(),
    rate: integer().notNull(),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    totalPrice: money().notNull(),
    currency: text().notNull(),
    paymentMethod: text().$type<PaymentMethod>().notNull(),
    paymentStatus: text().$type<PaymentStatus>().notNull(),
    status: text().$type<BookingStatus>().notNull(),
    cashDue: money().notNull(),
    cashReceived: money().notNull(),
    checkedInAt: instant(),
    checkedOutAt: instant(),
    createdAt: instant().notNull(),
    timeZone: text().notNull(),
    zoneName: text(),
    address: text(),
    spotLabel: text(),
    plate: text().notNull(),
    /** The driver's `searchName`, copied so that a host's search reads one index and no other table. */
    driverSearchName: text().notNull(),
    cancelCause: text().$type<CancelCause>(),
    cancelReason: text(),
    takenOutcome: text().$type<TakenOutcome>(),
    movedAt: instant(),
    /** The label of the spot that was found taken. */
    movedFrom: text(),
    /** Where the end moves to once the pending extension is paid. */
    extensionEndAt: instant(),
    extensionExpiresAt: instant(),
    /** When the last wrong short codes were typed. */
    wrongCodes: jsonb().$type<number[]>(),
    /** Reminders up to this time have been written or skipped. */
    remindedUntil: instant().notNull(),
    /** The next deadline or reminder. */
    dueAt: instant(),
  },
  (table) => [
    index('bookings_by_driver').on(table.driverId, table.startAt, table.id),
    // The columns after the sort keys let search and earnings go through a big host's history without visiting its rows.
    index('bookings_by_host').on(
      table.hostId,
      table.startAt,
      table.id,
      table.zoneId,
      table.status,
      table.plate,
      table.driverSearchName,
    ),
    index('bookings_by_zone').on(table.zoneId, table.endAt, table.startAt, table.checkedOutAt, table.status),
    index('live_bookings_by_driver')
      .on(table.driverId, table.startAt, table.id)
      .where(sql`status in ${LIVE}`),
    index('live_bookings_by_host')
      .on(table.hostId, table.startAt, table.id)
      .where(sql`status in ${LIVE}`),
    index('live_bookings_by_spot')
      .on(table.spotId, table.dueAt)
      .where(sql`status in ${LIVE}`),
    index('bookings_with_cash_due')
      .on(table.hostId, table.startAt, table.id, table.zoneId, table.cashDue, table.timeZone, table.zoneName)
      .where(sql`cash_due > 0`),
    // Keeps together what the earnings export needs of a host's bookings, whose rows lie all over the table.
    index('bookings_with_payments').on(table.hostId, table.id, table.spotLabel, table.plate).where(WITH_PAYMENTS),
    index('bookings_by_due')
      .on(table.dueAt)
      .where(sql`due_at is not null`),
  ],
)

export const extensions = pgTable(
  'extensions',
  {
    id: uuid().primaryKey().defaultRandom(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id, { onDelete: 'cascade' }),
    addedQuantity: integer().notNull(),
    price: money().notNull(),
    paymentStatus: text().$type<PaymentStatus>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('extensions_by_booking').on(table.bookingId)],
)

export const requestKeys = pgTable(
  'request_keys',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** A hash of the route and the Idempotency-Key. */
    key: text().notNull(),
    bodyHash: text().notNull(),
    /** What the request made or changed. */
    resultIds: uuid().array().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] }), index('request_keys_by_age').on(table.createdAt)],
)
