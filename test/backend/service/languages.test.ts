import { en } from '@baylet/backend/src/lang/en'
import { es } from '@baylet/backend/src/lang/es'
import { fr } from '@baylet/backend/src/lang/fr'

const placeholdersOf = (texts) =>
  typeof texts === 'string'
    ? (texts.match(/%\{\w+\}/g) ?? []).sort()
    : Object.fromEntries(Object.entries(texts).map(([key, inner]) => [key, placeholdersOf(inner)]))

test.each(Object.entries({ fr, es }))('%s has every text, with the same placeholders', (_language, texts) => {
  expect(placeholdersOf(texts)).toEqual(placeholdersOf(en))
})
