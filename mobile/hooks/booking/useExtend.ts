import type { BookingDetail } from '@baylet/types'
import { type Action, useAction } from '@/hooks/useAction'
import { useOnce } from '@/hooks/useOnce'
import { t } from '@/lang/i18n'
import { remember } from '@/services/queryClient'
import * as ToastService from '@/services/ToastService'

/**
 * Takes the quantity. In cash the booking is longer at once. By wallet it comes back with `walletDue`, and
 * `onExtended` leads to the payment even if the banner that offered it has gone meanwhile.
 */
export const useExtend = (id: string, onExtended: (booking: BookingDetail) => void): Action<number> => {
  const once = useOnce()
  return useAction(async (quantity: number) => {
    const booking = await once(`${id} ${quantity}`, 'extend', { id, body: { quantity } })
    remember('readBooking', booking)
    onExtended(booking)
    if (booking.walletDue === 0) {
      ToastService.show('done', t('extend.done'))
    }
  })
}
