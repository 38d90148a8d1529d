import { createContext, type ReactNode, use, useCallback, useMemo, useState } from 'react'
import * as PreferenceService from '@/services/PreferenceService'

interface PreferencesValue extends PreferenceService.Preferences {
  prefer(changes: PreferenceService.Preferences): void
}

const PreferencesContext = createContext<PreferencesValue | null>(null)

export const usePreferences = (): PreferencesValue => use(PreferencesContext) as PreferencesValue

export const PreferencesProvider = ({
  restored,
  children,
}: {
  restored: PreferenceService.Preferences
  children: ReactNode
}): ReactNode => {
  const [preferences, setPreferences] = useState(restored)
  const prefer = useCallback(
    (changes: PreferenceService.Preferences) => setPreferences(PreferenceService.change(changes)),
    [],
  )
  const value = useMemo(() => ({ ...preferences, prefer }), [preferences, prefer])
  return <PreferencesContext value={value}>{children}</PreferencesContext>
}
