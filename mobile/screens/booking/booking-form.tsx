import type { ReactNode } from 'react'
import Loaded from '@/components/layout/Loaded'
import Screen from '@/components/layout/Screen'
import BookingForm from '@/components/reserve/BookingForm'
import { useAdapters } from '@/context/AdaptersContext'
import { usePreferences } from '@/context/PreferencesContext'
import { useSearch } from '@/context/SearchContext'
import { useOwn, useRead } from '@/hooks/useRead'
import { t } from '@/lang/i18n'
import * as StayService from '@/services/StayService'
import type { ScreenProps } from '@/types/navigation'
import type { Order } from '@/types/stay'

const BookingFormScreen = ({ route }: ScreenProps<'BookingForm'>): ReactNode => {
  const { spotId, vehicleId = null, paymentMethod, unit, quantity, startAt = null } = route.params
  const { wallet } = useAdapters()
  const [search] = useSearch()
  const usualMethod = usePreferences().paymentMethod
  const vehicles = useOwn('listVehicles')

  const order: Order = {
    stay: StayService.bookable(unit && quantity ? { startAt, unit, quantity } : (search.stay ?? StayService.NEXT_HOUR)),
    repeat: null,
    vehicleId,
    paymentMethod: wallet ? (paymentMethod ?? usualMethod ?? 'wallet') : 'cash',
  }
  return (
    <Screen title={t('reserve.title')}>
      <Loaded keep source={useRead('readSpot', { id: spotId })}>
        {(spot) => <BookingForm spot={spot} vehicles={vehicles} defaultValues={order} />}
      </Loaded>
    </Screen>
  )
}

export default BookingFormScreen
