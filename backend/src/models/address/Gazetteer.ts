import { type SQL, sql } from 'drizzle-orm'
import type { Database } from '../database'
import { spherePoint } from '../sphere'
import { type Placeholders, statement } from '../statement'
import type { LabelStyle } from '../tables/addresses'

/** A street or, with no id and no street name, a town or a postcode. */
export interface Entry {
  id: string | null
  street: string
  city: string
  postcode: string
  style: LabelStyle
  houses: number
  lat: number
  lng: number
  /** From the searcher, if their position is known. */
  chord: number | null
}

interface Wanted {
  /** A tsquery that every entry must match. */
  loose: string
  /** The same without prefixes and corrections. */
  exact: string
  /** With this many matches nearby, only `exact` is sought elsewhere. Null if no number is enough. */
  enoughNearby: number | null
  lat: number | null
  lng: number | null
  limit: number
}

// These two bound the work for a text, such as "st", that a large part of the table matches.
const MAX_MATCHES = 600
const MAX_NEIGHBOURS = 1000

const shortlist = (table: SQL, identity: SQL, arg: Placeholders<Wanted>): SQL => {
  const located = sql`${arg.lat}::float8 is not null`
  const here = sql`(select ${spherePoint(sql`${arg.lat}::float8`, sql`${arg.lng}::float8`)} where ${located})`
  const columns = sql`${identity}, city, postcode, style, houses, lat, lng, words, point <-> ${here} as chord`
  const shown = sql`id, street, city, postcode, style, houses, lat, lng, chord`
  // The index lists every match before it gives the first, so it is asked for no prefix that the neighbours can supply.
  const suppliedNearby = sql`${arg.enoughNearby}::int is not null and (select count(*) from nearby) >= ${arg.enoughNearby}`
  const sought = sql`(select case when ${suppliedNearby} then ${arg.exact}::tsquery else ${arg.loose}::tsquery end)`
  const tooMany = sql`(select count(*) from matches) = ${MAX_MATCHES}`
  // Any 600 of thousands are nowhere near.
  const useful = sql`not ((${suppliedNearby}) and ${tooMany})`
  // The matches are listed in a subquery of their own, lest the limit tempt the planner to scan the table.
  return sql`(
    with nearby as materialized (
      select ${shown} from (select ${columns} from ${table} order by chord limit ${MAX_NEIGHBOURS}) neighbours
      where words @@ ${arg.loose}::tsquery limit ${arg.limit}
    ), indexed as materialized (select ${columns} from ${table} where words @@ ${sought}),
    matches as (select * from indexed limit ${MAX_MATCHES})
    (select ${shown} from matches where ${useful} order by chord, houses desc limit ${arg.limit})
    union
    (select ${shown} from matches where ${useful} and words @@ ${arg.exact}::tsquery
      order by length(words), chord, houses desc limit ${arg.limit})
    union
    (select * from nearby where ${suppliedNearby} or ${located} and ${tooMany}))`
}

const listStreets = statement<Wanted, Entry>((arg) => shortlist(sql`streets`, sql`id, name as street`, arg))
const listLocalities = statement<Wanted, Entry>((arg) =>
  shortlist(sql`localities`, sql`null::uuid as id, '' as street`, arg),
)

/** The nearest or largest matches, and those with the least left untyped, in no order. */
export const matching = async (db: Database, wanted: Wanted): Promise<Entry[]> =>
  // Towns are few enough to be found by their initial wherever they are.
  (await Promise.all([listStreets(db, wanted), listLocalities(db, { ...wanted, enoughNearby: null })])).flat()
