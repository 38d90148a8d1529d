import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Stack from '@/components/ui/Stack'
import { COLUMN, SIZES } from '@/config/theme.config'

/** Controls that stay put above a list. */
const Toolbar = ({ children }: { children: ReactNode }): ReactNode => (
  <Stack gap={8} style={styles.toolbar}>
    {children}
  </Stack>
)

const styles = StyleSheet.create({ toolbar: { ...COLUMN, paddingTop: SIZES.gap, paddingBottom: 0 } })

export default Toolbar
