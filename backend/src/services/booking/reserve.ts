import { hullOf, priceOf, type Range, rateOf, spanOf, stayOf, stayRefusal, toIso } from '@baylet/rules'
import type { Body } from '@baylet/types'
import { v7 as timeOrderedId } from 'uuid'
import type { Handler, SignedIn } from '../../call'
import * as Booking from '../../models/booking/Booking'
import * as BookingDetail from '../../models/booking/BookingDetail'
import * as OrderFacts from '../../models/booking/OrderFacts'
import type { Transaction } from '../../models/database'
import * as Notification from '../../models/inbox/Notification'
import type { SpotTerms } from '../../models/listing/Spot'
import { found, Refusal } from '../../refusal'
import { atMostOnce, type Work } from '../idempotency'
import { NO_EXTENSION, byDriver, toBoth } from './changes'
import { settleSpots } from './settle'
import { chargeStatus, checkUnpaid } from './unpaid'

type Order = Body<'reserveSeries'>

const checkTerms = ({ userId, now }: SignedIn, spot: SpotTerms, order: Order, stays: Range[]): void => {
  if (spot.ownerId === userId) {
    throw new Refusal('own_spot')
  }
  if (!spot.listed) {
    throw new Refusal('spot_inactive')
  }
  for (const stay of stays) {
    const refusal = stayRefusal(spot, order.unit, stay, now)
    if (refusal) {
      throw new Refusal(refusal, { field: 'startAt', values: { openTime: spot.openTime, closeTime: spot.closeTime } })
    }
  }
  if (
    order.expectedPrice !== undefined &&
    order.expectedPrice !== priceOf(spot, order.unit, order.quantity) * stays.length
  ) {
    throw new Refusal('price_changed')
  }
}

const UNTOUCHED = {
  ...NO_EXTENSION,
  cashReceived: 0,
  checkedInAt: null,
  checkedOutAt: null,
  cancelCause: null,
  cancelReason: null,
  takenOutcome: null,
  movedAt: null,
  movedFrom: null,
  wrongCodes: null,
}

/** Books every start of the order, or none. An overlap is for the database to refuse. */
export const placeOrder = async (
  tx: Transaction,
  call: SignedIn,
  order: Order,
  seriesId: string | null,
): Promise<Work & { first: Booking.BookingRow; setting: BookingDetail.Setting }> => {
  const { userId, now } = call
  const { spotId, vehicleId, unit, quantity, paymentMethod } = order
  const stays = order.starts.map((start) => stayOf(Date.parse(start), unit, quantity))

  const scope = { spotId, vehicleId, driverId: userId, now: toIso(now), ...spanOf(hullOf(stays)) }
  const [outdated, facts] = await Promise.all([settleSpots(tx, [spotId], now), OrderFacts.read(tx, scope)])
  const { spot, plate, unpaid, setting } = found(outdated ? await OrderFacts.read(tx, scope) : facts)
  checkTerms(call, spot, order, stays)
  if (!plate) {
    throw new Refusal('not_found', { field: 'vehicleId' })
  }
  const totalPrice = priceOf(spot, unit, quantity)
  const paymentStatus = chargeStatus(call, paymentMethod, totalPrice)
  if (paymentStatus !== 'paid') {
    checkUnpaid(call, unpaid, stays)
  }

  const status = paymentStatus === 'pending' ? 'pending_payment' : 'confirmed'
  const createdAt = scope.now
  const bookings = stays.map((stay): Booking.BookingRow => ({
    // New ids land side by side in every index that has them, on pages that are in memory.
    id: timeOrderedId(),
    driverId: userId,
    hostId: spot.ownerId,
    zoneId: spot.zoneId,
    spotId,
    vehicleId,
    seriesId,
    unit,
    quantity,
    rate: rateOf(spot, unit),
    totalPrice,
    currency: spot.currency,
    paymentMethod,
    paymentStatus,
    status,
    timeZone: spot.timeZone,
    zoneName: spot.zoneName,
    address: spot.address,
    spotLabel: spot.label,
    plate,
    createdAt,
    remindedUntil: createdAt,
    ...spanOf(stay),
    ...UNTOUCHED,
  }))
  const notices = status === 'confirmed' ? byDriver(toBoth('booking_confirmed')) : []
  const writing = Promise.all([
    Booking.insert(tx, bookings),
    Notification.insert(
      tx,
      bookings.map((booking) => ({ booking, notices })),
      createdAt,
    ),
  ])
  return { resultIds: bookings.map((booking) => booking.id), writing, first: bookings[0], setting }
}

export const reserve: Handler<'reserve'> = (call) =>
  atMostOnce(
    call,
    async (tx) => {
      const order = { starts: [call.body.startAt], ...call.body }
      const { resultIds, writing, first, setting } = await placeOrder(tx, call, order, null)
      return { resultIds, writing, reply: BookingDetail.ofNew(first, setting, call.now) }
    },
    (db, [id]) => BookingDetail.readFor(db, id, call.userId, call.now),
  )
