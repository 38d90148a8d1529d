import { type ComponentProps, type ReactNode, use } from 'react'
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { TextInput } from 'react-native-paper'
import Stack from '@/components/ui/Stack'
import { SIZES } from '@/config/theme.config'
import { LockContext } from '@/context/LockContext'
import { usePalette } from '@/context/PaletteContext'
import FieldNote from './FieldNote'

export interface TextFieldProps<Values extends FieldValues, Parsed> extends Omit<
  ComponentProps<typeof TextInput>,
  'label' | 'ref'
> {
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
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name })
  const locked = use(LockContext)
  const { border, muted } = usePalette()
  return (
    <Stack gap={4} grow={grow}>
      <View>
        <TextInput
          ref={ref}
          mode="outlined"
          label={label}
          accessibilityLabel={label}
          aria-invalid={Boolean(error)}
          error={Boolean(error)}
          value={value ?? ''}
          editable={!locked}
          maxFontSizeMultiplier={2}
          {...(locked && { outlineColor: border, textColor: muted })}
          contentStyle={[input.multiline && styles.tall, Boolean(action) && styles.clearOfAction]}
          onBlur={onBlur}
          onChangeText={(text) => {
            onChange(text)
            onChangeText?.(text)
          }}
          {...input}
        />
        {action && <View style={styles.action}>{action}</View>}
      </View>
      <FieldNote error={error?.message} hint={hint} />
    </Stack>
  )
}

const styles = StyleSheet.create({
  tall: { minHeight: 88 },
  clearOfAction: { paddingRight: SIZES.target + 6 },
  action: { position: 'absolute', right: 4, top: 6, bottom: 0, justifyContent: 'center' },
})

export default TextField
