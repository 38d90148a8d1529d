import type { BookingDetail } from '@baylet/types'
import { useMemo } from 'react'
import { type Action, useAction } from '@/hooks/useAction'
import { type Loadable, useRead } from '@/hooks/useRead'
import { cachedLists, itemsOf, remember } from '@/services/queryClient'
import type { KnownBooking } from '@/types/booking'

const POLL_MS = 10_000

export const useBooking = (id: string): Loadable<KnownBooking> => {
  const booking = useRead('readBooking', { id }, { pollMs: POLL_MS })
  const waiting = !booking.data && !booking.needsUser
  const listed = useMemo(
    () =>
      (waiting ? [...cachedLists('listBookings'), ...cachedLists('listHostBookings')] : [])
        .map(({ data, updatedAt }) => ({ data: itemsOf(data)?.find((each) => each.id === id), updatedAt }))
        .find(({ data }) => data),
    [id, waiting],
  )
  return { ...booking, ...listed }
}

/** An action whose reply is the booking as it now is, which shows at once. */
export const useBookingAction = <Input = void>(
  perform: (input: Input) => Promise<BookingDetail>,
  onDone?: (booking: BookingDetail) => void,
): Action<Input> =>
  useAction(perform, {
    onDone: (booking) => {
      remember('readBooking', booking)
      onDone?.(booking)
    },
  })
