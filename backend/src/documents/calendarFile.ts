import type { BookingDetail, Language } from '@baylet/types'
import { ICalCalendar, ICalEventStatus } from 'ical-generator'
import { translate } from '../lang/i18n'
import { placeName } from './notificationText'

/** Leaves out the access notes: calendars get shared. */
export const calendarFile = (booking: BookingDetail, language: Language): string =>
  new ICalCalendar({
    prodId: { company: 'Baylet', product: 'Baylet', language },
    events: [
      {
        id: booking.id,
        // Grows with every extension, so that a calendar replaces its older copy.
        sequence: booking.quantity,
        start: new Date(booking.startAt),
        end: new Date(booking.endAt),
        summary: translate(language, 'calendar.summary', { place: placeName(booking, language) }),
        description: translate(language, 'calendar.description', { plate: booking.plate }),
        location: booking.address,
        url: `baylet://bookings/${booking.id}`,
        status: booking.status === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
      },
    ],
  }).toString()
