import { type ReactNode, use } from 'react'
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'
import { SIZES } from '@/config/theme.config'
import { LockContext } from '@/context/LockContext'
import { useOnline } from '@/hooks/useOnline'

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  style?: StyleProp<ViewStyle>
  /** Disables it offline. */
  needsServer?: boolean
  children?: ReactNode
  onPress(): void
}

/** A browser would otherwise wait 50 ms before it shows a press; a phone does not. */
const AT_ONCE = { delayPressIn: 0 }

/** The base of everything that can be tapped: big enough for a thumb, and visibly pressed or disabled. */
const Touchable = ({ style, needsServer, disabled, onPress, ...rest }: TouchableProps): ReactNode => {
  const online = useOnline()
  const off = use(LockContext) || Boolean(disabled) || Boolean(needsServer && !online)
  return (
    <Pressable
      role="button"
      {...AT_ONCE}
      {...rest}
      disabled={off}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, off && styles.off]}
    />
  )
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.target, minWidth: SIZES.target },
  pressed: { opacity: 0.65 },
  off: { opacity: 0.45 },
})

export default Touchable
