import { type Booking, HOST_FILTERS } from '@baylet/types'
import { type ReactNode, useCallback } from 'react'
import { ScrollView } from 'react-native'
import BookingCard from '@/components/booking/BookingCard'
import ChipChoice from '@/components/choice/ChipChoice'
import SearchBox from '@/components/form/SearchBox'
import Toolbar from '@/components/layout/Toolbar'
import PagedList from '@/components/list/PagedList'
import type { HostBookings } from '@/hooks/booking/useHostBookings'
import { useNow } from '@/hooks/useNow'
import { t } from '@/lang/i18n'

const HostBookingList = ({ bookings, narrowed, text, filter, setText, setFilter }: HostBookings): ReactNode => {
  const now = useNow()
  const renderRow = useCallback(
    ({ item }: { item: Booking }) => <BookingCard forHost booking={item} now={now} />,
    [now],
  )
  const filters = [undefined, ...HOST_FILTERS].map((value) => ({ value, label: t(`hostFilter.${value ?? 'all'}`) }))

  const showAll = (): void => {
    setText('')
    setFilter(undefined)
  }

  return (
    <>
      <Toolbar>
        <SearchBox label={t('hosting.search')} value={text} maxLength={60} onChange={setText} />
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
          <ChipChoice label={t('filter.title')} options={filters} value={filter} onChange={setFilter} />
        </ScrollView>
      </Toolbar>
      <PagedList
        source={bookings}
        renderItem={renderRow}
        empty={
          narrowed
            ? {
                icon: 'search-off',
                title: t('hosting.noMatch'),
                action: { label: t('filter.clear'), onPress: showAll },
              }
            : { icon: 'event-note', title: t('bookings.none'), body: t('hosting.noneBody') }
        }
      />
    </>
  )
}

export default HostBookingList
