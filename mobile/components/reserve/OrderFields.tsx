import { memo, type ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import FieldNote from '@/components/form/FieldNote'
import Column from '@/components/layout/Column'
import Card from '@/components/ui/Card'
import Notice from '@/components/ui/Notice'
import VehiclePicker from '@/components/vehicle/VehiclePicker'
import { useField } from '@/hooks/form/useSchemaForm'
import type { Loadable } from '@/hooks/useRead'
import { t } from '@/lang/i18n'
import type { ItemOf } from '@/services/queryClient'
import MethodPicker from './MethodPicker'
import SpotCard from './SpotCard'
import WhenCard, { type WhenCardProps } from './WhenCard'

interface OrderFieldsProps extends WhenCardProps {
  vehicles: Loadable<ItemOf<'listVehicles'>[]>
  /** The one that would be booked, whether or not the driver chose it. */
  vehicleId: string | null
  onAddVehicle(): void
}

const OrderFields = ({ control, spot, vehicles, vehicleId, preview, onAddVehicle }: OrderFieldsProps): ReactNode => {
  const vehicle = useField(control, 'vehicleId')
  const method = useField(control, 'paymentMethod')
  const startsNow = useWatch({ control, name: 'stay.startAt' }) === null

  return (
    <Column>
      <SpotCard spot={spot} />
      <WhenCard control={control} spot={spot} preview={preview} />
      <Card style={styles.choices}>
        <VehiclePicker vehicles={vehicles} value={vehicleId} onChange={vehicle.onChange} onAdd={onAddVehicle} />
      </Card>
      <Card style={styles.choices}>
        <MethodPicker {...method} startsNow={startsNow} />
      </Card>
      {startsNow && <FieldNote hint={t('pay.startsNow')} />}
      {spot.zone.noSignal && <Notice tone="confirmed" icon="signal-cellular-off" text={t('booking.noSignal')} />}
    </Column>
  )
}

const styles = StyleSheet.create({ choices: { paddingVertical: 4, gap: 0 } })

export default memo(OrderFields)
