import type { Place } from '@baylet/types'
import { useOnline } from '@/hooks/useOnline'
import { type Loadable, useList } from '@/hooks/useRead'
import { useSettled } from '@/hooks/useSettled'
import { cachedLists, itemsOf } from '@/services/queryClient'
import type { Position } from '@/types/map'

const LIMIT = 5

const savedPlaces = (text: string): Place[] => {
  const places = cachedLists('findAddresses').flatMap(({ request, data }) =>
    (itemsOf(data) ?? []).filter(({ label }) =>
      `${request.query?.q ?? ''} ${label}`.toLowerCase().includes(text.toLowerCase()),
    ),
  )
  return [...new Map(places.map((place) => [place.label, place])).values()].slice(0, LIMIT)
}

/** Type-ahead. `outdated` until the results are those of `text`. Offline, it looks through the results of earlier searches. */
export const useAddresses = (text: string, near: Position | null): Loadable<Place[]> => {
  const q = useSettled(text.trim())
  const online = useOnline()
  // To the kilometre, which is all that ranking needs.
  const around = near && { lat: Number(near.lat.toFixed(2)), lng: Number(near.lng.toFixed(2)) }
  const enabled = q.length > 1 && text !== ''
  const places = useList('findAddresses', { query: { q, limit: LIMIT, ...around } }, { enabled, keepPrevious: enabled })
  const typing = q !== text.trim()
  if (!enabled || !online) {
    return { ...places, data: enabled ? savedPlaces(q) : undefined, outdated: typing }
  }
  return { ...places, outdated: typing || places.outdated || !(places.data ?? places.error) }
}
