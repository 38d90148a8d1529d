import type { ReportReason, SpotSize, SpotType } from '@baylet/types'
import { sql } from 'drizzle-orm'
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { spherePoint } from '../sphere'
import { users } from './accounts'
import { bytes, cube, instant } from './columns'

export const zones = pgTable(
  'zones',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    address: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    point: cube().generatedAlwaysAs(spherePoint(sql`lat`, sql`lng`)),
    description: text(),
    openTime: text().notNull(),
    closeTime: text().notNull(),
    timeZone: text().notNull(),
    currency: text().notNull(),
    accessNotes: text(),
    covered: boolean().notNull().default(false),
    stepFree: boolean().notNull().default(false),
    noSignal: boolean().notNull().default(false),
    heightLimitCm: integer(),
    hiddenBy: text().$type<'operator' | 'suspension'>(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [index('zones_by_owner').on(table.ownerId), index('zones_by_place').using('gist', table.point)],
)

export const spots = pgTable(
  'spots',
  {
    id: uuid().primaryKey().defaultRandom(),
    zoneId: uuid()
      .notNull()
      .references(() => zones.id, { onDelete: 'cascade' }),
    ownerId: uuid().notNull(),
    label: text().notNull(),
    /** `labelKey` of the label. Its collation is "C". */
    labelKey: text().notNull(),
    type: text().$type<SpotType>().notNull(),
    size: text().$type<SpotSize>().notNull(),
    pricePerHour: integer().notNull(),
    pricePerDay: integer().notNull(),
    photoUrl: text(),
    active: boolean().notNull().default(true),
    qrSecret: text().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('one_label_per_zone').on(table.zoneId, table.labelKey),
    // All that the map needs to count and price a zone's spots.
    index('spots_on_offer')
      .on(table.zoneId, table.id, table.pricePerHour, table.pricePerDay, table.size, table.type)
      .where(sql`active`),
  ],
)

export const photos = pgTable('photos', {
  spotId: uuid()
    .primaryKey()
    .references(() => spots.id, { onDelete: 'cascade' }),
  /** Random, and part of the photo's address: whoever was never shown the spot cannot ask for its photo. */
  version: text().notNull(),
  jpeg: bytes().notNull(),
})

export const savedZones = pgTable(
  'saved_zones',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    zoneId: uuid()
      .notNull()
      .references(() => zones.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.userId, table.zoneId] }), index('saved_zones_by_zone').on(table.zoneId)],
)

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    zoneId: uuid()
      .notNull()
      .references(() => zones.id, { onDelete: 'cascade' }),
    reason: text().$type<ReportReason>().notNull(),
    details: text(),
    reporterId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('one_report_per_reporter').on(table.reporterId, table.zoneId),
    index('reports_by_zone').on(table.zoneId),
  ],
)
