import type { Notification, Reply } from '@baylet/types'
import { type Listing, useList } from './useRead'

/** The newest notifications, with the unread count. */
export const useInbox = (pollMs?: number): Listing<Notification, Reply<'listNotifications'>> =>
  useList('listNotifications', { query: { limit: 5 } }, { pollMs })
