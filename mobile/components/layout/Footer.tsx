import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Stack from '@/components/ui/Stack'
import { COLUMN } from '@/config/theme.config'
import { usePalette } from '@/context/PaletteContext'
import { useBottomInset } from '@/hooks/useBottomInset'

/** Pins a screen's main action above the keyboard and the safe area, or `inTab` above the tab bar. */
const Footer = ({ inTab, children }: { inTab?: boolean; children: ReactNode }): ReactNode => {
  const { card, border } = usePalette()
  const bottom = useBottomInset()
  return (
    <View style={[styles.footer, { backgroundColor: card, borderColor: border, paddingBottom: inTab ? 0 : bottom }]}>
      <Stack gap={8} style={styles.content}>
        {children}
      </Stack>
    </View>
  )
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1 },
  content: { ...COLUMN, paddingVertical: 12 },
})

export default Footer
