import { formatTime, LOCALES } from '@baylet/rules'
import { NodeIntl } from './generated'

const STYLES = ['dateTime', 'full', 'hour', 'month', 'weekday']

test.each([
  ['en', 'Mon, Jul 15, 2:05 PM | Jul 15, 2024, 2:05 PM | 2 PM | July 2024 | Monday'],
  ['en-AU', 'Mon, 15 Jul, 2:05 pm | 15 Jul 2024, 2:05 pm | 2 pm | July 2024 | Monday'],
  ['en-CA', 'Mon, Jul 15, 2:05 p.m. | Jul 15, 2024, 2:05 p.m. | 2 p.m. | July 2024 | Monday'],
  ['en-GB', 'Mon 15 Jul, 14:05 | 15 Jul 2024, 14:05 | 14 | July 2024 | Monday'],
  ['fr', 'lun. 15 juil., 14:05 | 15 juil. 2024, 14:05 | 14 h | juillet 2024 | lundi'],
  ['fr-CA', 'lun. 15 juil., 14 h 05 | 15 juil. 2024, 14 h 05 | 14 h | juillet 2024 | lundi'],
  ['es', 'lun, 15 jul, 14:05 | 15 jul 2024, 14:05 | 14 | julio de 2024 | lunes'],
  ['es-419', 'lun, 15 jul, 2:05 p.m. | 15 jul 2024, 2:05 p.m. | 2 p.m. | julio de 2024 | lunes'],
])('%s writes dates and times its own way', (locale, written) => {
  expect(STYLES.map((style) => formatTime('2024-07-15T19:05:59Z', style, 'America/Chicago', locale)).join(' | ')).toBe(
    written,
  )
})

test.each([
  ['2024-03-10T07:59Z', 'America/Chicago', 'Sun, Mar 10, 1:59 AM'],
  ['2024-03-10T08:00Z', 'America/Chicago', 'Sun, Mar 10, 3:00 AM'],
  ['2024-12-31T18:15Z', 'Asia/Kathmandu', 'Wed, Jan 1, 12:00 AM'],
  ['2024-01-01T09:59Z', 'Pacific/Honolulu', 'Sun, Dec 31, 11:59 PM'],
])('%s is written by the clock of %s', (time, timeZone, written) => {
  expect(formatTime(time, 'dateTime', timeZone, 'en')).toBe(written)
})

test.each(LOCALES)('%s writes the time as Intl does', (locale) => {
  const time = Date.UTC(2024, 6, 15, 19, 5)
  const byIntl = new NodeIntl.DateTimeFormat(locale, {
    timeZone: 'America/Chicago',
    hour: 'numeric',
    minute: '2-digit',
  })
  expect(formatTime(time, 'time', 'America/Chicago', locale)).toBe(byIntl.format(time).replace(/\s/g, ' '))
})
