import type { Page, Reply, RouteName, Spot, SpotDetail, Zone } from '@baylet/types'
import { type InfiniteData, QueryClient } from '@tanstack/react-query'
import type { Stay } from '@/types/stay'
import { call, type Request } from './apiClient'
import * as ClockService from './ClockService'
import * as StayService from './StayService'

const FRESH_MS = 5000

export const queryClient = new QueryClient({
  defaultOptions: {
    // Reads are retried by the HTTP client alone, and a write is never queued for later.
    queries: { retry: false, staleTime: FRESH_MS },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
})

// What was asked for "now" by a wrong clock is asked again, once the reply that showed this is in.
ClockService.onJump(() =>
  setTimeout(() => void queryClient.cancelQueries().then(() => queryClient.invalidateQueries())),
)

/** A `stay` becomes `from`, `to` and `unit` at each fetch, so that "Now" keeps up with the clock. */
export type Read<Name extends RouteName> = Omit<Request<Name>, 'query'> & {
  query?: Partial<Request<Name>['query']>
  stay?: Stay | null
}

export type ListName = { [Name in RouteName]: Reply<Name> extends Page<unknown> ? Name : never }[RouteName]
export type ItemOf<Name extends ListName> = Reply<Name> extends Page<infer Item> ? Item : never

export const read = <Name extends RouteName>(
  name: Name,
  request: Read<Name>,
  cursor?: string,
): Promise<Reply<Name>> => {
  const query = { ...request.query, ...(request.stay && StayService.toQuery(request.stay)), cursor }
  return call(name, { ...request, query } as unknown as Request<Name>)
}

export const readAll = async <Name extends ListName>(
  name: Name,
  request: Read<Name>,
  cursor?: string,
): Promise<ItemOf<Name>[]> => {
  const { items, nextCursor } = (await read(name, request, cursor)) as Page<ItemOf<Name>>
  return nextCursor ? [...items, ...(await readAll(name, request, nextCursor))] : items
}

export const itemsOf = <Item>(data: InfiniteData<Page<Item>> | undefined): Item[] | undefined =>
  data?.pages.flatMap((page) => page.items)

export interface CachedList<Name extends ListName> {
  request: Read<Name>
  data: InfiniteData<Page<ItemOf<Name>>>
  updatedAt: number
}

/** What the cache holds of a list, for any request; the latest first. */
export const cachedLists = <Name extends ListName>(name: Name): CachedList<Name>[] =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: [name], predicate: ({ state }) => state.data !== undefined })
    .map(
      ({ queryKey, state }) =>
        ({ request: queryKey[1], data: state.data, updatedAt: state.dataUpdatedAt }) as CachedList<Name>,
    )
    .sort((a, b) => b.updatedAt - a.updatedAt)

/** Only its own reply says whether a spot is free at the moment. */
export type KnownSpot = Omit<SpotDetail, 'status'> & Partial<SpotDetail>

/** Lets the next screen draw at once with what this one knows, which is as old as the list it is `from`. */
export const remember = <Name extends 'readZone' | 'readSpot' | 'readBooking'>(
  name: Name,
  thing: (Name extends 'readSpot' ? KnownSpot : Reply<Name>) & { id: string },
  from?: 'findZones' | 'listSavedZones' | 'listOwnZones' | 'listZoneSpots' | 'listOwnSpots',
): void => {
  const queryKey = [name, { id: thing.id }]
  const list = from && cachedLists(from).find(({ data }) => itemsOf(data)?.some(({ id }) => id === thing.id))
  const updatedAt = list?.updatedAt ?? Date.now()
  if (updatedAt >= (queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0)) {
    queryClient.setQueryData(queryKey, thing, { updatedAt })
  }
  void queryClient.invalidateQueries({ queryKey, refetchType: 'none' })
}

/** Without a status, since a list's may be for another time. */
export const rememberSpot = (spot: Spot, zone: Zone, from?: 'listZoneSpots' | 'listOwnSpots'): void =>
  remember('readSpot', { ...spot, status: undefined, zone }, from)
