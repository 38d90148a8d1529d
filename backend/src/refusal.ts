import type { Clash, Problem, RefusalCode } from '@baylet/types'

interface Particulars {
  /** Fill the message's placeholders. */
  values?: Record<string, string | number>
  /** The field that the message is about. */
  field?: string
  problem?: { name: Problem; limit?: number }
  /** Already worded. */
  fields?: Record<string, string>
  clashes?: Clash[]
  retryAfterSeconds?: number
}

/** A "no" that the caller is told the reason for. Throwing one rolls the transaction back. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly particulars: Particulars = {},
  ) {
    super(code)
  }
}

export const invalidField = (field: string, name: Problem, limit?: number): Refusal =>
  new Refusal('invalid_input', { field, problem: { name, limit } })

export const found = <Thing>(thing: Thing | null | undefined | false): Thing => {
  if (!thing) {
    throw new Refusal('not_found')
  }
  return thing
}

/** For a zone or spot: others learn that it exists only if it is public. */
export const owned = <Thing extends { ownerId: string; listed: boolean }>(
  thing: Thing | undefined,
  userId: string,
): Thing => {
  if (thing?.ownerId === userId) {
    return thing
  }
  throw new Refusal(thing?.listed ? 'forbidden' : 'not_found')
}
