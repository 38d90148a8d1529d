import { dayRange, localDate, rangeOf } from '@baylet/rules'
import type { OwnZone, TimelineRow } from '@baylet/types'
import { useNavigation } from '@react-navigation/native'
import { type ReactNode, useCallback, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import SelectField from '@/components/choice/SelectField'
import Stepper from '@/components/choice/Stepper'
import FieldNote from '@/components/form/FieldNote'
import Toolbar from '@/components/layout/Toolbar'
import PagedList, { type PagedListProps } from '@/components/list/PagedList'
import HourRuler from '@/components/listing/HourRuler'
import MenuSheet from '@/components/overlay/MenuSheet'
import { zoneOptions } from '@/components/ownListings/ZoneFilter'
import type { TimelineState } from '@/hooks/hosting/useTimeline'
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

const Timeline = ({
  zones,
  zone,
  date,
  now,
  rows,
  chooseZone,
  stepDay,
}: TimelineState & { zones: OwnZone[] }): ReactNode => {
  const navigation = useNavigation<Navigation>()
  const [open, setOpen] = useState<TimelineRow | null>(null)
  const { id: zoneId, timeZone } = zone
  const place = { zoneId, spotId: open?.spotId, spotLabel: open?.label }

  return (
    <>
      <Toolbar>
        <SelectField small label={t('zone.one')} options={zoneOptions(zones)} value={zoneId} onChange={chooseZone} />
        <Stepper kind="day" text={format.date(date, localDate(now, timeZone))} onStep={stepDay} />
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
                  ? navigation.navigate('Blocks', place)
                  : navigation.navigate('Booking', { id: entry.id }),
            })),
            {
              icon: 'event-busy',
              label: t('blocks.add'),
              onPress: () => navigation.navigate('BlockForm', place),
            },
          ]}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({ ruler: { marginLeft: LABEL_WIDTH } })

export default Timeline
