import MaterialIcons from '@expo/vector-icons/MaterialIcons'
import { memo, type ReactNode } from 'react'
import { Text } from 'react-native'
import { inked, registered } from '@/config/paint.config'
import type { Ink } from '@/config/theme.config'
import { usePalette } from '@/context/PaletteContext'

const { glyphMap } = MaterialIcons

export type IconName = keyof typeof glyphMap

interface IconProps {
  name: IconName
  size?: number
  ink?: Ink
  /** For a tone's colour, in place of `ink`. */
  color?: string
}

const sized = registered((fontSize: number) => ({
  fontSize,
  fontFamily: MaterialIcons.getFontFamily(),
  userSelect: 'none',
}))

/**
 * Decoration: what it means is said by the text or label beside it. It is plain text in the font that `App` has loaded,
 * since the set's own component looks for that font again for every icon.
 */
const Icon = ({ name, size = 24, ink = 'muted', color }: IconProps): ReactNode => {
  const palette = usePalette()
  return (
    <Text aria-hidden allowFontScaling={false} style={[sized(size), inked(color ?? palette[ink])]}>
      {String.fromCodePoint(Number(glyphMap[name] ?? glyphMap['help-outline']))}
    </Text>
  )
}

export default memo(Icon)
