import { useEffect } from 'react'
import { queryClient, read } from '@/services/queryClient'
import { useBookingTab } from './useBookingTab'
import { useLiveBookings } from './useLiveBookings'

const PASSES_KEPT = 5
const PASS_FRESH_MS = 120_000

/** Fetches the next bookings' details, access notes included, for where there is no signal. */
export const usePassesAhead = (): void => {
  const live = useLiveBookings()
  const { updatedAt } = useBookingTab('upcoming')
  useEffect(() => {
    for (const { id } of live.slice(0, PASSES_KEPT)) {
      void queryClient.prefetchQuery({
        queryKey: ['readBooking', { id }],
        queryFn: () => read('readBooking', { id }),
        staleTime: PASS_FRESH_MS,
      })
    }
  }, [live, updatedAt])
}
