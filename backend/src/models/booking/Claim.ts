import { type Range, rangeOf, spanOf } from '@baylet/rules'
import { and, isNotNull, lte, type SQL, sql, type SQLWrapper } from 'drizzle-orm'
import type { Db, Transaction } from '../database'
import { columnNames, givenRows, givenValues, statement } from '../statement'
import { claims } from '../tables/claims'

/** A table of the claims that hold a spot: its own, and those on its whole zone. */
export const claimsOn = (spotId: SQLWrapper, zoneId: SQLWrapper): SQL => sql`(
  select start_at, end_at, booking_id from claims where spot_id = ${spotId} and zone_id = ${zoneId}
  union all
  select start_at, end_at, booking_id from claims where spot_id is null and zone_id = ${zoneId})`

const listOverlapping = statement<
  { spotId: string; zoneId: string; startAt: string; endAt: string },
  { startAt: string; endAt: string }
>(
  (arg) => sql`
    select start_at as "startAt", end_at as "endAt" from ${claimsOn(arg.spotId, arg.zoneId)} held
    where end_at > ${arg.startAt} and start_at < ${arg.endAt}`,
)

export const takenRanges = async (db: Db, spot: { id: string; zoneId: string }, within: Range): Promise<Range[]> =>
  (await listOverlapping(db, { spotId: spot.id, zoneId: spot.zoneId, ...spanOf(within) })).map(rangeOf)

const removeOfBlock = statement<{ id: string }>((arg) => sql`delete from claims where block_id = ${arg.id}`)

interface BlockKeys {
  id: string
  zoneId: string
  spotId: string | null
}

const span = { startAt: claims.startAt, endAt: claims.endAt }

type BlockWriter = (tx: Transaction, block: BlockKeys, ranges: Range[]) => Promise<unknown>

const inserting = (onConflict: SQL): BlockWriter => {
  const insert = statement<BlockKeys & { json: string }>(
    (arg) => sql`
      insert into claims (block_id, zone_id, spot_id, ${columnNames(span)})
      select ${arg.id}, ${arg.zoneId}, ${arg.spotId}, ${givenValues(span)} from ${givenRows(span, arg.json)} ${onConflict}`,
  )
  return (tx, block, ranges) => insert(tx, { json: JSON.stringify(ranges.map(spanOf)), ...block })
}

/** For times that are known to be free: `on conflict` searches the constraint's index once more for each row. */
export const addForBlock = inserting(sql``)

const addWhereFree = inserting(sql`on conflict do nothing`)

/** An occurrence that would cover a booking is left out. */
export const replaceForBlock: BlockWriter = (tx, block, ranges) =>
  Promise.all([removeOfBlock(tx, block), addWhereFree(tx, block, ranges)])

/** A booking's claim goes when the booking ends; a block's is left to this. */
export const removePast = async (db: Db, now: string): Promise<void> => {
  await db.delete(claims).where(and(isNotNull(claims.blockId), lte(claims.endAt, now)))
}
