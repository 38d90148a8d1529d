import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Icon, { type IconName } from '@/components/ui/Icon'
import Stack from '@/components/ui/Stack'
import Text from '@/components/ui/Text'
import Touchable from '@/components/ui/Touchable'
import { RADII, SIZES } from '@/config/theme.config'
import { usePalette } from '@/context/PaletteContext'
import FieldNote, { type FieldNoteProps } from './FieldNote'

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
  const palette = usePalette()
  const edge = small ? palette.border : palette.outline
  return (
    <Stack gap={4} grow={grow}>
      <Touchable
        aria-label={`${label}: ${text}`}
        style={[
          styles.field,
          !small && styles.full,
          { backgroundColor: palette.card, borderColor: error ? palette.error : edge },
        ]}
        onPress={onPress}
      >
        {!small && (
          <Text
            kind="caption"
            ink={error ? 'error' : 'muted'}
            numberOfLines={1}
            style={[styles.notch, { backgroundColor: palette.card }]}
          >
            {label}
          </Text>
        )}
        <Text kind={small ? 'detail' : 'body'} numberOfLines={small ? 1 : 2} grow>
          {text}
        </Text>
        <Icon name={icon} size={20} />
      </Touchable>
      <FieldNote error={error} hint={hint} />
    </Stack>
  )
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 12,
    paddingRight: 8,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  full: { minHeight: SIZES.control, marginTop: 6, paddingLeft: 15, paddingVertical: 12 },
  notch: { position: 'absolute', top: 0, left: 10, paddingHorizontal: 5, transform: [{ translateY: '-50%' }] },
})

export default PickerField
