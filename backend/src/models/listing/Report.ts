import type { Reply } from '@baylet/types'
import { desc, eq, isNull } from 'drizzle-orm'
import type { Db } from '../database'
import { users } from '../tables/accounts'
import { reports, zones } from '../tables/listings'

/** A second report of a zone by the same person replaces the first. */
export const file = async (db: Db, values: typeof reports.$inferInsert): Promise<Reply<'reportZone'>> => {
  const { id, zoneId, reason, createdAt } = reports
  const target = [reports.reporterId, zoneId]
  return (
    await db
      .insert(reports)
      .values(values)
      .onConflictDoUpdate({ target, set: values })
      .returning({ id, zoneId, reason, createdAt })
  )[0]
}

/** Reports of zones that are still shown, newest first. */
export const listOpen = (db: Db, limit: number): Promise<Record<string, string | null>[]> =>
  db
    .select({
      at: reports.createdAt,
      zoneId: zones.id,
      zone: zones.name,
      host: users.email,
      reason: reports.reason,
      details: reports.details,
    })
    .from(reports)
    .innerJoin(zones, eq(zones.id, reports.zoneId))
    .innerJoin(users, eq(users.id, zones.ownerId))
    .where(isNull(zones.hiddenBy))
    .orderBy(desc(reports.createdAt))
    .limit(limit)

export const dismiss = async (db: Db, zoneId: string): Promise<number> =>
  (await db.delete(reports).where(eq(reports.zoneId, zoneId)).returning()).length
