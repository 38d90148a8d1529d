import type { BookingDetail } from '@baylet/types'
import { useEffect, useEffectEvent } from 'react'
import { useLiveBookings } from '@/hooks/booking/useLiveBookings'
import type { SentStay } from '@/hooks/booking/useReserve'
import { useRead } from '@/hooks/useRead'

/** Watches for a stay whose reply was lost. The form would show it as taken, and offer another spot. */
const LateBooking = ({ stays, onFound }: { stays: SentStay[]; onFound(booking: BookingDetail): void }): null => {
  const made = useLiveBookings().find(({ spotId, startAt }) =>
    stays.some((stay) => stay.spotId === spotId && stay.startAt === startAt),
  )
  const booking = useRead('readBooking', { id: made?.id ?? '' }, { enabled: made !== undefined }).data
  const report = useEffectEvent(onFound)
  useEffect(() => booking && report(booking), [booking])
  return null
}

export default LateBooking
