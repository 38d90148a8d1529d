import { type ReactNode, use, useState } from 'react'
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form'
import { StyleSheet, TextInput, type TextInputProps } from 'react-native'
import Stack from '@/components/ui/Stack'
import { FONTS, NO_OUTLINE, TYPE } from '@/config/theme.config'
import { LockContext } from '@/context/LockContext'
import { usePalette } from '@/context/PaletteContext'
import FieldNote from './FieldNote'
import Outline from './Outline'

export interface TextFieldProps<Values extends FieldValues, Parsed> extends TextInputProps {
  control: Control<Values, unknown, Parsed>
  name: Path<Values>
  label: string
  hint?: string
  /** Shares a row with its neighbours. */
  grow?: boolean
  /** A button at the field's end. */
  action?: ReactNode
}

const TextField = <Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  grow,
  action,
  onChangeText,
  ...input
}: TextFieldProps<Values, Parsed>): ReactNode => {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name })
  const [focused, setFocused] = useState(false)
  const locked = use(LockContext)
  const { text, muted, accent } = usePalette()
  const state = locked ? 'locked' : error ? 'invalid' : focused ? 'focused' : 'idle'
  return (
    <Stack gap={4} grow={grow}>
      <Outline label={label} state={state}>
        <TextInput
          ref={ref}
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error?.message ?? hint}
          value={value ?? ''}
          readOnly={locked}
          maxFontSizeMultiplier={2}
          cursorColor={accent}
          style={[styles.input, input.multiline && styles.tall, { color: locked ? muted : text }]}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onChangeText={(typed) => {
            onChange(typed)
            onChangeText?.(typed)
          }}
          {...input}
        />
        {action}
      </Outline>
      <FieldNote error={error?.message} hint={hint} />
    </Stack>
  )
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    padding: 14,
    paddingRight: 4,
    fontFamily: FONTS.regular,
    fontSize: TYPE.body.fontSize,
    ...NO_OUTLINE,
  },
  tall: { minHeight: 96, verticalAlign: 'top' },
})

export default TextField
