import { DAY } from '@baylet/rules'
import { type RouteName, routes } from '@baylet/types'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import type { Query } from '@tanstack/react-query'
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client'
import { queryClient } from './queryClient'

const KEEP_MS = 14 * DAY
/** Saving writes the whole cache, so it waits until what has changed is drawn. */
const SAVE_AFTER_MS = 500

/** What stays readable offline, and how many replies of each kind. Nothing else is ever written to the phone. */
const SAVED: Partial<Record<RouteName, number>> = {
  health: 1,
  findZones: 1,
  findAddresses: 20,
  readZone: 20,
  listZoneSpots: 10,
  readSpot: 20,
  listBookings: 3,
  readBooking: 20,
  listSavedZones: 1,
  listVehicles: 1,
}

/** The same for everyone. An owner's view of a zone or spot is not. */
const PUBLIC: RouteName[] = ['health', 'findZones', 'listZoneSpots']

const MAX_SAVED_PAGES = 2

const trimmed = (client: PersistedClient): PersistedClient => {
  const room: Record<string, number> = { ...SAVED }
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(({ queryKey }) => room[String(queryKey[0])]-- > 0)
    .map((query) => {
      // Android reads no stored value over 2 MB.
      const { pages, pageParams } = Object(query.state.data)
      const data = pages
        ? { pages: pages.slice(0, MAX_SAVED_PAGES), pageParams: pageParams.slice(0, MAX_SAVED_PAGES) }
        : query.state.data
      // A failed refetch leaves the data good, and its error holds the request's token.
      return {
        ...query,
        state: {
          ...query.state,
          data,
          status: 'success' as const,
          error: null,
          fetchFailureReason: null,
          isInvalidated: true,
        },
      }
    })
  return { ...client, clientState: { queries, mutations: [] } }
}

const isSaved = ({ queryKey }: Query): boolean => String(queryKey[0]) in SAVED

const store = {
  queryClient,
  maxAge: KEEP_MS,
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'baylet.cache',
    throttleTime: 0,
    serialize: (client) => JSON.stringify(trimmed(client)),
  }),
  dehydrateOptions: {
    shouldDehydrateQuery: (query: Query): boolean => isSaved(query) && query.state.data !== undefined,
  },
}

let nextSave: ReturnType<typeof setTimeout> | undefined

const save = (): void => {
  clearTimeout(nextSave)
  nextSave = undefined
  void persistQueryClientSave(store)
}

/** Fills the cache from the phone's storage, and keeps saving it there. */
export const restore = async (): Promise<void> => {
  for (const name of Object.keys(SAVED)) {
    queryClient.setQueryDefaults([name], { gcTime: KEEP_MS })
  }
  // A cache that cannot be read has been discarded, and the app starts without it.
  await persistQueryClientRestore(store).catch(() => {})
  queryClient.getQueryCache().subscribe((event) => {
    const changed = event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success')
    if (changed && isSaved(event.query)) {
      nextSave ??= setTimeout(save, SAVE_AFTER_MS)
    }
  })
}

const forget = (isPrivate: (name: RouteName) => boolean): void => {
  for (const query of queryClient
    .getQueryCache()
    .findAll({ predicate: ({ queryKey }) => isPrivate(queryKey[0] as RouteName) })) {
    query.reset()
    // `reset` goes back to what was restored from storage.
    query.setState({ data: undefined, dataUpdatedAt: 0, status: 'pending' })
  }
  save()
}

/** For signing out. */
export const forgetPrivate = (): void => forget((name) => !PUBLIC.includes(name))

/** For deleting the account, whose zones were in the public results too. */
export const forgetAll = (): void => forget(() => true)

/** For starting as a guest, in case the app was closed between signing out and saving. */
export const forgetAccount = (): void => forget((name) => routes[name].access !== 'guest')
