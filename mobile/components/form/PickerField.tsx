import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Icon, { type IconName } from '@/components/ui/Icon'
import Row from '@/components/ui/Row'
import Stack from '@/components/ui/Stack'
import Text from '@/components/ui/Text'
import Touchable from '@/components/ui/Touchable'
import { RADII, SIZES } from '@/config/theme.config'
import { usePalette } from '@/context/PaletteContext'
import FieldNote, { type FieldNoteProps } from './FieldNote'
import Outline from './Outline'

export interface PickerLook extends FieldNoteProps {
  label: string
  /** Shares a row with its neighbours. */
  grow?: boolean
  /** For a filter: lower, and without the label on show. */
  small?: boolean
}

interface PickerFieldProps extends PickerLook {
  text: string
  icon: IconName
  onPress(): void
}

/** Looks like a text field, and opens something to choose from. */
const PickerField = ({ label, text, icon, grow, small, error, hint, onPress }: PickerFieldProps): ReactNode => {
  const { card, border } = usePalette()
  return (
    <Stack gap={4} grow={grow}>
      <Touchable aria-label={`${label}: ${text}`} onPress={onPress}>
        {small ? (
          <Row gap={2} style={[styles.filter, { backgroundColor: card, borderColor: border }]}>
            <Text kind="detail" numberOfLines={1} grow>
              {text}
            </Text>
            <Icon name={icon} size={20} />
          </Row>
        ) : (
          <Outline label={label} state={error ? 'invalid' : 'idle'}>
            <Text numberOfLines={2} grow style={styles.value}>
              {text}
            </Text>
            <Icon name={icon} size={20} />
          </Outline>
        )}
      </Touchable>
      <FieldNote error={error} hint={hint} />
    </Stack>
  )
}

const styles = StyleSheet.create({
  filter: { minHeight: SIZES.target, paddingLeft: 12, paddingRight: 8, borderWidth: 1, borderRadius: RADII.control },
  value: { marginLeft: 14, marginVertical: 12 },
})

export default PickerField
