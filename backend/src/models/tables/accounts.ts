import type { Language } from '@baylet/types'
import { bigint, boolean, index, integer, pgTable, text, unique, uuid, varchar } from 'drizzle-orm/pg-core'
import { instant } from './columns'

export type CodePurpose = 'confirm_address' | 'reset_password' | 'delete_account'

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  displayName: text().notNull(),
  /** The name without case or accents. */
  searchName: text().notNull(),
  language: text().$type<Language>().notNull(),
  emailConfirmed: boolean().notNull().default(false),
  mailEnabled: boolean().notNull().default(true),
  pushToken: text(),
  suspended: boolean().notNull().default(false),
  createdAt: instant().notNull(),
})

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index('sessions_by_user').on(table.userId), index('sessions_by_expiry').on(table.expiresAt)],
)

export const mailedCodes = pgTable(
  'mailed_codes',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    purpose: text().$type<CodePurpose>().notNull(),
    /** Null until the mail goes out: the code is made then, so that no queue ever holds it. */
    codeHash: text(),
    /** For each try, a keyed hash of the network that it came from. */
    tries: text().array().notNull().default([]),
    expiresAt: instant(),
  },
  (table) => [unique('one_code_per_purpose').on(table.userId, table.purpose)],
)

export const vehicles = pgTable(
  'vehicles',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    plate: text().notNull(),
    make: text(),
    colour: text(),
    createdAt: instant().notNull(),
  },
  (table) => [index('vehicles_by_user').on(table.userId)],
)

/** In the layout that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
})
