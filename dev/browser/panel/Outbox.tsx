import type { Page } from '@baylet/types'
import type { ReactElement } from 'react'
import { useDevRoute } from './devRequests'
import { Section } from './Section'

const SHOWN = 10

export const Outbox = (): ReactElement => {
  const { data, error } = useDevRoute<Page<{ to: string; subject: string; text: string }>>('outbox')
  const mails = data?.items ?? []

  return (
    <Section title="Outbox" note={mails.length > 0 ? 'Newest first' : 'No mail yet'} error={error}>
      {mails.slice(0, SHOWN).map(({ to, subject, text }, index) => (
        <details key={mails.length - index}>
          <summary>
            {subject} <span className="muted">to {to}</span>
          </summary>
          <p>{text}</p>
        </details>
      ))}
    </Section>
  )
}
