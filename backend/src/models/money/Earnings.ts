import type { Takings } from '@baylet/types'
import { getTableColumns, type SQL, sql } from 'drizzle-orm'
import { type Placeholders, selectList, statement } from '../statement'
import { payments } from '../tables/payments'
import type { PaymentRow } from './Payment'

export interface Scope {
  hostId: string
  zoneId: string | null
  /** The first day, and the day after the last, in each zone's own time. */
  from: string
  to: string
}

const inScope = (table: SQL, arg: Placeholders<Scope>): SQL =>
  sql`${table}.host_id = ${arg.hostId} and ${table}.zone_id = coalesce(${arg.zoneId}, ${table}.zone_id)`

const paidIn = (arg: Placeholders<Scope>): SQL =>
  sql`${inScope(sql`payments`, arg)} and local_date >= ${arg.from} and local_date < ${arg.to}`

const sumOf = (...statuses: PaymentRow['status'][]): SQL =>
  sql`coalesce(sum(amount) filter (where status in ${statuses}), 0)::bigint`

export type TakingsRow = Takings & { month: string; zoneId: string; zoneName: string }

/**
 * Payments count in the month that they were made, and cash due in the month that the stay starts. They are summed
 * by the day first, which is the order of their index and needs no sort.
 */
export const listTakings = statement<Scope, TakingsRow>(
  (arg) => sql`
    select left(local_date, 7) as month, zone_id as "zoneId", min(zone_name) as "zoneName", sum(wallet)::bigint as wallet,
      sum(cash)::bigint as "cashReceived", sum(refunded)::bigint as refunded, 0 as "cashDue"
    from (
      select local_date, zone_id, min(zone_name collate "C") as zone_name, ${sumOf('paid', 'refund_due')} as wallet,
        ${sumOf('cash_received')} as cash, ${sumOf('refunded')} as refunded
      from payments where ${paidIn(arg)} group by 1, 2
    ) days group by 1, 2
    union all
    select to_char(month, 'YYYY-MM'), zone_id, zone_name, 0, 0, 0, sum(cash_due)::bigint
    from bookings, date_trunc('month', start_at at time zone time_zone) as month
    where ${inScope(sql`bookings`, arg)} and cash_due > 0 and start_at between ${arg.from}::date - 1 and ${arg.to}::date + 1
    group by month, 2, 3`,
)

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

export type PaymentLine = PaymentRow & { spotLabel: string | null; plate: string | null }

export const listPayments = statement<Scope, PaymentLine>(
  (arg) => sql`
    select ${selectList(getTableColumns(payments))}, spot_label as "spotLabel", plate
    from payments left join bookings on bookings.id = booking_id
    where ${paidIn(arg)} order by payments.created_at`,
)
