import { sql } from 'drizzle-orm'
import { chordOf, spherePoint } from '../sphere'
import { lookup, statement } from '../statement'
import { BANDS_PER_DEGREE } from '../tables/addresses'
import type { Entry } from './Gazetteer'

export interface House {
  number: string
  numberKey: string
  lat: number
  lng: number
}

const SAME_STREET_METRES = 1500
const LONGEST_STREET_METRES = 60_000

/**
 * For each street and number, the houses on either side of that number, its own included. `place` counts the pairs
 * from 0. Files often name the town for only a part of a street, so the rest of it is searched too, if any
 * street lacks its town; `min` asks the index that, where `exists` might scan the table.
 */
export const around = statement<
  { streetIds: (string | null)[]; numberKeys: (string | null)[] },
  House & { place: number }
>(
  (arg) => sql`
    select wanted.place::int - 1 as place, house.number, house.number_key as "numberKey", house.lat, house.lng
    from unnest(${arg.streetIds}::uuid[], ${arg.numberKeys}::text[]) with ordinality wanted(id, key, place),
      lateral (
        select wanted.id
        union all
        select rest.id from streets street join streets rest using (name_key)
        where (select min(name_key) from streets where city = '') is not null
          and street.id = wanted.id and street.city <> '' and rest.city = ''
          and rest.lat between street.lat - 0.02 and street.lat + 0.02
          and rest.point <-> street.point < ${chordOf(SAME_STREET_METRES)}
      ) part,
      lateral (
        (select * from addresses where street_id = part.id and number_key >= wanted.key order by number_key limit 1)
        union all
        (select * from addresses where street_id = part.id and number_key < wanted.key order by number_key desc limit 1)
      ) house
    where wanted.key is not null`,
)

/** The house with that number, in any postcode of a street. `words` is a tsquery that leads the index to its rows. */
export const along = lookup<{ streetId: string; words: string; numberKey: string }, House & Pick<Entry, 'postcode'>>(
  (arg) => sql`
    with parts as materialized (select id, name_key, city, postcode, point from streets where words @@ ${arg.words}::tsquery)
    select postcode, house.number, house.number_key as "numberKey", house.lat, house.lng
    from parts join (select name_key, city, point as known from streets where id = ${arg.streetId}) street using (name_key, city),
      lateral (select * from addresses where street_id = parts.id and number_key = ${arg.numberKey} limit 1) house
    where point <-> known < ${chordOf(LONGEST_STREET_METRES)} order by point <-> known limit 1`,
)

export const nearest = lookup<
  { lat: number; lng: number; maxChord: number },
  Omit<House, 'numberKey'> & Pick<Entry, 'street' | 'city' | 'postcode' | 'style'>
>((arg) => {
  const [lat, lng, reach] = [sql`${arg.lat}::float8`, sql`${arg.lng}::float8`, sql`degrees(${arg.maxChord}::float8)`]
  const width = sql`least(180, ${reach} / greatest(cosd(abs(${lat}) + ${reach}), 1e-9))`
  // A turn each way finds what lies across the 180th meridian.
  return sql`
    select house.number, name as street, city, postcode, style, house.lat, house.lng
    from generate_series(
        floor((${lat} - ${reach}) * ${BANDS_PER_DEGREE})::int, floor((${lat} + ${reach}) * ${BANDS_PER_DEGREE})::int
      ) band,
      unnest(array[-360, 0, 360]) turn,
      lateral (
        select *, ${spherePoint(sql`lat`, sql`lng`)} <-> ${spherePoint(lat, lng)} as chord
        from addresses
        where floor(lat * ${BANDS_PER_DEGREE}) = band and lng between ${lng} + turn - ${width} and ${lng} + turn + ${width}
        order by chord limit 1
      ) house,
      lateral (select * from streets where id = house.street_id limit 1) street
    where chord <= ${arg.maxChord}
    order by chord limit 1`
})
