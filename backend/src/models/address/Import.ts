import { pipeline } from 'node:stream/promises'
import { sql } from 'drizzle-orm'
import { from as copyFrom } from 'pg-copy-streams'
import type { Transaction } from '../database'
import type { LabelStyle } from '../tables/addresses'
import type { House } from './Address'
import { stemsOf } from './Spelling'

export interface Street {
  id: string
  name: string
  nameKey: string
  city: string
  postcode: string
  style: LabelStyle
  /** These three are letters and digits, with spaces between the words. */
  nameWords: string
  cityWords: string
  postcodeWords: string
}

/** At least one house of each street must carry the street itself. */
export type StagedHouse = House & { streetId: string; street?: Street }

export type Merged = { distinct: number; added: number; updated: number }

const CHUNK_LENGTH = 65_536

const escaped = (text: string): string => text.replace(/[\\\t\r\n]/g, '\\$&')

const copyText = async function* (houses: AsyncIterable<StagedHouse>): AsyncGenerator<string> {
  let chunk = ''
  for await (const { streetId, numberKey, number, lat, lng, street } of houses) {
    const json = street ? escaped(JSON.stringify(street)) : '\\N'
    chunk += `${streetId}\t${escaped(numberKey)}\t${escaped(number)}\t${lat}\t${lng}\t${json}\n`
    if (chunk.length > CHUNK_LENGTH) {
      yield chunk
      chunk = ''
    }
  }
  yield chunk
}

/** Copies the houses to a table that lasts as long as the transaction, whose connection must not be pipelined. */
export const stage = async (tx: Transaction, houses: AsyncIterable<StagedHouse>): Promise<void> => {
  await tx.execute(sql`
    create temporary table staged (
      street_id uuid, number_key text, number text, lat float8, lng float8, street jsonb, line bigserial
    ) on commit drop`)
  await pipeline(
    copyText(houses),
    tx.$client.query(copyFrom('copy staged (street_id, number_key, number, lat, lng, street) from stdin')),
  )
}

const mergeHouses = sql`
  with given as (
    select distinct on (street_id, number_key) street_id, number_key, number, lat, lng
    from staged order by street_id, number_key, line
  ),
  updated as (
    update addresses old set number = given.number, lat = given.lat, lng = given.lng
    from given
    where (old.street_id, old.number_key) = (given.street_id, given.number_key)
      and (old.number, old.lat, old.lng) <> (given.number, given.lat, given.lng)
    returning 1
  ),
  added as (
    insert into addresses (street_id, number_key, number, lat, lng)
    select * from given
    where not exists (select from addresses where (street_id, number_key) = (given.street_id, given.number_key))
    order by street_id, number_key
    returning 1
  )
  select (select count(*)::int from given) as distinct, (select count(*)::int from added) as added,
    (select count(*)::int from updated) as updated`

// A street is placed at its middle house: the mean of a bend would lie off the road.
const mergeStreets = sql`
  insert into streets (id, name, name_key, city, postcode, style, city_words, postcode_words, words, houses, lat, lng)
  select street_id, name, "nameKey", city, postcode, style, "cityWords", "postcodeWords",
    "nameWords" || "cityWords" || "postcodeWords", houses, lats[houses / 2 + 1], lngs[houses / 2 + 1]
  from (select distinct on (street_id) street_id, street from staged where street is not null order by street_id, line) given,
    jsonb_to_record(street) as fields(
      name text, "nameKey" text, city text, postcode text, style text,
      "nameWords" tsvector, "cityWords" tsvector, "postcodeWords" tsvector
    ),
    lateral (
      select count(*)::int as houses, array_agg(lat order by number_key) as lats, array_agg(lng order by number_key) as lngs
      from addresses where street_id = given.street_id
    ) extent
  order by city, postcode
  on conflict (id) do update
  set (name, city, postcode, city_words, postcode_words, words, houses, lat, lng) = (
    excluded.name, excluded.city, excluded.postcode, excluded.city_words, excluded.postcode_words, excluded.words,
    excluded.houses, excluded.lat, excluded.lng)
  where (streets.name, streets.city, streets.postcode, streets.words, streets.houses, streets.lat, streets.lng) <> (
    excluded.name, excluded.city, excluded.postcode, excluded.words, excluded.houses, excluded.lat, excluded.lng)`

// Namesakes are told apart by distance: a locality is its fullest patch of the map and the patches around that.
const fillLocalities = sql`
  with patches as (
    select kind.words, mode() within group (order by city) as city, min(kind.postcode) as postcode, min(style) as style,
      sum(houses) as houses, sum(lat * houses) / sum(houses) as lat, sum(lng * houses) / sum(houses) as lng,
      row_number() over (order by sum(houses) desc) as rank
    from streets, lateral (
      select city_words, '' where city <> ''
      union all
      select city_words || postcode_words, postcode where postcode <> ''
    ) kind(words, postcode)
    group by kind.words, floor(lat * 10), floor(lng * 10)
  )
  insert into localities (words, city, postcode, style, houses, lat, lng)
  select core.words, core.city, core.postcode, core.style, sum(patch.houses),
    sum(patch.lat * patch.houses) / sum(patch.houses), sum(patch.lng * patch.houses) / sum(patch.houses)
  from patches core
  join patches patch
    on patch.words::text = core.words::text and abs(patch.lat - core.lat) < 0.3 and abs(patch.lng - core.lng) < 0.4
  group by core.rank, core.words, core.city, core.postcode, core.style
  having core.rank = min(patch.rank)
  order by sum(patch.houses) desc`

const addSpellings = sql`
  insert into spellings (stem, word)
  select stem, word
  from (
    select distinct unnest(tsvector_to_array(words)) as word
    from streets where id in (select street_id from staged where street is not null)
  ) vocabulary, lateral (${stemsOf(sql`word`)}) stems
  where word ~ '^[^0-9]{3,}$'
  order by stem, word
  on conflict do nothing`

/** Moves what was staged into the address tables. Imports that run together take turns here. */
export const merge = async (tx: Transaction, replace: boolean): Promise<Merged> => {
  await tx.execute(sql`
    select pg_advisory_xact_lock(hashtext('baylet addresses'));
    set local work_mem = '64MB';
    analyze staged;
    delete from localities`)
  if (replace) {
    await tx.execute(sql`delete from addresses; delete from streets; delete from spellings`)
  }
  const { rows } = await tx.execute<Merged>(mergeHouses)
  for (const step of [mergeStreets, fillLocalities, addSpellings]) {
    await tx.execute(step)
  }
  await tx.execute(sql`analyze addresses, streets, localities, spellings`)
  return rows[0]
}
