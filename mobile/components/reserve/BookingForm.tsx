import { localDate } from '@baylet/rules'
import type { Spot, SpotDetail } from '@baylet/types'
import { useNavigation } from '@react-navigation/native'
import { type ReactNode, useState } from 'react'
import { useForm } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import Form from '@/components/form/Form'
import Column from '@/components/layout/Column'
import Footer from '@/components/layout/Footer'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Notice from '@/components/ui/Notice'
import Row from '@/components/ui/Row'
import Stack from '@/components/ui/Stack'
import Text from '@/components/ui/Text'
import VehiclePicker from '@/components/vehicle/VehiclePicker'
import VehicleSheet from '@/components/vehicle/VehicleSheet'
import { type OnPlaced, useReserve } from '@/hooks/booking/useReserve'
import { useUsualVehicle } from '@/hooks/booking/useUsualVehicle'
import { useLeaveGuard } from '@/hooks/form/useLeaveGuard'
import { useField } from '@/hooks/form/useSchemaForm'
import { useNow } from '@/hooks/useNow'
import type { Loadable } from '@/hooks/useRead'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import type { SeriesOutcome } from '@/services/PaymentService'
import { type ItemOf, remember } from '@/services/queryClient'
import * as StayService from '@/services/StayService'
import type { Navigation } from '@/types/navigation'
import type { Order, Repeat, Stay } from '@/types/stay'
import Alternatives from './Alternatives'
import MethodPicker from './MethodPicker'
import RepeatFields from './RepeatFields'
import SeriesSheet from './SeriesSheet'
import SpotCard from './SpotCard'
import WhenCard from './WhenCard'

interface BookingFormProps {
  spot: SpotDetail
  vehicles: Loadable<ItemOf<'listVehicles'>[]>
  defaultValues: Order
}

const BookingForm = ({ spot, vehicles, defaultValues }: BookingFormProps): ReactNode => {
  const { zone } = spot
  const navigation = useNavigation<Navigation>()
  const now = useNow()
  const [outcome, setOutcome] = useState<SeriesOutcome>()
  const [addingVehicle, setAddingVehicle] = useState(false)

  const { control, formState } = useForm({ defaultValues })
  const stay = useField(control, 'stay')
  const repeat = useField(control, 'repeat')
  const vehicle = useField(control, 'vehicleId')
  const method = useField(control, 'paymentMethod')
  const vehicleId = useUsualVehicle(vehicles.data, vehicle.value)
  const range = StayService.toRange(stay.value, now)

  const order = { stay: stay.value, repeat: repeat.value, vehicleId, paymentMethod: method.value }
  const { preview, count, total, busy, refusal, confirm } = useReserve(spot, order)
  const saved = useLeaveGuard(formState.isDirty, busy)

  const onPlaced: OnPlaced = (result) => {
    saved()
    if (Array.isArray(result)) {
      return setOutcome(result)
    }
    remember('readBooking', result)
    navigation.popToTop()
    navigation.navigate('Booking', { id: result.id, open: result.walletDue > 0 ? 'payment' : undefined })
  }

  // A repeated stay needs a time of day, so "Now" and repeating each end the other.
  const changeStay = (value: Stay): void => {
    stay.onChange(value)
    repeat.onChange(value.startAt ? repeat.value : null)
  }
  const changeRepeat = (value: Repeat | null): void => {
    repeat.onChange(value)
    stay.onChange({ ...stay.value, startAt: stay.value.startAt ?? StayService.nextFullHour(now) })
  }
  const switchSpot = (other: Spot): void => {
    remember('readSpot', { ...other, status: 'free', zone })
    navigation.setParams({ spotId: other.id })
  }

  const ends = [
    t('reserve.ends', { when: format.moment(range.end, zone.timeZone, now) }),
    format.timeZoneNote(zone.timeZone, range.end),
  ]
  return (
    <>
      <Form>
        <Column>
          <SpotCard spot={spot} />
          <WhenCard spot={spot} stay={stay.value} range={range} onChange={changeStay}>
            <RepeatFields
              value={repeat.value}
              firstDate={localDate(range.start, zone.timeZone)}
              timeZone={zone.timeZone}
              preview={preview}
              onChange={changeRepeat}
            />
          </WhenCard>
          <Card style={styles.choices}>
            <VehiclePicker
              vehicles={vehicles}
              value={vehicleId}
              onChange={vehicle.onChange}
              onAdd={() => setAddingVehicle(true)}
            />
          </Card>
          <Card style={styles.choices}>
            <MethodPicker {...method} />
          </Card>
          {zone.noSignal && <Notice tone="confirmed" icon="signal-cellular-off" text={t('booking.noSignal')} />}
        </Column>
        <Footer>
          {refusal?.code === 'spot_unavailable' && !repeat.value && (
            <Alternatives
              spot={spot}
              stay={stay.value}
              message={refusal.message}
              onSpot={switchSpot}
              onStart={(startAt) => stay.onChange({ ...stay.value, startAt })}
            />
          )}
          <Row spread wrap gap={8}>
            <Stack gap={0} aria-live="polite" style={styles.summary}>
              <Text kind="price">{t('reserve.total', { price: format.money(total, zone.currency) })}</Text>
              <Text kind="detail" ink="muted">
                {repeat.value ? t('repeat.count', { count }) : ends.filter(Boolean).join('\n')}
              </Text>
            </Stack>
            <Button
              grow
              label={t('common.confirm')}
              busy={busy}
              disabled={count === 0 || !(vehicleId ?? vehicles.data)}
              onPress={() => (vehicleId ? confirm(vehicleId, onPlaced) : setAddingVehicle(true))}
            />
          </Row>
        </Footer>
      </Form>
      {addingVehicle && (
        <VehicleSheet onSaved={({ id }) => vehicle.onChange(id)} onClose={() => setAddingVehicle(false)} />
      )}
      {outcome && (
        <SeriesSheet outcome={outcome} onClose={() => navigation.replace('MyBookings', { tab: 'upcoming' })} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  choices: { paddingVertical: 4, gap: 0 },
  summary: { minWidth: '55%', maxWidth: '100%' },
})

export default BookingForm
