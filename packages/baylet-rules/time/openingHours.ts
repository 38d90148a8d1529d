import type { Zone } from '@baylet/types'
import { memoize } from '../memoize'
import { fromWallTime, toWallTime } from './localTime'
import { DAY, HOUR, MINUTE, overlaps, type Range } from './ranges'

export type OpeningHours = Pick<Zone, 'openTime' | 'closeTime' | 'timeZone'>

export const isAlwaysOpen = ({ openTime, closeTime }: Omit<OpeningHours, 'timeZone'>): boolean =>
  openTime === closeTime || (openTime === '00:00' && closeTime === '23:59')

const sinceMidnight = memoize((clock: string) => Number(clock.slice(0, 2)) * HOUR + Number(clock.slice(3)) * MINUTE)

/** The openings that touch a range, uncut. A zone that is always open has one, without ends. */
export const openWindows = (hours: OpeningHours, range: Range): Range[] => {
  if (isAlwaysOpen(hours)) {
    return [{ start: -Infinity, end: Infinity }]
  }
  const { openTime, closeTime, timeZone } = hours
  // A close before the open falls on the next day.
  const overnight = closeTime < openTime ? DAY : 0
  const first = Math.floor(toWallTime(range.start, timeZone) / DAY) * DAY - overnight
  const last = toWallTime(range.end, timeZone)
  const windows: Range[] = []
  for (let midnight = first; midnight <= last; midnight += DAY) {
    windows.push({
      start: fromWallTime(midnight + sinceMidnight(openTime), timeZone),
      end: fromWallTime(midnight + overnight + sinceMidnight(closeTime), timeZone),
    })
  }
  // A clock change can skip a short opening altogether.
  return windows.filter((window) => window.start < window.end && overlaps(window, range))
}

/** The zone must be open throughout the stay, which may end at closing time. */
export const fitsHours = (hours: OpeningHours, stay: Range): boolean =>
  openWindows(hours, { start: stay.start, end: stay.start + 1 }).some(({ end: closes }) =>
    // One opening runs into the next if a clock change skips the time between them.
    stay.end > closes ? fitsHours(hours, { ...stay, start: closes }) : true,
  )

export const isOpenAt = (hours: OpeningHours, time: number): boolean => fitsHours(hours, { start: time, end: time + 1 })
