import { PortalProvider } from '@gorhom/portal'
import { type ComponentProps, type ReactNode, useEffect, useState } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast from 'react-native-toast-message'
import { SIZES } from '@/config/theme.config'
import { ConfirmContext, type Question } from '@/context/ConfirmContext'
import { SheetContext } from '@/context/SheetContext'
import { useAfterFrame } from '@/hooks/useAfterFrame'
import * as ToastService from '@/services/ToastService'
import ConfirmSheet from './ConfirmSheet'
import Layer from './Layer'
import ToastCard from './ToastCard'

const card = (params: ComponentProps<typeof ToastCard>): ReactNode => <ToastCard {...params} />
const TOASTS = { done: card, failed: card, news: card }

/** Draws sheets, questions and toasts over the screens. */
const OverlayHost = ({ children }: { children: ReactNode }): ReactNode => {
  const sheets = useState<string[]>([])
  const covered = useAfterFrame(sheets[0].length > 0)
  const [question, setQuestion] = useState<Question | null>(null)
  const { top } = useSafeAreaInsets()
  // A toast that went with an earlier host, as after a crash, never reported that it hid.
  useEffect(() => ToastService.advance(), [])
  return (
    <SheetContext value={sheets}>
      <ConfirmContext value={setQuestion}>
        <PortalProvider>
          <Layer covered={covered}>{children}</Layer>
          {question && <ConfirmSheet question={question} onClose={() => setQuestion(null)} />}
        </PortalProvider>
        <Toast type="done" config={TOASTS} topOffset={top + SIZES.header + 8} />
      </ConfirmContext>
    </SheetContext>
  )
}

export default OverlayHost
