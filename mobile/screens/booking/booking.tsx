import type { ReactNode } from 'react'
import DriverBooking from '@/components/driver/DriverBooking'
import HostBooking from '@/components/hosting/HostBooking'
import Loaded from '@/components/layout/Loaded'
import Screen from '@/components/layout/Screen'
import { useAuth } from '@/context/AuthContext'
import { useBooking } from '@/hooks/booking/useBooking'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/types/navigation'

const BookingScreen = ({ route: { params } }: ScreenProps<'Booking'>): ReactNode => {
  const { user } = useAuth()
  const source = useBooking(params.id)
  return (
    <Screen title={t('booking.title')} updatedAt={source.updatedAt}>
      <Loaded key={params.id} source={source}>
        {(booking) =>
          booking.driverId === user?.id ? (
            <DriverBooking booking={booking} open={params.open} />
          ) : (
            <HostBooking booking={booking} />
          )
        }
      </Loaded>
    </Screen>
  )
}

export default BookingScreen
