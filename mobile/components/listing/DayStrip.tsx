import { dayRange, type OpeningHours, overlaps, type Range, type Stretch, stretchesOf } from '@baylet/rules'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Row from '@/components/ui/Row'
import Stack from '@/components/ui/Stack'
import Text from '@/components/ui/Text'
import { usePalette } from '@/context/PaletteContext'
import { useNow } from '@/hooks/useNow'
import { useOnline } from '@/hooks/useOnline'
import type { Loadable } from '@/hooks/useRead'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import HourRuler, { placeWithin } from './HourRuler'

interface DayStripProps {
  taken: Loadable<Range[]>
  hours: OpeningHours
  date: string
  /** Outlined on the bar. */
  stay?: Range
}

const STATES = ['free', 'taken', 'closed'] as const

/** The rest of a day's free, taken and closed hours: as a bar, and in words. */
const DayStrip = ({ taken: { data, error }, hours, date, stay }: DayStripProps): ReactNode => {
  const { tones, accent, border } = usePalette()
  const now = useNow()
  const online = useOnline()
  const day = dayRange(date, hours.timeZone)
  const stretches = data ? stretchesOf(hours, data, { ...day, start: Math.max(day.start, now) }) : []
  const colours = { free: tones.free.fill, taken: tones.expired.text, closed: tones.expired.fill }

  const inWords = ({ start, end }: Stretch): string => {
    if (start === day.start && end === day.end) {
      return t('day.allDay')
    }
    const clock = (time: number): string => format.time(time, 'time', hours.timeZone)
    return `${start === now ? t('day.now') : clock(start)} – ${end === day.end ? t('day.midnight') : clock(end)}`
  }

  return (
    <Stack gap={6}>
      <Stack gap={3}>
        <View style={[styles.bar, { borderColor: border }]}>
          {stretches.map((stretch) => (
            <View
              key={stretch.start}
              style={[styles.part, placeWithin(day, stretch), { backgroundColor: colours[stretch.state] }]}
            />
          ))}
          {stay && overlaps(stay, day) && (
            <View style={[styles.stay, placeWithin(day, stay), { borderColor: accent }]} />
          )}
        </View>
        <HourRuler date={date} timeZone={hours.timeZone} />
      </Stack>
      {!data && (
        <Text kind="detail" ink="muted">
          {t(online && !error ? 'common.loading' : 'day.unknown')}
        </Text>
      )}
      {STATES.map((state) => ({ state, own: stretches.filter((stretch) => stretch.state === state) }))
        .filter(({ own }) => own.length > 0)
        .map(({ state, own }) => (
          <Row key={state} top gap={8}>
            <View style={[styles.swatch, { backgroundColor: colours[state], borderColor: border }]} />
            <Text kind="detail" grow>
              {t(`day.${state}`, { times: own.map(inWords).join(', ') })}
            </Text>
          </Row>
        ))}
    </Stack>
  )
}

const styles = StyleSheet.create({
  bar: { height: 26, marginTop: 3, borderWidth: 1, borderRadius: 3 },
  part: { position: 'absolute', top: 0, bottom: 0 },
  stay: { position: 'absolute', top: -4, bottom: -4, borderWidth: 2.5, borderRadius: 5 },
  swatch: { width: 14, height: 14, marginTop: 3, borderWidth: 1, borderRadius: 4 },
})

export default DayStrip
