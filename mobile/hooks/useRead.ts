import { MAX_PAGE_SIZE, type Page, type Reply, type RouteName, routes } from '@baylet/types'
import {
  hashKey,
  type InfiniteData,
  keepPreviousData,
  onlineManager,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query'
import { use, useEffect, useMemo } from 'react'
import { useAuth } from '@/context/AuthContext'
import { FocusContext } from '@/context/FocusContext'
import { firstPages, type ItemOf, itemsOf, type ListName, queryClient, type Read, read } from '@/services/queryClient'
import { type Doubt, LIVE_POLL_MS, useDoubt } from './useDoubt'
import { useOnline } from './useOnline'

export interface Loadable<Data> {
  data: Data | undefined
  error: unknown
  /** By the phone's clock; 0 without data. */
  updatedAt: number
  /** The route is for signed-in users, and nobody is. */
  needsUser: boolean
  /** The data is that of the request before. */
  outdated: boolean
  /** Only for a `live` read. While it is set, nothing in the data may be shown as free. */
  doubt: Doubt | null
  reload(): Promise<unknown>
}

export interface Listing<Item, FirstPage = unknown> extends Loadable<Item[]> {
  firstPage: FirstPage | undefined
  hasMore: boolean
  loadMore(): void
}

interface Options {
  enabled?: boolean
  pollMs?: number
  /** The reply says what is free, so it is polled and may be in `doubt`. */
  live?: boolean
  /** Goes on showing the last reply while a changed request loads. */
  keepPrevious?: boolean
}

interface Shared {
  needsUser: boolean
  options: {
    queryKey: unknown[]
    enabled: boolean
    subscribed: boolean
    refetchInterval?: number
    placeholderData?: typeof keepPreviousData
  }
}

/** A screen that is out of sight asks for nothing, and catches up when it is back. */
const useShared = (
  name: RouteName,
  request: object,
  { enabled = true, pollMs, live, keepPrevious }: Options,
): Shared => {
  const needsUser = useAuth().user === null && routes[name].access !== 'guest'
  return {
    needsUser,
    options: {
      queryKey: [name, request],
      enabled: enabled && !needsUser,
      subscribed: use(FocusContext),
      refetchInterval: live ? LIVE_POLL_MS : pollMs,
      placeholderData: useOnline() && keepPrevious && !needsUser ? keepPreviousData : undefined,
    },
  }
}

export const useRead = <Name extends RouteName>(
  name: Name,
  request: Read<Name>,
  settings: Options = {},
): Loadable<Reply<Name>> => {
  const { needsUser, options } = useShared(name, request, settings)
  const query = useQuery<unknown>({ ...options, queryFn: () => read(name, request) })
  const { error, dataUpdatedAt: updatedAt, isPlaceholderData: outdated, refetch: reload } = query
  const doubt = useDoubt(query, settings.live)
  return { data: query.data as Reply<Name> | undefined, error, updatedAt, outdated, doubt, needsUser, reload }
}

/** Pages are read again one after another, so a list that opens in doubt would wait for all of an earlier visit's. */
const useFromFirstPage = (queryKey: unknown[], wanted: boolean): void => {
  const hash = hashKey(queryKey)
  useEffect(() => {
    const query = queryClient.getQueryCache().get<InfiniteData<unknown>>(hash)
    if (wanted && onlineManager.isOnline() && query?.state.data) {
      query.setState({ data: firstPages(query.state.data, 1) })
    }
  }, [hash, wanted])
}

/** A list, a page at a time; or with `whole`, every page without being asked. */
export const useList = <Name extends ListName>(
  name: Name,
  request: Read<Name>,
  settings: Options & { whole?: boolean } = {},
): Listing<ItemOf<Name>, Reply<Name>> => {
  const { needsUser, options } = useShared(name, request, settings)
  useFromFirstPage(options.queryKey, Boolean(settings.live && !settings.whole))
  const query = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => read(name, request, pageParam) as Promise<Page<ItemOf<Name>>>,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  })
  const {
    data,
    error,
    dataUpdatedAt: updatedAt,
    isPlaceholderData: outdated,
    refetch: reload,
    hasNextPage: hasMore,
    fetchNextPage,
  } = query

  const wantsRest = settings.whole && hasMore && !error
  useEffect(() => {
    if (wantsRest) {
      void fetchNextPage({ cancelRefetch: false })
    }
  }, [wantsRest, updatedAt, fetchNextPage])

  const loadMore = async (): Promise<void> => {
    if (!onlineManager.isOnline()) {
      // A next page that came first after the wait would pass the old ones off as new.
      await reload({ cancelRefetch: false })
    }
    const after = await fetchNextPage({ cancelRefetch: false })
    // It has only waited for a reload that was under way.
    if (!after.error && after.data?.pages.length === data?.pages.length) {
      await fetchNextPage({ cancelRefetch: false })
    }
  }

  return {
    data: useMemo(() => itemsOf(data), [data]),
    firstPage: data?.pages[0] as Reply<Name> | undefined,
    error,
    updatedAt,
    outdated,
    doubt: useDoubt(query, settings.live),
    needsUser,
    reload,
    hasMore,
    loadMore: () => hasMore && void loadMore(),
  }
}

/** All of one of the user's own short lists. */
export const useOwn = <Name extends 'listOwnZones' | 'listVehicles' | 'listSavedZones'>(
  name: Name,
): Listing<ItemOf<Name>> => useList(name, { query: { limit: MAX_PAGE_SIZE } } as unknown as Read<Name>, { whole: true })
