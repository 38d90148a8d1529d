import { PortalProvider } from '@gorhom/portal'
import { type ComponentProps, type ReactNode, useEffect, useState } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast from 'react-native-toast-message'
import { SIZES } from '@/config/theme.config'
import { ConfirmContext, type Question } from '@/context/ConfirmContext'
import { useAfterFrame } from '@/hooks/useAfterFrame'
import { useAnySheetOpen } from '@/hooks/useSheetStack'
import { onScreenChange } from '@/navigation/navigationRef'
import * as ToastService from '@/services/ToastService'
import ConfirmSheet from './ConfirmSheet'
import Layer from './Layer'
import ToastCard from './ToastCard'

const card = (params: ComponentProps<typeof ToastCard>): ReactNode => <ToastCard {...params} />
const TOASTS = { done: card, failed: card, news: card }

const UnderSheets = ({ children }: { children: ReactNode }): ReactNode => (
  <Layer covered={useAfterFrame(useAnySheetOpen())}>{children}</Layer>
)

/** Draws sheets, questions and toasts over the screens. */
const OverlayHost = ({ children }: { children: ReactNode }): ReactNode => {
  const [question, setQuestion] = useState<Question | null>(null)
  const { top } = useSafeAreaInsets()
  // A toast that went with an earlier host, as after a crash, never reported that it hid.
  useEffect(() => ToastService.advance(), [])
  // Its answer would act on whichever screen has come over the one that asked.
  useEffect(() => (question ? onScreenChange(() => setQuestion(null)) : undefined), [question])
  return (
    <ConfirmContext value={setQuestion}>
      <PortalProvider>
        <UnderSheets>{children}</UnderSheets>
        {question && <ConfirmSheet question={question} onClose={() => setQuestion(null)} />}
      </PortalProvider>
      <Toast type="done" config={TOASTS} topOffset={top + SIZES.header + 8} />
    </ConfirmContext>
  )
}

export default OverlayHost
