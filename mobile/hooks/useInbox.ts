import type { Notification, Reply } from '@baylet/types'
import { serverNow } from '@/services/ClockService'
import { type Listing, useList } from './useRead'

/** Notifications, newest first, with the unread count. A few are enough for the bell and the banner. */
export const useInbox = ({ limit = 5, pollMs }: { limit?: number; pollMs?: number } = {}): Listing<
  Notification,
  Reply<'listNotifications'>
> =>
  useList('listNotifications', { query: { limit, utcOffset: -new Date(serverNow()).getTimezoneOffset() } }, { pollMs })
