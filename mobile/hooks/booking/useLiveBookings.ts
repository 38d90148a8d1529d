import type { Booking } from '@baylet/types'
import { useMemo } from 'react'
import { useBookingTab } from './useBookingTab'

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
