import { toIso } from '@baylet/rules'
import type { Handler } from '../call'
import { calendarFile } from '../documents/calendarFile'
import { voiceOf } from '../http/caller'
import * as BookingDetail from '../models/booking/BookingDetail'
import * as BookingList from '../models/booking/BookingList'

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
