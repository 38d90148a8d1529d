import { randomUUID } from 'node:crypto'
import { openPool } from '@baylet/backend/src/models/database'
import type { PaymentProvider, ProviderPayment } from '@baylet/backend/src/payment/PaymentProvider'

export interface LocalWallet extends PaymentProvider {
  pay(
    bookingId: string,
    amount: number,
    outcome: 'paid' | 'failed',
  ): Promise<Pick<ProviderPayment, 'providerRef' | 'status'>>
  read(providerRef: string): Promise<{ amount: number; refundedAmount: number } | undefined>
  close(): Promise<void>
}

/** Keeps its ledger in a schema of its own, so that it outlives a restart and is the same for every instance. */
export const openLocalWallet = async (databaseUrl: string, currency: string): Promise<LocalWallet> => {
  const pool = openPool(databaseUrl, { max: 3 })
  await pool.query(`
    select pg_advisory_xact_lock(hashtext('local wallet'));
    create schema if not exists local_wallet;
    create table if not exists local_wallet.ledger (
      ref text primary key, booking_id uuid not null, amount float8 not null, currency text not null, status text not null);
    create index if not exists ledger_by_booking on local_wallet.ledger (booking_id)`)

  const query = async <Row>(text: string, ...values: unknown[]): Promise<Row[]> => (await pool.query(text, values)).rows

  return {
    listPayments: (bookingId) =>
      query(
        'select ref as "providerRef", status, amount, currency from local_wallet.ledger where booking_id = $1',
        bookingId,
      ),
    refund: async (providerRef) => {
      const refunded = await query(
        "update local_wallet.ledger set status = 'refunded' where ref = $1 and status <> 'failed' returning ref",
        providerRef,
      )
      if (refunded.length === 0) {
        throw new Error('No such payment to refund')
      }
    },
    pay: async (bookingId, amount, status) => {
      const providerRef = `local_${randomUUID()}`
      await query(
        'insert into local_wallet.ledger values ($1, $2, $3, $4, $5)',
        providerRef,
        bookingId,
        amount,
        currency,
        status,
      )
      return { providerRef, status }
    },
    read: async (providerRef) => {
      const [payment] = await query<ProviderPayment>(
        'select amount, status from local_wallet.ledger where ref = $1',
        providerRef,
      )
      return payment && { amount: payment.amount, refundedAmount: payment.status === 'refunded' ? payment.amount : 0 }
    },
    close: () => pool.end(),
  }
}
