import { boolean, pgTable, text } from 'drizzle-orm/pg-core'

/** One row: the currency that the stored prices are in. */
export const deployment = pgTable('deployment', {
  only: boolean().primaryKey().default(true),
  currency: text().notNull(),
})
