import { type ReactNode, startTransition } from 'react'
import Sheet from '@/components/overlay/Sheet'
import type { Choice } from './choice'
import RadioList from './RadioList'

const ChoiceSheet = <Value,>({ onChange, onClose, ...choice }: Choice<Value> & { onClose(): void }): ReactNode => (
  <Sheet title={choice.label} onClose={onClose}>
    <RadioList
      {...choice}
      onChange={(value) => {
        onClose()
        startTransition(() => onChange(value))
      }}
    />
  </Sheet>
)

export default ChoiceSheet
