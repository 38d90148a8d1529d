import { isStreetKind } from './abbreviations'
import type { Term } from './readings'

const UNIT = /^(apt|apartment|appt|appartement|flat|piso|ste|suite|unit)$/
const UNIT_NUMBER = /^(\d+[a-z]?|[a-z]\d*)$/

const startsUnit = (terms: Term[], at: number): boolean =>
  UNIT.test(terms[at]?.typed) && UNIT_NUMBER.test(terms[at + 1]?.typed ?? '')

const isNumber = (term?: Term): boolean => term !== undefined && /^\d+$/.test(term.typed)

/**
 * What is left without "Apt 4"; then without the second half of "1234-1236" too; then without "Avenue" for what is a
 * Street; then without more and more of an ending such as "IL, USA".
 */
export const shortenings = (typed: Term[]): Term[][] => {
  const terms = typed.filter((_term, at) => !startsUnit(typed, at) && !startsUnit(typed, at - 1))
  const shorter = [
    terms.filter((term, at) => !(isNumber(term) && isNumber(terms[at - 1]))),
    terms.filter((term) => !isStreetKind(term.typed)),
    ...terms.map((_term, at) => terms.slice(0, -1 - at)),
  ].filter((kept) => kept.length < terms.length)
  return [terms, ...shorter].filter((kept) => kept.length < typed.length && kept.some((term) => !isNumber(term)))
}
