import type { Block, Booking } from '@baylet/types'
import { atLocal, localClock, localDate, shiftDate, weekdayOf } from './localTime'
import { DAY, overlaps, type Range, rangeOf } from './ranges'

const datesOn = (weekdays: number[], first: string, last: string): string[] => {
  const dates: string[] = []
  for (let date = first; date <= last; date = shiftDate(date, 1)) {
    if (weekdays.includes(weekdayOf(date))) {
      dates.push(date)
    }
  }
  return dates
}

/** The local time of `first` on each of the weekdays, from its date through `lastDate`. */
export const weeklyStarts = (first: number, weekdays: number[], lastDate: string, timeZone: string): number[] => {
  const clock = localClock(first, timeZone)
  return datesOn(weekdays, localDate(first, timeZone), lastDate).map((date) => atLocal(date, clock, timeZone))
}

export type BlockPattern = Pick<Block, 'startAt' | 'endAt' | 'weekdays' | 'skippedDates' | 'timeZone'>

export const isWeekly = ({ weekdays }: Pick<Block, 'weekdays'>): boolean => weekdays.length > 0

export interface Occurrence extends Range {
  /** The local date on which it starts. */
  date: string
}

/** A weekly block starts and ends at the same local times, whatever the clocks have done. */
export const occurrencesOf = (block: BlockPattern, within: Range): Occurrence[] => {
  const { timeZone, weekdays } = block
  const once = { ...rangeOf(block), date: localDate(Date.parse(block.startAt), timeZone) }
  if (!isWeekly(block)) {
    return overlaps(once, within) ? [once] : []
  }
  const nights = (Date.parse(localDate(once.end, timeZone)) - Date.parse(once.date)) / DAY
  const [startClock, endClock] = [once.start, once.end].map((time) => localClock(time, timeZone))
  const first = localDate(Math.max(once.start, within.start - 2 * DAY), timeZone)
  return datesOn(weekdays, first, localDate(within.end, timeZone))
    .filter((date) => !block.skippedDates.includes(date))
    .map((date) => ({
      date,
      start: atLocal(date, startClock, timeZone),
      end: atLocal(shiftDate(date, nights), endClock, timeZone),
    }))
    .filter((occurrence) => occurrence.start < occurrence.end && overlaps(occurrence, within))
}

type InSeries = Pick<Booking, 'id' | 'seriesId' | 'startAt'>

/** Whether it is `first`, or a later booking of the same series. */
export const isInRestOf = (first: InSeries, { id, seriesId, startAt }: InSeries): boolean =>
  id === first.id || (seriesId !== null && seriesId === first.seriesId && startAt > first.startAt)
