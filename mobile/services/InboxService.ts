import type { Booking, Notification } from '@baylet/types'
import { navigationRef } from '@/navigation/navigationRef'
import { call } from './apiClient'
import { queryClient } from './queryClient'
import * as ToastService from './ToastService'

const bookedInSeries = new Set<string | null>()

export const noteSeries = (bookings: Booking[]): void => bookings.forEach(({ id }) => bookedInSeries.add(id))

/** The confirmation of a booking that this phone has made, or shown. */
export const isOldNews = ({ kind, bookingId }: Notification): boolean =>
  kind === 'booking_confirmed' &&
  (bookedInSeries.has(bookingId) || queryClient.getQueryData(['readBooking', { id: bookingId }]) !== undefined)

/** If this gets no answer they stay unread, which does no harm. */
export const markRead = (ids: string[]): void => {
  call('readNotifications', { body: { ids } }).then(
    () => queryClient.invalidateQueries({ queryKey: ['listNotifications'] }),
    () => {},
  )
}

export const open = ({ id, read, bookingId }: Notification, sheet?: 'payment'): void => {
  ToastService.hideNews()
  if (!read) {
    markRead([id])
  }
  if (bookingId) {
    navigationRef.navigate('Booking', { id: bookingId, open: sheet })
  }
}
