import { bookingLink } from '@baylet/rules'
import type { BookingDetail, BookingStatus, Language } from '@baylet/types'
import { ICalCalendar, ICalEventStatus } from 'ical-generator'
import { translate } from '../lang/i18n'
import { placeName } from './placeName'

const UNCONFIRMED: Partial<Record<BookingStatus, ICalEventStatus>> = {
  pending_payment: ICalEventStatus.TENTATIVE,
  cancelled: ICalEventStatus.CANCELLED,
}

/** Grows as the booking is paid, extended, moved or cancelled, so that a calendar replaces its older copy. */
const revisionOf = ({ quantity, status, takenOutcome }: BookingDetail): number =>
  quantity + [status !== 'pending_payment', takenOutcome === 'moved', status === 'cancelled'].filter(Boolean).length

/** Leaves out the access notes: calendars get shared. */
export const calendarFile = (booking: BookingDetail, language: Language): string =>
  new ICalCalendar({
    prodId: { company: 'Baylet', product: 'Baylet', language },
    events: [
      {
        id: booking.id,
        sequence: revisionOf(booking),
        start: new Date(booking.startAt),
        end: new Date(booking.endAt),
        summary: translate(language, 'calendar.summary', { place: placeName(booking, language) }),
        description: translate(language, 'calendar.description', { plate: booking.plate }),
        location: booking.address,
        url: bookingLink(booking.id),
        status: UNCONFIRMED[booking.status] ?? ICalEventStatus.CONFIRMED,
      },
    ],
  }).toString()
