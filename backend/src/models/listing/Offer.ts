import { type SQL, sql } from 'drizzle-orm'

/**
 * A number that stands for a spot's id within its zone, and is cheaper to keep and look up. The odds that two of 2,000
 * spots share one are under one in a billion, and then a free spot would count as taken, never the reverse.
 */
export const spotKey = (id: SQL): SQL => sql`uuid_hash_extended(${id}, 0) >> 11`

/** Spots with their rates, in one order. */
export interface Offer {
  keys: number[]
  hourly: number[]
  daily: number[]
}

/** Of the row in `zones`, as JSON. */
export const offerOf = (which: SQL): SQL => sql`(
  select json_build_object('keys', coalesce(array_agg(${spotKey(sql`id`)}), '{}'),
    'hourly', coalesce(array_agg(price_per_hour), '{}'), 'daily', coalesce(array_agg(price_per_day), '{}'))
  from spots where zone_id = zones.id and ${which})`

interface Vacancy {
  total: number
  free: number
  /** Of the free spots or, if there are none, of all. */
  lowestRate: number | null
}

/** A null among the keys takes the whole zone. */
export const vacancyOf = ({ keys, hourly, daily }: Offer, takenKeys: (number | null)[], byDay: boolean): Vacancy => {
  const rates = byDay ? daily : hourly
  let free = rates
  if (takenKeys.length > 0) {
    const taken = new Set(takenKeys)
    free = taken.has(null) ? [] : rates.filter((_rate, at) => !taken.has(keys[at]))
  }
  const priced = free.length > 0 ? free : rates
  return {
    total: rates.length,
    free: free.length,
    lowestRate: priced.length > 0 ? priced.reduce((lowest, rate) => Math.min(lowest, rate)) : null,
  }
}
