import type { BookingDetail } from '@baylet/types'
import { t } from '@/lang/i18n'
import * as ToastService from '@/services/ToastService'
import type { Action } from './useAction'
import { useBookingAction } from './useBooking'
import { useOnce } from './useOnce'

/** Takes the quantity. By wallet the booking comes back with `walletDue`; in cash it is longer at once. */
export const useExtend = (id: string, onDone: (booking: BookingDetail) => void): Action<number> => {
  const once = useOnce()
  return useBookingAction(
    (quantity: number) => once(`${id} ${quantity}`, 'extend', { id, body: { quantity } }),
    (booking) => {
      if (booking.walletDue === 0) {
        ToastService.show('done', t('extend.done'))
      }
      onDone(booking)
    },
  )
}
