import type { Locator } from '@/types/adapters'
import type { Position, Region } from '@/types/map'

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

const METRES_PER_DEGREE = 111_200

/** A square of so many metres a side. */
export const regionAround = ({ lat, lng }: Position, metres: number): Region => {
  const latDelta = metres / METRES_PER_DEGREE
  return { lat, lng, latDelta, lngDelta: latDelta / Math.max(0.05, Math.cos((lat * Math.PI) / 180)) }
}

/** Whether two positions are further apart than so many metres, north to south or east to west. */
export const isBeyond = (metres: number, from: Position, to: Position): boolean => {
  const { latDelta, lngDelta } = regionAround(from, metres)
  return Math.abs(to.lat - from.lat) > latDelta || Math.abs(to.lng - from.lng) > lngDelta
}

export const WHOLE_WORLD: Region = { lat: 35, lng: -30, latDelta: 80, lngDelta: 120 }
