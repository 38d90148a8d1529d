import { useEffect } from 'react'
import { useAdapters } from '@/context/AdaptersContext'
import { useAuth } from '@/context/AuthContext'
import { usePreferences } from '@/context/PreferencesContext'
import { useBookingTab } from '@/hooks/booking/useBookingTab'
import { useLiveBookings } from '@/hooks/booking/useLiveBookings'
import { useOnline } from '@/hooks/useOnline'
import { voice } from '@/lang/i18n'
import { navigationRef } from '@/navigation/navigationRef'
import { call } from '@/services/apiClient'
import { queryClient, read } from '@/services/queryClient'

const PASSES_KEPT = 5
const PASS_FRESH_MS = 120_000

/** Keeps the phone and the server in step for a signed-in user, whichever screen is open. */
const Upkeep = (): null => {
  const { push } = useAdapters()
  const { refreshUser } = useAuth()
  const { language } = usePreferences()
  const online = useOnline()

  useEffect(() => {
    const syncAccount = async (): Promise<void> => {
      // Declining notifications leaves the token unset.
      const pushToken = await push?.register().catch(() => undefined)
      refreshUser(await call('editMe', { body: { language: voice.language, pushToken } }))
    }
    if (online) {
      // Tried again at the next start or reconnection.
      syncAccount().catch(() => {})
    }
  }, [online, language, push, refreshUser])

  useEffect(
    () =>
      push?.onReceive(({ bookingId, opened }) => {
        void queryClient.invalidateQueries()
        if (opened) {
          navigationRef.navigate('Booking', { id: bookingId })
        }
      }),
    [push],
  )

  // The next bookings' details, access notes included, are fetched ahead for where there is no signal.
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

  return null
}

export default Upkeep
