import { allows, closesAt, deadlineOf, isLive, LIFECYCLE, MINUTE, remindersAfter } from '@baylet/rules'
import { BOOKING_STATUSES } from '@baylet/types'
import fc from 'fast-check'
import { forAll } from './generated'

const eventsFor = (booking, actor, now) =>
  Object.keys(LIFECYCLE).filter((event) => LIFECYCLE[event].actor === actor && allows(booking, event, now))

const at = (clock) => Date.parse(`2027-03-01T${clock}Z`)

const booking = (status) => ({
  status,
  createdAt: '2027-03-01T09:00Z',
  startAt: '2027-03-01T10:00Z',
  endAt: '2027-03-01T12:00Z',
})

test.each([
  ['check_in', '09:45', [false, true]],
  ['check_in', '12:00', [true, false]],
  ['report_taken', '09:45', [false, true]],
  ['read_access_notes', '09:30', [false, true]],
  ['cancel', '10:00', [true, false]],
  ['host_cancel', '10:00', [true, true]],
])('%s of a confirmed booking, just before and at %s: %j', (event, clock, allowed) => {
  expect([at(clock) - 1, at(clock)].map((now) => allows(booking('confirmed'), event, now))).toEqual(allowed)
})

test.each([
  ['pending_payment', '09:10', 'cancelled'],
  ['confirmed', '12:00', 'expired'],
  ['checked_in', '12:30', 'completed'],
])('left alone, %s at %s becomes %s', (status, clock, next) => {
  const { event, time } = deadlineOf(booking(status))
  expect([time, LIFECYCLE[event].to]).toEqual([at(clock), next])
})

test('an event closes with its window, or with the booking if that ends first', () => {
  const short = { ...booking('confirmed'), endAt: '2027-03-01T11:00Z' }
  expect([booking('confirmed'), short].map((each) => closesAt(each, 'refund_taken'))).toEqual([
    at('11:30'),
    at('11:00'),
  ])
  expect(closesAt(booking('checked_in'), 'extend')).toBe(at('12:30'))
})

test('a parked driver can extend or check out, also after the end', () => {
  expect(eventsFor(booking('checked_in'), 'driver', at('12:20'))).toEqual(['read_access_notes', 'extend', 'check_out'])
})

test('a booking only moves forward, and one that has ended has no event, deadline or reminder', () => {
  const next = {
    pending_payment: ['confirmed', 'cancelled'],
    confirmed: ['checked_in', 'cancelled', 'expired'],
    checked_in: ['completed'],
  }
  forAll(fc.constantFrom(...BOOKING_STATUSES), fc.nat(240), (status, minutes) => {
    const [subject, now] = [booking(status), at('09:00') + minutes * MINUTE]
    const events = Object.keys(LIFECYCLE).filter((event) => allows(subject, event, now))
    expect(isLive(subject)).toBe(status in next)
    if (isLive(subject)) {
      expect(next[status]).toEqual(expect.arrayContaining(events.flatMap((event) => LIFECYCLE[event].to ?? [])))
    } else {
      expect([events, deadlineOf(subject), remindersAfter(subject, now)]).toEqual([[], null, []])
    }
  })
})

test('reminders whose time has passed are left out', () => {
  expect(remindersAfter(booking('confirmed'), at('09:00'))[0]).toEqual({ kind: 'start_reminder', time: at('09:30') })
  expect(remindersAfter(booking('confirmed'), at('09:50'))).toEqual([{ kind: 'end_reminder', time: at('11:45') }])
})
