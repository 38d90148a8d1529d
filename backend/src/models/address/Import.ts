import { pipeline } from 'node:stream/promises'
import { type SQL, sql } from 'drizzle-orm'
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

type Batches = AsyncIterable<StagedHouse[]>

export type Merged = { distinct: number; added: number; updated: number }

const HOUSES_PER_PIECE = 20_000

const escaped = (text: string): string => text.replace(/[\\\t\r\n]/g, '\\$&')

const copyLine = ({ streetId, numberKey, number, lat, lng, street }: StagedHouse): string =>
  `${streetId}\t${numberKey}\t${escaped(number)}\t${lat}\t${lng}\t${street ? escaped(JSON.stringify(street)) : '\\N'}\n`

/** As bytes, since text that waits for its turn would pile up in V8's old heap. */
const piecesOf = async function* (batches: Batches): AsyncGenerator<Buffer[]> {
  const piece: Buffer[] = []
  let count = 0
  for await (const houses of batches) {
    piece.push(Buffer.from(houses.map(copyLine).join('')))
    count += houses.length
    if (count >= HOUSES_PER_PIECE) {
      yield piece.splice(0)
      count = 0
    }
  }
  yield piece
}

const firstOfEach = (houses: SQL): SQL => sql`
  select distinct on (street_id, number_key) street_id, number_key, number, lat, lng
  from ${houses} order by street_id, number_key, line`

/** Gives how many of its houses were new. */
const storePiece = async (tx: Transaction): Promise<number> => {
  const { rowCount } = await tx.execute(sql`
    with kept as (insert into staged table piece)
    insert into addresses (street_id, number_key, number, lat, lng) ${firstOfEach(sql`piece`)} on conflict do nothing`)
  return rowCount ?? 0
}

/** Adds the houses that are new, while the next ones are read, and counts them. All stay in `staged`. */
const addHouses = async (tx: Transaction, houses: Batches, replace: boolean): Promise<number> => {
  await tx.execute(sql`
    create temporary table piece (
      street_id uuid, number_key text, number text, lat float8, lng float8, street jsonb, line bigserial
    ) on commit drop;
    create temporary table staged (like piece) on commit drop`)
  let added = 0
  let storing = Promise.resolve(0)
  for await (const piece of piecesOf(houses)) {
    added += await storing
    // Only now, so that a file that cannot be read is refused at once.
    if (replace && added === 0) {
      await tx.execute(sql`delete from addresses; delete from streets; delete from spellings`)
    }
    // Nothing is read meanwhile, since each step of a copy would wait its turn behind the reading.
    await tx.execute(sql`truncate piece`)
    await pipeline(
      piece,
      tx.$client.query(copyFrom('copy piece (street_id, number_key, number, lat, lng, street) from stdin')),
    )
    storing = storePiece(tx)
    // Its failure is thrown where it is awaited.
    storing.catch(() => {})
  }
  return added + (await storing)
}

const updateHouses = (added: number): SQL => sql`
  with given as (${firstOfEach(sql`staged`)}),
  updated as (
    update addresses old set number = given.number, lat = given.lat, lng = given.lng
    from given
    where (select count(*) from given) > ${added} and (old.street_id, old.number_key) = (given.street_id, given.number_key)
      and (old.number, old.lat, old.lng) <> (given.number, given.lat, given.lng)
    returning 1
  )
  select (select count(*)::int from given) as distinct, (select count(*)::int from updated) as updated`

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
    select unnest(tsvector_to_array(words)) as word
    from streets where id in (select street_id from staged where street is not null)
    except select word from spellings
  ) vocabulary, lateral (${stemsOf(sql`word`)}) stems
  where word ~ '^[^0-9]{3,}$'
  order by stem, word`

/** Puts the houses into the address tables. The connection must not be pipelined. Imports that run together take turns. */
export const merge = async (tx: Transaction, houses: Batches, replace: boolean): Promise<Merged> => {
  await tx.execute(sql`
    select pg_advisory_xact_lock(hashtext('baylet addresses'));
    set local work_mem = '64MB';
    delete from localities`)
  const added = await addHouses(tx, houses, replace)
  await tx.execute(sql`analyze staged, addresses`)
  const { rows } = await tx.execute<Omit<Merged, 'added'>>(updateHouses(added))
  for (const step of [mergeStreets, fillLocalities, addSpellings]) {
    await tx.execute(step)
  }
  await tx.execute(sql`analyze streets, localities, spellings`)
  return { added, ...rows[0] }
}
