import type { PaymentMethod } from '@baylet/types'
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { instant, money } from './columns'

/** Of money that has come in, whatever has become of it since. */
export const RECEIVED_STATUSES = ['paid', 'refund_due', 'refunded', 'cash_received'] as const

export type ReceivedStatus = (typeof RECEIVED_STATUSES)[number]

/** Payments outlive bookings, zones and people, so they have no foreign keys. */
export const payments = pgTable(
  'payments',
  {
    id: uuid().primaryKey().defaultRandom(),
    bookingId: uuid(),
    extensionId: uuid(),
    providerRef: text(),
    method: text().$type<PaymentMethod>().notNull(),
    status: text().$type<ReceivedStatus | 'failed'>().notNull(),
    amount: money().notNull(),
    currency: text().notNull(),
    /** Null for money that was never the host's: a payment that failed, or came late, twice or in the wrong amount. */
    hostId: uuid(),
    zoneId: uuid(),
    zoneName: text(),
    /** YYYY-MM-DD in the zone's time. Its collation is "C". */
    localDate: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('one_payment_per_reference').on(table.providerRef),
    index('payments_by_booking').on(table.bookingId),
    // All that earnings and their export need, since a host's payments lie on as many pages of the table.
    index('payments_by_host').on(
      table.hostId,
      table.status,
      table.localDate,
      table.createdAt,
      table.amount,
      table.bookingId,
      table.zoneId,
      table.method,
      table.currency,
      table.zoneName,
    ),
  ],
)

/** Bookings about which the provider is asked again in case money comes late. */
export const paymentWatches = pgTable(
  'payment_watches',
  {
    bookingId: uuid().primaryKey(),
    checks: integer().notNull().default(0),
    nextAt: instant().notNull(),
    endsAt: instant().notNull(),
  },
  (table) => [index('payment_watches_by_due').on(table.nextAt)],
)
