import type { ReactElement, ReactNode } from 'react'

interface SectionProps {
  title: string
  note?: string
  error?: Error | null
  children: ReactNode
}

export const Section = ({ title, note, error, children }: SectionProps): ReactElement => (
  <section role="group" aria-label={title}>
    <div className="heading">
      <h3>{title}</h3>
      <span className="muted">{note}</span>
    </div>
    {children}
    {error && <p role="alert">{error.message}</p>}
  </section>
)
