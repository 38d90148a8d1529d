import { isStreetKind } from './abbreviations'
import type { Term } from './readings'

const UNIT = /^(apt|apartment|appt|appartement|flat|piso|ste|suite|unit)$/
const UNIT_NUMBER = /^(\d+[a-z]?|[a-z]\d*)$/

const startsUnit = (terms: Term[], at: number): boolean =>
  UNIT.test(terms[at]?.typed) && UNIT_NUMBER.test(terms[at + 1]?.typed ?? '')

const isNumber = (term?: Term): boolean => term !== undefined && /^\d+$/.test(term.typed)

/** The second half of "1234-1236" or "20 1/2". */
const continuesNumber = (terms: Term[], at: number): boolean => isNumber(terms[at]) && isNumber(terms[at - 1])

const cutsOf = (terms: Term[]): Term[][] => [
  terms,
  terms.filter((term) => !isStreetKind(term.typed)),
  ...terms.map((_term, at) => terms.slice(0, -1 - at)),
]

/**
 * What is left without "Apt 4"; then without "Avenue" for what is a Street, or more and more of an ending such as
 * "IL, USA"; then the same with only the first part of a house's number.
 */
export const shortenings = (typed: Term[]): Term[][] => {
  const terms = typed.filter((_term, at) => !startsUnit(typed, at) && !startsUnit(typed, at - 1))
  const cuts = [terms, terms.filter((_term, at) => !continuesNumber(terms, at))].flatMap(cutsOf)
  const distinct = new Map(cuts.map((kept) => [kept.map((term) => term.typed).join(), kept]))
  return [...distinct.values()].filter((kept) => kept.length < typed.length && kept.some((term) => !isNumber(term)))
}
