import type { BookingDetail } from '@baylet/types'
import { type Action, useAction } from '@/hooks/useAction'
import { useOnce } from '@/hooks/useOnce'
import { t } from '@/lang/i18n'
import { call, refusalOf } from '@/services/apiClient'
import { remember } from '@/services/queryClient'
import * as ToastService from '@/services/ToastService'

/**
 * Takes the quantity. In cash the booking is longer at once. By wallet it comes back with `walletDue`, and
 * `onExtended` leads to the payment even if the banner that offered it has gone meanwhile.
 */
export const useExtend = (id: string, onExtended: (booking: BookingDetail) => void): Action<number> => {
  const once = useOnce()
  const show = (booking: BookingDetail): void => {
    remember('readBooking', booking)
    onExtended(booking)
  }
  return useAction((quantity: number) =>
    once('extend', { id, body: { quantity } }).then(
      (booking) => {
        show(booking)
        if (booking.walletDue === 0) {
          ToastService.show('done', t('extend.done'))
        }
      },
      // An earlier extension still waits for its payment, so that is where this one leads.
      (error) =>
        refusalOf(error)?.code === 'extension_pending' ? call('readBooking', { id }).then(show) : Promise.reject(error),
    ),
  )
}
