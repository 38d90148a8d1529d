import type { ReactNode } from 'react'
import { type StyleProp, StyleSheet, type TextStyle, View, type ViewStyle } from 'react-native'
import { edged, filled, tall } from '@/config/paint.config'
import { RADII, SIZES } from '@/config/theme.config'
import { usePalette } from '@/context/PaletteContext'
import Text from './Text'
import Touchable from './Touchable'

interface CardProps {
  title?: string
  /** For rows that reach from edge to edge. */
  flush?: boolean
  selected?: boolean
  style?: StyleProp<ViewStyle>
  children: ReactNode
  onPress?(): void
}

const Card = ({ title, flush, selected, style, children, onPress }: CardProps): ReactNode => {
  const palette = usePalette()
  const look = [
    styles.card,
    !flush && styles.padded,
    filled(palette.card),
    edged(selected ? palette.accent : palette.border),
    style,
  ]
  if (onPress) {
    return (
      <Touchable style={look} onPress={onPress}>
        {children}
      </Touchable>
    )
  }
  return (
    <View style={look}>
      {title && (
        <Text kind="section" level={2} style={flush && styles.flushTitle}>
          {title}
        </Text>
      )}
      {children}
    </View>
  )
}

interface BriefCardProps {
  kind: 'name' | 'section'
  label: string
  height: number
  style: StyleProp<TextStyle>
}

/** Stands for a card during a fling. It is a single element, since a hundred are drawn a second. */
export const BriefCard = ({ kind, label, height, style }: BriefCardProps): ReactNode => {
  const { card, border } = usePalette()
  return (
    <Text kind={kind} style={[styles.card, filled(card), edged(border), tall(height), style]}>
      {label}
    </Text>
  )
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADII.card },
  padded: { padding: SIZES.inset, gap: SIZES.gap },
  flushTitle: { padding: SIZES.inset, paddingBottom: 4 },
})

export default Card
