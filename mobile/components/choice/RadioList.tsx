import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon from '@/components/ui/Icon'
import MenuRow from '@/components/ui/MenuRow'
import type { Choice } from './choice'

const RadioList = <Value,>({ label, options, value, onChange }: Choice<Value>): ReactNode => (
  <View role="radiogroup" aria-label={label}>
    {options.map(({ value: own, ...option }) => (
      <MenuRow
        key={String(own)}
        {...option}
        role="radio"
        aria-checked={own === value}
        style={styles.row}
        onPress={() => onChange(own)}
      >
        <Icon
          name={own === value ? 'radio-button-checked' : 'radio-button-unchecked'}
          ink={own === value ? 'accent' : 'muted'}
        />
      </MenuRow>
    ))}
  </View>
)

const styles = StyleSheet.create({ row: { paddingHorizontal: 0 } })

export default RadioList
