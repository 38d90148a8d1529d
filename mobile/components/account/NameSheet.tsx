import { type Body, profileSchema } from '@baylet/types'
import type { ReactNode } from 'react'
import { NAME_INPUT } from '@/components/form/inputs'
import TextField from '@/components/form/TextField'
import FormSheet from '@/components/overlay/FormSheet'
import { useAuth } from '@/context/AuthContext'
import { useSchemaForm } from '@/hooks/form/useSchemaForm'
import { useAction } from '@/hooks/useAction'
import { t } from '@/lang/i18n'
import { call } from '@/services/apiClient'

const NameSheet = ({ onClose }: { onClose(): void }): ReactNode => {
  const { user, refreshUser } = useAuth()
  const form = useSchemaForm(profileSchema.pick({ displayName: true }), { displayName: user?.displayName })
  const save = useAction((body: Body<'editMe'>) => call('editMe', { body }).then(refreshUser), {
    form,
    toast: t('common.saved'),
    onDone: onClose,
  })
  const submit = form.handleSubmit(save.run)
  return (
    <FormSheet
      title={t('account.editName')}
      changed={form.formState.isDirty}
      submit={{ label: t('common.save'), busy: save.busy, onPress: submit }}
      onClose={onClose}
    >
      <TextField
        autoFocus
        control={form.control}
        name="displayName"
        label={t('auth.name')}
        hint={t('auth.nameHint')}
        onSubmitEditing={submit}
        {...NAME_INPUT}
      />
    </FormSheet>
  )
}

export default NameSheet
