import { MAX_QUANTITY, type Unit } from '@baylet/types'
import type { ReactNode } from 'react'
import Stepper from '@/components/choice/Stepper'
import * as format from '@/lang/format'

const LengthStepper = ({
  unit,
  value,
  onChange,
}: {
  unit: Unit
  value: number
  onChange(quantity: number): void
}): ReactNode => (
  <Stepper
    kind="length"
    text={format.length(unit, value)}
    atStart={value <= 1}
    atEnd={value >= MAX_QUANTITY[unit]}
    onStep={(step) => onChange(value + step)}
  />
)

export default LengthStepper
