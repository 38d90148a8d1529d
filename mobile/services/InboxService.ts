import type { Notification } from '@baylet/types'
import { navigationRef } from '@/navigation/navigationRef'
import { call } from './apiClient'
import { queryClient } from './queryClient'
import * as ToastService from './ToastService'

export const open = ({ id, read, bookingId }: Notification, sheet?: 'payment'): void => {
  ToastService.hideNews()
  if (!read) {
    // If this gets no answer it stays unread, which does no harm.
    call('readNotifications', { body: { ids: [id] } }).then(
      () => queryClient.invalidateQueries({ queryKey: ['listNotifications'] }),
      () => {},
    )
  }
  navigationRef.navigate('Booking', { id: bookingId, open: sheet })
}
