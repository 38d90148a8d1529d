import type { Zone } from '@baylet/types'
import { sql } from 'drizzle-orm'
import { selectList, statement } from '../statement'
import { listByName, zoneFields } from './Zone'

interface Saved {
  userId: string
  zoneId: string
}

export const insert = statement<Saved>(
  (arg) => sql`insert into saved_zones (user_id, zone_id) values (${arg.userId}, ${arg.zoneId}) on conflict do nothing`,
)

export const remove = statement<Saved>(
  (arg) => sql`delete from saved_zones where user_id = ${arg.userId} and zone_id = ${arg.zoneId}`,
)

export const list = listByName<Zone>(
  (arg) => sql`
    select ${selectList(zoneFields)} from saved_zones join zones on zones.id = zone_id
    where user_id = ${arg.userId} and hidden_by is null`,
)
