import { LRUCache } from 'lru-cache'
import type { House } from '../../models/address/Address'
import type { Entry } from '../../models/address/Gazetteer'
import { metresOf } from '../../models/sphere'
import { isStreetKind } from './abbreviations'
import type { Reading, Term } from './readings'
import { formsOf, numberGap } from './words'

export interface Match {
  entry: Entry
  numberKey: string | null
  /** Every word that tells this name from others was typed. */
  named: boolean
  score: number
  house?: House
}

export const byScore = (one: Match, other: Match): number => other.score - one.score

const FIT = { exact: 1, prefix: 0.8, corrected: 0.6 }

const WEIGHT = {
  /** How well the typed words fit, from 0 to 1. */
  fit: 3,
  /** How much of the name was typed, from 0 to 1. */
  coverage: 3,
  /** Within a name, of a word such as "Street" or "de". */
  minorWord: 0.2,
  house: 3,
  /** 22 A for 22. */
  otherEntrance: 2,
  /** A number that is part of the name or the postcode needs no house. */
  noHouseAsked: 2.5,
  /** Of two parts of a street that both lack the number, prefers the one that comes closer. */
  neighbour: 0.5,
  /** For each of town and postcode that the label can show. */
  detail: 0.1,
  logKilometres: -0.4,
  logHouses: 0.03,
}

/** Each letter that is typed finds many of the same names again. */
const forms = new LRUCache<string, string[][]>({ max: 1000, memoMethod: formsOf })

const fitOf = (term: Term, word: string[]): number => {
  if (word.some((form) => term.meanings.includes(form))) {
    // "Dorf" is the whole of Dorf, and only the start of Dorfstrasse.
    return word[0].length > term.typed.length + 2 && term.meanings.length === 1 && word[0].startsWith(term.typed)
      ? FIT.prefix
      : FIT.exact
  }
  if (term.unfinished && word.some((form) => form.startsWith(term.typed))) {
    return FIT.prefix
  }
  return word.some((form) => term.corrections.includes(form)) ? FIT.corrected : 0
}

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0)

const isMinor = ([word]: string[]): boolean => /^\D{1,2}$/.test(word) || isStreetKind(word)

/** Scores an entry under each reading that fits it. */
export const matchesOf = (entry: Entry, readings: Reading[]): Match[] => {
  const name = forms.memo(entry.street || entry.postcode || entry.city)
  const words = [entry.street, entry.postcode, entry.city].flatMap((text) => forms.memo(text))
  const weights = name.map((word) => (isMinor(word) ? WEIGHT.minorWord : 1))
  const prominence =
    WEIGHT.logKilometres * Math.log1p(metresOf(entry.chord ?? 0) / 1000) +
    WEIGHT.logHouses * Math.log(entry.houses) +
    WEIGHT.detail * (entry.id ? [entry.city, entry.postcode].filter(Boolean).length : 2)

  return readings.flatMap(({ terms, numberKey }) => {
    const fits = terms.map((term) => Math.max(...words.map((word) => fitOf(term, word))))
    if (fits.includes(0) || (numberKey && !entry.id)) {
      return []
    }
    const covered = name.map((word) => Math.max(...terms.map((term) => fitOf(term, word))))
    const score =
      prominence +
      (WEIGHT.fit * sum(fits)) / fits.length +
      (WEIGHT.coverage * sum(covered.map((fit, at) => fit * weights[at]))) / sum(weights) +
      (numberKey ? 0 : WEIGHT.noHouseAsked)
    const named = name.every((word, at) => covered[at] > 0 || (isMinor(word) && !name.every(isMinor)))
    return [{ entry, numberKey, named, score }]
  })
}

/** A number that the street lacks gives the street, placed at the closest number that it has. */
export const withHouse = (match: Match, houses: House[]): Match => {
  const gapTo = (house: House): number => numberGap(house.numberKey, match.numberKey ?? '')
  const exact = houses.find((house) => house.numberKey === match.numberKey)
  if (exact) {
    return { ...match, house: exact, score: match.score + WEIGHT.house }
  }
  const [closest] = houses.filter((house) => gapTo(house) >= 0).sort((one, other) => gapTo(one) - gapTo(other))
  if (!closest) {
    return match
  }
  return gapTo(closest) === 0
    ? { ...match, house: closest, score: match.score + WEIGHT.otherEntrance }
    : {
        ...match,
        house: { ...closest, number: '' },
        score: match.score + WEIGHT.neighbour / Math.log2(1 + gapTo(closest)),
      }
}
