import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon from '@/components/ui/Icon'
import MenuRow, { type MenuRowProps } from '@/components/ui/MenuRow'
import { usePalette } from '@/context/PaletteContext'

interface SwitchRowProps extends Omit<MenuRowProps, 'onPress'> {
  value: boolean
  /** Lines up with the rows of a flush card. */
  inMenu?: boolean
  onChange(value: boolean): void
}

/** The whole row is the switch, so that it is one large target with one name. */
const SwitchRow = ({ value, inMenu, onChange, ...row }: SwitchRowProps): ReactNode => {
  const { brand, outline, onBrand } = usePalette()
  return (
    <MenuRow {...row} role="switch" aria-checked={value} style={!inMenu && styles.row} onPress={() => onChange(!value)}>
      <View style={[styles.track, value && styles.on, { backgroundColor: value ? brand : outline }]}>
        <View style={[styles.thumb, { backgroundColor: onBrand }]}>
          {value && <Icon name="check" size={16} ink="brand" />}
        </View>
      </View>
    </MenuRow>
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0 },
  track: { width: 48, padding: 3, borderRadius: 14 },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: 11, alignItems: 'center', justifyContent: 'center' },
})

export default SwitchRow
