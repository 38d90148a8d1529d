import type { ReactNode } from 'react'
import { StyleSheet, type ViewStyle } from 'react-native'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import Touchable from '@/components/ui/Touchable'
import { FONTS, RADII } from '@/config/theme.config'
import { usePalette } from '@/context/PaletteContext'
import type { Choice } from './choice'

/** With `tabs` it switches what the screen shows; without, it sets a value. */
const Segments = <Value,>({
  label,
  options,
  value,
  tabs,
  style,
  onChange,
}: Choice<Value> & { tabs?: boolean; style?: ViewStyle }): ReactNode => {
  const { fill, card, accent, border } = usePalette()
  return (
    <Row
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      wrap
      gap={0}
      style={[styles.track, { backgroundColor: fill, borderColor: border }, style]}
    >
      {options.map((option) => {
        const chosen = option.value === value
        return (
          <Touchable
            key={String(option.value)}
            {...(tabs ? { role: 'tab', 'aria-selected': chosen } : { role: 'radio', 'aria-checked': chosen })}
            style={[
              styles.segment,
              { minWidth: `${Math.floor(100 / options.length)}%` },
              chosen && { backgroundColor: card, borderColor: accent },
            ]}
            onPress={() => onChange(option.value)}
          >
            <Text kind="detail" ink={chosen ? 'accent' : 'text'} centred style={chosen && styles.chosen}>
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </Row>
  )
}

const styles = StyleSheet.create({
  track: { alignItems: 'stretch', borderWidth: 1, borderRadius: RADII.control },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    margin: -1,
    paddingHorizontal: 6,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADII.control,
  },
  chosen: { fontFamily: FONTS.bold },
})

export default Segments
