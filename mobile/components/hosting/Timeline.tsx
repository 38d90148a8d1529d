import { dayRange, localDate, rangeOf, shiftDate } from '@baylet/rules'
import { MAX_PAGE_SIZE, type OwnZone, type TimelineRow } from '@baylet/types'
import { useNavigation } from '@react-navigation/native'
import { type ReactNode, useCallback, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import SelectField from '@/components/choice/SelectField'
import Stepper from '@/components/choice/Stepper'
import FieldNote from '@/components/form/FieldNote'
import PagedList, { type PagedListProps } from '@/components/layout/PagedList'
import Toolbar from '@/components/layout/Toolbar'
import HourRuler from '@/components/listing/HourRuler'
import MenuSheet from '@/components/overlay/MenuSheet'
import { zoneOptions } from '@/components/ownListings/ZoneFilter'
import { useNow } from '@/hooks/useNow'
import { useList } from '@/hooks/useRead'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import type { Navigation } from '@/types/navigation'
import TimelineLane, { briefLane, LABEL_WIDTH, lookOf, type TimelineLaneProps } from './TimelineLane'

const keyOf = (row: TimelineRow): string => row.spotId

type LanesProps = Pick<PagedListProps<TimelineRow>, 'source' | 'empty'> &
  Omit<TimelineLaneProps, 'row' | 'day'> & { date: string }

const Lanes = ({ date, timeZone, now, onOpen, ...list }: LanesProps): ReactNode => {
  const day = useMemo(() => dayRange(date, timeZone), [date, timeZone])
  const renderLane = useCallback(
    ({ item }: { item: TimelineRow }) => <TimelineLane row={item} {...{ day, timeZone, now, onOpen }} />,
    [day, timeZone, now, onOpen],
  )
  return <PagedList {...list} tight rowHeight={44} keyOf={keyOf} renderItem={renderLane} renderBrief={briefLane} />
}

const Timeline = ({ zones, pollMs }: { zones: OwnZone[]; pollMs: number }): ReactNode => {
  const navigation = useNavigation<Navigation>()
  const now = useNow()
  const [chosenId, setChosenId] = useState(
    zones.reduce((largest, zone) => (zone.spotCount > largest.spotCount ? zone : largest)).id,
  )
  const [daysAhead, setDaysAhead] = useState(0)
  const [open, setOpen] = useState<TimelineRow | null>(null)

  const { id: zoneId, timeZone } = zones.find((zone) => zone.id === chosenId) ?? zones[0]
  const today = localDate(now, timeZone)
  const date = shiftDate(today, daysAhead)
  const rows = useList('readTimeline', { id: zoneId, query: { date, limit: MAX_PAGE_SIZE } }, { pollMs })

  return (
    <>
      <Toolbar>
        <SelectField small label={t('zone.one')} options={zoneOptions(zones)} value={zoneId} onChange={setChosenId} />
        <Stepper kind="day" text={format.date(date, today)} onStep={(step) => setDaysAhead(daysAhead + step)} />
        <FieldNote hint={format.timeZoneNote(timeZone, now)} />
        <View style={styles.ruler}>
          <HourRuler date={date} timeZone={timeZone} />
        </View>
      </Toolbar>
      <Lanes
        source={rows}
        date={date}
        timeZone={timeZone}
        now={now}
        onOpen={setOpen}
        empty={{
          icon: 'local-parking',
          title: t('map.noSpots'),
          action: { label: t('zones.addSpots'), onPress: () => navigation.navigate('SpotForm', { zoneId }) },
        }}
      />
      {open && (
        <MenuSheet
          title={t('spot.named', { label: open.label })}
          onClose={() => setOpen(null)}
          items={[
            ...open.entries.map((entry) => ({
              opens: true,
              icon: lookOf(entry, now).icon,
              label: format.labelledRange(rangeOf(entry), timeZone),
              detail: lookOf(entry, now).label,
              onPress: () =>
                entry.kind === 'block'
                  ? navigation.navigate('Blocks', { zoneId, spotId: open.spotId })
                  : navigation.navigate('Booking', { id: entry.id }),
            })),
            {
              icon: 'event-busy',
              label: t('blocks.add'),
              onPress: () => navigation.navigate('BlockForm', { zoneId, spotId: open.spotId }),
            },
          ]}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({ ruler: { marginLeft: LABEL_WIDTH } })

export default Timeline
