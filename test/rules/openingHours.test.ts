import {
  DAY,
  extensionRefusal,
  fitsHours,
  HOUR,
  localClock,
  nextFreeStart,
  overlaps,
  stayOf,
  stayRefusal,
  stretchesOf,
} from '@baylet/rules'
import fc from 'fast-check'
import { clockTime, forAll, moment, smallRange, STEP } from './generated'

const london = (openTime, closeTime) => ({ openTime, closeTime, timeZone: 'Europe/London' })

const situation = fc
  .tuple(moment, clockTime, clockTime, fc.integer({ min: 1, max: 12 }), fc.array(smallRange, { maxLength: 4 }))
  .map(([{ time, timeZone }, openTime, closeTime, quantity, ranges]) => ({
    hours: { openTime, closeTime, timeZone },
    stay: stayOf(time, 'hour', quantity),
    taken: ranges.map(({ start, end }) => ({ start: time + (start - 5) * STEP, end: time + (end - 5) * STEP })),
  }))

const quartersOf = ({ start, end }) =>
  Array.from({ length: (end - start) / (HOUR / 4) }, (_, n) => start + (n * HOUR) / 4)

test.each([
  ['08:00', '18:00', '2027-03-29T07:00Z', 10, true],
  ['08:00', '18:00', '2027-03-29T06:59:59.999Z', 1, false],
  ['08:00', '18:00', '2027-03-29T16:00:00.001Z', 1, false],
  ['22:00', '06:00', '2027-03-27T22:00Z', 7, true],
  ['22:00', '06:00', '2027-03-27T22:00Z', 8, false],
  ['22:00', '06:00', '2027-10-30T21:00Z', 9, true],
  ['08:00', '00:00', '2027-03-01T23:00Z', 1, true],
  ['00:00', '23:58', '2027-03-01T23:00Z', 2, false],
  ['02:00', '01:00', '2027-03-26T23:00Z', 4, false],
  // The clock change skips the one hour for which this zone closes.
  ['02:00', '01:00', '2027-03-27T23:00Z', 4, true],
])('London %s–%s: %s for %i h fits: %s', (open, close, start, quantity, fits) => {
  expect(fitsHours(london(open, close), stayOf(Date.parse(start), 'hour', quantity))).toBe(fits)
})

test('a stay fits if the clock on the wall is within the hours throughout', () =>
  forAll(situation, ({ hours, stay }) => {
    const { openTime, closeTime, timeZone } = hours
    // Clocks change before 04:00, where a time can be missing or come twice.
    fc.pre(openTime >= '04:00' && closeTime >= '04:00')
    const isOpen = (clock) =>
      openTime < closeTime ? openTime <= clock && clock < closeTime : openTime <= clock || clock < closeTime
    expect(fitsHours(hours, stay)).toBe(quartersOf(stay).every((time) => isOpen(localClock(time, timeZone))))
  }))

test('a stay can be extended by an hour if the longer stay would have fitted', () =>
  forAll(situation, ({ hours, stay }) => {
    fc.pre(fitsHours(hours, stay))
    const added = stayOf(stay.end, 'hour', 1)
    expect(extensionRefusal({ ...hours, freeUntil: null }, 'hour', added, stay.start)).toBe(
      fitsHours(hours, { ...stay, end: added.end }) ? null : 'outside_hours',
    )
  }))

test('the next free start is the first at which the stay can be booked', () =>
  forAll(situation, ({ hours, stay, taken }) => {
    const now = stay.start - 59 * DAY
    const bookable = (start) => {
      const moved = { start, end: start + stay.end - stay.start }
      return !taken.some((range) => overlaps(range, moved)) && !stayRefusal(hours, 'hour', moved, now)
    }
    const first = quartersOf({ start: stay.start, end: stay.start + DAY + HOUR }).find(bookable)
    expect(nextFreeStart(hours, 'hour', stay, taken, now)).toBe(first ?? null)
  }))

const expectSeamless = (stretches, { start, end }) =>
  expect([start, ...stretches.map((each) => each.end)]).toEqual([...stretches.map((each) => each.start), end])

test('the stretches of a day cover it once, and only the free ones can be booked', () =>
  forAll(situation, ({ hours, stay, taken }) => {
    const day = stayOf(stay.start, 'day', 1)
    const stretches = stretchesOf(hours, taken, day)
    expectSeamless(stretches, day)
    for (const stretch of stretches) {
      const untaken = fitsHours(hours, stretch) ? 'free' : 'closed'
      expect(stretch.state).toBe(taken.some((range) => overlaps(range, stretch)) ? 'taken' : untaken)
    }
  }))

test('an opening that a clock change skips leaves the day closed', () => {
  const day = stayOf(Date.parse('2027-03-28T00:00Z'), 'hour', 12)
  expect(stretchesOf(london('01:30', '02:00'), [], day)).toEqual([{ ...day, state: 'closed' }])
})
