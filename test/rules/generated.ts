import { MINUTE } from '@baylet/rules'
import fc from 'fast-check'

/** The last argument is the check. The seed is fixed, so every run tries the same cases. */
export const forAll = (...parts) => fc.assert(fc.property(...parts), { seed: 2027, numRuns: 300 })

export const STEP = 30 * MINUTE

/** Changes by an hour and by half an hour, at midnight and at night, and offsets that are far out or not whole. */
const AWKWARD_DAYS = [
  ['Europe/London', '2027-03-28'],
  ['Europe/London', '2027-10-31'],
  ['America/Chicago', '2027-03-14'],
  ['America/St_Johns', '2027-11-07'],
  ['America/Santiago', '2027-09-05'],
  ['Australia/Lord_Howe', '2027-04-04'],
  ['Asia/Kathmandu', '2028-02-29'],
  ['Pacific/Kiritimati', '2027-12-31'],
]

export const moment = fc
  .tuple(fc.constantFrom(...AWKWARD_DAYS), fc.integer({ min: -60, max: 60 }))
  .map(([[timeZone, date], steps]) => ({ timeZone, time: Date.parse(date) + steps * STEP }))

export const clockTime = fc.nat(47).map((steps) => new Date(steps * STEP).toISOString().slice(11, 16))

export const smallRange = fc.tuple(fc.nat(40), fc.nat(12)).map(([start, more]) => ({ start, end: start + more + 1 }))

export const countCovering = (ranges, time) => ranges.filter(({ start, end }) => start <= time && time < end).length

/** "2027-03-28 02:00", by the platform's own reckoning. */
export const wallClock = (time, timeZone) => {
  const parts = { year: 'numeric', month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit' }
  const shown = new Intl.DateTimeFormat('en-GB', { ...parts, timeZone }).format(time)
  return shown.replace(/(\d+)\/(\d+)\/(\d+),/, '$3-$2-$1')
}
