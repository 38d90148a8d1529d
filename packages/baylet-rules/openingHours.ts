import type { Zone } from '@baylet/types'
import { atLocal, localDate, shiftDate } from './localTime'
import { overlaps, type Range } from './ranges'

export type OpeningHours = Pick<Zone, 'openTime' | 'closeTime' | 'timeZone'>

export const isAlwaysOpen = ({ openTime, closeTime }: Omit<OpeningHours, 'timeZone'>): boolean =>
  openTime === closeTime || (openTime === '00:00' && closeTime === '23:59')

/** A close before the open falls on the next day. */
const windowOn = (date: string, { openTime, closeTime, timeZone }: OpeningHours): Range => ({
  start: atLocal(date, openTime, timeZone),
  end: atLocal(closeTime < openTime ? shiftDate(date, 1) : date, closeTime, timeZone),
})

/** The openings that touch a range, uncut. A zone that is always open has one, without ends. */
export const openWindows = (hours: OpeningHours, range: Range): Range[] => {
  if (isAlwaysOpen(hours)) {
    return [{ start: -Infinity, end: Infinity }]
  }
  const windows: Range[] = []
  const first = localDate(range.start, hours.timeZone)
  const last = localDate(range.end, hours.timeZone)
  for (
    let date = hours.closeTime < hours.openTime ? shiftDate(first, -1) : first;
    date <= last;
    date = shiftDate(date, 1)
  ) {
    windows.push(windowOn(date, hours))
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
