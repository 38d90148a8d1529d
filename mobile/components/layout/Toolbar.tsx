import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Stack from '@/components/ui/Stack'
import { filled } from '@/config/paint.config'
import { COLUMN, SIZES } from '@/config/theme.config'
import { usePalette } from '@/context/PaletteContext'

/** Controls that stay put above a list. */
const Toolbar = ({ children }: { children: ReactNode }): ReactNode => (
  <Stack gap={8} style={[styles.toolbar, filled(usePalette().page)]}>
    {children}
  </Stack>
)

const styles = StyleSheet.create({
  // It reaches over the list's edge, or scrolled rows would touch the controls.
  toolbar: { ...COLUMN, paddingTop: SIZES.gap, paddingBottom: 8, marginBottom: -8, zIndex: 1 },
})

export default Toolbar
