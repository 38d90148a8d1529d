import { DEFAULT_RADIUS, MAX_PAGE_SIZE, type NearbyZone } from '@baylet/types'
import { hashKey } from '@tanstack/react-query'
import { useMemo } from 'react'
import { useSearch } from '@/context/SearchContext'
import { useOnline } from '@/hooks/useOnline'
import { type Loadable, useList } from '@/hooks/useRead'
import { cachedLists, itemsOf, type Read } from '@/services/queryClient'
import type { Position } from '@/types/map'
import type { Stay } from '@/types/stay'

/** Where the map last looked, also before a restart. */
export const lastCentre = (): Position | null => {
  const { lat, lng } = cachedLists('findZones')[0]?.request.query ?? {}
  return lat === undefined || lng === undefined ? null : { lat, lng }
}

export interface Nearby extends Loadable<NearbyZone[]> {
  /** The stay that the prices in `data` are for. */
  stay: Stay | null
}

/** What a zone's free count depends on. */
const termsOf = ({ stay, query }: Read<'findZones'>): string =>
  hashKey([stay, query?.type, query?.size, query?.maxPrice])

/** Every zone in the radius that fits the search. While they load, and offline, the last results stand in. */
export const useNearby = (centre: Position | null): Nearby => {
  const [{ stay, spot, zone }] = useSearch()
  const query = { ...centre, radius: DEFAULT_RADIUS, limit: MAX_PAGE_SIZE, ...spot, ...zone }
  const zones = useList('findZones', { query, stay }, { enabled: centre !== null, whole: true, live: true })
  const online = useOnline()
  const failed = online && Boolean(zones.error)
  const last = zones.data || failed ? undefined : cachedLists('findZones').at(0)
  const offlineDoubt = last && termsOf(last.request) === termsOf({ query, stay }) ? null : 'unknown'
  const lastData = last?.data
  const lastZones = useMemo(() => itemsOf(lastData), [lastData])
  if (!last) {
    return { ...zones, stay }
  }
  return {
    ...zones,
    data: lastZones,
    updatedAt: last.updatedAt,
    outdated: true,
    doubt: online ? 'checking' : offlineDoubt,
    stay: last.request.stay ?? null,
  }
}
