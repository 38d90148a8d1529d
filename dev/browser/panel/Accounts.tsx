import type { ReactElement } from 'react'
import { useAuth } from '@/context/AuthContext'
import { call } from '@/services/apiClient'
import { type Login, LOGINS } from '../../town/town'
import { useDevAction } from './devRequests'
import { Section } from './Section'

export const Accounts = (): ReactElement => {
  const { user, enter } = useAuth()
  const signIn = useDevAction(async ({ email, password }: Login) =>
    enter(await call('signIn', { body: { email, password } })),
  )

  return (
    <Section title="Sign in as" note={`Now: ${user?.email ?? 'a guest'}`} error={signIn.error}>
      <div className="row">
        {Object.values(LOGINS).map((login) => (
          <button key={login.email} aria-pressed={user?.email === login.email} onClick={() => signIn.mutate(login)}>
            {login.displayName}
          </button>
        ))}
      </div>
    </Section>
  )
}
