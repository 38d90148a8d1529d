import { UTCDateMini } from '@date-fns/utc/date/mini'
import { format } from 'date-fns/format'
import { enUS } from 'date-fns/locale/en-US'
import { es } from 'date-fns/locale/es'
import { fr } from 'date-fns/locale/fr'
import type { Locale } from '../locale'
import { memoize } from '../memoize'
import { toWallTime } from './localTime'
import { DAY, MINUTE, type Range } from './ranges'

const US = { names: enUS, time: 'h:mm a', hour: 'h a', date: 'EEE, MMM d', dated: 'MMM d, y', month: 'MMMM y' }
const BRITISH = { ...US, time: 'H:mm', hour: 'HH', date: 'EEE d MMM', dated: 'd MMM y' }
const FRENCH = { ...BRITISH, names: fr, hour: "HH 'h'" }
const SPANISH = { ...BRITISH, names: es, hour: 'H', date: 'EEE, d MMM', month: "MMMM 'de' y" }
const DOTTED = { time: 'h:mm aaaa', hour: 'h aaaa' }

// Not left to Intl, for which a phone would carry 280 kB for each locale, nearly all of it unused.
const PATTERNS: Record<Locale, typeof US> = {
  en: US,
  'en-AU': { ...BRITISH, time: 'h:mm aaa', hour: 'h aaa', date: 'EEE, d MMM' },
  'en-CA': { ...US, ...DOTTED },
  'en-GB': BRITISH,
  fr: FRENCH,
  'fr-CA': { ...FRENCH, time: "H 'h' mm" },
  es: SPANISH,
  'es-419': { ...SPANISH, ...DOTTED },
}
const EVERYWHERE = { weekday: 'EEEE', weekdayShort: 'EEE', monthShort: 'MMM' }

type Part = Exclude<keyof typeof US, 'names'> | keyof typeof EVERYWHERE
export type TimeStyle = Exclude<Part, 'dated'> | 'dateTime' | 'full'

const write = memoize((locale: Locale, part: Part, wallTime: number): string => {
  const patterns = { ...PATTERNS[locale], ...EVERYWHERE }
  return format(new UTCDateMini(wallTime), patterns[part], { locale: patterns.names })
})

export const formatTime = (time: number | string, style: TimeStyle, timeZone: string, locale: Locale): string => {
  // Days and times of day are written apart, since there are few of each.
  const wall = toWallTime(new Date(time).getTime(), timeZone)
  const [day, clock] = [wall - (wall % DAY), (wall % DAY) - (wall % MINUTE)]
  if (style === 'dateTime' || style === 'full') {
    return `${write(locale, style === 'full' ? 'dated' : 'date', day)}, ${write(locale, 'time', clock)}`
  }
  return write(locale, style, style === 'time' || style === 'hour' ? clock : day)
}

/** Names the date once if the range stays within it. */
export const formatRange = ({ start, end }: Range, timeZone: string, locale: Locale): string => {
  const dayOf = (time: number): number => Math.floor(toWallTime(time, timeZone) / DAY)
  const endStyle = dayOf(start) === dayOf(end) ? 'time' : 'dateTime'
  return `${formatTime(start, 'dateTime', timeZone, locale)} – ${formatTime(end, endStyle, timeZone, locale)}`
}

/** "Los Angeles", of America/Los_Angeles. */
export const cityOf = (timeZone: string): string => timeZone.replace(/.*\//, '').replace(/_/g, ' ')
