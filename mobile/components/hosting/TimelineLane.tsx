import { type Range, rangeOf } from '@baylet/rules'
import type { TimelineEntry, TimelineRow } from '@baylet/types'
import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { statusOf } from '@/components/booking/wording'
import { placeWithin } from '@/components/listing/HourRuler'
import Icon, { type IconName } from '@/components/ui/Icon'
import Text from '@/components/ui/Text'
import Touchable from '@/components/ui/Touchable'
import { edged, filled, tall } from '@/config/paint.config'
import { SIZES, type Tone, TYPE } from '@/config/theme.config'
import { usePalette } from '@/context/PaletteContext'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'

export const LABEL_WIDTH = 52

const ICONS: Record<Tone, IconName> = {
  due: 'hourglass-top',
  confirmed: 'event',
  free: 'directions-car',
  done: 'check',
  cancelled: 'priority-high',
  expired: 'close',
}

export const lookOf = (entry: TimelineEntry, now: number): { tone: Tone; icon: IconName; label: string } => {
  if (entry.kind === 'block') {
    return { tone: 'expired', icon: 'lock', label: t('blocks.kept') }
  }
  const { tone, label } = statusOf(entry, now)
  return { tone, icon: ICONS[tone], label: format.facts(entry.plate, entry.driverName, label) }
}

export const briefLane = ({ label }: TimelineRow, height: number): ReactNode => (
  <Text kind="label" style={[styles.brief, tall(height)]}>
    {label}
  </Text>
)

export interface TimelineLaneProps {
  row: TimelineRow
  day: Range
  timeZone: string
  now: number
  onOpen(row: TimelineRow): void
}

const NowLine = memo(function NowLine({ day, now }: Pick<TimelineLaneProps, 'day' | 'now'>): ReactNode {
  const { left } = placeWithin(day, { start: now, end: now })
  return <View style={[styles.now, filled(usePalette().accent), { left }]} />
})

/** One spot's day. Its bars are too small to tap, so the whole lane opens the list of them. */
const TimelineLane = ({ row, day, timeZone, now, onOpen }: TimelineLaneProps): ReactNode => {
  const { card, border, tones } = usePalette()
  const spoken = row.entries.map(
    (entry) => `${format.clockRange(rangeOf(entry), timeZone)} ${lookOf(entry, now).label}`,
  )
  return (
    <Touchable
      aria-label={`${t('spot.named', { label: row.label })}: ${spoken.join('; ') || t('spot.free')}`}
      style={styles.lane}
      onPress={() => onOpen(row)}
    >
      <Text kind="label" numberOfLines={2} style={styles.label}>
        {row.label}
      </Text>
      <View style={[styles.track, filled(card), edged(border)]}>
        {row.entries.map((entry) => {
          const { tone, icon } = lookOf(entry, now)
          const { fill, text } = tones[tone]
          return (
            <View
              key={entry.id + entry.startAt}
              style={[styles.bar, filled(fill), edged(text), placeWithin(day, rangeOf(entry))]}
            >
              <Icon name={icon} size={14} color={text} />
            </View>
          )
        })}
        {now >= day.start && now < day.end && <NowLine day={day} now={now} />}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  lane: { flexDirection: 'row' },
  label: { alignSelf: 'center', width: LABEL_WIDTH, paddingRight: 4 },
  brief: { paddingTop: (SIZES.target - TYPE.label.lineHeight) / 2 },
  track: { flex: 1, borderBottomWidth: 1 },
  bar: {
    position: 'absolute',
    top: 7,
    bottom: 7,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 5,
    overflow: 'hidden',
  },
  now: { position: 'absolute', top: 0, bottom: -1, width: 2 },
})

export default memo(TimelineLane)
