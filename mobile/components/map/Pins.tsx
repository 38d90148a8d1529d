import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon from '@/components/ui/Icon'
import Text from '@/components/ui/Text'
import { usePalette } from '@/context/PaletteContext'

interface PinProps {
  /** Without one, the parking sign. */
  text?: string
  /** How many zones it stands for, if more than one. */
  count?: number
  full?: boolean
  selected?: boolean
}

// A phone's map cuts a marker to its layout box, so there are no shadows or transforms here.
export const Pin = ({ text, count, full, selected }: PinProps): ReactNode => {
  const palette = usePalette()
  const plain = full ? palette.fullPin : palette.brand
  const fill = selected ? palette.inverse : plain
  const ink = selected ? 'onInverse' : 'onBrand'
  return (
    <View style={styles.pin}>
      <View style={[styles.pill, selected && styles.large, { backgroundColor: fill, borderColor: palette.card }]}>
        {count && (
          <View style={[styles.count, { backgroundColor: palette.onBrand }]}>
            <Text kind="label" allowFontScaling={false} style={{ color: plain }}>
              {count}
            </Text>
          </View>
        )}
        {text ? (
          <Text kind={selected ? 'section' : 'label'} ink={ink} allowFontScaling={false}>
            {text}
          </Text>
        ) : (
          <Icon name="local-parking" size={18} ink={ink} />
        )}
      </View>
      <View style={[styles.tip, { borderTopColor: fill }]} />
    </View>
  )
}

export const PositionDot = (): ReactNode => {
  const { position, onBrand } = usePalette()
  return (
    <View style={[styles.halo, { backgroundColor: `${position}40` }]}>
      <View style={[styles.dot, { backgroundColor: position, borderColor: onBrand }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  pin: { minWidth: 44, minHeight: 44, alignItems: 'center', justifyContent: 'flex-end' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderWidth: 1.5,
    borderRadius: 20,
  },
  large: { paddingHorizontal: 14, paddingVertical: 7 },
  count: { minWidth: 18, alignItems: 'center', marginLeft: -5, paddingHorizontal: 4, borderRadius: 9 },
  tip: {
    marginTop: -2,
    borderTopWidth: 7,
    borderLeftWidth: 6,
    borderRightWidth: 6,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
  halo: { padding: 5, borderRadius: 15 },
  dot: { width: 20, height: 20, borderWidth: 3, borderRadius: 10 },
})
