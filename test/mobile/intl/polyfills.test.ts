import { readFileSync } from 'node:fs'
import path from 'node:path'
import { decimalsOf, formatMoney, LOCALES, localClock, localDate } from '@baylet/rules'
import { NodeIntl, wallClock } from '../../rules/generated'

const spaced = (text) => text.replace(/\s/g, ' ')

test('the rules run on the polyfills', () => {
  expect([Intl.DateTimeFormat.polyfilled, Intl.NumberFormat.polyfilled]).toEqual([true, true])
})

test('phone and server read the same clock in every time zone that a zone can be in', () => {
  const index = path.join(require.resolve('geo-tz/all'), '../../data/timezones.geojson.index.json')
  const { timezones } = JSON.parse(readFileSync(index, 'utf8'))
  // Long past, so that the two releases of the time zone database need not be the same.
  const times = [Date.UTC(2024, 0, 15, 23, 40), Date.UTC(2024, 6, 15, 0, 10)]
  const readings = (read) => timezones.flatMap((timeZone) => times.map((time) => `${timeZone} ${read(time, timeZone)}`))

  expect(timezones.length).toBeGreaterThan(400)
  expect(readings((time, timeZone) => `${localDate(time, timeZone)} ${localClock(time, timeZone)}`)).toEqual(
    readings(wallClock),
  )
})

test('no currency gains or loses a digit', () => {
  const digitsIn = (currency) => formatMoney(12_345, currency, 'en').replace(/\D/g, '')
  expect(NodeIntl.supportedValuesOf('currency').filter((currency) => digitsIn(currency) !== '12345')).toEqual([])
})

describe.each(LOCALES)('%s', (locale) => {
  test('has its own data', () => {
    expect(new Intl.NumberFormat(locale).resolvedOptions().locale).toBe(locale)
  })

  test.each(['USD', 'EUR', 'JPY', 'KWD'])('writes %s as the server does', (currency) => {
    const onServer = new NodeIntl.NumberFormat(locale, { style: 'currency', currency, currencyDisplay: 'narrowSymbol' })
    expect(spaced(formatMoney(12_345_678, currency, locale))).toBe(
      spaced(onServer.format(12_345_678 / 10 ** decimalsOf(currency))),
    )
  })
})
