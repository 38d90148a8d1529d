import type { DatePickerProps } from '@/types/adapters'

type Mode = DatePickerProps['mode']

interface PickerOptions {
  value: Date
  minimumDate?: Date
  maximumDate?: Date
  timeZoneName?: string
}

// A time is picked in UTC, which skips no hour. A date is noon on the phone's clock, because Android draws its
// calendar's limits by that clock whatever time zone it is given.
const toDate = (mode: Mode, value: string): Date =>
  new Date(mode === 'time' ? `2000-01-01T${value}:00Z` : `${value}T12:00:00`)

const twoDigits = (number: number): string => String(number).padStart(2, '0')

export const toWallClock = (mode: Mode, date: Date): string =>
  mode === 'time'
    ? date.toISOString().slice(11, 16)
    : [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(twoDigits).join('-')

export const toPickerOptions = ({ mode, value, min, max }: DatePickerProps): PickerOptions => ({
  value: toDate(mode, value),
  minimumDate: min ? toDate(mode, min) : undefined,
  maximumDate: max ? toDate(mode, max) : undefined,
  timeZoneName: mode === 'time' ? 'UTC' : undefined,
})

/** The value that a picker shows, which is within its limits. */
export const firstShown = ({ value, min = value, max = value }: DatePickerProps): string =>
  value < min ? min : value > max ? max : value
