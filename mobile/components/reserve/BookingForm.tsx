import type { Spot, SpotDetail } from '@baylet/types'
import { useNavigation } from '@react-navigation/native'
import { type ReactNode, useCallback, useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import Form from '@/components/form/Form'
import Footer from '@/components/layout/Footer'
import Button from '@/components/ui/Button'
import LiveText from '@/components/ui/LiveText'
import Row from '@/components/ui/Row'
import Stack from '@/components/ui/Stack'
import Text from '@/components/ui/Text'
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
import { type ItemOf, remember, rememberSpot } from '@/services/queryClient'
import * as StayService from '@/services/StayService'
import type { Navigation } from '@/types/navigation'
import type { Order } from '@/types/stay'
import Alternatives from './Alternatives'
import LateBooking from './LateBooking'
import OrderFields from './OrderFields'
import SeriesSheet from './SeriesSheet'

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
  const addVehicle = useCallback(() => setAddingVehicle(true), [])

  const { control, formState } = useForm({ defaultValues })
  const stay = useField(control, 'stay')
  const vehicle = useField(control, 'vehicleId')
  const [repeat, paymentMethod] = useWatch({ control, name: ['repeat', 'paymentMethod'] })
  const vehicleId = useUsualVehicle(vehicles.data, vehicle.value)
  const range = StayService.toRange(stay.value, now)

  const order = { stay: stay.value, repeat, vehicleId, paymentMethod }
  const { preview, count, total, busy, refusal, unanswered, confirm } = useReserve(spot, order)
  const saved = useLeaveGuard(formState.isDirty, busy)

  const onPlaced: OnPlaced = (result) => {
    if (Array.isArray(result)) {
      return setOutcome(result)
    }
    saved()
    remember('readBooking', result)
    navigation.popToTop()
    navigation.navigate('Booking', { id: result.id, open: result.walletDue > 0 ? 'payment' : undefined })
  }

  const showBookings = (): void => {
    saved()
    navigation.replace('MyBookings', { tab: 'upcoming' })
  }

  const switchSpot = (other: Spot): void => {
    rememberSpot(other, zone)
    navigation.setParams({ spotId: other.id })
  }

  const ends = [
    t('reserve.ends', { when: format.moment(range.end, zone.timeZone, now) }),
    format.timeZoneNote(zone.timeZone, range.end),
  ]
  return (
    <>
      <Form>
        <OrderFields
          control={control}
          spot={spot}
          vehicles={vehicles}
          vehicleId={vehicleId}
          preview={preview}
          onAddVehicle={addVehicle}
        />
        <Footer>
          {refusal?.code === 'spot_unavailable' && !repeat && (
            <Alternatives
              spot={spot}
              stay={stay.value}
              message={refusal.message}
              onSpot={switchSpot}
              onStart={(startAt) => stay.onChange({ ...stay.value, startAt })}
            />
          )}
          <Row spread wrap gap={8}>
            <Stack gap={0} style={styles.summary}>
              <LiveText kind="price">{t('reserve.total', { price: format.money(total, zone.currency) })}</LiveText>
              <Text kind="detail" ink="muted">
                {repeat ? t('repeat.count', { count }) : ends.filter(Boolean).join('\n')}
              </Text>
            </Stack>
            <Button
              grow
              label={t('common.confirm')}
              busy={busy}
              disabled={count === 0 || !(vehicleId ?? vehicles.data)}
              onPress={() => (vehicleId ? confirm(vehicleId, onPlaced) : addVehicle())}
            />
          </Row>
        </Footer>
      </Form>
      {addingVehicle && (
        <VehicleSheet onSaved={({ id }) => vehicle.onChange(id)} onClose={() => setAddingVehicle(false)} />
      )}
      {outcome && <SeriesSheet outcome={outcome} onRetry={() => setOutcome(undefined)} onClose={showBookings} />}
      {unanswered.length > 0 && !busy && <LateBooking stays={unanswered} onFound={onPlaced} />}
    </>
  )
}

const styles = StyleSheet.create({ summary: { minWidth: '55%', maxWidth: '100%' } })

export default BookingForm
