import type { BookingStatus } from '@baylet/types'
import { CHECK_IN_LEAD, type Moment, type Timed, timeOf } from './lifecycle'
import { MINUTE } from './time/ranges'

export type ReminderKind = 'start_reminder' | 'previous_car_present' | 'end_reminder' | 'extension_offer'

const REMINDERS: { kind: ReminderKind; during: BookingStatus[]; moment: Moment }[] = [
  { kind: 'start_reminder', during: ['confirmed'], moment: ['startAt', -30 * MINUTE] },
  { kind: 'previous_car_present', during: ['confirmed'], moment: ['startAt', -CHECK_IN_LEAD] },
  { kind: 'end_reminder', during: ['confirmed', 'checked_in'], moment: ['endAt', -15 * MINUTE] },
  { kind: 'extension_offer', during: ['checked_in'], moment: ['endAt', 0] },
]

export interface Reminder {
  kind: ReminderKind
  time: number
}

/** The reminders of a booking, as it stands, that come after a time; earliest first. */
export const remindersAfter = (booking: Timed, after: number): Reminder[] =>
  REMINDERS.filter(({ during }) => during.includes(booking.status))
    .map(({ kind, moment }) => ({ kind, time: timeOf(booking, moment) }))
    .filter(({ time }) => time > after)
