import type { QueryObserverBaseResult } from '@tanstack/react-query'
import { useCallback, useSyncExternalStore } from 'react'
import { useOnline } from './useOnline'

/** Why a reply no longer says what is free: a new one is on its way, or none can be had. */
export type Doubt = 'checking' | 'unknown'

/** How often what is free is asked again while it is in sight. */
export const LIVE_POLL_MS = 60_000
const TRUSTED_MS = 1.5 * LIVE_POLL_MS

/** Draws again once, when that time comes. */
const useIsPast = (time: number | null): boolean =>
  useSyncExternalStore(
    useCallback(
      (notify) => {
        const timer = time === null ? undefined : setTimeout(notify, time - Date.now() + 10)
        return () => clearTimeout(timer)
      },
      [time],
    ),
    () => time !== null && Date.now() >= time,
  )

/**
 * Online, a reply is in doubt once it has missed a poll, and while a screen that opened with it asks again.
 * Offline, the banner gives its age instead.
 */
export const useDoubt = (query: QueryObserverBaseResult, live = false): Doubt | null => {
  const watched = useOnline() && live && query.data !== undefined
  const old = useIsPast(watched ? query.dataUpdatedAt + TRUSTED_MS : null)
  if (!watched) {
    return null
  }
  if (query.isRefetchError) {
    return query.isFetching ? 'checking' : 'unknown'
  }
  return old || (!query.isFetchedAfterMount && query.isFetching) ? 'checking' : null
}
