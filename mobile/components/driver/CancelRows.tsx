import { driverMayCancel, isInRestOf } from '@baylet/rules'
import type { Booking } from '@baylet/types'
import type { ReactNode } from 'react'
import type { IconName } from '@/components/ui/Icon'
import MenuRow from '@/components/ui/MenuRow'
import { useConfirm } from '@/context/ConfirmContext'
import { useBookingAction } from '@/hooks/booking/useBooking'
import { useLiveBookings } from '@/hooks/booking/useLiveBookings'
import { type Action, useAction } from '@/hooks/useAction'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import { call } from '@/services/apiClient'
import * as ToastService from '@/services/ToastService'

interface AskingRowProps {
  icon: IconName
  label: string
  title: string
  body: string
  cancel: Action<void>
}

const AskingRow = ({ title, body, cancel, ...row }: AskingRowProps): ReactNode => {
  const confirm = useConfirm()
  const ask = (): void =>
    confirm({ title, body, action: t('cancel.yes'), keep: t('cancel.keep'), danger: true, onConfirm: cancel.run })
  return <MenuRow needsServer danger {...row} busy={cancel.busy} onPress={ask} />
}

export const CancelRow = ({
  booking: { id, paymentStatus, totalPrice, cashReceived, currency },
}: {
  booking: Booking
}): ReactNode => {
  const cancel = useBookingAction(() => call('cancel', { id }))
  const refund = paymentStatus === 'paid' && totalPrice > 0
  const body = refund
    ? t('cancel.refund', { price: format.money(totalPrice, currency) })
    : t(cashReceived > 0 ? 'cancel.cashBack' : 'cancel.free', { price: format.money(cashReceived, currency) })
  return <AskingRow icon="cancel" label={t('cancel.action')} title={t('cancel.title')} body={body} cancel={cancel} />
}

/** Shown while the series has anything left to cancel, from this booking on. */
export const CancelRestRow = ({ booking, now }: { booking: Booking; now: number }): ReactNode => {
  const cancel = useAction(() => call('cancelRest', { id: booking.id }), {
    onDone: ({ items }) => ToastService.show('done', t('cancel.restDone', { count: items.length })),
  })
  const anyLeft = useLiveBookings().some((each) => isInRestOf(booking, each) && driverMayCancel(each, now))
  return (
    (anyLeft || cancel.busy) && (
      <AskingRow
        icon="event-busy"
        label={t('cancel.rest')}
        title={t('cancel.restTitle')}
        body={t('cancel.restBody')}
        cancel={cancel}
      />
    )
  )
}
