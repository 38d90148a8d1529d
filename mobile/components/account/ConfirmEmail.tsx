import { MAILED_CODE_MINUTES, MINUTE } from '@baylet/rules'
import { type Body, emailConfirmationSchema } from '@baylet/types'
import { type ReactNode, useState } from 'react'
import { MAILED_CODE_INPUT } from '@/components/form/inputs'
import TextField from '@/components/form/TextField'
import FormSheet from '@/components/overlay/FormSheet'
import Button from '@/components/ui/Button'
import MenuRow from '@/components/ui/MenuRow'
import Text from '@/components/ui/Text'
import { useAuth } from '@/context/AuthContext'
import { useSchemaForm } from '@/hooks/form/useSchemaForm'
import { useAction } from '@/hooks/useAction'
import { t } from '@/lang/i18n'
import { call } from '@/services/apiClient'
import { serverNow } from '@/services/ClockService'

/** The row that mails a code, and the sheet that takes it. */
const ConfirmEmail = ({ email }: { email: string }): ReactNode => {
  const { refreshUser } = useAuth()
  const [open, setOpen] = useState(false)
  const form = useSchemaForm(emailConfirmationSchema, { code: '' })
  const [sentAt, setSentAt] = useState(0)
  const request = useAction(() => call('requestEmailCode'), {
    toast: open ? t('code.resent') : undefined,
    onDone: () => {
      form.setValue('code', '')
      setSentAt(serverNow())
      setOpen(true)
    },
  })
  // A new code would replace the one that the user has just looked up.
  const show = (): void => (serverNow() - sentAt < MAILED_CODE_MINUTES * MINUTE ? setOpen(true) : request.run())
  const confirm = useAction((body: Body<'confirmAddress'>) => call('confirmAddress', { body }), {
    form,
    toast: t('account.confirmed'),
    onDone: refreshUser,
  })
  const submit = form.handleSubmit(confirm.run)
  return (
    <>
      <MenuRow
        needsServer
        opens
        icon="mark-email-unread"
        label={t('account.confirm')}
        detail={t('account.confirmWhy')}
        busy={request.busy}
        onPress={show}
      />
      {open && (
        <FormSheet
          title={t('account.confirm')}
          submit={{ label: t('common.confirm'), busy: confirm.busy, onPress: submit }}
          onClose={() => setOpen(false)}
        >
          <Text>{t('code.sentTo', { email })}</Text>
          <TextField
            autoFocus
            control={form.control}
            name="code"
            label={t('code.label')}
            onSubmitEditing={submit}
            {...MAILED_CODE_INPUT}
          />
          <Button small look="link" label={t('code.again')} busy={request.busy} onPress={request.run} />
        </FormSheet>
      )}
    </>
  )
}

export default ConfirmEmail
