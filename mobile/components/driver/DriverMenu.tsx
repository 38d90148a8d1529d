import { allows, driverMayCancel, isLive } from '@baylet/rules'
import { type ReactNode, useState } from 'react'
import { paymentOf } from '@/components/booking/wording'
import Card from '@/components/ui/Card'
import MenuRow from '@/components/ui/MenuRow'
import ChangeVehicleSheet from '@/components/vehicle/ChangeVehicleSheet'
import { useAdapters } from '@/context/AdaptersContext'
import { useConfirm } from '@/context/ConfirmContext'
import { receiptHtml } from '@/documents/receipt'
import { type KnownBooking, useBookingAction } from '@/hooks/booking/useBooking'
import { useAction } from '@/hooks/useAction'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import { call } from '@/services/apiClient'
import * as ToastService from '@/services/ToastService'

interface DriverMenuProps {
  booking: KnownBooking
  now: number
  onTaken(): void
  /** Absent where it is the main action, or the spot has gone. */
  onBookAgain?(): void
}

const DriverMenu = ({ booking, now, onTaken, onBookAgain }: DriverMenuProps): ReactNode => {
  const { id, totalPrice, currency } = booking
  const { outlets } = useAdapters()
  const confirm = useConfirm()
  const [changingVehicle, setChangingVehicle] = useState(false)

  const cancel = useBookingAction(() => call('cancel', { id }))
  const cancelRest = useAction(() => call('cancelRest', { id }), {
    onDone: ({ items }) => ToastService.show('done', t('cancel.restDone', { count: items.length })),
  })
  const calendar = useAction(async () =>
    outlets.shareFile('baylet-booking.ics', 'text/calendar', await call('readCalendarFile', { id })),
  )
  const receipt = useAction(() =>
    outlets.sharePdf('baylet-receipt.pdf', receiptHtml(booking, paymentOf(booking).label)),
  )

  const cancellable = driverMayCancel(booking, now)
  const refund = booking.paymentStatus === 'paid' && totalPrice > 0
  const ask = (title: string, body: string, onConfirm: () => void): void =>
    confirm({ title, body, action: t('cancel.yes'), keep: t('cancel.keep'), danger: true, onConfirm })

  return (
    <Card flush>
      {allows(booking, 'report_taken', now) && booking.takenOutcome !== 'moved' && (
        <MenuRow needsServer icon="car-crash" label={t('taken.action')} onPress={onTaken} />
      )}
      {allows(booking, 'change_vehicle', now) && (
        <MenuRow
          needsServer
          icon="directions-car"
          label={t('vehicle.change')}
          onPress={() => setChangingVehicle(true)}
        />
      )}
      {isLive(booking) && (
        <MenuRow needsServer icon="event" label={t('booking.calendar')} busy={calendar.busy} onPress={calendar.run} />
      )}
      <MenuRow icon="receipt-long" label={t('receipt.action')} busy={receipt.busy} onPress={receipt.run} />
      {onBookAgain && <MenuRow needsServer icon="replay" label={t('booking.again')} onPress={onBookAgain} />}
      {cancellable && (
        <MenuRow
          needsServer
          danger
          icon="cancel"
          label={t('cancel.action')}
          busy={cancel.busy}
          onPress={() =>
            ask(
              t('cancel.title'),
              t(refund ? 'cancel.refund' : 'cancel.free', { price: format.money(totalPrice, currency) }),
              cancel.run,
            )
          }
        />
      )}
      {booking.seriesId && (
        <MenuRow
          needsServer
          danger
          icon="event-busy"
          label={t('cancel.rest')}
          busy={cancelRest.busy}
          onPress={() => ask(t('cancel.restTitle'), t('cancel.restBody'), cancelRest.run)}
        />
      )}
      {changingVehicle && <ChangeVehicleSheet booking={booking} onClose={() => setChangingVehicle(false)} />}
    </Card>
  )
}

export default DriverMenu
