import { createContext, type ReactNode, use, useMemo, useState } from 'react'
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
  const value = useMemo(
    (): PreferencesValue => ({
      ...preferences,
      prefer: (changes) => {
        const next = { ...preferences, ...changes }
        if (JSON.stringify(next) !== JSON.stringify(preferences)) {
          void PreferenceService.keep(next)
          setPreferences(next)
        }
      },
    }),
    [preferences],
  )
  return <PreferencesContext value={value}>{children}</PreferencesContext>
}
