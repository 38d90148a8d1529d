import { type Booking, type BookingTab, MAX_PAGE_SIZE } from '@baylet/types'
import { type Listing, useList } from '@/hooks/useRead'

const POLL_MS = 30_000

export const useBookingTab = (tab: BookingTab): Listing<Booking> => {
  const live = tab !== 'past'
  return useList(
    'listBookings',
    { query: { tab, limit: live ? MAX_PAGE_SIZE : 50 } },
    live ? { whole: true, pollMs: POLL_MS } : {},
  )
}
