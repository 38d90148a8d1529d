import { CHECK_IN_LEAD, quantityOf, type Range, startRefusal, toIso } from '@baylet/rules'
import { MAX_QUANTITY, type Query, SPOT_SIZES, type Unit } from '@baylet/types'
import type { Wanted } from '../../models/listing/Search'
import type { SpotTerms } from '../../models/listing/Spot'
import { invalidField, Refusal } from '../../refusal'

/** A stay that no spot could be booked for is refused, so that search never calls it free. */
export const searchedStay = (from: string, to: string, unit: Unit, now: number): Range => {
  const stay = { start: Date.parse(from), end: Date.parse(to) }
  const refusal = startRefusal(stay.start, now)
  if (refusal) {
    throw new Refusal(refusal, { field: 'from' })
  }
  if (quantityOf(stay, unit) > MAX_QUANTITY[unit]) {
    throw invalidField('to', unit === 'day' ? 'tooManyDays' : 'tooManyHours', MAX_QUANTITY[unit])
  }
  return stay
}

export interface Wish extends Wanted {
  /** Null for "now". */
  stay: Range | null
  /** What a rate is multiplied by. */
  quantity: number
}

export const wishOf = ({ from, to, unit, type, size, maxPrice }: Query<'findBestSpot'>, now: number): Wish => {
  const stay = from && to ? searchedStay(from, to, unit, now) : null
  const quantity = stay ? quantityOf(stay, unit) : 1
  return {
    stay,
    quantity,
    from: from ?? toIso(now),
    to: to ?? toIso(now + 1),
    parkedBy: stay ? null : parkedBy(now),
    type: type ?? null,
    sizes: size ? [size] : SPOT_SIZES,
    byDay: stay !== null && unit === 'day',
    maxRate: maxPrice === undefined ? null : Math.floor(maxPrice / quantity),
  }
}

/** The claim of any car that is checked in starts before this. */
const parkedBy = (now: number): string => toIso(now + CHECK_IN_LEAD + 1)

/** A spot that we choose for a driver who is about to arrive must also have no car in it, overdue or early. */
export const emptyOnArrival = (stay: Range | null, now: number): string | null =>
  stay && stay.start > now + CHECK_IN_LEAD ? null : parkedBy(now)

/** Another spot of the zone, of the same type and at least the same size. */
export const likeSpot = (
  spot: SpotTerms,
  unit: Unit,
  stay: Range,
  now: number,
): Wanted & { zoneId: string; exceptId: string } => ({
  zoneId: spot.zoneId,
  exceptId: spot.id,
  from: toIso(stay.start),
  to: toIso(stay.end),
  parkedBy: emptyOnArrival(stay, now),
  type: spot.type,
  sizes: SPOT_SIZES.slice(SPOT_SIZES.indexOf(spot.size)),
  byDay: unit === 'day',
  maxRate: null,
})
