import { type SQL, sql } from 'drizzle-orm'
import { statement } from '../statement'

const STEM_LENGTH = sql.raw('6')

/** A word's first letters, whole and with each left out in turn. Two words that are one slip apart share a stem. */
export const stemsOf = (word: SQL): SQL => sql`
  select distinct overlay(left(${word}, ${STEM_LENGTH}) placing '' from place for 1) as stem
  from generate_series(1, ${STEM_LENGTH} + 1) place`

export const resembling = statement<{ typed: string[] }, { typed: string; word: string }>(
  (arg) => sql`
    select typed, word
    from unnest(${arg.typed}::text[]) typed,
      lateral (select distinct word from spellings where stem = any(array(${stemsOf(sql`typed`)}))) alike`,
)
