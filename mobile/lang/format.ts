import {
  cityOf,
  DAY,
  formatMoney,
  formatMoneyBriefly,
  formatRange,
  formatTime,
  HOUR,
  isAlwaysOpen,
  localDate,
  memoize,
  MINUTE,
  offsetAt,
  type OpeningHours,
  type Range,
  shiftDate,
  type TimeStyle,
} from '@baylet/rules'
import type { Unit } from '@baylet/types'
import type { Stay } from '@/types/stay'
import { t, voice } from './i18n'

const METRES_PER_MILE = 1609.344
const A_SUNDAY = Date.UTC(2023, 0, 1)

const decimals = memoize(
  (locale: string, digits: number) =>
    new Intl.NumberFormat(locale, { minimumFractionDigits: digits, maximumFractionDigits: digits }),
)
const percentages = memoize(
  (locale: string) => new Intl.NumberFormat(locale, { style: 'percent', maximumFractionDigits: 1 }),
)

export const money = (amount: number, currency: string): string => formatMoney(amount, currency, voice.locale)

export const moneyBriefly = (amount: number, currency: string): string =>
  formatMoneyBriefly(amount, currency, voice.locale)

export const percent = (share: number): string => percentages(voice.locale).format(share)

export const time = (at: number | string, style: TimeStyle, timeZone: string): string =>
  formatTime(at, style, timeZone, voice.locale)

export const clockRange = ({ start, end }: Range, timeZone: string): string =>
  `${time(start, 'time', timeZone)} – ${time(end, 'time', timeZone)}`

/** Takes HH:mm. */
export const clock = (value: string): string => time(`2023-01-01T${value}:00Z`, 'time', 'UTC')

/** Takes YYYY-MM-DD. */
export const date = (value: string, today?: string): string => {
  if (today && (value === today || value === shiftDate(today, 1))) {
    return t(value === today ? 'time.today' : 'time.tomorrow')
  }
  return time(value, 'date', 'UTC')
}

/** Takes YYYY-MM. */
export const month = (value: string, style: 'month' | 'monthShort'): string => time(`${value}-01`, style, 'UTC')

/** "Today, 14:30" */
export const moment = (at: number, timeZone: string, now: number): string =>
  `${date(localDate(at, timeZone), localDate(now, timeZone))}, ${time(at, 'time', timeZone)}`

export const weekday = (day: number, style: 'weekday' | 'weekdayShort'): string =>
  time(A_SUNDAY + day * DAY, style, 'UTC')

export const openingHours = (hours: OpeningHours): string =>
  isAlwaysOpen(hours) ? t('zone.alwaysOpen') : `${clock(hours.openTime)} – ${clock(hours.closeTime)}`

/** "Chicago time", or null where the phone's clock shows the same. */
export const timeZoneNote = (timeZone: string, at: number): string | null =>
  offsetAt(at, timeZone) === -new Date(at).getTimezoneOffset() * MINUTE
    ? null
    : t('time.zoneNote', { place: cityOf(timeZone) })

const labelled = (text: string, timeZone: string, at: number): string => {
  const note = timeZoneNote(timeZone, at)
  return note ? `${text} (${note})` : text
}

/** These two name the time zone if need be. */
export const labelledRange = (span: Range, timeZone: string): string =>
  labelled(formatRange(span, timeZone, voice.locale), timeZone, span.start)

export const labelledMoment = (at: number, timeZone: string, now: number): string =>
  labelled(moment(at, timeZone, now), timeZone, at)

export const length = (unit: Unit, count: number): string => t(unit === 'hour' ? 'time.hours' : 'time.days', { count })

/** "1 h 20 min". From half a day on, the smaller part no longer matters. */
export const duration = (milliseconds: number): string => {
  const whole = Math.max(1, Math.round(milliseconds / MINUTE)) * MINUTE
  const parts = [
    ['time.d', Math.floor(whole / DAY)],
    ['time.h', whole < 3 * DAY ? Math.floor((whole % DAY) / HOUR) : 0],
    ['time.min', whole < DAY / 2 ? (whole % HOUR) / MINUTE : 0],
  ] as const
  return parts.flatMap(([key, value]) => (value > 0 ? t(key, { value }) : [])).join(' ')
}

export const distance = (metres: number): string => {
  const tenths = decimals(voice.locale, 1)
  if (voice.miles) {
    return metres < METRES_PER_MILE / 10
      ? `${Math.round(metres / 3.048) * 10} ft`
      : `${tenths.format(metres / METRES_PER_MILE)} mi`
  }
  return metres < 995 ? `${Math.round(metres / 10) * 10} m` : `${tenths.format(metres / 1000)} km`
}

/** Rounded down, as a limit should be. */
export const height = (centimetres: number): string => {
  const inches = Math.floor(centimetres / 2.54)
  return voice.miles
    ? `${Math.floor(inches / 12)}′ ${inches % 12}″`
    : `${decimals(voice.locale, 2).format(centimetres / 100)} m`
}

/** Joins the facts that there are into one line. */
export const facts = (...parts: (string | null | undefined | false)[]): string => parts.filter(Boolean).join(' · ')

/** "Tomorrow, 09:00 · 2 hours" */
export const stay = ({ startAt, unit, quantity }: Stay, timeZone: string, now: number): string =>
  facts(
    startAt && Date.parse(startAt) > now ? moment(Date.parse(startAt), timeZone, now) : t('stay.now'),
    length(unit, quantity),
  )

/** The server counts no further than 100. */
export const badge = (count: number): string => (count > 99 ? '99+' : String(count))

export const unread = (count: number): string => t('inbox.unread', { count, shown: badge(count) })
