import type { OpeningHours } from '@baylet/rules'
import type { Zone } from '@baylet/types'
import { sql } from 'drizzle-orm'
import { LRUCache } from 'lru-cache'
import type { Database } from '../database'
import { selectList, statement } from '../statement'
import { type Offer, offerOf } from './Offer'
import { zoneFields } from './Zone'

/** PostgreSQL's stamp on a row, which every change replaces, whoever makes it. So does a change to its offer, by a trigger. */
export const VERSION = sql`zones.xmin as version`

type Versioned = [id: string, version: string, ...rest: unknown[]]

/** What anyone may read of a zone, and nothing about what is taken. Reading fifty of them costs more than finding them. */
interface ZoneCard extends OpeningHours {
  version: string
  /** The zone as JSON, without its braces. */
  members: string
  /** Its active spots. */
  offer: Offer
}

const cards = new LRUCache<string, ZoneCard>({
  maxSize: 12_000_000,
  sizeCalculation: ({ members, offer: [spotIds] }) => members.length + spotIds.length,
})

const listByIds = statement<{ ids: string[] }, Zone & Pick<ZoneCard, 'version' | 'offer'>>(
  (arg) => sql`
    select ${selectList({ ...zoneFields, offer: offerOf(sql`active`) })}, ${VERSION} from zones where id = any(${arg.ids})`,
)

/** A card for each zone, from memory if that version has been read before. Null if any has just changed or gone. */
export const readAll = async (db: Database, wanted: Versioned[]): Promise<ZoneCard[] | null> => {
  const found = wanted.map(([id, version]) => {
    const card = cards.get(id)
    return card?.version === version ? card : undefined
  })
  const ids = wanted.filter((_zone, at) => !found[at]).map(([id]) => id)
  for (const { version, offer, ...zone } of ids.length > 0 ? await listByIds(db, { ids }) : []) {
    const { id, openTime, closeTime, timeZone } = zone
    const card = { version, openTime, closeTime, timeZone, offer, members: JSON.stringify(zone).slice(1, -1) }
    cards.set(id, card)
    found[wanted.findIndex(([each]) => each === id)] = card
  }
  return wanted.every(([_id, version], at) => found[at]?.version === version) ? (found as ZoneCard[]) : null
}
