import { HOUR, type Range, startOfMinute, startRefusal, stayOf, toIso } from '@baylet/rules'
import { MAX_QUANTITY, type Unit } from '@baylet/types'
import { t } from '@/lang/i18n'
import type { Stay } from '@/types/stay'
import { serverNow } from './ClockService'

export const NEXT_HOUR: Stay = { startAt: null, unit: 'hour', quantity: 1 }

/** What a start is first set to when it is not "Now". */
export const nextFullHour = (now: number): string => toIso(Math.ceil(now / HOUR) * HOUR)

/** "Now" is the start of this minute, since no screen shows seconds. */
export const toRange = ({ startAt, unit, quantity }: Stay, now: number): Range =>
  stayOf(startAt ? Date.parse(startAt) : startOfMinute(now), unit, quantity)

export const startProblem = (stay: Stay, now: number): string | undefined => {
  const refusal = startRefusal(toRange(stay, now).start, now)
  return refusal ? t(`stay.${refusal}`) : undefined
}

/** A start that has since passed becomes "Now", and a stay that was extended is cut to what one booking can be. */
export const bookable = ({ startAt, unit, quantity }: Stay): Stay => ({
  startAt: startAt && Date.parse(startAt) > serverNow() ? startAt : null,
  unit,
  quantity: Math.min(quantity, MAX_QUANTITY[unit]),
})

export const toQuery = (stay: Stay): { from: string; to: string; unit: Unit } => {
  const { start, end } = toRange(bookable(stay), serverNow())
  return { from: toIso(start), to: toIso(end), unit: stay.unit }
}
