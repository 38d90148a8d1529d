import { and, eq, lte, ne, sql } from 'drizzle-orm'
import type { Db } from '../database'
import { lookup } from '../statement'
import { sessions } from '../tables/accounts'

export const insert = async (db: Db, userId: string, expiresAt: string): Promise<string> => {
  const [session] = await db.insert(sessions).values({ userId, expiresAt }).returning()
  return session.id
}

export const readLive = lookup<{ id: string; now: string }, { userId: string }>(
  (arg) => sql`select user_id as "userId" from sessions where id = ${arg.id} and expires_at > ${arg.now}`,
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
