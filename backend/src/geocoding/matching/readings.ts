import { isStreetKind, meaningsOf, startsStreetKind } from './abbreviations'
import { numberKeyOf, wordsOf } from './words'

export interface Term {
  typed: string
  meanings: string[]
  corrections: string[]
  /** The last word, which may be the start of a longer one. */
  unfinished: boolean
}

/** One way to split what was typed into a house number and the words of a place. */
export interface Reading {
  numberKey: string | null
  terms: Term[]
}

const MAX_TERMS = 14
const MAX_NUMBERS = 3
const SHOWN_BY_DEFAULT = 8
/** Wisconsin numbers houses like N123, which is too long for a postcode. */
const HOUSE_NUMBER = /^(\d+([a-z]|bis|ter)?|[nsew]\d{3,})$/
const NUMBER_SUFFIX = /^([a-z]|bis|ter|quater|\d{1,3})$/

export const termsOf = (text: string): Term[] =>
  wordsOf(text)
    .slice(0, MAX_TERMS)
    .map((typed, at, all) => ({
      typed,
      meanings: meaningsOf(typed),
      corrections: [],
      unfinished: at === all.length - 1,
    }))

/** A number may be a house, a postcode or part of a name, and the W of "20 W Lake" may belong to either side. */
export const readingsOf = (terms: Term[]): Reading[] => {
  const numbered = (at: number, length: number): Reading => ({
    numberKey: terms
      .slice(at, at + length)
      .map((term) => numberKeyOf(term.typed))
      .join(''),
    terms: terms.toSpliced(at, length),
  })
  const withNumber = terms
    .flatMap((term, at) => (HOUSE_NUMBER.test(term.typed) ? [at] : []))
    .slice(0, MAX_NUMBERS)
    .flatMap((at) => [numbered(at, 1), ...(NUMBER_SUFFIX.test(terms[at + 1]?.typed ?? '') ? [numbered(at, 2)] : [])])
  return [{ numberKey: null, terms }, ...withNumber].filter((reading) => reading.terms.length > 0)
}

/** All that is asked of a name is the first letter of one word. */
const isInitial = ({ terms: [term, ...others] }: Reading): boolean =>
  others.length === 0 && term.unfinished && /^[a-z\d]$/.test(term.typed)

const tellsLittle = ({ typed, corrections, unfinished }: Term): boolean =>
  /^\D{1,3}$/.test(typed) ||
  (corrections.length > 0 ? corrections : [typed]).every(unfinished ? startsStreetKind : isStreetKind)

/** No word tells one name from another yet, as in "Rue de l". */
const isVague = ({ terms }: Reading): boolean => terms.every(tellsLittle)

/** How many streets nearby are answer enough, if any number is. */
export const enoughNearby = (readings: Reading[]): number | null => {
  if (readings.some(isInitial)) {
    return 0
  }
  return readings.some(isVague) ? SHOWN_BY_DEFAULT : null
}

// Words hold only letters and digits, so none can be taken for an operator.
const tsquery = (readings: Reading[], choices: (term: Term) => string[]): string =>
  readings.map(({ terms }) => terms.map((term) => `(${choices(term).join('|')})`).join('&')).join('|')

/** "100 K St" may be house 100 K on any street, but those would crowd K Street out. */
const namesNoStreet = (reading: Reading): boolean =>
  reading.numberKey !== null && reading.terms.every(({ typed }) => isStreetKind(typed))

export const exactQuery = (readings: Reading[]): string =>
  tsquery(
    readings.filter((reading) => !namesNoStreet(reading)),
    (term) => term.meanings,
  )

const asksMoreThan = (reading: Reading, other: Reading): boolean =>
  reading !== other && other.terms.every((term) => reading.terms.includes(term))

export const looseQuery = (readings: Reading[]): string =>
  tsquery(
    readings.filter((reading) => !readings.some((other) => asksMoreThan(reading, other))),
    ({ typed, meanings, corrections, unfinished }) =>
      [...meanings, ...corrections].map((word) => (unfinished && word === typed ? `${word}:*` : word)),
  )
