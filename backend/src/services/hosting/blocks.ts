import { DAY, isWeekly, occurrencesOf, offsetAt, rangeOf } from '@baylet/rules'
import type { Block as BlockReply } from '@baylet/types'
import type { Call, Handler, SignedIn } from '../../call'
import type { Transaction } from '../../models/database'
import * as Block from '../../models/hosting/Block'
import * as Spot from '../../models/listing/Spot'
import * as Zone from '../../models/listing/Zone'
import { transaction } from '../../models/transaction'
import { found, invalidField, owned, Refusal } from '../../refusal'
import { settleSpots, settleZone } from '../booking/settle'
import { atMostOnce, type Work } from '../idempotency'
import { type Draft, draftOf, lockBlock, type Place, placeOf, rewrite, survey, write } from './blockClaims'

const MAX_DAYS = 366
const MAX_CLASHES_LISTED = 50

const checkLength = (block: Draft, now: number): void => {
  const weekly = isWeekly(block)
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

const add = async (tx: Transaction, { body, now }: Call<'blockSpot'>, place: Place): Promise<Work> => {
  const block = draftOf(place, rangeOf(body), body.weekdays ?? [], now)
  checkLength(block, now)

  const { clashes, clashing, free } = await survey(tx, block, now)
  if (clashes.length > 0 && !(isWeekly(block) && body.skipClashes)) {
    throw new Refusal('block_clash', {
      values: { bookings: clashes.length },
      clashes: clashes.slice(0, MAX_CLASHES_LISTED),
    })
  }

  const skippedDates = clashing.map(({ date }) => date)
  return { resultIds: [block.id], writing: write(tx, { ...block, skippedDates }, free, now) }
}

const addOnce = (call: Call<'blockSpot'>, lockPlace: (tx: Transaction) => Promise<Place>): Promise<BlockReply> =>
  atMostOnce(
    call,
    async (tx) => add(tx, call, await lockPlace(tx)),
    async (db, [id]) => found(await Block.read(db, { id })),
  )

export const blockSpot: Handler<'blockSpot'> = (call) =>
  addOnce(call, async (tx) => {
    await settleSpots(tx, [call.params.id], call.now)
    return placeOf(owned(await Spot.readTerms(tx, call.params), call.userId))
  })

export const blockZone: Handler<'blockZone'> = (call) =>
  addOnce(call, async (tx) => {
    const { id, timeZone } = owned(await Zone.lock(tx, call.params), call.userId)
    await settleZone(tx, id, call.now)
    return { zoneId: id, spotId: null, timeZone }
  })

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
    found(isWeekly(block) && occurrencesOf(block, around).some((occurrence) => occurrence.date === date))
    await rewrite(tx, { ...block, skippedDates: [...block.skippedDates, date].sort() }, call.now)
  })
