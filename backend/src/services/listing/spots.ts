import { labelRange, QR_ALPHABET, QR_SECRET_LENGTH, toIso } from '@baylet/rules'
import { type Body, MAX_SPOTS_AT_ONCE, type Spot as SpotReply } from '@baylet/types'
import { customAlphabet } from 'nanoid'
import type { Call, Handler, SignedIn } from '../../call'
import * as CopiedFacts from '../../models/booking/CopiedFacts'
import { databaseErrorOf, type Transaction } from '../../models/database'
import * as Block from '../../models/hosting/Block'
import * as Spot from '../../models/listing/Spot'
import * as Zone from '../../models/listing/Zone'
import { onlyPage } from '../../models/paging'
import { transaction } from '../../models/transaction'
import { found, invalidField, owned, Refusal } from '../../refusal'
import { clearForRemoval } from '../booking/cancel'
import { liveOnSpots } from '../booking/settle'
import { keepBlocksLocal } from '../hosting/blockClaims'
import { atMostOnce, type Work } from '../idempotency'

export const randomQrSecret = customAlphabet(QR_ALPHABET, QR_SECRET_LENGTH)

const labelTaken = (field: string, labels: string[]): Refusal =>
  new Refusal('label_taken', {
    field,
    values: { labels: labels.slice(0, 5).join(', ') + (labels.length > 5 ? '…' : '') },
  })

const insertAll = (
  call: Call<'addSpot' | 'addSpots'>,
  shared: Omit<Body<'addSpot'>, 'label'>,
  labels: string[],
  field: string,
): Promise<SpotReply[]> => {
  const { userId, now } = call
  const insert = async (tx: Transaction): Promise<Work<SpotReply[]>> => {
    owned(await Zone.lock(tx, { id: shared.zoneId }), userId)
    const alike = {
      ...shared,
      active: shared.active ?? true,
      ownerId: userId,
      createdAt: toIso(now),
      updatedAt: toIso(now),
    }
    const added = await Spot.insert(
      tx,
      alike,
      labels,
      labels.map(() => randomQrSecret()),
    )
    if (added.length < labels.length) {
      const free = new Set(added.map((spot) => spot.label))
      throw labelTaken(
        field,
        labels.filter((label) => !free.has(label)),
      )
    }
    return { resultIds: added.map(({ id }) => id), reply: added }
  }
  return atMostOnce(call, insert, (db, ids) => Spot.listByIds(db, { ids }))
}

export const addSpot: Handler<'addSpot'> = async (call) =>
  found((await insertAll(call, call.body, [call.body.label], 'label'))[0])

export const addSpots: Handler<'addSpots'> = async (call) => {
  const { firstLabel, lastLabel, ...shared } = call.body
  const labels = labelRange(firstLabel, lastLabel)
  if (typeof labels === 'string') {
    throw invalidField('lastLabel', labels, MAX_SPOTS_AT_ONCE)
  }
  return onlyPage(await insertAll(call, shared, labels, 'firstLabel'))
}

/** Runs `work` with the caller's spot locked, after its zone and the one that it may move to. */
export const withOwnSpot = <Result>(
  { db, userId, params }: SignedIn & { params: { id: string } },
  work: (tx: Transaction, spot: Spot.SpotTerms) => Promise<Result>,
  targetZoneId?: string,
): Promise<Result> =>
  transaction(db, async (tx) => {
    const [, , spot] = await Promise.all([
      Zone.lockAround(tx, { ownerId: userId, spotIds: [params.id], alsoId: targetZoneId }),
      Spot.lock(tx, { ids: [params.id] }),
      Spot.readTerms(tx, params),
    ])
    return work(tx, owned(spot, userId))
  })

export const editSpot: Handler<'editSpot'> = (call) =>
  withOwnSpot(
    call,
    async (tx, { id, zoneId, label }) => {
      const { body, now } = call
      if (body.zoneId && body.zoneId !== zoneId) {
        const { timeZone } = owned(await Zone.readOwner(tx, { id: body.zoneId }), call.userId)
        if ((await liveOnSpots(tx, [id], now)).length > 0) {
          throw new Refusal('cannot_move_booked', { field: 'zoneId' })
        }
        await Block.followSpot(tx, id, body.zoneId)
        await keepBlocksLocal(tx, body.zoneId, timeZone, now)
      }
      const [spot] = await Spot.update(tx, [id], { ...body, updatedAt: toIso(now) }).catch((error) => {
        throw databaseErrorOf(error)?.constraint === 'one_label_per_zone'
          ? labelTaken('label', [body.label ?? label])
          : error
      })
      if (spot.label !== label) {
        await CopiedFacts.followLabel(tx, spot)
      }
      return spot
    },
    call.body.zoneId,
  )

export const editSpots: Handler<'editSpots'> = ({ db, userId, body: { ids, ...values }, now }) =>
  transaction(db, async (tx) => {
    await Zone.lockAround(tx, { ownerId: userId, spotIds: ids })
    const own = (await Spot.lock(tx, { ids })).filter((spot) => spot.ownerId === userId)
    found(own.length === new Set(ids).size)
    return onlyPage(await Spot.update(tx, ids, { ...values, updatedAt: toIso(now) }))
  })

export const removeSpot: Handler<'removeSpot'> = (call) =>
  withOwnSpot(call, async (tx, spot) => {
    await clearForRemoval(tx, await liveOnSpots(tx, [spot.id], call.now), 'spot', call.now)
    await Spot.remove(tx, spot)
  })
