import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { SIZES } from '@/config/theme.config'

interface StackProps extends ViewProps {
  gap?: number
  /** Takes the room that is left. */
  grow?: boolean
  /** Lines its content up on the right. */
  end?: boolean
}

const Stack = ({ gap = SIZES.gap, grow, end, style, ...rest }: StackProps): ReactNode => (
  <View {...rest} style={[{ gap }, grow && styles.grow, end && styles.end, style]} />
)

const styles = StyleSheet.create({ grow: { flex: 1 }, end: { alignItems: 'flex-end' } })

export default Stack
