import type { Takings } from '@baylet/types'
import { type SQL, sql } from 'drizzle-orm'
import { readInBatches } from '../batches'
import type { Transaction } from '../database'
import { type Placeholders, selectList, type Statement, statement } from '../statement'
import { WITH_PAYMENTS } from '../tables/bookings'
import { payments } from '../tables/payments'
import type { PaymentRow } from './Payment'

export interface Scope {
  hostId: string
  zoneId: string | null
  /** The first day, and the day after the last, in each zone's own time. */
  from: string
  to: string
}

const inScope = (table: SQL, arg: Scope | Placeholders<Scope>): SQL => sql`
  ${table}.host_id = ${arg.hostId} and ${table}.zone_id = coalesce(${arg.zoneId}, ${table}.zone_id)
  and local_date >= ${arg.from} and local_date < ${arg.to}`

const paidIn = (arg: Scope | Placeholders<Scope>): SQL => inScope(sql`payments`, arg)

const sumOf = (...statuses: PaymentRow['status'][]): SQL =>
  sql`coalesce(sum(amount) filter (where status in ${statuses}), 0)::bigint`

/** Payments count on the day that they were made, and cash due on the day that the stay starts. */
const takingsBy = <Key>(key: Record<keyof Key, SQL>): Statement<Scope, Takings & Key> =>
  statement((arg) => {
    const groups = sql.join(Object.values(key), sql`, `)
    return sql`
      select ${selectList(key)}, ${sumOf('paid', 'refund_due')} as wallet, ${sumOf('cash_received')} as "cashReceived",
        ${sumOf('refunded')} as refunded, 0 as "cashDue"
      from payments where ${paidIn(arg)} group by ${groups}
      union all
      select ${groups}, 0, 0, 0, sum(cash_due)::bigint
      from bookings, lateral (select to_char(start_at at time zone time_zone, 'YYYY-MM-DD') as local_date) stay
      where ${inScope(sql`bookings`, arg)} and cash_due > 0 and start_at between ${arg.from}::date - 1 and ${arg.to}::date + 1
      group by ${groups}`
  })

/** A zone can have several rows, as can a day below. */
export const listByZone = takingsBy<{ zoneId: string; zoneName: string }>({
  zoneId: sql`zone_id`,
  zoneName: sql`zone_name`,
})

/** By the day, which is the order of the payments' index and needs no sort. */
export const listByDay = takingsBy<{ date: string }>({ date: sql`local_date` })

export interface UseRow {
  zoneId: string
  zoneName: string
  /** Spot-seconds. */
  offered: number
  booked: number
}

/** A stay that was checked out early counts until then, as the rest of its time may have been booked again. */
export const listUse = statement<Scope, UseRow>(
  (arg) => sql`
    select id as "zoneId", name as "zoneName",
      (select count(*) from spots where zone_id = zones.id) * date_part('epoch', closes - opens) as offered,
      (select coalesce(date_part('epoch', sum(used)), 0)
       from bookings, lateral (select least(end_at, checked_out_at, closes) - greatest(start_at, opens) as used) stay
       where zone_id = zones.id and end_at > opens and start_at < closes and used > '0'
         and status not in ('cancelled', 'pending_payment')) as booked
    from zones, timezone(time_zone, ${arg.from}::timestamp) as opens, timezone(time_zone, ${arg.to}::timestamp) as closes
    where owner_id = ${arg.hostId} and id = coalesce(${arg.zoneId}, id)`,
)

const { localDate, zoneName, method, status, amount, currency } = payments
const exported = { localDate, zoneName, method, status, amount, currency }

export type PaymentLine = Pick<PaymentRow, keyof typeof exported> & {
  /** A failed payment has no host. */
  status: Exclude<PaymentRow['status'], 'failed'>
  spotLabel: string | null
  plate: string | null
}

export const readPayments = (tx: Transaction, scope: Scope): AsyncGenerator<PaymentLine[]> =>
  readInBatches(
    tx,
    'lines',
    sql`
      select ${selectList(exported)}, spot_label as "spotLabel", plate
      from payments left join bookings on bookings.id = booking_id and bookings.host_id = payments.host_id and ${WITH_PAYMENTS}
      where ${paidIn(scope)} order by payments.created_at`,
  )
