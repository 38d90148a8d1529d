import { type Body, passwordResetSchema, type Session } from '@baylet/types'
import { type ReactNode, useState } from 'react'
import { EMAIL_INPUT, MAILED_CODE_INPUT } from '@/components/form/inputs'
import PasswordField from '@/components/form/PasswordField'
import TextField from '@/components/form/TextField'
import FormSheet from '@/components/overlay/FormSheet'
import Button from '@/components/ui/Button'
import LiveText from '@/components/ui/LiveText'
import { useSchemaForm } from '@/hooks/form/useSchemaForm'
import { useAction } from '@/hooks/useAction'
import { t } from '@/lang/i18n'
import { call } from '@/services/apiClient'

interface ResetSheetProps {
  email: string
  onDone(session: Session): void
  onClose(): void
}

const ResetSheet = ({ email, onDone, onClose }: ResetSheetProps): ReactNode => {
  const [sent, setSent] = useState(false)
  const form = useSchemaForm(passwordResetSchema, { email, code: '', password: '' })
  const request = useAction(() => call('requestPasswordCode', { body: { email: form.getValues('email') } }), {
    form,
    toast: sent ? t('code.resent') : undefined,
    onDone: () => {
      form.setValue('code', '')
      setSent(true)
    },
  })
  const reset = useAction((body: Body<'recoverPassword'>) => call('recoverPassword', { body }), {
    form,
    toast: t('account.passwordChanged'),
    onDone,
  })

  const sendCode = {
    busy: request.busy,
    onPress: (): void => void form.trigger('email').then((valid) => valid && request.run()),
  }
  const submit = sent
    ? { label: t('auth.setPassword'), busy: reset.busy, onPress: form.handleSubmit(reset.run) }
    : { label: t('code.send'), ...sendCode }
  return (
    <FormSheet title={t('auth.resetTitle')} changed={sent} submit={submit} onClose={onClose}>
      <LiveText>{t(sent ? 'auth.resetSent' : 'auth.resetIntro')}</LiveText>
      <TextField control={form.control} name="email" label={t('auth.email')} {...EMAIL_INPUT} />
      {sent && (
        <>
          <TextField control={form.control} name="code" label={t('code.label')} {...MAILED_CODE_INPUT} />
          <PasswordField isNew control={form.control} name="password" label={t('account.newPassword')} />
          <Button small look="link" label={t('code.again')} {...sendCode} />
        </>
      )}
    </FormSheet>
  )
}

export default ResetSheet
