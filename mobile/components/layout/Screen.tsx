import type { ReactNode } from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { usePalette } from '@/context/PaletteContext'
import { useOnline } from '@/hooks/useOnline'
import Header, { type HeaderProps } from './Header'
import OfflineBanner from './OfflineBanner'

interface ScreenProps extends HeaderProps {
  /** When what it shows was loaded, for the offline banner. */
  updatedAt?: number
  children: ReactNode
}

const Screen = ({ updatedAt, children, ...header }: ScreenProps): ReactNode => {
  const online = useOnline()
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: usePalette().page }]}>
      <Header {...header} />
      {!online && <OfflineBanner updatedAt={updatedAt} />}
      <View role="main" style={styles.fill}>
        {children}
      </View>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })

export default Screen
