import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'
import type { Ink } from '@/config/theme.config'
import { usePalette } from '@/context/PaletteContext'
import { t } from '@/lang/i18n'

const Spinner = ({ ink = 'accent' }: { ink?: Ink }): ReactNode => (
  <ActivityIndicator aria-label={t('common.loading')} color={usePalette()[ink]} />
)

export default Spinner
