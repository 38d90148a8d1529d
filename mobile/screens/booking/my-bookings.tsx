import { type Booking, BOOKING_TABS } from '@baylet/types'
import { type ReactNode, useCallback, useState } from 'react'
import BookingCard from '@/components/booking/BookingCard'
import Segments from '@/components/choice/Segments'
import Screen from '@/components/layout/Screen'
import Toolbar from '@/components/layout/Toolbar'
import PagedList from '@/components/list/PagedList'
import { useBookingTab } from '@/hooks/booking/useBookingTab'
import { useNow } from '@/hooks/useNow'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/types/navigation'

const MyBookingsScreen = ({ navigation, route }: ScreenProps<'MyBookings'>): ReactNode => {
  const now = useNow()
  const active = useBookingTab('active').data
  const [tab, setTab] = useState(route.params?.tab ?? (active?.length ? 'active' : 'upcoming'))
  const bookings = useBookingTab(tab)
  const renderRow = useCallback(({ item }: { item: Booking }) => <BookingCard booking={item} now={now} />, [now])
  return (
    <Screen title={t('bookings.title')} updatedAt={bookings.updatedAt}>
      <Toolbar>
        <Segments
          tabs
          label={t('bookings.title')}
          options={BOOKING_TABS.map((value) => ({ value, label: t(`bookings.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </Toolbar>
      <PagedList
        key={tab}
        source={bookings}
        renderItem={renderRow}
        empty={{
          icon: 'event-note',
          title: t('bookings.none'),
          body: t(`bookings.${tab}None`),
          action: { label: t('bookings.find'), onPress: () => navigation.popTo('Tabs', { screen: 'Map' }) },
        }}
      />
    </Screen>
  )
}

export default MyBookingsScreen
