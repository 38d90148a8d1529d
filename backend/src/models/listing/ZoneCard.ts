import type { OpeningHours } from '@baylet/rules'
import type { Zone } from '@baylet/types'
import { sql } from 'drizzle-orm'
import { LRUCache } from 'lru-cache'
import type { Database } from '../database'
import { selectList, statement } from '../statement'
import { zoneFields } from './Zone'

/** PostgreSQL's stamp on a row, which every change replaces, whoever makes it. */
export const VERSION = sql`zones.xmin::text::bigint as version`

type Versioned = [id: string, version: number, ...rest: unknown[]]

/** What anyone may read of a zone, and nothing about its spots. Reading fifty of them costs more than finding them. */
interface ZoneCard extends OpeningHours {
  version: number
  /** The zone as JSON, without its braces. */
  members: string
}

const cards = new LRUCache<string, ZoneCard>({ maxSize: 8_000_000, sizeCalculation: (card) => card.members.length })

const listByIds = statement<{ ids: string[] }, Zone & { version: number }>(
  (arg) => sql`select ${selectList(zoneFields)}, ${VERSION} from zones where id = any(${arg.ids})`,
)

/** A card for each zone, from memory if that version has been read before. Undefined for a zone that has just gone. */
export const readAll = async (db: Database, wanted: Versioned[]): Promise<(ZoneCard | undefined)[]> => {
  const found = wanted.map(([id, version]) => {
    const card = cards.get(id)
    return card?.version === version ? card : undefined
  })
  const ids = wanted.filter((_zone, at) => !found[at]).map(([id]) => id)
  for (const { version, ...zone } of ids.length > 0 ? await listByIds(db, { ids }) : []) {
    const { id, openTime, closeTime, timeZone } = zone
    const card = { version, openTime, closeTime, timeZone, members: JSON.stringify(zone).slice(1, -1) }
    cards.set(id, card)
    found[wanted.findIndex(([each]) => each === id)] = card
  }
  return found
}
