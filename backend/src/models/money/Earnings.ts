import type { Takings } from '@baylet/types'
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm'
import { readInBatches } from '../batches'
import type { Transaction } from '../database'
import { selectList, statement } from '../statement'
import { WITH_PAYMENTS } from '../tables/bookings'
import { payments, RECEIVED_STATUSES, type ReceivedStatus } from '../tables/payments'
import type { PaymentRow } from './Payment'

export interface Scope {
  hostId: string
  zoneId: string | null
  /** YYYY-MM, in each zone's own time. */
  month: string
}

type InScope = Record<keyof Scope, SQLWrapper | string | null>

const firstDay = ({ month }: InScope): SQL => sql`(${month} || '-01')`
const startOf = (arg: InScope): SQL => sql`(select ${firstDay(arg)}::timestamp)`
const endOf = (arg: InScope): SQL => sql`(${startOf(arg)} + '1 month')`

const ofHost = (table: SQL, arg: InScope): SQL =>
  sql`${table}.host_id = ${arg.hostId} and ${table}.zone_id = coalesce(${arg.zoneId}, ${table}.zone_id)`

const paidIn = (arg: InScope): SQL =>
  sql`${ofHost(sql`payments`, arg)} and local_date between ${firstDay(arg)} and ${arg.month} || '-31'`

/**
 * A table of what `addUp` makes of the money in each status. Payments count on the day that they were made, and cash due
 * on the day that the stay starts.
 */
const moneyIn = (arg: InScope, addUp: (money: SQL) => SQL): SQL => {
  const paid = sql`(select zone_id, zone_name, amount from payments where status = wanted and ${paidIn(arg)}) paid`
  const due = sql`(
    select zone_id, zone_name, cash_due as amount from bookings where ${ofHost(sql`bookings`, arg)} and cash_due > 0
      and start_at between ${startOf(arg)} - interval '1 day' and ${endOf(arg)} + interval '1 day'
      and date_trunc('month', start_at at time zone time_zone) = ${startOf(arg)}) due`
  return sql`(
    select wanted as status, sums.* from unnest(${`{${RECEIVED_STATUSES}}`}::text[]) wanted, lateral (${addUp(paid)}) sums
    union all
    select 'cash_due', * from (${addUp(due)}) sums) money`
}

const sumOf = (...statuses: (ReceivedStatus | 'cash_due')[]): SQL =>
  sql`coalesce(sum(amount) filter (where status in ${statuses}), 0)::bigint`

const TAKINGS = selectList({
  wallet: sumOf('paid', 'refund_due'),
  cashReceived: sumOf('cash_received'),
  cashDue: sumOf('cash_due'),
  refunded: sumOf('refunded'),
})

const perZone = (money: SQL): SQL =>
  sql`select zone_id, max(zone_name) as zone_name, sum(amount) as amount from ${money} group by zone_id`

export const listByZone = statement<Scope, Takings & { zoneId: string; zoneName: string }>(
  (arg) => sql`
    select zone_id as "zoneId", max(zone_name) as "zoneName", ${TAKINGS} from ${moneyIn(arg, perZone)}
    group by zone_id order by lower(max(zone_name)), zone_id`,
)

const inAll = (money: SQL): SQL => sql`select sum(amount) as amount from ${money}`

export const listByMonth = statement<Omit<Scope, 'month'> & { months: string[] }, Takings & { month: string }>(
  ({ hostId, zoneId, months }) => sql`
    select * from unnest(${months}::text[]) as month,
      lateral (select ${TAKINGS} from ${moneyIn({ hostId, zoneId, month: sql`month` }, inAll)}) takings
    order by month`,
)

export interface UseRow {
  zoneId: string
  zoneName: string
  /** Spot-seconds. */
  offered: number
  booked: number
}

/** By name. A stay that was checked out early counts until then, as the rest of its time may have been booked again. */
export const listUse = statement<Scope, UseRow>(
  (arg) => sql`
    select id as "zoneId", name as "zoneName",
      (select count(*) from spots where zone_id = zones.id) * date_part('epoch', closes - opens) as offered,
      (select coalesce(date_part('epoch', sum(used)), 0)
       from bookings, lateral (select least(end_at, checked_out_at, closes) - greatest(start_at, opens) as used) stay
       where zone_id = zones.id and end_at > opens and start_at < closes and used > '0'
         and status not in ('cancelled', 'pending_payment')) as booked
    from zones, timezone(time_zone, ${startOf(arg)}) as opens, timezone(time_zone, ${endOf(arg)}) as closes
    where owner_id = ${arg.hostId} and id = coalesce(${arg.zoneId}, id) order by lower(name), id`,
)

const { localDate, zoneName, method, status, amount, currency } = payments
const exported = { localDate, zoneName, method, status, amount, currency }

export type PaymentLine = Pick<PaymentRow, keyof typeof exported> & {
  /** A failed payment has no host. */
  status: ReceivedStatus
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
      where payments.status in ${RECEIVED_STATUSES} and ${paidIn(scope)} order by payments.created_at`,
  )
