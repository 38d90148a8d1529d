import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Row from '@/components/ui/Row'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import ToggleChip from './ToggleChip'

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0]

const WeekdayPicker = ({ value, onChange }: { value: number[]; onChange(weekdays: number[]): void }): ReactNode => (
  <Row role="group" aria-label={t('time.weekdays')} wrap spread gap={0} style={styles.week}>
    {MONDAY_FIRST.map((day) => (
      <ToggleChip
        key={day}
        label={format.weekday(day, 'weekdayShort')}
        aria-label={format.weekday(day, 'weekday')}
        on={value.includes(day)}
        style={styles.day}
        onPress={() => onChange(MONDAY_FIRST.filter((each) => value.includes(each) !== (each === day)))}
      />
    ))}
  </Row>
)

const styles = StyleSheet.create({
  // Seven full targets need a little more than a card's width on the narrowest phones.
  week: { marginHorizontal: -6, rowGap: 4 },
  day: { paddingHorizontal: 3 },
})

export default WeekdayPicker
