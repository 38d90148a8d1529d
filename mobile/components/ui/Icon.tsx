import MaterialIcons from '@expo/vector-icons/MaterialIcons'
import type { ComponentProps, ReactNode } from 'react'
import type { Ink } from '@/config/theme.config'
import { usePalette } from '@/context/PaletteContext'

export type IconName = ComponentProps<typeof MaterialIcons>['name']

interface IconProps {
  name: IconName
  size?: number
  ink?: Ink
  /** For a tone's colour, in place of `ink`. */
  color?: string
}

/** Decoration: what it means is said by the text or label beside it. */
const Icon = ({ name, size = 24, ink = 'muted', color }: IconProps): ReactNode => {
  const palette = usePalette()
  return <MaterialIcons aria-hidden name={name} size={size} color={color ?? palette[ink]} />
}

export default Icon
