import { fields, type OwnZone, type Page, type PageQuery, type Zone } from '@baylet/types'
import { and, eq, getTableColumns, inArray, isNull, type SQL, sql } from 'drizzle-orm'
import * as z from 'zod'
import type { Db, Transaction } from '../database'
import { LOWEST_ID, readCursor, toPage } from '../paging'
import { lookup, type Placeholders, selectList, statement } from '../statement'
import { zones } from '../tables/listings'

type Values = typeof zones.$inferInsert

const { point: _point, hiddenBy, accessNotes, ...publicColumns } = getTableColumns(zones)

export const zoneFields = publicColumns
export const ownZoneFields = { ...zoneFields, accessNotes, hidden: sql<boolean>`${hiddenBy} is not null` }

export const insert = async (tx: Transaction, values: Values): Promise<string> =>
  (await tx.insert(zones).values(values).returning({ id: zones.id }))[0].id

export const update = async (db: Db, id: string, values: Partial<Values>): Promise<Zone | undefined> =>
  (await db.update(zones).set(values).where(eq(zones.id, id)).returning(ownZoneFields))[0]

export const remove = async (tx: Transaction, ids: string[]): Promise<void> => {
  await tx.delete(zones).where(inArray(zones.id, ids))
}

export const read = lookup<{ id: string | null }, Zone>(
  (arg) => sql`select ${selectList(ownZoneFields)} from zones where id = ${arg.id}`,
)

/** The zone as this viewer may see it. */
export const readFor = async (db: Db, id: string, viewerId?: string): Promise<Zone | undefined> => {
  const zone = await read(db, { id })
  if (!zone || zone.ownerId === viewerId) {
    return zone
  }
  const { accessNotes: _private, hidden, ...visible } = zone
  return hidden ? undefined : visible
}

type Ownership = Pick<Zone, 'id' | 'ownerId' | 'lat' | 'lng' | 'timeZone'> & { listed: boolean }

const OWNERSHIP = sql`select id, owner_id as "ownerId", lat, lng, time_zone as "timeZone", hidden_by is null as listed from zones`

export const readOwner = lookup<{ id: string }, Ownership>((arg) => sql`${OWNERSHIP} where id = ${arg.id}`)

export const lock = lookup<{ id: string }, Ownership>((arg) => sql`${OWNERSHIP} where id = ${arg.id} for no key update`)

/** A change to what spots offer writes to their zones' rows, which come before them in the order of locks. */
export const lockAround = statement<{ ownerId: string; spotIds: string[]; alsoId?: string }>(
  (arg) => sql`
    select from zones where owner_id = ${arg.ownerId}
      and id = any(array(select distinct zone_id from spots where id = any(${arg.spotIds})) || ${arg.alsoId}::uuid)
    order by id for no key update`,
)

export const lockAllOf = statement<{ ownerId: string }, { id: string }>(
  (arg) => sql`select id from zones where owner_id = ${arg.ownerId} order by id for no key update`,
)

/** Leaves alone the zones that the operator hid for their own sake. */
export const setSuspended = async (tx: Transaction, ownerId: string, suspended: boolean): Promise<void> => {
  await lockAllOf(tx, { ownerId })
  await tx
    .update(zones)
    .set({ hiddenBy: suspended ? 'suspension' : null })
    .where(and(eq(zones.ownerId, ownerId), suspended ? isNull(hiddenBy) : eq(hiddenBy, 'suspension')))
}

const cursorSchema = z.tuple([fields.storable, fields.id])

/** Pages one user's selection of zones by name. */
export const listByName = <Row extends Zone>(
  select: (arg: Placeholders<{ userId: string }>) => SQL,
): ((db: Db, userId: string, query: PageQuery) => Promise<Page<Row>>) => {
  const listAfter = statement<{ userId: string; name: string; id: string; limit: number }, Row>(
    (arg) =>
      sql`${select(arg)} and (lower(name), id) > (lower(${arg.name}), ${arg.id}) order by lower(name), id limit ${arg.limit} + 1`,
  )
  return async (db, userId, { cursor, limit }) => {
    const [name, id] = readCursor(cursor, cursorSchema, ['', LOWEST_ID])
    return toPage(await listAfter(db, { userId, name, id, limit }), limit, (row) => [row.name, row.id])
  }
}

export const listOwn = listByName<OwnZone>(
  (arg) => sql`
    select ${selectList(ownZoneFields)}, (select count(*) from spots where zone_id = zones.id) as "spotCount"
    from zones where owner_id = ${arg.userId}`,
)
