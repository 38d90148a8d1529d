import type { Session, User } from '@baylet/types'
import { hashKey } from '@tanstack/react-query'
import { createContext, type ReactNode, use, useEffect, useMemo, useRef, useState } from 'react'
import { clearScreens, navigationRef } from '@/navigation/navigationRef'
import { whenUnauthenticated } from '@/services/apiClient'
import * as CacheService from '@/services/CacheService'
import { queryClient } from '@/services/queryClient'
import * as SessionService from '@/services/SessionService'
import { useAdapters } from './AdaptersContext'
import { usePreferences } from './PreferencesContext'

interface AuthActions {
  enter(session: Session): void
  /** Forgets the session and everything private on this phone. */
  leave(): void
  /** Takes on the server's newer copy of the signed-in user. */
  refreshUser(user: User): void
  /** Runs the action now or, for a guest, once they have signed in at the prompt. */
  requireUser(action?: () => void): void
  /** For the prompt to call as it goes away. */
  promptClosed(): void
}

const AuthContext = createContext<(AuthActions & { user: User | null }) | null>(null)

export const useAuth = (): AuthActions & { user: User | null } =>
  use(AuthContext) as AuthActions & { user: User | null }

export const AuthProvider = ({ restored, children }: { restored: Session | null; children: ReactNode }): ReactNode => {
  const { secureStore, outlets } = useAdapters()
  const { prefer } = usePreferences()
  const [session, setSession] = useState(restored)
  const latest = useRef(restored)
  /** What the open prompt was opened with. */
  const prompt = useRef<{ token?: string; action?: () => void } | null>(null)

  const actions = useMemo((): AuthActions => {
    const adopt = (next: Session | null): void => {
      if (latest.current && latest.current.user.id !== next?.user.id) {
        CacheService.forgetPrivate()
        outlets.forgetShared?.()
        prefer({ paymentMethod: undefined, vehicleId: undefined })
      }
      latest.current = next
      void SessionService.keep(secureStore, next)
      setSession(next)
    }
    return {
      enter: adopt,
      leave: () => adopt(null),
      refreshUser: (user) => {
        if (latest.current?.user.id === user.id && hashKey([user]) !== hashKey([latest.current.user])) {
          adopt({ ...latest.current, user })
        }
      },
      requireUser: (action) => {
        if (latest.current) {
          return action?.()
        }
        prompt.current = { action }
        navigationRef.navigate('SignIn')
      },
      promptClosed: () => {
        const { token, action } = prompt.current ?? {}
        prompt.current = null
        if (latest.current?.accessToken !== token) {
          return action?.()
        }
        if (token) {
          adopt(null)
          clearScreens()
        }
      },
    }
  }, [secureStore, outlets, prefer])

  // The user stays in place behind the prompt, so that the screen is as they left it when they are back.
  useEffect(() => {
    whenUnauthenticated(() => {
      if (!prompt.current && navigationRef.isReady()) {
        prompt.current = { token: latest.current?.accessToken }
        navigationRef.navigate('SignIn', { expired: latest.current !== null })
      }
    })
  }, [])

  const accessToken = session?.accessToken
  useEffect(() => void queryClient.invalidateQueries(undefined, { cancelRefetch: false }), [accessToken])

  const value = useMemo(() => ({ ...actions, user: session?.user ?? null }), [actions, session])
  return <AuthContext value={value}>{children}</AuthContext>
}
