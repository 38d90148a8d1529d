import { memo, type ReactNode } from 'react'
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { inked } from '@/config/paint.config'
import { type Ink, TYPE } from '@/config/theme.config'
import { usePalette } from '@/context/PaletteContext'

interface TextProps extends NativeTextProps {
  kind?: keyof typeof TYPE
  ink?: Ink
  /** Makes it a heading of that level. */
  level?: 1 | 2
  centred?: boolean
  /** Takes the room that is left in a row. */
  grow?: boolean
}

const Text = ({ kind = 'body', ink = 'text', level, centred, grow, style, ...rest }: TextProps): ReactNode => (
  <NativeText
    maxFontSizeMultiplier={2}
    {...(level && { role: 'heading', 'aria-level': level })}
    {...rest}
    style={[styles[kind], inked(usePalette()[ink]), centred && styles.centred, grow && styles.grow, style]}
  />
)

const styles = StyleSheet.create({ ...TYPE, centred: { textAlign: 'center' }, grow: { flex: 1, minWidth: 0 } })

export default memo(Text)
