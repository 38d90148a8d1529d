import { type Range, toIso } from '@baylet/rules'
import { customType } from 'drizzle-orm/pg-core'

/** Connections are in UTC, where PostgreSQL's text is a few edits from ISO 8601; `Date` would be ten times slower. */
export const parseInstant = (text: string): string =>
  text.endsWith('+00')
    ? `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, '0')}Z`
    : new Date(text).toISOString()

export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: parseInstant,
})

/** Any number of half-open ranges of time. */
export const periods = customType<{ data: string }>({ dataType: () => 'tstzmultirange' })

export const toPeriods = (ranges: Range[]): string =>
  `{${ranges.map(({ start, end }) => `[${toIso(start)},${toIso(end)})`).join()}}`

/** Minor units. */
export const money = customType<{ data: number; driverData: string }>({ dataType: () => 'bigint', fromDriver: Number })

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' })

export const cube = customType<{ data: string }>({ dataType: () => 'cube' })
