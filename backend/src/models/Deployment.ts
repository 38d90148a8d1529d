import { sql } from 'drizzle-orm'
import type { Db } from './database'
import { deployment } from './tables/deployment'

export const ping = async (db: Db): Promise<void> => {
  await db.$client.query('select 1')
}

/** Takes `currency` on unless amounts are stored in another, and gives the one in force. */
export const adoptCurrency = async (db: Db, currency: string): Promise<string> => {
  await db
    .insert(deployment)
    .values({ currency })
    .onConflictDoUpdate({
      target: deployment.only,
      set: { currency },
      setWhere: sql`not exists (select from zones union all select from bookings union all select from payments)`,
    })
  const [stored] = await db.select().from(deployment)
  return stored.currency
}
