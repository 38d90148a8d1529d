import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Row from '@/components/ui/Row'
import type { Choice } from './choice'
import ToggleChip from './ToggleChip'

const ChipChoice = <Value,>({ label, options, value, onChange }: Choice<Value>): ReactNode => (
  <Row role="radiogroup" aria-label={label} wrap gap={6}>
    {options.map((option) => (
      <ToggleChip
        key={String(option.value)}
        role="radio"
        style={styles.chip}
        label={option.label}
        icon={option.icon}
        on={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </Row>
)

const styles = StyleSheet.create({ chip: { flexGrow: 1, paddingHorizontal: 10 } })

export default ChipChoice
