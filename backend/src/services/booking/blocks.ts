import { randomUUID } from 'node:crypto'
import {
  atLocal,
  DAY,
  END_HORIZON,
  localClock,
  localDate,
  mergeRanges,
  type Occurrence,
  occurrencesOf,
  offsetAt,
  overlaps,
  type Range,
  rangeOf,
  spanOf,
  toIso,
} from '@baylet/rules'
import type { Block as BlockReply, Clash } from '@baylet/types'
import type { Call, Handler, SignedIn } from '../../call'
import * as Block from '../../models/booking/Block'
import * as Booking from '../../models/booking/Booking'
import * as Claim from '../../models/booking/Claim'
import type { Transaction } from '../../models/database'
import * as Spot from '../../models/listing/Spot'
import * as Zone from '../../models/listing/Zone'
import { transaction } from '../../models/transaction'
import { found, invalidField, owned, Refusal } from '../../refusal'
import type { Runtime } from '../../runtime'
import { settleSpots, settleZone } from './settle'

/** A weekly block's claim is topped up while it still reaches a week past the latest end that can be booked. */
const RENEW_WITHIN = END_HORIZON + 7 * DAY
const CLAIM_AHEAD = RENEW_WITHIN + 7 * DAY
const MAX_DAYS = 366
const MAX_CLASHES_LISTED = 50

type Draft = Omit<Block.BlockRow, 'claimedUntil'>
type Place = Pick<Draft, 'zoneId' | 'spotId' | 'timeZone'>

/** The bookings that are in a block's way, and the occurrences that they meet or leave free. */
interface Survey {
  clashes: Clash[]
  clashing: Occurrence[]
  free: Occurrence[]
}

const survey = async (tx: Transaction, block: Draft, now: number): Promise<Survey> => {
  const occurrences = occurrencesOf(block, {
    start: now,
    end: block.weekdays.length > 0 ? now + CLAIM_AHEAD : Infinity,
  })
  const clashes = await Booking.listHolding(tx, block, occurrences)
  const booked = mergeRanges(clashes.map(rangeOf))
  const isBooked = (occurrence: Occurrence): boolean => booked.some((range) => overlaps(range, occurrence))
  return { clashes, clashing: occurrences.filter(isBooked), free: occurrences.filter((each) => !isBooked(each)) }
}

const write = (tx: Transaction, block: Draft, free: Range[], now: number): Promise<unknown> =>
  Promise.all([
    Block.save(tx, { ...block, claimedUntil: block.weekdays.length > 0 ? toIso(now + CLAIM_AHEAD) : null }),
    Claim.replaceForBlock(tx, block, free),
  ])

/** An occurrence that would cover a booking is left out. */
const rewrite = async (tx: Transaction, block: Draft, now: number): Promise<unknown> =>
  write(tx, block, (await survey(tx, block, now)).free, now)

const draftOf = (place: Place, range: Range, weekdays: number[], now: number): Draft => ({
  id: randomUUID(),
  ...place,
  ...spanOf(range),
  weekdays: [...new Set(weekdays)].sort(),
  skippedDates: [],
  createdAt: toIso(now),
})

const placeOf = ({ id, zoneId, timeZone }: Spot.SpotTerms): Place => ({ spotId: id, zoneId, timeZone })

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

const checkLength = (block: Draft, weekly: boolean, now: number): void => {
  const { start, end } = rangeOf(block)
  // A whole local day lasts 25 hours when the clocks go back.
  if (weekly && end - start > DAY + offsetAt(start, block.timeZone) - offsetAt(end, block.timeZone)) {
    throw invalidField('endAt', 'weeklyTooLong')
  }
  if (end - start > MAX_DAYS * DAY) {
    throw invalidField('endAt', 'tooManyDays', MAX_DAYS)
  }
  if (!weekly && end <= now) {
    throw invalidField('endAt', 'inThePast')
  }
}

const add = async (tx: Transaction, { body, now }: Call<'blockSpot'>, place: Place): Promise<BlockReply> => {
  const block = draftOf(place, rangeOf(body), body.weekdays ?? [], now)
  const weekly = block.weekdays.length > 0
  checkLength(block, weekly, now)

  const { clashes, clashing, free } = await survey(tx, block, now)
  if (clashes.length > 0 && !(weekly && body.skipClashes)) {
    throw new Refusal('block_clash', {
      values: { bookings: clashes.length },
      clashes: clashes.slice(0, MAX_CLASHES_LISTED),
    })
  }

  const [, added] = await Promise.all([
    write(tx, { ...block, skippedDates: clashing.map(({ date }) => date) }, free, now),
    Block.read(tx, block),
  ])
  return found(added)
}

export const blockSpot: Handler<'blockSpot'> = (call) =>
  transaction(call.db, async (tx) => {
    await settleSpots(tx, [call.params.id], call.now)
    return add(tx, call, placeOf(owned(await Spot.readTerms(tx, call.params), call.userId)))
  })

export const blockZone: Handler<'blockZone'> = (call) =>
  transaction(call.db, async (tx) => {
    const { id, timeZone } = owned(await Zone.lock(tx, call.params), call.userId)
    await settleZone(tx, id, call.now)
    return add(tx, call, { zoneId: id, spotId: null, timeZone })
  })

const lockBlock = async (tx: Transaction, id: string, now: number): Promise<BlockReply | undefined> => {
  const block = await Block.read(tx, { id })
  if (block) {
    await lockPlace(tx, block, now)
  }
  return Block.read(tx, { id })
}

const lockOwnBlock = async (
  tx: Transaction,
  { params, userId, now }: SignedIn & { params: { id: string } },
): Promise<BlockReply> => {
  const block = found(await lockBlock(tx, params.id, now))
  const zone = await Zone.read(tx, { id: block.zoneId })
  return found(zone?.ownerId === userId && block)
}

export const removeBlock: Handler<'removeBlock'> = (call) =>
  transaction(call.db, async (tx) => Block.remove(tx, (await lockOwnBlock(tx, call)).id))

export const removeBlockDate: Handler<'removeBlockDate'> = (call) =>
  transaction(call.db, async (tx) => {
    const block = await lockOwnBlock(tx, call)
    const { date } = call.params
    const around = { start: Date.parse(date) - DAY, end: Date.parse(date) + 2 * DAY }
    found(block.weekdays.length > 0 && occurrencesOf(block, around).some((occurrence) => occurrence.date === date))
    await rewrite(tx, { ...block, skippedDates: [...block.skippedDates, date].sort() }, call.now)
  })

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
