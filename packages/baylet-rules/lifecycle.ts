import type { Booking, BookingStatus } from '@baylet/types'
import { MINUTE } from './time/ranges'

/** How long an unpaid booking or extension keeps its time. */
export const HOLD_LENGTH = 10 * MINUTE
export const CHECK_IN_LEAD = 15 * MINUTE

export const LIVE_STATUSES: readonly BookingStatus[] = ['pending_payment', 'confirmed', 'checked_in']

export type Timed = Pick<Booking, 'status' | 'createdAt' | 'startAt' | 'endAt'>

/** One of the booking's times, and an offset from it. */
export type Moment = readonly ['createdAt' | 'startAt' | 'endAt', number]

export type Actor = 'driver' | 'host' | 'provider' | 'clock'

interface Transition {
  from: readonly BookingStatus[]
  /** Absent where the status stays. */
  to?: BookingStatus
  actor: Actor
  /** The clock's events happen as soon as they open. */
  opens?: Moment
  closes?: Moment
}

const START: Moment = ['startAt', 0]
const END: Moment = ['endAt', 0]
const ARRIVAL: Moment = ['startAt', -CHECK_IN_LEAD]

const TRANSITIONS = {
  pay: { from: ['pending_payment'], to: 'confirmed', actor: 'provider', closes: END },
  fail_payment: { from: ['pending_payment'], to: 'cancelled', actor: 'provider' },
  lapse: { from: ['pending_payment'], to: 'cancelled', actor: 'clock', opens: ['createdAt', HOLD_LENGTH] },
  release: { from: ['pending_payment'], to: 'cancelled', actor: 'driver' },
  cancel: { from: ['confirmed'], to: 'cancelled', actor: 'driver', closes: START },
  host_cancel: { from: ['pending_payment', 'confirmed'], to: 'cancelled', actor: 'host' },
  change_vehicle: { from: ['pending_payment', 'confirmed'], actor: 'driver' },
  read_access_notes: { from: ['confirmed', 'checked_in'], actor: 'driver', opens: ['startAt', -30 * MINUTE] },
  report_taken: { from: ['confirmed'], actor: 'driver', opens: ARRIVAL, closes: END },
  // The previous car is overdue for half an hour at most, so this leaves an hour to decide.
  refund_taken: { from: ['confirmed'], to: 'cancelled', actor: 'driver', closes: ['startAt', 90 * MINUTE] },
  check_in: { from: ['confirmed'], to: 'checked_in', actor: 'driver', opens: ARRIVAL, closes: END },
  expire: { from: ['confirmed'], to: 'expired', actor: 'clock', opens: END },
  extend: { from: ['confirmed', 'checked_in'], actor: 'driver' },
  check_out: { from: ['checked_in'], to: 'completed', actor: 'driver' },
  overstay: { from: ['checked_in'], to: 'completed', actor: 'clock', opens: ['endAt', 30 * MINUTE] },
} as const satisfies Record<string, Transition>

export type BookingEvent = keyof typeof TRANSITIONS

export const LIFECYCLE: Record<BookingEvent, Transition> = TRANSITIONS

const EVENTS = Object.keys(LIFECYCLE) as BookingEvent[]

export const isLive = ({ status }: Pick<Booking, 'status'>): boolean => LIVE_STATUSES.includes(status)

export const timeOf = (booking: Timed, [anchor, offset]: Moment): number => Date.parse(booking[anchor]) + offset

export const opensAt = (booking: Timed, event: BookingEvent): number => {
  const { opens } = LIFECYCLE[event]
  return opens ? timeOf(booking, opens) : -Infinity
}

const windowEnd = (booking: Timed, event: BookingEvent): number => {
  const { closes } = LIFECYCLE[event]
  return closes ? timeOf(booking, closes) : Infinity
}

export const eventRefusal = (
  booking: Timed,
  event: BookingEvent,
  now: number,
): 'wrong_status' | 'too_early' | 'too_late' | null => {
  if (!LIFECYCLE[event].from.includes(booking.status)) {
    return 'wrong_status'
  }
  if (now < opensAt(booking, event)) {
    return 'too_early'
  }
  return now >= windowEnd(booking, event) ? 'too_late' : null
}

export const allows = (booking: Timed, event: BookingEvent, now: number): boolean => !eventRefusal(booking, event, now)

export const driverMayCancel = (booking: Timed, now: number): boolean =>
  allows(booking, 'release', now) || allows(booking, 'cancel', now)

/** What the clock will do to a booking that nobody touches. Every live status has one deadline. */
export const deadlineOf = (booking: Timed): { event: BookingEvent; time: number } | null => {
  const event = EVENTS.find(
    (each) => LIFECYCLE[each].actor === 'clock' && LIFECYCLE[each].from.includes(booking.status),
  )
  return event ? { event, time: opensAt(booking, event) } : null
}

/** When an event that is possible now no longer will be: at the end of its window, or at the booking's deadline. */
export const closesAt = (booking: Timed, event: BookingEvent): number =>
  Math.min(windowEnd(booking, event), deadlineOf(booking)?.time ?? -Infinity)

export const isOverdue = (booking: Pick<Booking, 'status' | 'endAt'>, now: number): boolean =>
  booking.status === 'checked_in' && now >= Date.parse(booking.endAt)
