import type { ReactNode } from 'react'
import Row from '@/components/ui/Row'
import type { Choice } from './choice'
import ToggleChip from './ToggleChip'

const ChipChoice = <Value,>({ label, options, value, onChange }: Choice<Value>): ReactNode => (
  <Row role="radiogroup" aria-label={label} wrap gap={6}>
    {options.map((option) => (
      <ToggleChip
        key={String(option.value)}
        role="radio"
        label={option.label}
        icon={option.icon}
        on={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </Row>
)

export default ChipChoice
