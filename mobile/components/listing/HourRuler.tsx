import { atLocal, dayRange, type Range } from '@baylet/rules'
import type { ReactNode } from 'react'
import { type DimensionValue, StyleSheet } from 'react-native'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import { usePalette } from '@/context/PaletteContext'
import * as format from '@/lang/format'

/** Where a part of the day lies along a bar that stands for all of it. */
export const placeWithin = (day: Range, part: Range): { left: DimensionValue; right: DimensionValue } => {
  const share = (length: number): DimensionValue => `${(100 * Math.max(0, length)) / (day.end - day.start)}%`
  return { left: share(part.start - day.start), right: share(day.end - part.end) }
}

const MARKS = ['00:00', '06:00', '12:00', '18:00']

const HourRuler = ({ date, timeZone }: { date: string; timeZone: string }): ReactNode => {
  const { outline } = usePalette()
  const times = [...MARKS.map((clock) => atLocal(date, clock, timeZone)), dayRange(date, timeZone).end]
  return (
    <Row aria-hidden gap={0}>
      {MARKS.map((clock, index) => (
        <Text
          key={clock}
          kind="caption"
          ink="muted"
          numberOfLines={1}
          style={[styles.mark, { borderColor: outline, flex: times[index + 1] - times[index] }]}
        >
          {format.time(times[index], 'hour', timeZone)}
        </Text>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({ mark: { borderLeftWidth: 1, paddingLeft: 3 } })

export default HourRuler
