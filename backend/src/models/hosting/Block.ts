import { type Block, type Page, type PageQuery } from '@baylet/types'
import { and, eq, getTableColumns, isNull, lte, sql } from 'drizzle-orm'
import type { Db, Transaction } from '../database'
import { LOWEST_ID, readCursor, timeCursor, toPage } from '../paging'
import { columnNames, givenRows, givenValues, lookup, selectList, statement } from '../statement'
import { blocks, claims } from '../tables/claims'
import { spots } from '../tables/listings'

export type BlockRow = typeof blocks.$inferSelect

const columns = getTableColumns(blocks)
const { claimedUntil, ...shown } = columns
const SELECT = sql`select ${selectList({ ...shown, spotLabel: spots.label })} from blocks left join spots on spots.id = spot_id`

const saveGiven = statement<{ json: string }>((arg) => {
  const [names, values] = [
    columnNames(columns),
    sql`select ${givenValues(columns)} from ${givenRows(columns, arg.json)}`,
  ]
  return sql`insert into blocks (${names}) ${values} on conflict (id) do update set (${names}) = (${values})`
})

export const save = (tx: Transaction, block: BlockRow): Promise<unknown> =>
  saveGiven(tx, { json: JSON.stringify([block]) })

export const read = lookup<{ id: string }, Block>((arg) => sql`${SELECT} where blocks.id = ${arg.id}`)

const listAfter = statement<{ zoneId: string; now: string; startAt: string; id: string; limit: number }, Block>(
  (arg) => sql`
    ${SELECT} where blocks.zone_id = ${arg.zoneId} and (claimed_until is not null or end_at > ${arg.now})
      and (start_at, blocks.id) > (${arg.startAt}, ${arg.id})
    order by start_at, blocks.id limit ${arg.limit} + 1`,
)

export const listCurrent = async (
  db: Db,
  zoneId: string,
  { cursor, limit }: PageQuery,
  now: string,
): Promise<Page<Block>> => {
  const [startAt, id] = readCursor(cursor, timeCursor, ['-infinity', LOWEST_ID])
  return toPage(await listAfter(db, { zoneId, now, startAt, id, limit }), limit, (row) => [row.startAt, row.id])
}

/** The blocks of these spots, and of their whole zone, that may touch a time. */
export const listAround = statement<{ zoneId: string; spotIds: string[]; startAt: string; endAt: string }, Block>(
  (arg) => sql`
    ${SELECT} where blocks.zone_id = ${arg.zoneId} and (spot_id is null or spot_id = any(${arg.spotIds}))
      and start_at < ${arg.endAt} and (claimed_until is not null or end_at > ${arg.startAt})`,
)

export const listRunningOut = statement<{ before: string; limit: number }, { id: string }>(
  (arg) => sql`select id from blocks where claimed_until < ${arg.before} limit ${arg.limit}`,
)

/** The weekly blocks that follow another clock than their zone's. */
export const listOffLocalTime = statement<{ zoneId: string; timeZone: string }, Block>(
  (arg) =>
    sql`${SELECT} where blocks.zone_id = ${arg.zoneId} and claimed_until is not null and time_zone <> ${arg.timeZone}`,
)

export const followSpot = async (tx: Transaction, spotId: string, zoneId: string): Promise<void> => {
  await tx.update(blocks).set({ zoneId }).where(eq(blocks.spotId, spotId))
  await tx.update(claims).set({ zoneId }).where(eq(claims.spotId, spotId))
}

export const remove = async (tx: Transaction, id: string): Promise<void> => {
  await tx.delete(blocks).where(eq(blocks.id, id))
}

export const removeEnded = async (db: Db, before: string): Promise<void> => {
  await db.delete(blocks).where(and(isNull(claimedUntil), lte(blocks.endAt, before)))
}
