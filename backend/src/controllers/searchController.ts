import { DAY, END_HORIZON, isClosedFor, isOpenAt, mergeRanges, nextFreeStart, spanOf } from '@baylet/rules'
import { fields, type ListedSpot, type NearbyZone, type Zone as ZoneReply } from '@baylet/types'
import * as z from 'zod'
import type { Handler, Visit } from '../call'
import { identify } from '../http/caller'
import * as Claim from '../models/booking/Claim'
import * as Search from '../models/listing/Search'
import * as Spot from '../models/listing/Spot'
import * as Zone from '../models/listing/Zone'
import * as ZoneCard from '../models/listing/ZoneCard'
import { LOWEST_ID, onlyPage, readCursor, toPage } from '../models/paging'
import { chordOf, metresOf } from '../models/sphere'
import { found, invalidField } from '../refusal'
import { emptyOnArrival, likeSpot, searchedStay, wishOf } from '../services/listing/wanted'

const nearbyCursor = z.tuple([z.number(), fields.id])

export const findZones: Handler<'findZones'> = async ({ db, query, now }) => {
  const { lat, lng, radius, limit, unit, covered = false, stepFree = false } = query
  const wish = wishOf(query, now)
  const [afterChord, afterId] = readCursor(query.cursor, nearbyCursor, [-1, LOWEST_ID])
  const filtered = (query.type ?? query.size ?? query.maxPrice) !== undefined
  const [{ rows }] = await Search.zonesAround(db, {
    lat,
    lng,
    maxChord: chordOf(radius),
    afterChord,
    afterId,
    covered,
    stepFree,
    filtered,
    limit,
    ...wish,
  })

  const page = toPage(rows, limit, (row) => [row.chord, row.id])
  const cards = await ZoneCard.readAll(db, page.items)
  const items = page.items.map(({ chord, totalSpots, freeSpots, lowestRate }, at) => {
    const card = cards[at]
    if (!card) {
      return null
    }
    const closed = wish.stay ? isClosedFor(card, unit, wish.stay) : !isOpenAt(card, now)
    const state: Omit<NearbyZone, keyof ZoneReply> = {
      distance: Math.round(metresOf(chord)),
      closed,
      totalSpots,
      freeSpots: closed && wish.stay ? 0 : freeSpots,
      lowestPrice: lowestRate === null ? null : lowestRate * wish.quantity,
    }
    return `{${card.members},${JSON.stringify(state).slice(1)}`
  })
  return `{"items":[${items.filter(Boolean).join()}],"nextCursor":${JSON.stringify(page.nextCursor)}}`
}

export const listZoneSpots: Handler<'listZoneSpots'> = async ({ db, params, query, now }) => {
  const wish = wishOf(query, now)
  const page = await Search.spotsInZone(db, { zoneId: params.id, ...wish }, query)
  const hours = page.items[0] ?? found(await Zone.readFor(db, params.id))
  const closed = wish.stay !== null && isClosedFor(hours, query.unit, wish.stay)
  const items = page.items.map(({ free, openTime: _open, closeTime: _close, timeZone: _zone, ...spot }): ListedSpot =>
    Object.assign(spot, { status: free && !closed ? 'free' : 'booked' } as const),
  )
  return { ...page, items }
}

export const findBestSpot: Handler<'findBestSpot'> = async ({ db, params, query, now }) => {
  const wish = wishOf(query, now)
  const zone = found(await Zone.readFor(db, params.id))
  const closed = wish.stay !== null && isClosedFor(zone, query.unit, wish.stay)
  // Unasked, nobody should be sent to a motorbike, charging or accessible bay.
  const spot = closed
    ? null
    : await Search.cheapestFree(db, {
        zoneId: zone.id,
        exceptId: null,
        ...wish,
        type: wish.type ?? 'car',
        parkedBy: emptyOnArrival(wish.stay, now),
      })
  return { spot: spot ?? null }
}

export const findAddresses: Handler<'findAddresses'> = async ({ geocoder, query: { q, lat, lng, limit } }) => {
  const position = lat === undefined || lng === undefined ? null : { lat, lng }
  if (q) {
    return onlyPage(await geocoder.search(q, position, limit))
  }
  const place = position && (await geocoder.reverse(position))
  return onlyPage(place ? [place] : [])
}

export const readSpot: Handler<'readSpot'> = async (call) => {
  const [viewer, row] = await Promise.all([
    identify(call),
    Search.spotWithState(call.db, { id: call.params.id, ...wishOf({ unit: 'hour' }, call.now) }),
  ])
  const { free, ...spot } = found(row)
  const zone = found(
    (spot.active || spot.ownerId === viewer?.userId) && (await Zone.readFor(call.db, spot.zoneId, viewer?.userId)),
  )
  return { ...spot, status: free ? 'free' : 'booked', zone }
}

const visibleSpot = async (visit: Visit, id: string): Promise<Spot.SpotTerms> => {
  const spot = found(await Spot.readTerms(visit.db, { id }))
  return found((spot.listed || spot.ownerId === (await identify(visit))?.userId) && spot)
}

export const readAvailability: Handler<'readAvailability'> = async (call) => {
  const within = { start: Date.parse(call.query.from), end: Date.parse(call.query.to) }
  if (within.end - within.start > END_HORIZON) {
    throw invalidField('to', 'tooManyDays', END_HORIZON / DAY)
  }
  // Merged, so that nobody can tell one booking from the next, or a booking from a block.
  return {
    taken: mergeRanges(await Claim.takenRanges(call.db, await visibleSpot(call, call.params.id), within)).map(spanOf),
  }
}

export const findAlternatives: Handler<'findAlternatives'> = async (call) => {
  const { db, now, query } = call
  const stay = searchedStay(query.from, query.to, query.unit, now)
  const spot = await visibleSpot(call, call.params.id)
  const [like, taken] = await Promise.all([
    isClosedFor(spot, query.unit, stay) ? null : Search.cheapestFree(db, likeSpot(spot, query.unit, stay, now)),
    Claim.takenRanges(db, spot, { start: stay.start, end: now + END_HORIZON }),
  ])
  const next = nextFreeStart(spot, query.unit, stay, taken, now)
  return { likeSpot: like ?? null, nextStartAt: next === null ? null : new Date(next).toISOString() }
}
