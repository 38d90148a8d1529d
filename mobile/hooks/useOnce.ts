import type { IdempotentRoute, Reply } from '@baylet/types'
import { randomUUID } from 'expo-crypto'
import { useRef } from 'react'
import { call, isDefinite, type Request } from '@/services/apiClient'

type Once = <Name extends IdempotentRoute>(name: Name, request: Request<Name>, wish?: string) => Promise<Reply<Name>>

/**
 * After a lost reply, the same wish sends the very same request again under the same Idempotency-Key, even though
 * "Now" has moved on. Any definite answer ends that. By default the wish is the request itself.
 */
export const useOnce = (): Once => {
  const unanswered = useRef<{ wish: string; request: unknown } | null>(null)
  return async (name, request, wish = JSON.stringify([name, request])) => {
    if (unanswered.current?.wish !== wish) {
      unanswered.current = { wish, request: { ...request, idempotencyKey: randomUUID() } }
    }
    try {
      const reply = await call(name, unanswered.current.request as typeof request)
      unanswered.current = null
      return reply
    } catch (error) {
      if (isDefinite(error)) {
        unanswered.current = null
      }
      throw error
    }
  }
}
