import { type Body, fields, type Session, signInSchema, signUpSchema } from '@baylet/types'
import type { ReactNode } from 'react'
import Segments from '@/components/choice/Segments'
import Form from '@/components/form/Form'
import { EMAIL_INPUT, NAME_INPUT } from '@/components/form/inputs'
import PasswordField from '@/components/form/PasswordField'
import TextField from '@/components/form/TextField'
import Column from '@/components/layout/Column'
import Footer from '@/components/layout/Footer'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import { useSchemaForm } from '@/hooks/form/useSchemaForm'
import { useAction } from '@/hooks/useAction'
import { t } from '@/lang/i18n'
import { call } from '@/services/apiClient'
import LegalLinks from './LegalLinks'

export type SignInMode = 'signIn' | 'signUp'

// The contract makes do without a name, but hosts and drivers know each other by it.
const SCHEMAS = { signIn: signInSchema, signUp: signUpSchema.extend({ displayName: fields.line(1, 60) }) }

interface SignInFormProps {
  mode: SignInMode
  /** Stands above the form. */
  children: ReactNode
  onMode(mode: SignInMode): void
  onForgot(email: string): void
  onDone(session: Session): void
}

const SignInForm = ({ mode, children, onMode, onForgot, onDone }: SignInFormProps): ReactNode => {
  const form = useSchemaForm<Body<'signUp'>, Body<'signUp'>>(SCHEMAS[mode], {
    displayName: '',
    email: '',
    password: '',
  })
  const send = useAction((body: Body<'signUp'>) => call(mode, { body }), { form, onDone })
  const submit = form.handleSubmit(send.run)
  const { control, setFocus } = form
  const switchTo = (next: SignInMode): void => {
    form.clearErrors()
    onMode(next)
  }
  return (
    <Form>
      <Column>
        {children}
        <Card>
          <Segments
            tabs
            label={t('auth.signInOrUp')}
            options={(['signIn', 'signUp'] as const).map((value) => ({ value, label: t(`auth.${value}`) }))}
            value={mode}
            onChange={switchTo}
          />
          {mode === 'signUp' && (
            <TextField
              control={control}
              name="displayName"
              label={t('auth.name')}
              hint={t('auth.nameHint')}
              enterKeyHint="next"
              onSubmitEditing={() => setFocus('email')}
              {...NAME_INPUT}
            />
          )}
          <TextField
            control={control}
            name="email"
            label={t('auth.email')}
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('password')}
            {...EMAIL_INPUT}
          />
          <PasswordField
            control={control}
            name="password"
            label={t('auth.password')}
            isNew={mode === 'signUp'}
            enterKeyHint="go"
            onSubmitEditing={submit}
          />
          {mode === 'signIn' && (
            <Button small look="link" label={t('auth.forgot')} onPress={() => onForgot(form.getValues('email'))} />
          )}
        </Card>
        {mode === 'signUp' && <LegalLinks />}
      </Column>
      <Footer>
        <Button label={t(mode === 'signIn' ? 'auth.signIn' : 'auth.create')} busy={send.busy} onPress={submit} />
      </Footer>
    </Form>
  )
}

export default SignInForm
