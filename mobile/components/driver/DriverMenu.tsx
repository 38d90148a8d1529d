import { allows, driverMayCancel, isLive } from '@baylet/rules'
import { type ReactNode, useState } from 'react'
import { paymentOf } from '@/components/booking/wording'
import Card from '@/components/ui/Card'
import MenuRow from '@/components/ui/MenuRow'
import ChangeVehicleSheet from '@/components/vehicle/ChangeVehicleSheet'
import { useAdapters } from '@/context/AdaptersContext'
import { receiptHtml } from '@/documents/receipt'
import { useAction } from '@/hooks/useAction'
import { t } from '@/lang/i18n'
import { call } from '@/services/apiClient'
import type { KnownBooking } from '@/types/booking'
import { CancelRestRow, CancelRow } from './CancelRows'

interface DriverMenuProps {
  booking: KnownBooking
  now: number
  onTaken(): void
  /** Absent where it is the main action, or the spot has gone. */
  onBookAgain?(): void
}

const DriverMenu = ({ booking, now, onTaken, onBookAgain }: DriverMenuProps): ReactNode => {
  const { id } = booking
  const { outlets } = useAdapters()
  const [changingVehicle, setChangingVehicle] = useState(false)

  const calendar = useAction(async () =>
    outlets.shareFile('baylet-booking.ics', 'text/calendar', await call('readCalendarFile', { id })),
  )
  const receipt = useAction(() =>
    outlets.sharePdf('baylet-receipt.pdf', receiptHtml(booking, paymentOf(booking).label)),
  )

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
      {driverMayCancel(booking, now) && <CancelRow booking={booking} />}
      {booking.seriesId && <CancelRestRow booking={booking} now={now} />}
      {changingVehicle && <ChangeVehicleSheet booking={booking} onClose={() => setChangingVehicle(false)} />}
    </Card>
  )
}

export default DriverMenu
