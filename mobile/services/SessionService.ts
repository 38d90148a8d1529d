import type { Session } from '@baylet/types'
import type { SecureStore } from '@/types/adapters'
import { setAccessToken } from './apiClient'

const KEY = 'baylet.session'

export const restore = async (store: SecureStore): Promise<Session | null> => {
  // The keystore refuses a value that came from another phone's backup; that is the same as being signed out.
  const session: Session | null = JSON.parse((await store.read(KEY).catch(() => null)) ?? 'null')
  setAccessToken(session?.accessToken)
  return session
}

export const keep = (store: SecureStore, session: Session | null): Promise<void> => {
  setAccessToken(session?.accessToken)
  return session
    ? store.write(KEY, JSON.stringify({ ...session, user: { ...session.user, pushToken: null } }))
    : store.remove(KEY)
}
