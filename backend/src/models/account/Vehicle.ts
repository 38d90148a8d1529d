import { type Body, type Page, type PageQuery, type Vehicle } from '@baylet/types'
import { and, eq, getTableColumns, sql } from 'drizzle-orm'
import type { Db, Transaction } from '../database'
import { LOWEST_ID, readCursor, timeCursor, toPage } from '../paging'
import { lookup, selectList, statement } from '../statement'
import { vehicles } from '../tables/accounts'

const columns = selectList(getTableColumns(vehicles))

export const insert = async (tx: Transaction, values: typeof vehicles.$inferInsert): Promise<string> =>
  (await tx.insert(vehicles).values(values).returning({ id: vehicles.id }))[0].id

export const readOwn = lookup<{ id: string; userId: string }, Vehicle>(
  (arg) => sql`select ${columns} from vehicles where id = ${arg.id} and user_id = ${arg.userId}`,
)

const listAfter = statement<
  { userId: string; createdAt: string; id: string; limit: number },
  Vehicle & { lastUsed: boolean }
>(
  (arg) => sql`
    select ${columns},
      id is not distinct from (
        select vehicle_id from bookings where driver_id = ${arg.userId} order by start_at desc limit 1
      ) as "lastUsed"
    from vehicles where user_id = ${arg.userId} and (created_at, id) > (${arg.createdAt}, ${arg.id})
    order by created_at, id limit ${arg.limit} + 1`,
)

export const listOwn = async (
  db: Db,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Vehicle & { lastUsed: boolean }>> => {
  const [createdAt, id] = readCursor(cursor, timeCursor, ['-infinity', LOWEST_ID])
  return toPage(await listAfter(db, { userId, createdAt, id, limit }), limit, (row) => [row.createdAt, row.id])
}

export const updateOwn = async (
  db: Db,
  id: string,
  userId: string,
  values: Body<'editVehicle'>,
): Promise<Vehicle | undefined> => {
  const own = and(eq(vehicles.id, id), eq(vehicles.userId, userId))
  return (
    await db
      .update(vehicles)
      .set({ ...values, userId })
      .where(own)
      .returning()
  )[0]
}

export const remove = async (tx: Transaction, id: string): Promise<void> => {
  await tx.delete(vehicles).where(eq(vehicles.id, id))
}
