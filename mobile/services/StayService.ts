import { HOUR, type Range, stayOf, toIso } from '@baylet/rules'
import type { Unit } from '@baylet/types'
import type { Stay } from '@/types/stay'
import { serverNow } from './ClockService'

export const NEXT_HOUR: Stay = { startAt: null, unit: 'hour', quantity: 1 }

/** What a start is first set to when it is not "Now". */
export const nextFullHour = (now: number): string => toIso(Math.ceil(now / HOUR) * HOUR)

export const toRange = ({ startAt, unit, quantity }: Stay, now: number): Range =>
  stayOf(startAt ? Date.parse(startAt) : now, unit, quantity)

/** A search whose start has since passed goes on from now. */
export const toQuery = (stay: Stay): { from: string; to: string; unit: Unit } => {
  const now = serverNow()
  const { start, end } = stayOf(Math.max(now, toRange(stay, now).start), stay.unit, stay.quantity)
  return { from: toIso(start), to: toIso(end), unit: stay.unit }
}
