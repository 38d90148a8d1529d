import {
  displayShortCode,
  fillTemplate,
  labelKey,
  labelRange,
  localeFor,
  QR_ALPHABET,
  readShortCode,
} from '@baylet/rules'
import fc from 'fast-check'
import { forAll } from './generated'

test('labels sort by the value of their numbers, whatever their case', () =>
  forAll(fc.nat(), fc.nat(), (a, b) => labelKey(`Bay ${a}x`) < labelKey(`bay ${b}X`) === a < b))

test('two labels are the same only if they differ in case alone', () => {
  const label = fc.string({ unit: fc.constantFrom(...'aAäÄ01 '), maxLength: 3 })
  forAll(label, label, (a, b) => (labelKey(a) === labelKey(b)) === (a.toLowerCase() === b.toLowerCase()))
})

test.each([
  ['B9', 'b11', ['B9', 'B10', 'B11']],
  ['L2-08a', 'L2-10a', ['L2-08a', 'L2-09a', 'L2-10a']],
  ['7', '7', ['7']],
  ['B2', 'B1', 'labelRange'],
  ['B1', 'C2', 'labelRange'],
  ['A', 'C', 'labelRange'],
  ['B0', 'B500', 'tooMany'],
])('%s to %s gives %j', (first, last, labels) => {
  expect(labelRange(first, last)).toEqual(labels)
})

test('a short code is read back as it is printed, in any case', () =>
  forAll(fc.string({ unit: fc.constantFrom(...QR_ALPHABET), minLength: 8, maxLength: 8 }), (code) => {
    expect(readShortCode(` ${displayShortCode(code).toLowerCase()}`)).toBe(code)
    expect(readShortCode(`${code}2`)).toBeNull()
  }))

test('what a user typed stays text in a template', () => {
  expect(fillTemplate('%{name} at %{place}', { name: '%{place} $&', place: () => 'B2' })).toBe('%{place} $& at B2')
})

test.each([
  ['en', 'US', 'en'],
  ['en', 'de', 'en-GB'],
  ['es', 'MX', 'es-419'],
  ['fr', undefined, 'fr'],
])('%s in %s is formatted as %s', (language, region, locale) => {
  expect(localeFor(language, region)).toBe(locale)
})
