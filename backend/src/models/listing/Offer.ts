import { type SQL, sql } from 'drizzle-orm'

/**
 * A number that stands for a spot's id within its zone, and is cheaper to keep and look up. The odds that two of 2,000
 * spots share one are under one in a billion, and then a free spot would count as taken, never the reverse.
 */
export const spotKey = (id: SQL): SQL => sql`uuid_hash_extended(${id}, 0) >> 11`

/** For each spot in turn: its key, its hourly rate and its daily rate. */
export type Offer = number[]

/** Of the row in `zones`, as JSON. */
export const offerOf = (which: SQL): SQL => sql`array_to_json(array(
  select unnest(array[${spotKey(sql`id`)}, price_per_hour, price_per_day]) from spots where zone_id = zones.id and ${which}))`

interface Vacancy {
  total: number
  free: number
  /** Of the free spots or, if there are none, of all. */
  lowestRate: number | null
}

/** A null among the keys takes the whole zone. */
export const vacancyOf = (offer: Offer, takenKeys: (number | null)[], byDay: boolean): Vacancy => {
  const taken = takenKeys.length > 0 ? new Set(takenKeys) : null
  const zoneTaken = taken?.has(null)
  let [free, lowest, lowestFree] = [0, Infinity, Infinity]
  for (let at = 0; at < offer.length; at += 3) {
    const rate = offer[at + (byDay ? 2 : 1)]
    lowest = Math.min(lowest, rate)
    if (!zoneTaken && !taken?.has(offer[at])) {
      free += 1
      lowestFree = Math.min(lowestFree, rate)
    }
  }
  return { total: offer.length / 3, free, lowestRate: free > 0 ? lowestFree : offer.length > 0 ? lowest : null }
}
