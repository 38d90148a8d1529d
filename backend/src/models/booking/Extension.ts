import type { PaymentStatus } from '@baylet/types'
import { sql } from 'drizzle-orm'
import type { Transaction } from '../database'
import { statement } from '../statement'
import { extensions } from '../tables/bookings'

export const insert = async (tx: Transaction, values: typeof extensions.$inferInsert): Promise<void> => {
  await tx.insert(extensions).values(values)
}

export const changeStatus = statement<{ bookingIds: string[]; from: PaymentStatus; to: PaymentStatus }, { id: string }>(
  (arg) => sql`
    update extensions set payment_status = ${arg.to}
    where booking_id = any(${arg.bookingIds}) and payment_status = ${arg.from} returning id`,
)

export const markRefunded = statement<{ id: string | null }>(
  (arg) => sql`update extensions set payment_status = 'refunded' where id = ${arg.id}`,
)
