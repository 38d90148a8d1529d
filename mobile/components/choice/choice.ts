import type { IconName } from '@/components/ui/Icon'

export interface Option<Value> {
  value: Value
  label: string
  detail?: string
  icon?: IconName
}

/** The props of every control that picks one of a few. */
export interface Choice<Value> {
  label: string
  options: Option<Value>[]
  value: Value
  onChange(value: Value): void
}
