import {
  daySaving,
  formatMoney,
  formatMoneyBriefly,
  parseMoney,
  plainMoney,
  priceOf,
  quantityOf,
  stayOf,
} from '@baylet/rules'
import fc from 'fast-check'
import { forAll, moment } from './generated'

test.each([
  ['2.5', 'EUR', 250],
  ['2,50', 'EUR', 250],
  [' 2.50 ', 'EUR', 250],
  ['€ 19.99', 'EUR', 1999],
  ['.5', 'EUR', 50],
  ['0', 'EUR', 0],
  ['500', 'JPY', 500],
  ['2.505', 'KWD', 2505],
  ['2.505', 'IQD', 2505],
  ['2.5', 'PKR', 250],
  ['2.505', 'EUR', 'decimals'],
  ['1,500.00', 'EUR', 'decimals'],
  ['1,500', 'JPY', 'noDecimals'],
  ['-2', 'EUR', 'money'],
  ['1e3', 'EUR', 'money'],
  ['.', 'EUR', 'money'],
  [' ', 'EUR', 'required'],
])('"%s" in %s is %s', (typed, currency, result) => {
  expect(parseMoney(typed, currency)).toBe(result)
})

test('any amount that is shown in a field is read back as it was', () =>
  forAll(fc.nat(), fc.constantFrom('USD', 'JPY', 'KWD'), (amount, currency) => {
    expect(parseMoney(plainMoney(amount, currency), currency)).toBe(amount)
  }))

test("amounts are shown with their currency's own decimals", () => {
  expect([formatMoney(1500, 'JPY', 'en'), formatMoney(1500, 'USD', 'en')]).toEqual(['¥1,500', '$15.00'])
  expect([200, 250].map((amount) => formatMoneyBriefly(amount, 'USD', 'en'))).toEqual(['$2', '$2.50'])
})

const rates = { pricePerHour: 200, pricePerDay: 1500 }

test('a stay costs its quantity times the rate, whatever the clocks do', () =>
  forAll(moment, fc.constantFrom(['hour', 200], ['day', 1500]), fc.nat(23), ({ time }, [unit, rate], more) => {
    expect(priceOf(rates, unit, quantityOf(stayOf(time, unit, more + 1), unit))).toBe(rate * (more + 1))
  }))

test('a day is said to save money only if it does', () => {
  expect([7, 8].map((hours) => daySaving(rates, hours))).toEqual([0, 100])
})
