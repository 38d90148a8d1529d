import { type SQL, sql } from 'drizzle-orm'

/** Spots with their rates, in one order. The ids have commas between them: an object for each would double the memory. */
export type Offer = [spotIds: string, hourly: number[], daily: number[]]

/** Of the row in `zones`, as JSON. */
export const offerOf = (which: SQL): SQL => sql`coalesce((
  select json_build_array(string_agg(id::text, ','), array_agg(price_per_hour), array_agg(price_per_day))
  from spots where zone_id = zones.id and ${which} having count(*) > 0), '["", [], []]')`

interface Vacancy {
  total: number
  free: number
  /** Of the free spots or, if there are none, of all. */
  lowestRate: number | null
}

/** A null among the ids takes the whole zone. */
export const vacancyOf = (offer: Offer, takenIds: (string | null)[], byDay: boolean): Vacancy => {
  const [spotIds, hourly, daily] = offer
  const rates = byDay ? daily : hourly
  let free = rates
  if (takenIds.length > 0) {
    const [ids, taken] = [spotIds.split(','), new Set(takenIds)]
    free = taken.has(null) ? [] : rates.filter((_rate, at) => !taken.has(ids[at]))
  }
  const priced = free.length > 0 ? free : rates
  return {
    total: rates.length,
    free: free.length,
    lowestRate: priced.length > 0 ? priced.reduce((lowest, rate) => Math.min(lowest, rate)) : null,
  }
}
