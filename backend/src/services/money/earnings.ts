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
export const scopeOf = async ({
  db,
  userId,
  query,
  now,
}: Call<'readEarnings'>): Promise<Earnings.Scope & { month: string }> => {
  const month =
    query.month ??
    localDate(now, (await Zone.listOwn(db, userId, { limit: 1 })).items[0]?.timeZone ?? 'UTC').slice(0, 7)
  return { month, hostId: userId, zoneId: query.zoneId ?? null, from: `${month}-01`, to: `${shiftMonth(month, 1)}-01` }
}

export const readEarnings: Handler<'readEarnings'> = async (call) => {
  const scope = await scopeOf(call)
  const months = Array.from({ length: CHART_MONTHS }, (_slot, index) =>
    shiftMonth(scope.month, index + 1 - CHART_MONTHS),
  )
  const [days, current, use] = await Promise.all([
    Earnings.listByDay(call.db, { ...scope, from: `${months[0]}-01`, to: scope.from }),
    Earnings.listByZone(call.db, scope),
    Earnings.listUse(call.db, scope),
  ])
  const ofMonth = (month: string): Takings[] =>
    month === scope.month ? current : days.filter(({ date }) => date.startsWith(month))
  // A deleted zone keeps the name on its payments.
  const names = new Map([...current, ...use].map((row) => [row.zoneId, row.zoneName]))

  return {
    currency: call.settings.CURRENCY,
    month: scope.month,
    total: { ...takingsOf(current), occupancy: occupancyOf(use) },
    zones: [...names]
      .map(([zoneId, zoneName]) => ({
        zoneId,
        zoneName,
        ...takingsOf(current.filter((row) => row.zoneId === zoneId)),
        occupancy: occupancyOf(use.filter((row) => row.zoneId === zoneId)),
      }))
      .sort((a, b) => takenOf(b) - takenOf(a) || a.zoneName.localeCompare(b.zoneName)),
    months: months.map((month) => ({ month, ...takingsOf(ofMonth(month)) })),
  }
}
