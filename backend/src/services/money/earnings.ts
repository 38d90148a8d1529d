import { localDate, shiftMonth, takenOf } from '@baylet/rules'
import type { Takings } from '@baylet/types'
import type { Call, Handler } from '../../call'
import * as Zone from '../../models/listing/Zone'
import * as Earnings from '../../models/money/Earnings'

const CHART_MONTHS = 6

const total = <Row>(rows: Row[], pick: (row: Row) => number): number => rows.reduce((sum, row) => sum + pick(row), 0)

const takingsOf = (rows: Takings[]): Takings => ({
  wallet: total(rows, (row) => row.wallet),
  cashReceived: total(rows, (row) => row.cashReceived),
  cashDue: total(rows, (row) => row.cashDue),
  refunded: total(rows, (row) => row.refunded),
})

const occupancyOf = (rows: Earnings.UseRow[]): number | null => {
  const offered = total(rows, (row) => row.offered)
  return offered > 0 ? Math.min(1, total(rows, (row) => row.booked) / offered) : null
}

/** The month asked for or, by default, the one that it is now in the host's first zone. */
export const scopeOf = async ({ db, userId, query, now }: Call<'readEarnings'>): Promise<Earnings.Scope> => {
  const month =
    query.month ??
    localDate(now, (await Zone.listOwn(db, userId, { limit: 1 })).items[0]?.timeZone ?? 'UTC').slice(0, 7)
  return { month, hostId: userId, zoneId: query.zoneId ?? null }
}

export const readEarnings: Handler<'readEarnings'> = async (call) => {
  const scope = await scopeOf(call)
  const { month } = scope
  const months = Array.from({ length: CHART_MONTHS - 1 }, (_slot, index) => shiftMonth(month, -1 - index))
  const [earlier, current, use] = await Promise.all([
    Earnings.listByMonth(call.db, { months, ...scope }),
    Earnings.listByZone(call.db, scope),
    Earnings.listUse(call.db, scope),
  ])
  const zones = new Map(
    use.map((row) => [
      row.zoneId,
      { ...takingsOf([]), zoneId: row.zoneId, zoneName: row.zoneName, occupancy: occupancyOf([row]) },
    ]),
  )
  for (const row of current) {
    // A deleted zone has no use, and keeps the name on its payments.
    const { zoneName = row.zoneName, occupancy = null } = zones.get(row.zoneId) ?? {}
    zones.set(row.zoneId, { ...row, zoneName, occupancy })
  }

  return {
    currency: call.settings.CURRENCY,
    month,
    total: { ...takingsOf(current), occupancy: occupancyOf(use) },
    // Equals keep the order of the host's list of zones.
    zones: [...zones.values()].sort((a, b) => takenOf(b) - takenOf(a)),
    months: [...earlier, { month, ...takingsOf(current) }],
  }
}
