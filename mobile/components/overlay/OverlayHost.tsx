import { PortalProvider } from '@gorhom/portal'
import { type ComponentProps, type ReactNode, useCallback, useEffect, useState, useSyncExternalStore } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast from 'react-native-toast-message'
import { SIZES } from '@/config/theme.config'
import { ConfirmContext, type Question } from '@/context/ConfirmContext'
import { FocusContext } from '@/context/FocusContext'
import { useAfterFrame } from '@/hooks/useAfterFrame'
import { useAnySheetOpen } from '@/hooks/useSheetStack'
import { currentScreen, onNavigation } from '@/navigation/navigationRef'
import * as ToastService from '@/services/ToastService'
import ConfirmSheet from './ConfirmSheet'
import Layer from './Layer'
import ToastCard from './ToastCard'

const card = (params: ComponentProps<typeof ToastCard>): ReactNode => <ToastCard {...params} />
const TOASTS = { done: card, failed: card, news: card }

const UnderSheets = ({ children }: { children: ReactNode }): ReactNode => (
  <Layer covered={useAfterFrame(useAnySheetOpen())}>{children}</Layer>
)

/** A question waits while its screen is covered, since its answer would act on the one in sight. */
const WithScreen = ({ screen, children }: { screen?: string; children: ReactNode }): ReactNode => (
  <FocusContext value={useSyncExternalStore(onNavigation, currentScreen) === screen}>{children}</FocusContext>
)

/** Draws sheets, questions and toasts over the screens. */
const OverlayHost = ({ children }: { children: ReactNode }): ReactNode => {
  const [asked, setAsked] = useState<{ question: Question; screen?: string }>()
  const ask = useCallback((question: Question) => setAsked({ question, screen: currentScreen() }), [])
  const { top } = useSafeAreaInsets()
  // A toast that went with an earlier host, as after a crash, never reported that it hid.
  useEffect(() => ToastService.advance(), [])
  return (
    <ConfirmContext value={ask}>
      <PortalProvider>
        <UnderSheets>{children}</UnderSheets>
        {asked && (
          <WithScreen key={asked.screen} screen={asked.screen}>
            <ConfirmSheet question={asked.question} onClose={() => setAsked(undefined)} />
          </WithScreen>
        )}
      </PortalProvider>
      <Toast type="done" config={TOASTS} topOffset={top + SIZES.header + 8} />
    </ConfirmContext>
  )
}

export default OverlayHost
