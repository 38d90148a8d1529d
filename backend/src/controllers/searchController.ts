import { isClosedFor, isOpenAt } from '@baylet/rules'
import { fields, type ListedSpot } from '@baylet/types'
import * as z from 'zod'
import type { Handler } from '../call'
import { vacancyOf } from '../models/listing/Offer'
import * as Search from '../models/listing/Search'
import * as Zone from '../models/listing/Zone'
import * as ZoneCard from '../models/listing/ZoneCard'
import { encodePage, LOWEST_ID, onlyPage, readCursor, toPage } from '../models/paging'
import { chordOf, metresOf } from '../models/sphere'
import { found } from '../refusal'
import { emptyOnArrival, wishOf } from '../services/search/wanted'

const nearbyCursor = z.tuple([z.number(), fields.id])

export const findZones: Handler<'findZones'> = async (call) => {
  const { db, query, now } = call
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

  const page = toPage(rows, limit, ([id, _version, chord]) => [chord, id])
  const cards = await ZoneCard.readAll(db, page.items)
  if (!cards) {
    // The claims are of a moment ago, and may not cover the spots that a zone has now.
    return findZones(call)
  }
  const items = page.items.map(([_id, _version, chord, takenKeys, matching], at) => {
    const card = cards[at]
    const closed = wish.stay ? isClosedFor(card, unit, wish.stay) : !isOpenAt(card, now)
    const distance = Math.round(metresOf(chord))
    const { total, free, lowestRate } = vacancyOf(matching ?? card.offer, takenKeys, wish.byDay)
    const price = lowestRate === null ? null : lowestRate * wish.quantity
    return `{${card.members},"distance":${distance},"closed":${closed},"totalSpots":${total},"freeSpots":${closed && wish.stay ? 0 : free},"lowestPrice":${price}}`
  })
  return encodePage({ items, nextCursor: page.nextCursor })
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
