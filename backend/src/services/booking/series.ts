import { randomUUID } from 'node:crypto'
import { hullOf, overlaps, priceOf, type Range, spanOf, stayOf, stayRefusal } from '@baylet/rules'
import type { SeriesClash } from '@baylet/types'
import type { Handler } from '../../call'
import * as BookingList from '../../models/booking/BookingList'
import * as Claim from '../../models/booking/Claim'
import * as Spot from '../../models/listing/Spot'
import { onlyPage } from '../../models/paging'
import { found, Refusal } from '../../refusal'
import { atMostOnce } from '../idempotency'
import { placeOrder } from './reserve'

export const previewSeries: Handler<'previewSeries'> = async ({
  db,
  now,
  body: { spotId, unit, quantity, starts },
}) => {
  const spot = found(await Spot.readTerms(db, { id: spotId }))
  if (!spot.listed) {
    throw new Refusal('spot_inactive')
  }
  const stays = starts.map((start) => stayOf(Date.parse(start), unit, quantity))
  const taken = await Claim.takenRanges(db, spot, hullOf(stays))
  const place = (stay: Range): SeriesClash | null => {
    const refusal = stayRefusal(spot, unit, stay, now)
    if (refusal) {
      return refusal === 'outside_hours' ? 'closed' : 'out_of_range'
    }
    if (taken.some((range) => overlaps(range, stay))) {
      return 'taken'
    }
    // A long stay can run into the next one of the series.
    taken.push(stay)
    return null
  }
  const price = priceOf(spot, unit, quantity)
  const dates = stays.map((stay) => ({ ...spanOf(stay), price, clash: place(stay) }))
  return { dates, totalPrice: price * dates.filter(({ clash }) => !clash).length, currency: spot.currency }
}

export const reserveSeries: Handler<'reserveSeries'> = (call) =>
  atMostOnce(
    call,
    (tx) => placeOrder(tx, call, call.body, randomUUID()),
    async (db, ids) => onlyPage(await BookingList.listByIds(db, { ids })),
  )
