import { localDate } from '@baylet/rules'
import type { SeriesPreview, SpotDetail } from '@baylet/types'
import { memo, type ReactNode } from 'react'
import type { Control } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import Column from '@/components/layout/Column'
import Card from '@/components/ui/Card'
import Notice from '@/components/ui/Notice'
import VehiclePicker from '@/components/vehicle/VehiclePicker'
import { useField } from '@/hooks/form/useSchemaForm'
import type { Loadable } from '@/hooks/useRead'
import { t } from '@/lang/i18n'
import type { ItemOf } from '@/services/queryClient'
import * as StayService from '@/services/StayService'
import type { Order, Repeat, Stay } from '@/types/stay'
import MethodPicker from './MethodPicker'
import RepeatFields from './RepeatFields'
import SpotCard from './SpotCard'
import WhenCard from './WhenCard'

interface OrderFieldsProps {
  control: Control<Order>
  spot: SpotDetail
  vehicles: Loadable<ItemOf<'listVehicles'>[]>
  /** The one that would be booked, whether or not the driver chose it. */
  vehicleId: string | null
  preview: Loadable<SeriesPreview> | null
  now: number
  onAddVehicle(): void
}

const OrderFields = ({
  control,
  spot,
  vehicles,
  vehicleId,
  preview,
  now,
  onAddVehicle,
}: OrderFieldsProps): ReactNode => {
  const { timeZone, noSignal } = spot.zone
  const stay = useField(control, 'stay')
  const repeat = useField(control, 'repeat')
  const vehicle = useField(control, 'vehicleId')
  const method = useField(control, 'paymentMethod')
  const range = StayService.toRange(stay.value, now)

  // A repeated stay needs a time of day, so "Now" and repeating each end the other.
  const changeStay = (value: Stay): void => {
    stay.onChange(value)
    repeat.onChange(value.startAt ? repeat.value : null)
  }
  const changeRepeat = (value: Repeat | null): void => {
    repeat.onChange(value)
    stay.onChange({ ...stay.value, startAt: stay.value.startAt ?? StayService.nextFullHour(now) })
  }

  return (
    <Column>
      <SpotCard spot={spot} />
      <WhenCard spot={spot} stay={stay.value} range={range} onChange={changeStay}>
        <RepeatFields
          value={repeat.value}
          firstDate={localDate(range.start, timeZone)}
          timeZone={timeZone}
          preview={preview}
          onChange={changeRepeat}
        />
      </WhenCard>
      <Card style={styles.choices}>
        <VehiclePicker vehicles={vehicles} value={vehicleId} onChange={vehicle.onChange} onAdd={onAddVehicle} />
      </Card>
      <Card style={styles.choices}>
        <MethodPicker {...method} />
      </Card>
      {noSignal && <Notice tone="confirmed" icon="signal-cellular-off" text={t('booking.noSignal')} />}
    </Column>
  )
}

const styles = StyleSheet.create({ choices: { paddingVertical: 4, gap: 0 } })

export default memo(OrderFields)
