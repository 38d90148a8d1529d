import DataLoader from 'dataloader'
import { and, eq, getTableColumns, lte, ne, sql } from 'drizzle-orm'
import type { Db } from '../database'
import { selectList, statement } from '../statement'
import { sessions } from '../tables/accounts'

export const insert = async (db: Db, userId: string, expiresAt: string): Promise<string> => {
  const [session] = await db.insert(sessions).values({ userId, expiresAt }).returning()
  return session.id
}

type SessionRow = typeof sessions.$inferSelect

const listByIds = statement<{ ids: readonly string[] }, SessionRow>(
  (arg) => sql`select ${selectList(getTableColumns(sessions))} from sessions where id = any(${arg.ids})`,
)

export type SessionReader = DataLoader<string, SessionRow | undefined>

/** Requests that arrive together share one query. Nothing is kept, so a revoked token fails at once. */
export const createSessionReader = (db: Db): SessionReader =>
  new DataLoader(
    async (ids) => {
      const rows = new Map((await listByIds(db, { ids })).map((row) => [row.id, row]))
      return ids.map((id) => rows.get(id))
    },
    { cache: false, batchScheduleFn: setImmediate },
  )

export const remove = async (db: Db, id: string): Promise<void> => {
  await db.delete(sessions).where(eq(sessions.id, id))
}

export const removeAllOf = async (db: Db, userId: string, except?: string): Promise<void> => {
  await db.delete(sessions).where(and(eq(sessions.userId, userId), except ? ne(sessions.id, except) : undefined))
}

export const removeExpired = async (db: Db, now: string): Promise<void> => {
  await db.delete(sessions).where(lte(sessions.expiresAt, now))
}
