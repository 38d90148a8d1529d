import { type ReactNode, useState } from 'react'
import type { FieldValues } from 'react-hook-form'
import IconButton from '@/components/ui/IconButton'
import { t } from '@/lang/i18n'
import TextField, { type TextFieldProps } from './TextField'

const PasswordField = <Values extends FieldValues, Parsed>({
  isNew,
  ...field
}: TextFieldProps<Values, Parsed> & { isNew?: boolean }): ReactNode => {
  const [shown, setShown] = useState(false)
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? t('auth.passwordHint') : undefined}
      action={
        <IconButton
          icon={shown ? 'visibility-off' : 'visibility'}
          label={t(shown ? 'auth.hide' : 'auth.show')}
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  )
}

export default PasswordField
