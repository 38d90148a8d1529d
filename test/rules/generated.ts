import { runInNewContext } from 'node:vm'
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

/** Node's own, also where a test has put the phone's polyfills in its place. */
export const NodeIntl = runInNewContext('Intl')

/** "2027-03-28 02:00", as Swedish writes it. */
export const wallClock = (time, timeZone) =>
  new NodeIntl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' }).format(time)
