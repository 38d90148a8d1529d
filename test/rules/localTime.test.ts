import {
  atLocal,
  DAY,
  dayRange,
  formatRange,
  HOUR,
  localClock,
  localDate,
  occurrencesOf,
  shiftMonth,
  spanOf,
  stayOf,
  weeklyStarts,
} from '@baylet/rules'
import fc from 'fast-check'
import { countCovering, forAll, moment, wallClock } from './generated'

const timeZone = 'Europe/London'

test("local dates and times agree with the platform's, and lead back to the same reading", () =>
  forAll(moment, ({ time, timeZone: zone }) => {
    const [date, clock] = [localDate(time, zone), localClock(time, zone)]
    expect(`${date} ${clock}`).toBe(wallClock(time, zone))
    expect(wallClock(atLocal(date, clock, zone), zone)).toBe(`${date} ${clock}`)
    expect(countCovering([dayRange(date, zone)], time)).toBe(1)
  }))

test('a skipped time comes out later, and a repeated one is the first', () => {
  expect(atLocal('2027-03-28', '01:30', timeZone)).toBe(Date.parse('2027-03-28T02:30+01:00'))
  expect(atLocal('2027-10-31', '01:30', timeZone)).toBe(Date.parse('2027-10-31T01:30+01:00'))
})

test.each([
  ['2027-03-27', '2027-03-28 11:00'],
  ['2027-10-30', '2027-10-31 09:00'],
])('a day from %s 10:00 in London ends at %s', (date, end) => {
  expect(wallClock(stayOf(atLocal(date, '10:00', timeZone), 'day', 1).end, timeZone)).toBe(end)
})

test('a range names its second date only if it has one', () => {
  const shown = (hours) => formatRange(stayOf(Date.parse('2027-03-29T20:00Z'), 'hour', hours), timeZone, 'en-GB')
  expect(shown(2)).toMatch(/^Mon,? 29 Mar.* 21:00 – 23:00$/)
  expect(shown(4)).toMatch(/ – Tue,? 30 Mar/)
})

test('months shift across years', () => {
  expect([shiftMonth('2027-01', -1), shiftMonth('2027-12', 1)]).toEqual(['2026-12', '2028-01'])
})

test('a repeated stay keeps its local time across a clock change', () => {
  const starts = weeklyStarts(Date.parse('2027-03-25T08:30Z'), [1, 5], '2027-04-02', timeZone)
  expect(starts).toEqual(['2027-03-26T08:30Z', '2027-03-29T07:30Z', '2027-04-02T07:30Z'].map(Date.parse))
})

test('a weekly block falls once on each of its weekdays, at its local times, overnight too', () =>
  forAll(moment, fc.uniqueArray(fc.nat(6), { minLength: 1 }), ({ time, timeZone: zone }, weekdays) => {
    const on = (days, clock) => atLocal(new Date(time + days * DAY).toISOString().slice(0, 10), clock, zone)
    const first = { start: on(-10, '18:00'), end: on(-9, '07:00') }
    const block = { ...spanOf(first), weekdays, skippedDates: [], timeZone: zone }
    const week = occurrencesOf(block, { start: on(-3, '06:00'), end: on(3, '12:00') })
    expect(week.map(({ date }) => new Date(date).getUTCDay()).sort()).toEqual(weekdays.toSorted())
    for (const { start, end, date } of week) {
      expect([localDate(start, zone), localClock(start, zone), localClock(end, zone)]).toEqual([date, '18:00', '07:00'])
    }
    expect(occurrencesOf(block, { start: first.start - 9 * DAY, end: first.start - HOUR })).toEqual([])
  }))
