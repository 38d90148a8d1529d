import type { Booking } from '@baylet/types'
import { type ReactNode, useState } from 'react'
import FormSheet from '@/components/overlay/FormSheet'
import { useBookingAction } from '@/hooks/booking/useBooking'
import { useOwn } from '@/hooks/useRead'
import { t } from '@/lang/i18n'
import { call } from '@/services/apiClient'
import VehiclePicker from './VehiclePicker'
import VehicleSheet from './VehicleSheet'

const ChangeVehicleSheet = ({ booking, onClose }: { booking: Booking; onClose(): void }): ReactNode => {
  const [vehicleId, setVehicleId] = useState(booking.vehicleId ?? '')
  const [adding, setAdding] = useState(false)
  const change = useBookingAction(() => call('changeVehicle', { id: booking.id, body: { vehicleId } }), onClose)
  return (
    <>
      <FormSheet
        title={t('vehicle.change')}
        submit={{ label: t('common.save'), busy: change.busy, onPress: change.run }}
        onClose={onClose}
      >
        <VehiclePicker
          vehicles={useOwn('listVehicles')}
          value={vehicleId}
          onChange={setVehicleId}
          onAdd={() => setAdding(true)}
        />
      </FormSheet>
      {adding && <VehicleSheet onSaved={({ id }) => setVehicleId(id)} onClose={() => setAdding(false)} />}
    </>
  )
}

export default ChangeVehicleSheet
