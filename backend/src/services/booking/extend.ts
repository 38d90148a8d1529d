import { addedStay, extensionRefusal, HOLD_LENGTH, quantityOf, rangeOf, spanOf, toIso } from '@baylet/rules'
import { MAX_QUANTITY } from '@baylet/types'
import type { Call, Handler } from '../../call'
import * as Booking from '../../models/booking/Booking'
import * as BookingDetail from '../../models/booking/BookingDetail'
import * as Extension from '../../models/booking/Extension'
import * as Surroundings from '../../models/booking/Surroundings'
import type { Transaction } from '../../models/database'
import { found, invalidField, Refusal } from '../../refusal'
import { atMostOnce, type Work } from '../idempotency'
import { changeBooking, lockOwnBooking } from './access'
import { NO_EXTENSION, requireEvent, saveChanges, transition } from './changes'
import { chargeStatus, checkUnpaidAtOnce } from './unpaid'

/** What changes when an extension takes effect. It is priced at the booked rate. */
export const lengthenedTo = (
  { startAt, unit, rate }: Booking.BookingRow,
  endAt: string,
): Partial<Booking.BookingRow> => {
  const quantity = quantityOf(rangeOf({ startAt, endAt }), unit)
  return { ...NO_EXTENSION, endAt, quantity, totalPrice: rate * quantity }
}

const addTime = async (tx: Transaction, call: Call<'extend'>): Promise<Work> => {
  const { now, body } = call
  const booking = await lockOwnBooking(tx, call, 'driver')
  if (body.quantity > MAX_QUANTITY[booking.unit]) {
    throw invalidField('quantity', 'tooHigh', MAX_QUANTITY[booking.unit])
  }
  requireEvent(booking, 'extend', now)
  if (booking.extensionEndAt) {
    throw new Refusal('extension_pending')
  }

  const [around] = await Surroundings.list(tx, { ids: [booking.id] })
  const room = found(around.room)
  const added = addedStay(booking, body.quantity)
  const refusal = extensionRefusal(room, booking.unit, added, now)
  if (refusal) {
    throw new Refusal(refusal, { field: 'quantity', values: { openTime: room.openTime, closeTime: room.closeTime } })
  }

  const price = booking.rate * body.quantity
  const paymentStatus = chargeStatus(call, booking.paymentMethod, price)
  if (paymentStatus === 'cash_due') {
    const [unpaid] = await Booking.tallyUnpaid(tx, { driverId: call.userId, now: toIso(now), ...spanOf(added) })
    checkUnpaidAtOnce(call, unpaid, [added])
  }
  const values =
    paymentStatus === 'pending'
      ? { extensionEndAt: toIso(added.end), extensionExpiresAt: toIso(now + HOLD_LENGTH) }
      : { ...lengthenedTo(booking, toIso(added.end)), paymentStatus }
  await Extension.insert(tx, {
    bookingId: booking.id,
    addedQuantity: body.quantity,
    price,
    paymentStatus,
    createdAt: toIso(now),
  })
  await saveChanges(tx, [transition(booking, 'extend', now, values)], now)
  return { resultIds: [booking.id] }
}

export const extend: Handler<'extend'> = (call) =>
  atMostOnce(
    call,
    (tx) => addTime(tx, call),
    (db, [id]) => BookingDetail.readFor(db, id, call.userId, call.now),
  )

export const dropExtension: Handler<'dropExtension'> = (call) =>
  changeBooking(call, async (tx) =>
    transition(await lockOwnBooking(tx, call, 'driver'), 'extend', call.now, NO_EXTENSION),
  )
