import * as Spelling from '../../models/address/Spelling'
import type { Database } from '../../models/database'
import type { Term } from './readings'

const CORRECTABLE = /^\D{4,}$/
const MAX_CORRECTIONS = 20

/** One letter wrong, added or left out, or two swapped. */
const isSlipFor = ({ typed, unfinished }: Term, word: string): boolean => {
  let at = 0
  while (at < typed.length && typed[at] === word[at]) {
    at++
  }
  const [before, right, rest] = [typed.slice(0, at), word.charAt(at), typed.slice(at)]
  return [right + rest.slice(1), rest.slice(1), right + rest, rest.charAt(1) + rest.charAt(0) + rest.slice(2)].some(
    (mended) => (unfinished ? word.startsWith(before + mended) : word === before + mended),
  )
}

export const withCorrections = async (db: Database, terms: Term[]): Promise<Term[]> => {
  const alike = await Spelling.resembling(db, {
    typed: terms.map((term) => term.typed).filter((typed) => CORRECTABLE.test(typed)),
  })
  return terms.map((term) => ({
    ...term,
    corrections: alike
      .filter(({ typed, word }) => typed === term.typed && word !== typed && isSlipFor(term, word))
      .map(({ word }) => word)
      .sort((one, other) => one.length - other.length)
      .slice(0, MAX_CORRECTIONS),
  }))
}
