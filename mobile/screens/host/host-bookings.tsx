import { type ReactNode, useState } from 'react'
import Segments from '@/components/choice/Segments'
import HostBookingList from '@/components/hosting/HostBookingList'
import Timeline from '@/components/hosting/Timeline'
import Screen from '@/components/layout/Screen'
import Toolbar from '@/components/layout/Toolbar'
import NeedsZone from '@/components/ownListings/NeedsZone'
import { useHostBookings } from '@/hooks/booking/useHostBookings'
import { useTimeline } from '@/hooks/hosting/useTimeline'
import { useAfterFrame } from '@/hooks/useAfterFrame'
import { useOwn } from '@/hooks/useRead'
import { t } from '@/lang/i18n'

const VIEWS = ['list', 'timeline'] as const
const POLL_MS = 10_000

const HostBookingsScreen = (): ReactNode => {
  const [view, setView] = useState<(typeof VIEWS)[number]>('list')
  const shown = useAfterFrame(view) === view && view
  const list = useHostBookings(view === 'list', POLL_MS)
  const zones = useOwn('listOwnZones')
  const timeline = useTimeline(zones.data, shown === 'timeline', POLL_MS)
  return (
    <Screen title={t('hosting.title')} updatedAt={(view === 'list' ? list.bookings : timeline?.rows)?.updatedAt}>
      <Toolbar>
        <Segments
          tabs
          label={t('hosting.title')}
          options={VIEWS.map((value) => ({ value, label: t(`hosting.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </Toolbar>
      {shown === 'list' && <HostBookingList {...list} />}
      {shown === 'timeline' && (
        <NeedsZone zones={zones}>{(all) => timeline && <Timeline zones={all} {...timeline} />}</NeedsZone>
      )}
    </Screen>
  )
}

export default HostBookingsScreen
