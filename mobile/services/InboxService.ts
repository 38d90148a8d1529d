import type { Notification } from '@baylet/types'
import { navigationRef } from '@/navigation/navigationRef'
import { call } from './apiClient'
import { queryClient } from './queryClient'
import * as ToastService from './ToastService'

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
