import { DAY, MINUTE, toIso } from '@baylet/rules'
import { and, eq, lte } from 'drizzle-orm'
import type { Db, Transaction } from '../database'
import { paymentWatches } from '../tables/payments'

export type Watch = typeof paymentWatches.$inferSelect

export const start = async (tx: Transaction, bookingIds: string[], now: number): Promise<void> => {
  const schedule = { checks: 0, nextAt: toIso(now + MINUTE), endsAt: toIso(now + DAY) }
  await tx
    .insert(paymentWatches)
    .values(bookingIds.map((bookingId) => ({ bookingId, ...schedule })))
    .onConflictDoUpdate({ target: paymentWatches.bookingId, set: schedule })
}

/** False if the booking is not being watched. */
export const lock = async (tx: Transaction, bookingId: string): Promise<boolean> =>
  (await tx.select().from(paymentWatches).where(eq(paymentWatches.bookingId, bookingId)).for('update')).length > 0

export const listDue = (db: Db, now: number, limit: number): Promise<Watch[]> =>
  db
    .select()
    .from(paymentWatches)
    .where(lte(paymentWatches.nextAt, toIso(now)))
    .orderBy(paymentWatches.nextAt)
    .limit(limit)

/**
 * Doubles the wait after each answer, and ends with the first answer after the day is over. Without an answer it
 * asks again in a minute. Does nothing if the watch was moved on or started anew meanwhile.
 */
export const advance = async (tx: Transaction, watch: Watch, answered: boolean, now: number): Promise<void> => {
  const unchanged = and(eq(paymentWatches.bookingId, watch.bookingId), eq(paymentWatches.nextAt, watch.nextAt))
  const end = Date.parse(watch.endsAt)
  if (answered && now >= end) {
    await tx.delete(paymentWatches).where(unchanged)
    return
  }
  const checks = watch.checks + Number(answered)
  const nextAt = toIso(answered ? Math.min(end, now + MINUTE * 2 ** checks) : now + MINUTE)
  await tx.update(paymentWatches).set({ checks, nextAt }).where(unchanged)
}
