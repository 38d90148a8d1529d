import { toIso } from '@baylet/rules'
import type { Handler } from '../../call'
import { loadTimeZones } from '../../geocoding/timeZones'
import type { BookingRow } from '../../models/booking/Booking'
import * as CopiedFacts from '../../models/booking/CopiedFacts'
import type { Transaction } from '../../models/database'
import * as Job from '../../models/Job'
import * as Spot from '../../models/listing/Spot'
import * as Zone from '../../models/listing/Zone'
import { transaction } from '../../models/transaction'
import { found, owned, Refusal } from '../../refusal'
import type { Runtime } from '../../runtime'
import { clearForRemoval } from '../booking/cancel'
import { liveOnSpots } from '../booking/settle'
import { keepBlocksLocal } from '../hosting/blockClaims'
import { atMostOnce } from '../idempotency'

const liveInZone = async (tx: Transaction, zoneId: string, now: number): Promise<BookingRow[]> =>
  liveOnSpots(tx, await Spot.lockInZones(tx, [zoneId]), now)

export const addZone: Handler<'addZone'> = async (call) => {
  const { settings, userId, body, now } = call
  const values = {
    ...body,
    ownerId: userId,
    timeZone: (await loadTimeZones()).at(body),
    currency: settings.CURRENCY,
    createdAt: toIso(now),
    updatedAt: toIso(now),
  }
  return atMostOnce(
    call,
    async (tx) => ({ resultIds: [await Zone.insert(tx, values)] }),
    async (db, [id]) => found(await Zone.read(db, { id })),
  )
}

export const editZone: Handler<'editZone'> = ({ db, userId, params, body, now }) =>
  transaction(db, async (tx) => {
    const zone = owned(await Zone.lock(tx, params), userId)
    const { lat = zone.lat, lng = zone.lng } = body
    const moved = lat !== zone.lat || lng !== zone.lng
    if (moved && (await liveInZone(tx, zone.id, now)).length > 0) {
      throw new Refusal('cannot_move_booked', { field: 'lat' })
    }
    const timeZone = moved ? (await loadTimeZones()).at({ lat, lng }) : zone.timeZone
    await keepBlocksLocal(tx, zone.id, timeZone, now)
    if (body.name || body.address) {
      await Job.add(tx, 'copy_zone_place', zone)
    }
    return found(await Zone.update(tx, zone.id, { ...body, timeZone, updatedAt: toIso(now) }))
  })

/** A job, since a garage has thousands of live bookings. The locks wait for any that are being made. */
export const copyZonePlace = ({ db }: Runtime, id: string): Promise<void> =>
  transaction(db, async (tx) => {
    await Spot.lockInZone(tx, { zoneId: id })
    await CopiedFacts.followZone(tx, { id })
  })

export const removeZone: Handler<'removeZone'> = ({ db, userId, params, now }) =>
  transaction(db, async (tx) => {
    const { id } = owned(await Zone.lock(tx, params), userId)
    await clearForRemoval(tx, await liveInZone(tx, id, now), 'zone', now)
    await Zone.remove(tx, [id])
  })
