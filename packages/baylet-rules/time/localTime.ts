import { tzOffset } from '@date-fns/tz'
import { memoize } from '../memoize'
import { DAY, MINUTE, type Range, toIso } from './ranges'

const DAYS_REMEMBERED = 1000

const lookUpOffset = (time: number, timeZone: string): number => tzOffset(timeZone, new Date(time)) * MINUTE

const offsetsByDay = memoize((_timeZone: string) => new Map<number, number | null>())

/** Intl is slow, so a UTC day's offset is remembered. It is asked again only if the day's two ends differ. */
export const offsetAt = (time: number, timeZone: string): number => {
  const known = offsetsByDay(timeZone)
  const day = Math.floor(time / DAY)
  let offset = known.get(day)
  if (offset === undefined) {
    if (known.size > DAYS_REMEMBERED) {
      known.clear()
    }
    const atStart = lookUpOffset(day * DAY, timeZone)
    offset = atStart === lookUpOffset((day + 1) * DAY, timeZone) ? atStart : null
    known.set(day, offset)
  }
  return offset ?? lookUpOffset(time, timeZone)
}

/** What the zone's clocks show, counted as if it were UTC. */
export const toWallTime = (time: number, timeZone: string): number => time + offsetAt(time, timeZone)

const wallClock = (time: number, timeZone: string): string => toIso(toWallTime(time, timeZone))

/** YYYY-MM-DD */
export const localDate = (time: number, timeZone: string): string => wallClock(time, timeZone).slice(0, 10)

/** HH:mm */
export const localClock = (time: number, timeZone: string): string => wallClock(time, timeZone).slice(11, 16)

/** A time that a clock change skips comes out as much later; one that it repeats is the first of the two. */
export const fromWallTime = (wall: number, timeZone: string): number => {
  const before = offsetAt(wall - DAY, timeZone)
  const after = offsetAt(wall + DAY, timeZone)
  const holds = (offset: number): boolean => offsetAt(wall - offset, timeZone) === offset
  return wall - (before === after || holds(before) || !holds(after) ? before : after)
}

export const atLocal = (date: string, clock: string, timeZone: string): number =>
  fromWallTime(Date.parse(`${date}T${clock}:00Z`), timeZone)

export const shiftDate = (date: string, days: number): string => toIso(Date.parse(date) + days * DAY).slice(0, 10)

/** 0 is Sunday. */
export const weekdayOf = (date: string): number => new Date(date).getUTCDay()

export const dayRange = (date: string, timeZone: string): Range => ({
  start: atLocal(date, '00:00', timeZone),
  end: atLocal(shiftDate(date, 1), '00:00', timeZone),
})

/** Takes and gives YYYY-MM. */
export const shiftMonth = (month: string, months: number): string => {
  const first = new Date(`${month}-01`)
  return toIso(first.setUTCMonth(first.getUTCMonth() + months)).slice(0, 7)
}
