import type { Locator } from '@/types/adapters'
import type { Position } from '@/types/map'

const FIX_LIMIT_MS = 7000
const LAST_KNOWN_LIMIT_MS = 1500

export type NoPosition = 'denied' | 'blocked' | 'unavailable'

const within = <Result>(limit: number, work: Promise<Result>): Promise<Result | null> =>
  new Promise((resolve) => {
    const timer = setTimeout(resolve, limit, null)
    void work.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer))
  })

/** Without any question, which on Android would itself send the app to the background and back. */
export const current = (locator: Locator): Promise<Position | null> => within(FIX_LIMIT_MS, locator.current(false))

/** Once permission is settled, answers within ten seconds: with a fresh position, the last known one, or the reason. */
export const locate = async (locator: Locator): Promise<Position | NoPosition> => {
  const permission = await locator.requestPermission().catch(() => 'unavailable' as const)
  if (permission !== 'granted') {
    return permission
  }
  const fresh = await within(FIX_LIMIT_MS, locator.current(true))
  return fresh ?? (await within(LAST_KNOWN_LIMIT_MS, locator.lastKnown())) ?? 'unavailable'
}
