import { memoize, type OpeningHours } from '@baylet/rules'
import type { Zone } from '@baylet/types'
import { sql } from 'drizzle-orm'
import { LRUCache } from 'lru-cache'
import type { Database } from '../database'
import { selectList, statement } from '../statement'
import { type Offer, offerOf } from './Offer'
import { zoneFields } from './Zone'

/** PostgreSQL's stamp on a row, which every change replaces, whoever makes it. So does a change to its offer, by a trigger. */
export const VERSION = sql`zones.xmin::text::bigint as version`

type Versioned = [id: string, version: number, ...rest: unknown[]]

/**
 * What anyone may read of a zone and its active spots, and nothing about what is taken. Reading fifty of them costs
 * more than finding them. It is flat, since a search spends much of its time following pointers out of the CPU's cache.
 */
interface ZoneCard extends OpeningHours {
  version: number
  offer: Offer
  /** The zone as JSON, without its braces. */
  members: string
}

const cards = new LRUCache<string, ZoneCard>({
  maxSize: 12_000_000,
  sizeCalculation: ({ members, offer }) => members.length + 8 * offer.length,
})

const listByIds = statement<{ ids: string[] }, Zone & { version: number; offer: Offer }>(
  (arg) => sql`
    select ${selectList({ ...zoneFields, offer: offerOf(sql`active`) })}, ${VERSION} from zones where id = any(${arg.ids})`,
)

/** One copy of each time of day and time zone, which then compares without being read. */
const shared = memoize((text: string) => text)

/** A card for each zone, from memory if that version has been read before. Null if any has just changed or gone. */
export const readAll = async (db: Database, wanted: Versioned[]): Promise<ZoneCard[] | null> => {
  const found = wanted.map(([id, version]) => {
    const card = cards.get(id)
    return card?.version === version ? card : undefined
  })
  const ids = wanted.filter((_zone, at) => !found[at]).map(([id]) => id)
  for (const { version, offer, ...zone } of ids.length > 0 ? await listByIds(db, { ids }) : []) {
    const [openTime, closeTime, timeZone] = [zone.openTime, zone.closeTime, zone.timeZone].map((text) => shared(text))
    const members = JSON.stringify(zone).slice(1, -1)
    const card = { version, openTime, closeTime, timeZone, offer, members }
    cards.set(zone.id, card)
    found[wanted.findIndex(([id]) => id === zone.id)] = card
  }
  return wanted.every(([_id, version], at) => found[at]?.version === version) ? (found as ZoneCard[]) : null
}
