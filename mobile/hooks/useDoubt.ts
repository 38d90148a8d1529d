import { focusManager, type QueryObserverBaseResult } from '@tanstack/react-query'
import { use, useCallback, useMemo, useSyncExternalStore } from 'react'
import { FocusContext } from '@/context/FocusContext'
import { queryClient } from '@/services/queryClient'
import { useOnline } from './useOnline'

/** Why a reply no longer says what is free: a new one is on its way, or none can be had. */
export type Doubt = 'checking' | 'unknown'

/** How often what is free is asked again while it is in sight. */
export const LIVE_POLL_MS = 60_000
const TRUSTED_MS = 1.5 * LIVE_POLL_MS

/** Draws again once, when that time has come. */
const useIsPast = (time: number | null): boolean =>
  useSyncExternalStore(
    useCallback(
      (notify) => {
        if (time === null) {
          return () => {}
        }
        const timer = setTimeout(notify, time - Date.now() + 10)
        // Timers stand still while a phone sleeps.
        const unsubscribe = focusManager.subscribe(notify)
        return () => {
          clearTimeout(timer)
          unsubscribe()
        }
      },
      [time],
    ),
    () => time !== null && Date.now() >= time,
  )

/** The time of the reply with which the screen came into sight, if an action or a restart had put it out of date. */
const useOvertakenAt = (hash: string | null): number | null => {
  const inSight = use(FocusContext)
  return useMemo(() => {
    const state = inSight && hash ? queryClient.getQueryCache().get(hash)?.state : undefined
    return state?.isInvalidated ? state.dataUpdatedAt : null
  }, [inSight, hash])
}

/** Watches the query with that hash, or none. Offline there is no doubt, since the banner gives the reply's age. */
export const useDoubt = (query: QueryObserverBaseResult, hash: string | null): Doubt | null => {
  const watched = useOnline() && hash !== null && query.data !== undefined
  const old = useIsPast(watched ? query.dataUpdatedAt + TRUSTED_MS : null)
  const overtaken = useOvertakenAt(hash) === query.dataUpdatedAt
  if (!watched) {
    return null
  }
  if (query.isRefetchError) {
    return query.isFetching ? 'checking' : 'unknown'
  }
  return old || overtaken ? 'checking' : null
}
