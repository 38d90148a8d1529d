import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { edged, filled } from '@/config/paint.config'
import { type Ink, RADII, SIZES } from '@/config/theme.config'
import { usePalette } from '@/context/PaletteContext'
import Icon, { type IconName } from './Icon'
import Spinner from './Spinner'
import Text from './Text'
import Touchable, { type TouchableProps } from './Touchable'

const LOOKS = {
  main: { ink: 'onBrand', fill: 'brand', edge: 'brand' },
  danger: { ink: 'onBrand', fill: 'danger', edge: 'danger' },
  second: { ink: 'accent', fill: 'card', edge: 'accent' },
  plain: { ink: 'text', fill: 'card', edge: 'border' },
  link: { ink: 'accent' },
} satisfies Record<string, Look>

interface Look {
  ink: Ink
  fill?: Ink
  edge?: Ink
}

export interface ButtonProps extends TouchableProps {
  label: string
  icon?: IconName
  look?: keyof typeof LOOKS
  small?: boolean
  busy?: boolean
  /** Shares a row with its neighbours. */
  grow?: boolean
}

const Button = ({ label, icon, look = 'main', small, busy, grow, style, ...rest }: ButtonProps): ReactNode => {
  const palette = usePalette()
  const { ink, fill, edge }: Look = LOOKS[look]
  const colours = [fill && filled(palette[fill]), edged(edge ? palette[edge] : 'transparent')]
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...rest}
      style={[styles.button, small && styles.small, grow && styles.grow, colours, style]}
    >
      {busy ? <Spinner ink={ink} /> : icon && <Icon name={icon} size={small ? 18 : 22} ink={ink} />}
      <Text kind="strong" ink={ink} centred style={[styles.label, small && styles.smallLabel]}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 18,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  small: { minHeight: SIZES.target, paddingHorizontal: 12, gap: 6 },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1 },
  smallLabel: { fontSize: 14, lineHeight: 20 },
})

export default Button
