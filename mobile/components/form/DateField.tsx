import { type ReactNode, useState } from 'react'
import { useAdapters } from '@/context/AdaptersContext'
import * as format from '@/lang/format'
import type { DatePickerProps } from '@/types/adapters'
import PickerField, { type PickerLook } from './PickerField'

interface DateFieldProps extends PickerLook, Pick<DatePickerProps, 'mode' | 'value' | 'min' | 'max'> {
  onChange(value: string): void
}

const DateField = ({ mode, value, min, max, onChange, ...look }: DateFieldProps): ReactNode => {
  const { DatePicker } = useAdapters()
  const [open, setOpen] = useState(false)
  const pick = (picked: string): void => {
    setOpen(false)
    onChange(picked)
  }
  return (
    <>
      <PickerField
        {...look}
        icon={mode === 'date' ? 'event' : 'schedule'}
        text={mode === 'date' ? format.date(value) : format.clock(value)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DatePicker
          mode={mode}
          title={look.label}
          value={value}
          min={min}
          max={max}
          onPick={pick}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  )
}

export default DateField
