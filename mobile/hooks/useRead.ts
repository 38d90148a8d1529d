import { MAX_PAGE_SIZE, type Page, type Reply, type RouteName, routes } from '@baylet/types'
import { hashKey, keepPreviousData, onlineManager, useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { use, useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef } from 'react'
import { useAuth } from '@/context/AuthContext'
import { FocusContext } from '@/context/FocusContext'
import { type ItemOf, itemsOf, type ListName, queryClient, type Read, read } from '@/services/queryClient'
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
  /** Null unless the read is live. */
  liveHash: string | null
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
  const queryKey = [name, request]
  return {
    needsUser,
    liveHash: live ? hashKey(queryKey) : null,
    options: {
      queryKey,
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
  const { needsUser, liveHash, options } = useShared(name, request, settings)
  const query = useQuery<unknown>({ ...options, queryFn: () => read(name, request) })
  const { error, dataUpdatedAt: updatedAt, isPlaceholderData: outdated, refetch: reload } = query
  const doubt = useDoubt(query, liveHash)
  return { data: query.data as Reply<Name> | undefined, error, updatedAt, outdated, doubt, needsUser, reload }
}

/** A list, a page at a time; or with `whole`, every page without being asked. */
export const useList = <Name extends ListName>(
  name: Name,
  request: Read<Name>,
  settings: Options & { whole?: boolean } = {},
): Listing<ItemOf<Name>, Reply<Name>> => {
  const { needsUser, liveHash, options } = useShared(name, request, settings)
  const firstPageAt = useRef<number>(undefined)
  const paging = {
    queryKey: options.queryKey,
    queryFn: ({ pageParam }: { pageParam: string | undefined }) => {
      if (!pageParam) {
        firstPageAt.current = Date.now()
      }
      return read(name, request, pageParam) as Promise<Page<ItemOf<Name>>>
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: Page<ItemOf<Name>>) => page.nextCursor,
  }
  const query = useInfiniteQuery({ ...options, ...paging })
  const doubt = useDoubt(query, liveHash)
  const {
    data,
    error,
    dataUpdatedAt: updatedAt,
    isPlaceholderData: outdated,
    refetch: reload,
    hasNextPage: hasMore,
    fetchNextPage,
  } = query

  // Pages are read again one after another, so a list that opens in doubt would wait for all of an earlier visit's.
  const startAfresh = useEffectEvent(() => {
    if (liveHash && !settings.whole && data && data.pages.length > 1) {
      queryClient.infiniteQuery({ ...paging, pages: 1 }).catch(() => {})
    }
  })
  useLayoutEffect(() => startAfresh(), [liveHash])

  const wantsRest = settings.whole && options.subscribed && hasMore && !error
  useEffect(() => {
    if (wantsRest) {
      void fetchNextPage({ cancelRefetch: false })
    }
  }, [wantsRest, updatedAt, fetchNextPage])

  const loadMore = async (): Promise<void> => {
    // A next page would pass the old ones off as new, and put off their poll.
    firstPageAt.current ??= updatedAt
    const ageing = liveHash && Date.now() - firstPageAt.current > LIVE_POLL_MS / 2
    if ((doubt || ageing || !onlineManager.isOnline()) && (await reload({ cancelRefetch: false })).error) {
      return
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
    doubt,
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
