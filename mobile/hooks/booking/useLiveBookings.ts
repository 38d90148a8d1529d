import { type Booking, type BookingTab, MAX_PAGE_SIZE } from '@baylet/types'
import { useMemo } from 'react'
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

/** The driver's active bookings and then the upcoming ones, soonest first. */
export const useLiveBookings = (): Booking[] => {
  const active = useBookingTab('active').data
  const upcoming = useBookingTab('upcoming').data
  // For a moment after a booking starts, both lists may have it.
  return useMemo(
    () => [...(active ?? []), ...(upcoming ?? []).filter(({ id }) => !active?.some((each) => each.id === id))],
    [active, upcoming],
  )
}
