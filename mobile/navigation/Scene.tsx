import { useIsFocused } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import ErrorBoundary from '@/components/layout/ErrorBoundary'
import { FocusContext } from '@/context/FocusContext'
import { usePreferences } from '@/context/PreferencesContext'
import { useAfterFrame } from '@/hooks/useAfterFrame'

/** Surrounds every screen: a fault stays inside it, and a new language draws it afresh. */
const Scene = ({ place, children }: { place: 'tab' | 'stack'; children: ReactNode }): ReactElement => (
  <FocusContext value={useAfterFrame(useIsFocused(), false)}>
    <ErrorBoundary key={usePreferences().language} place={place}>
      {children}
    </ErrorBoundary>
  </FocusContext>
)

export default Scene
