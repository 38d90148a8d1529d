import { DAY, END_HORIZON, isClosedFor, mergeRanges, nextFreeStart, spanOf, toIso } from '@baylet/rules'
import type { Handler, Visit } from '../call'
import { identify } from '../http/caller'
import * as Claim from '../models/booking/Claim'
import * as Search from '../models/listing/Search'
import * as Spot from '../models/listing/Spot'
import * as Zone from '../models/listing/Zone'
import { found, invalidField } from '../refusal'
import { likeSpot, searchedStay, wishOf } from '../services/search/wanted'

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
  return { likeSpot: like ?? null, nextStartAt: next === null ? null : toIso(next) }
}
