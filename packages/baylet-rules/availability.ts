import type { Unit } from '@baylet/types'
import { START_HORIZON } from './limits'
import { type OpeningHours, openWindows } from './time/openingHours'
import { DAY, type Range, subtractRanges } from './time/ranges'

export interface Stretch extends Range {
  state: 'free' | 'taken' | 'closed'
}

const closedRanges = (hours: OpeningHours, within: Range): Range[] => subtractRanges(within, openWindows(hours, within))

/** Splits a range into free, taken and closed stretches. Taken wins over closed, as it stops a stay by the day too. */
export const stretchesOf = (hours: OpeningHours, taken: Range[], within: Range): Stretch[] => {
  const untaken = subtractRanges(within, taken)
  const closed = closedRanges(hours, within)
  const mark = (state: Stretch['state'], ranges: Range[]): Stretch[] => ranges.map((range) => ({ ...range, state }))
  return [
    ...mark('taken', subtractRanges(within, untaken)),
    ...untaken.flatMap((range) => {
      const free = subtractRanges(range, closed)
      return [...mark('free', free), ...mark('closed', subtractRanges(range, free))]
    }),
  ].sort((a, b) => a.start - b.start)
}

/** The earliest start, from that of `wanted` on, at which a stay as long can be booked. */
export const nextFreeStart = (
  hours: OpeningHours,
  unit: Unit,
  wanted: Range,
  taken: Range[],
  now: number,
): number | null => {
  const length = wanted.end - wanted.start
  const lastStart = now + START_HORIZON
  // A day at a time, since the answer is nearly always in the first.
  for (let start = wanted.start; start <= lastStart; start += DAY) {
    const within = { start, end: Math.min(start + DAY, lastStart) + length }
    const holes = unit === 'hour' ? [...taken, ...closedRanges(hours, within)] : taken
    const gap = subtractRanges(within, holes).find((each) => each.end - each.start >= length)
    if (gap) {
      return gap.start
    }
  }
  return null
}
