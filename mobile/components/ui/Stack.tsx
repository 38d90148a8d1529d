import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { spaced } from '@/config/paint.config'
import { SIZES } from '@/config/theme.config'

interface StackProps extends ViewProps {
  gap?: number
  /** Takes the room that is left. */
  grow?: boolean
  /** Lines its content up on the right. */
  end?: boolean
}

const Stack = ({ gap = SIZES.gap, grow, end, style, ...rest }: StackProps): ReactNode => (
  <View {...rest} style={[spaced(gap), grow && styles.grow, end && styles.end, style]} />
)

const styles = StyleSheet.create({ grow: { flex: 1 }, end: { alignItems: 'flex-end' } })

export default Stack
