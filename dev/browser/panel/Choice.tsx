import type { ReactElement } from 'react'
import { Section } from './Section'

interface ChoiceProps<Value extends string> {
  title: string
  labels: Record<Value, string>
  value: Value
  onChange(value: Value): void
}

export const Choice = <Value extends string>({ title, labels, value, onChange }: ChoiceProps<Value>): ReactElement => (
  <Section title={title}>
    <div className="row">
      {(Object.keys(labels) as Value[]).map((option) => (
        <label key={option} className="option">
          <input type="radio" name={title} checked={option === value} onChange={() => onChange(option)} />
          {labels[option]}
        </label>
      ))}
    </div>
  </Section>
)
