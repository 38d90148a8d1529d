import { localDate, toIso } from '@baylet/rules'
import { and, eq, inArray, sql } from 'drizzle-orm'
import type { BookingRow } from '../booking/Booking'
import type { Db, Transaction } from '../database'
import * as Job from '../Job'
import { statement } from '../statement'
import { payments } from '../tables/payments'

export type PaymentRow = typeof payments.$inferSelect

export type NewPayment = Omit<typeof payments.$inferInsert, 'createdAt'>

/** Money counts as the host's only if `earnedBy` is given. Gives nothing if the reference has been counted before. */
export const insert = async (
  tx: Transaction,
  values: NewPayment,
  now: number,
  earnedBy?: BookingRow,
): Promise<PaymentRow | undefined> => {
  const earned = earnedBy && {
    hostId: earnedBy.hostId,
    zoneId: earnedBy.zoneId,
    zoneName: earnedBy.zoneName,
    localDate: localDate(now, earnedBy.timeZone),
  }
  const row = { ...values, ...earned, createdAt: toIso(now) }
  // Some providers let a payment that failed be tried again under the same reference.
  const setWhere = sql`${payments.status} = 'failed' and excluded.status = 'paid'`
  return (
    await tx
      .insert(payments)
      .values(row)
      .onConflictDoUpdate({ target: payments.providerRef, set: row, setWhere })
      .returning()
  )[0]
}

/** Those of the references whose money has been counted. */
export const knownReferences = async (tx: Transaction, references: string[]): Promise<(string | null)[]> => {
  const rows = await tx.select().from(payments).where(inArray(payments.providerRef, references))
  return rows.filter((row) => row.status !== 'failed').map((row) => row.providerRef)
}

/** Queues a refund of every paid payment that is one of `ids`, or belongs to one of `bookingIds`. */
export const queueRefunds = statement<{ ids: string[]; bookingIds: string[] }>(
  (arg) => sql`
    with due as (
      update payments set status = 'refund_due'
      where status = 'paid' and (id = any(${arg.ids}) or booking_id = any(${arg.bookingIds})) returning id
    )
    select count(*) from ${Job.queued('refund', sql`due`)}`,
)

export const sumRefundsDue = statement<{ bookingId: string }, { amount: number }>(
  (arg) => sql`
    select coalesce(sum(amount), 0)::bigint as amount from payments where booking_id = ${arg.bookingId} and status = 'refund_due'`,
)

export const readRefundDue = async (db: Db, id: string): Promise<PaymentRow | undefined> =>
  (
    await db
      .select()
      .from(payments)
      .where(and(eq(payments.id, id), eq(payments.status, 'refund_due')))
  )[0]

/** False if another worker got there first. */
export const markRefunded = async (tx: Transaction, id: string): Promise<boolean> => {
  const stillDue = and(eq(payments.id, id), eq(payments.status, 'refund_due'))
  return (await tx.update(payments).set({ status: 'refunded' }).where(stillDue).returning()).length > 0
}

export const holdsMoneyFor = async (tx: Transaction, bookingId: string): Promise<boolean> =>
  (await tx.$count(
    payments,
    and(eq(payments.bookingId, bookingId), inArray(payments.status, ['paid', 'refund_due'])),
  )) > 0

const lockOf = statement<{ bookingIds: string[] }>(
  (arg) => sql`select from payments where booking_id = any(${arg.bookingIds}) order by id for update`,
)

const unlink = statement<{ bookingIds: string[] }>(
  (arg) => sql`
    update payments set booking_id = null, extension_id = null, provider_ref = null
    where booking_id = any(${arg.bookingIds}) and status <> 'refund_due'
      and not exists (select from bookings where id = payments.booking_id)
      and not exists (select from payment_watches where booking_id = payments.booking_id)`,
)

/** Cuts payments loose from bookings that have been deleted, except where a refund or a check still needs the link. */
export const forgetDriver = async (tx: Transaction, bookingIds: string[]): Promise<void> => {
  // A refund and a check that end together must not each leave it to the other.
  await Promise.all([lockOf(tx, { bookingIds }), unlink(tx, { bookingIds })])
}

export const forgetHost = async (tx: Transaction, hostId: string): Promise<void> => {
  await tx.update(payments).set({ hostId: null, zoneId: null, zoneName: null }).where(eq(payments.hostId, hostId))
}
