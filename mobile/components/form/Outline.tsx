import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import { type Ink, RADII, ringOf, SIZES } from '@/config/theme.config'
import { usePalette } from '@/context/PaletteContext'

const LOOKS = {
  idle: { edge: 'outline', label: 'muted' },
  focused: { edge: 'accent', label: 'accent' },
  invalid: { edge: 'error', label: 'error' },
  locked: { edge: 'border', label: 'muted' },
} satisfies Record<string, Record<string, Ink>>

/** A field's border, with its label in a notch. */
const Outline = ({
  label,
  state,
  children,
}: {
  label: string
  state: keyof typeof LOOKS
  children: ReactNode
}): ReactNode => {
  const palette = usePalette()
  const edge = palette[LOOKS[state].edge]
  return (
    <Row gap={2} style={[styles.outline, { borderColor: edge }, state === 'focused' && ringOf(edge)]}>
      {children}
      <Text
        aria-hidden
        kind="caption"
        ink={LOOKS[state].label}
        numberOfLines={1}
        style={[styles.notch, { backgroundColor: palette.card }]}
      >
        {label}
      </Text>
    </Row>
  )
}

const styles = StyleSheet.create({
  outline: { minHeight: SIZES.control, marginTop: 6, paddingRight: 6, borderWidth: 1, borderRadius: RADII.control },
  notch: {
    position: 'absolute',
    top: 0,
    left: 9,
    maxWidth: '90%',
    paddingHorizontal: 5,
    pointerEvents: 'none',
    transform: [{ translateY: '-50%' }],
  },
})

export default Outline
