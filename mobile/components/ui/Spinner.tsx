import { type ReactNode, use } from 'react'
import { ActivityIndicator } from 'react-native'
import type { Ink } from '@/config/theme.config'
import { FocusContext } from '@/context/FocusContext'
import { usePalette } from '@/context/PaletteContext'
import { t } from '@/lang/i18n'

/** It stops on a covered screen, where it would go on asking for frames. */
const Spinner = ({ ink = 'accent' }: { ink?: Ink }): ReactNode => {
  const seen = use(FocusContext)
  // A browser does not restyle what is covered, so only a new one is sure to stand still.
  return (
    <ActivityIndicator key={String(seen)} animating={seen} aria-label={t('common.loading')} color={usePalette()[ink]} />
  )
}

export default Spinner
