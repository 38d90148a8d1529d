import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { spaced } from '@/config/paint.config'
import { SIZES } from '@/config/theme.config'

interface RowProps extends ViewProps {
  gap?: number
  /** Goes on to another line when it is full. */
  wrap?: boolean
  /** Pushes its ends apart. */
  spread?: boolean
  top?: boolean
}

const Row = ({ gap = SIZES.gap, wrap, spread, top, style, ...rest }: RowProps): ReactNode => (
  <View
    {...rest}
    style={[styles.row, spaced(gap), wrap && styles.wrap, spread && styles.spread, top && styles.top, style]}
  />
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
})

export default Row
