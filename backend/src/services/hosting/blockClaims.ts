import { randomUUID } from 'node:crypto'
import {
  atLocal,
  DAY,
  END_HORIZON,
  isWeekly,
  localClock,
  localDate,
  mergeRanges,
  type Occurrence,
  occurrencesOf,
  overlaps,
  type Range,
  rangeOf,
  spanOf,
  toIso,
} from '@baylet/rules'
import type { Block as BlockReply, Clash } from '@baylet/types'
import * as Booking from '../../models/booking/Booking'
import * as Claim from '../../models/booking/Claim'
import type { Transaction } from '../../models/database'
import * as Block from '../../models/hosting/Block'
import type * as Spot from '../../models/listing/Spot'
import * as Zone from '../../models/listing/Zone'
import { transaction } from '../../models/transaction'
import type { Runtime } from '../../runtime'
import { settleSpots, settleZone } from '../booking/settle'

/** A weekly block's claim is topped up while it still reaches a week past the latest end that can be booked. */
const RENEW_WITHIN = END_HORIZON + 7 * DAY
const CLAIM_AHEAD = RENEW_WITHIN + 7 * DAY

export type Draft = Omit<Block.BlockRow, 'claimedUntil'>
export type Place = Pick<Draft, 'zoneId' | 'spotId' | 'timeZone'>

/** The bookings that are in a block's way, and the occurrences that they meet or leave free. */
interface Survey {
  clashes: Clash[]
  clashing: Occurrence[]
  free: Occurrence[]
}

export const survey = async (tx: Transaction, block: Draft, now: number): Promise<Survey> => {
  const occurrences = occurrencesOf(block, {
    start: now,
    end: isWeekly(block) ? now + CLAIM_AHEAD : Infinity,
  })
  const clashes = await Booking.listHolding(tx, block, occurrences)
  const booked = mergeRanges(clashes.map(rangeOf))
  const isBooked = (occurrence: Occurrence): boolean => booked.some((range) => overlaps(range, occurrence))
  return { clashes, clashing: occurrences.filter(isBooked), free: occurrences.filter((each) => !isBooked(each)) }
}

export const write = (tx: Transaction, block: Draft, free: Range[], now: number): Promise<unknown> =>
  Promise.all([
    Block.save(tx, { ...block, claimedUntil: isWeekly(block) ? toIso(now + CLAIM_AHEAD) : null }),
    Claim.replaceForBlock(tx, block, free),
  ])

/** An occurrence that would cover a booking is left out. */
export const rewrite = async (tx: Transaction, block: Draft, now: number): Promise<unknown> =>
  write(tx, block, (await survey(tx, block, now)).free, now)

export const draftOf = (place: Place, range: Range, weekdays: number[], now: number): Draft => ({
  id: randomUUID(),
  ...place,
  ...spanOf(range),
  weekdays: [...new Set(weekdays)].sort(),
  skippedDates: [],
  createdAt: toIso(now),
})

export const placeOf = ({ id, zoneId, timeZone }: Spot.SpotTerms): Place => ({ spotId: id, zoneId, timeZone })

const lockPlace = async (tx: Transaction, { zoneId, spotId }: Place, now: number): Promise<void> => {
  await Zone.lock(tx, { id: zoneId })
  await (spotId ? settleSpots(tx, [spotId], now) : settleZone(tx, zoneId, now))
}

/** For a spot that is locked, and free for that time. */
export const blockOnce = (tx: Transaction, spot: Spot.SpotTerms, range: Range, now: number): Promise<unknown> =>
  write(tx, draftOf(placeOf(spot), range, [], now), [range], now)

/** After a zone has moved, or taken a spot in, its weekly blocks keep their local times. Their spots must be locked. */
export const keepBlocksLocal = async (
  tx: Transaction,
  zoneId: string,
  timeZone: string,
  now: number,
): Promise<void> => {
  for (const block of await Block.listOffLocalTime(tx, { zoneId, timeZone })) {
    const [start, end] = [block.startAt, block.endAt]
      .map(Date.parse)
      .map((time) => atLocal(localDate(time, block.timeZone), localClock(time, block.timeZone), timeZone))
    await rewrite(tx, { ...block, ...spanOf({ start, end }), timeZone }, now)
  }
}

export const lockBlock = async (tx: Transaction, id: string, now: number): Promise<BlockReply | undefined> => {
  const block = await Block.read(tx, { id })
  if (block) {
    await lockPlace(tx, block, now)
  }
  return Block.read(tx, { id })
}

/** Gives how many blocks it topped up. */
export const renewBlocks = async ({ db, clock }: Runtime): Promise<number> => {
  const now = clock()
  const due = await Block.listRunningOut(db, { before: toIso(now + RENEW_WITHIN), limit: 100 })
  for (const { id } of due) {
    await transaction(db, async (tx) => {
      const block = await lockBlock(tx, id, now)
      return block && rewrite(tx, block, now)
    })
  }
  return due.length
}
