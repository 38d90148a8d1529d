import type { OpeningHours } from '@baylet/rules'
import type { Spot, SpotSize, SpotType } from '@baylet/types'
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm'
import { spherePoint } from '../sphere'
import { lookup, type Placeholders, selectList, statement } from '../statement'
import { zones } from '../tables/listings'
import { type Offer, offerOf, spotKey } from './Offer'
import { listByLabel, spotFields } from './Spot'
import * as ZoneCard from './ZoneCard'

/** The time for which a spot must be free. */
export interface When {
  from: string
  to: string
  /** Set if a car that is checked in counts too: the latest start that such a car's claim can have. */
  parkedBy: string | null
}

export interface Wanted extends When {
  type: SpotType | null
  sizes: readonly SpotSize[]
  byDay: boolean
  maxRate: number | null
}

/** The ids of a zone's spots that are not free. A claim on the whole zone has no spot, and gives a NULL. */
const takenIn = (zoneId: SQLWrapper, arg: Placeholders<When>): SQL => sql`
  select spot_id from claims
  where claims.zone_id = ${zoneId} and start_at < greatest(${arg.to}::timestamptz, ${arg.parkedBy}::timestamptz)
    and (start_at < ${arg.to} and end_at > ${arg.from} and (parts is null or parts && tstzrange(${arg.from}, ${arg.to}))
      or parked and ${arg.parkedBy}::timestamptz is not null)`

/** That NULL keeps `not in` from being true of any spot. */
const isFree = (zoneId: SQLWrapper, arg: Placeholders<When>): SQL =>
  sql`(spots.id not in (${takenIn(zoneId, arg)})) is true`

const rate = (arg: Placeholders<Wanted>): SQL =>
  sql`(case when ${arg.byDay} then price_per_day else price_per_hour end)`

const matches = (arg: Placeholders<Wanted>): SQL => sql`
  active and (${arg.type}::text is null or type = ${arg.type}) and size = any(${arg.sizes})
  and (${arg.maxRate}::bigint is null or ${rate(arg)} <= ${arg.maxRate}::bigint)`

interface Around extends Wanted {
  lat: number
  lng: number
  maxChord: number
  afterChord: number
  afterId: string
  covered: boolean
  stepFree: boolean
  /** Leave out the zones in which no spot matches. */
  filtered: boolean
  limit: number
}

type ZoneAround = [
  id: string,
  version: number,
  chord: number,
  takenKeys: (number | null)[],
  /** Null unless the search is filtered. */
  matching: Offer | null,
]

/** As one JSON value without keys, which is read in a fraction of the time of as many rows. */
export const zonesAround = statement<Around, { rows: ZoneAround[] }>((arg) => {
  const centre = sql`(select ${spherePoint(arg.lat, arg.lng)})`
  const chord = sql`(point <-> ${centre})`
  const taken = sql`select ${spotKey(sql`spot_id`)} from (${takenIn(sql`zones.id`, arg)}) taken`
  const nearest = sql`
    select json_build_array(
      id, version, chord, array(${taken}), case when ${arg.filtered} then ${offerOf(matches(arg))} end
    ) from (
      select id, ${ZoneCard.VERSION}, ${chord} as chord from zones
      where point <@ cube_enlarge(${centre}, ${arg.maxChord}, 3) and ${chord} <= ${arg.maxChord}
        and (${chord}, id) > (${arg.afterChord}, ${arg.afterId})
        and hidden_by is null and covered >= ${arg.covered} and step_free >= ${arg.stepFree}
        and (not ${arg.filtered} or (select true from spots where zone_id = zones.id and ${matches(arg)} limit 1))
      order by chord fetch first (${arg.limit} + 1) rows with ties
    ) zones
    order by chord, id limit ${arg.limit} + 1`
  return sql`select array_to_json(array(${nearest})) as rows`
})

export type SpotInZone = Spot & OpeningHours & { free: boolean }

const { openTime, closeTime, timeZone } = zones

/** In a join the planner, which expects few spots, would read the zone for each. */
const inZone = (arg: Placeholders<Wanted & { zoneId: string }>): SQL => sql`
  zone_id = ${arg.zoneId} and (select hidden_by is null from zones where id = ${arg.zoneId}) and ${matches(arg)}`

export const spotsInZone = listByLabel<Wanted & { zoneId: string }, SpotInZone>(
  (arg) =>
    sql`select ${selectList({ ...spotFields, openTime, closeTime, timeZone, free: isFree(arg.zoneId, arg) })}
      from spots join zones on zones.id = zone_id where ${inZone(arg)}`,
)

/** Among equals the smallest, so that large bays stay for the cars that need them. */
export const cheapestFree = lookup<Wanted & { zoneId: string; exceptId: string | null }, Spot>(
  (arg) => sql`
    select ${selectList(spotFields)} from spots
    where ${inZone(arg)} and spots.id is distinct from ${arg.exceptId} and ${isFree(arg.zoneId, arg)}
    order by ${rate(arg)}, array_position(${arg.sizes}::text[], size), label_key limit 1`,
)

export const spotWithState = lookup<When & { id: string }, Spot & { free: boolean }>(
  (arg) =>
    sql`select ${selectList({ ...spotFields, free: isFree(sql`spots.zone_id`, arg) })} from spots where id = ${arg.id}`,
)
