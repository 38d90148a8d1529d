import { useEffect } from 'react'
import { useAdapters } from '@/context/AdaptersContext'
import { useAuth } from '@/context/AuthContext'
import { usePreferences } from '@/context/PreferencesContext'
import { usePassesAhead } from '@/hooks/booking/usePassesAhead'
import { useOnline } from '@/hooks/useOnline'
import { useRead } from '@/hooks/useRead'
import { voice } from '@/lang/i18n'
import { navigationRef } from '@/navigation/navigationRef'
import { call } from '@/services/apiClient'
import { queryClient } from '@/services/queryClient'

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

  // A change whose reply was lost, or that was made on another phone.
  const me = useRead('readMe', {}).data
  useEffect(() => me && refreshUser(me), [me, refreshUser])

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

  usePassesAhead()

  return null
}

export default Upkeep
