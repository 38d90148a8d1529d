import { type Body, passwordChangeSchema } from '@baylet/types'
import type { ReactNode } from 'react'
import PasswordField from '@/components/form/PasswordField'
import FormSheet from '@/components/overlay/FormSheet'
import { useSchemaForm } from '@/hooks/form/useSchemaForm'
import { useAction } from '@/hooks/useAction'
import { t } from '@/lang/i18n'
import { call } from '@/services/apiClient'

const PasswordSheet = ({ onClose }: { onClose(): void }): ReactNode => {
  const form = useSchemaForm(passwordChangeSchema, { currentPassword: '', newPassword: '' })
  const save = useAction((body: Body<'replacePassword'>) => call('replacePassword', { body }), {
    form,
    toast: t('account.passwordChanged'),
    onDone: onClose,
  })
  const submit = form.handleSubmit(save.run)
  return (
    <FormSheet
      title={t('account.changePassword')}
      changed={form.formState.isDirty}
      submit={{ label: t('common.save'), busy: save.busy, onPress: submit }}
      onClose={onClose}
    >
      <PasswordField
        autoFocus
        control={form.control}
        name="currentPassword"
        label={t('account.currentPassword')}
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t('account.newPassword')}
        onSubmitEditing={submit}
      />
    </FormSheet>
  )
}

export default PasswordSheet
