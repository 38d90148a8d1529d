import { toIso } from '@baylet/rules'
import type { Handler } from '../call'
import { calendarFile } from '../documents/calendarFile'
import { voiceOf } from '../middlewares/caller'
import * as BookingDetail from '../models/booking/BookingDetail'
import * as BookingList from '../models/booking/BookingList'

export { checkIn, checkOut } from '../services/booking/attend'
export { cancel, cancelAsHost, cancelRest } from '../services/booking/cancel'
export { changeVehicle } from '../services/booking/changeVehicle'
export { dropExtension, extend } from '../services/booking/extend'
export { reserve } from '../services/booking/reserve'
export { previewSeries, reserveSeries } from '../services/booking/series'
export { acceptTakenRefund, reportSpotTaken } from '../services/booking/spotTaken'
export { markCash } from '../services/money/cash'
export { reportPayment } from '../services/money/reconcile'

export const listBookings: Handler<'listBookings'> = ({ db, userId, query, now }) =>
  BookingList.list(db, 'driver', userId, query, toIso(now))

export const listHostBookings: Handler<'listHostBookings'> = ({ db, userId, query, now }) =>
  BookingList.list(db, 'host', userId, query, toIso(now))

export const readBooking: Handler<'readBooking'> = ({ db, userId, params, now }) =>
  BookingDetail.readFor(db, params.id, userId, now)

export const readCalendarFile: Handler<'readCalendarFile'> = async (call) => {
  const booking = await readBooking(call)
  call.response.attachment('baylet-booking.ics')
  return calendarFile(booking, voiceOf(call.request).language)
}
