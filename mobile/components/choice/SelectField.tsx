import { type ReactNode, useState } from 'react'
import PickerField, { type PickerLook } from '@/components/form/PickerField'
import type { Choice } from './choice'
import ChoiceSheet from './ChoiceSheet'

const SelectField = <Value,>({ options, value, onChange, ...look }: PickerLook & Choice<Value>): ReactNode => {
  const [open, setOpen] = useState(false)
  return (
    <>
      <PickerField
        {...look}
        icon="arrow-drop-down"
        text={options.find((option) => option.value === value)?.label ?? ''}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          label={look.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  )
}

export default SelectField
