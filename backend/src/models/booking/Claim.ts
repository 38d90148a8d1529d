import { type Range, rangeOf, spanOf } from '@baylet/rules'
import { and, isNotNull, lte, type SQL, sql, type SQLWrapper } from 'drizzle-orm'
import type { Db, Transaction } from '../database'
import { statement } from '../statement'
import { claims } from '../tables/claims'
import { toPeriods } from '../tables/columns'

/** A table of the times for which a spot is held, by its own claims and by those on its whole zone. */
export const claimsOn = (spotId: SQLWrapper, zoneId: SQLWrapper): SQL => sql`(
  select coalesce(lower(part), start_at) as start_at, coalesce(upper(part), end_at) as end_at, booking_id from (
    select * from claims where spot_id = ${spotId} and zone_id = ${zoneId}
    union all
    select * from claims where spot_id is null and zone_id = ${zoneId}
  ) claims left join unnest(parts) part on true)`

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

interface BlockKeys {
  id: string
  zoneId: string
  spotId: string | null
}

const replace = statement<BlockKeys & { parts: string }>(
  (arg) => sql`
    with removed as (delete from claims where block_id = ${arg.id})
    insert into claims (block_id, zone_id, spot_id, start_at, end_at, parts)
    select ${arg.id}, ${arg.zoneId}, ${arg.spotId}, lower(parts), upper(parts), parts
    from (select ${arg.parts}::tstzmultirange as parts) given where not isempty(parts)`,
)

/** One claim for all of a block's occurrences, since each row costs a search of the constraint's index. */
export const replaceForBlock = (tx: Transaction, block: BlockKeys, ranges: Range[]): Promise<unknown> =>
  replace(tx, { parts: toPeriods(ranges), ...block })

/** A booking's claim goes when the booking ends; a weekly block's is rewritten; any other is left to this. */
export const removePast = async (db: Db, now: string): Promise<void> => {
  await db.delete(claims).where(and(isNotNull(claims.blockId), lte(claims.endAt, now)))
}
