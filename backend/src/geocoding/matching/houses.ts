import * as Address from '../../models/address/Address'
import type { Database } from '../../models/database'
import { byScore, type Match, withHouse } from './ranking'
import { formsOf } from './words'

/** A street with this many of a shortlist's rows may have more. */
const MANY_PARTS = 4

/** Where each block has its own postcode, a street has more rows than a shortlist holds. */
const findFurtherAlong = async (db: Database, matches: Match[]): Promise<Match[]> => {
  const numbered = matches.filter((match) => match.numberKey && match.named).sort(byScore)
  const lacking = numbered.find((match) => !match.house?.number)
  const parts = numbered.filter(
    ({ entry }) => entry.street === lacking?.entry.street && entry.city === lacking.entry.city,
  )
  if (!lacking || parts.length < MANY_PARTS || parts.some((part) => part.house?.number)) {
    return []
  }
  const { entry, numberKey } = lacking
  const words = [entry.street, entry.city].flatMap(formsOf).map(([word]) => word)
  const house = await Address.along(db, { streetId: entry.id!, words: words.join('&'), numberKey: numberKey! })
  return house ? [withHouse({ ...lacking, entry: { ...entry, postcode: house.postcode } }, [house])] : []
}

/** Gives each match that asks for a number its house, or the closest. */
export const findHouses = async (db: Database, matches: Match[]): Promise<Match[]> => {
  if (!matches.some((match) => match.numberKey)) {
    return matches
  }
  const houses = await Address.around(db, {
    streetIds: matches.map((match) => match.entry.id),
    numberKeys: matches.map((match) => match.numberKey),
  })
  const housed = matches.map((match, place) =>
    withHouse(
      match,
      houses.filter((house) => house.place === place),
    ),
  )
  return [...housed, ...(await findFurtherAlong(db, housed))]
}
