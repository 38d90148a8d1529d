import type { ReactNode } from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { usePalette } from '@/context/PaletteContext'
import { useAfterFrame } from '@/hooks/useAfterFrame'
import { useOnline } from '@/hooks/useOnline'
import Header, { type HeaderProps } from './Header'
import OfflineBanner from './OfflineBanner'

interface ScreenProps extends HeaderProps {
  /** When what it shows was loaded, for the offline banner. */
  updatedAt?: number
  children: ReactNode
}

/** Its title bar is drawn first, so that it starts to slide in while the rest is laid out. */
const Screen = ({ updatedAt, children, ...header }: ScreenProps): ReactNode => {
  const online = useOnline()
  const arrived = useAfterFrame(true, false)
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: usePalette().page }]}>
      <Header {...header} bare={!arrived} />
      {!online && <OfflineBanner updatedAt={updatedAt} />}
      <View role="main" style={styles.fill}>
        {arrived && children}
      </View>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })

export default Screen
