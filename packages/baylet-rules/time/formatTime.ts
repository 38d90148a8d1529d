import { localDate } from './localTime'
import { memoize } from '../memoize'
import type { Range } from './ranges'

const DATE = { weekday: 'short', day: 'numeric', month: 'short' } as const
const TIME = { hour: 'numeric', minute: '2-digit' } as const

const STYLES = {
  time: TIME,
  hour: { hour: 'numeric' },
  date: DATE,
  dateTime: { ...DATE, ...TIME },
  full: { year: 'numeric', month: 'short', day: 'numeric', ...TIME },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  month: { month: 'long', year: 'numeric' },
  monthShort: { month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>

export type TimeStyle = keyof typeof STYLES

const timeFormat = memoize(
  (style: TimeStyle, timeZone: string, locale: string) =>
    new Intl.DateTimeFormat(locale, { ...STYLES[style], timeZone }),
)

export const formatTime = (time: number | string, style: TimeStyle, timeZone: string, locale: string): string =>
  timeFormat(style, timeZone, locale).format(new Date(time))

/** Names the date once if the range stays within it. */
export const formatRange = ({ start, end }: Range, timeZone: string, locale: string): string => {
  const endStyle = localDate(start, timeZone) === localDate(end, timeZone) ? 'time' : 'dateTime'
  return `${formatTime(start, 'dateTime', timeZone, locale)} – ${formatTime(end, endStyle, timeZone, locale)}`
}

/** "Los Angeles", of America/Los_Angeles. */
export const cityOf = (timeZone: string): string => timeZone.replace(/.*\//, '').replace(/_/g, ' ')
