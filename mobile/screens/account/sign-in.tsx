import type { Session } from '@baylet/types'
import { type ReactNode, useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import ResetSheet from '@/components/account/ResetSheet'
import SignInForm, { type SignInMode } from '@/components/account/SignInForm'
import Screen from '@/components/layout/Screen'
import Stack from '@/components/ui/Stack'
import Text from '@/components/ui/Text'
import Wordmark from '@/components/ui/Wordmark'
import { useAuth } from '@/context/AuthContext'
import { usePalette } from '@/context/PaletteContext'
import { t } from '@/lang/i18n'
import { clearScreens } from '@/navigation/navigationRef'
import type { ScreenProps } from '@/types/navigation'

const SignInScreen = ({ navigation, route }: ScreenProps<'SignIn'>): ReactNode => {
  const { user, enter, promptClosed } = useAuth()
  const { accent } = usePalette()
  const [mode, setMode] = useState<SignInMode>('signIn')
  const [forgottenBy, setForgottenBy] = useState<string | null>(null)
  useEffect(() => promptClosed, [promptClosed])

  const onDone = (session: Session): void => {
    enter(session)
    // The screens behind the prompt may be someone else's.
    return user && user.id !== session.user.id ? clearScreens() : navigation.goBack()
  }

  return (
    <Screen place="prompt" title={t(`auth.${mode}`)}>
      <SignInForm mode={mode} onMode={setMode} onForgot={setForgottenBy} onDone={onDone}>
        <Stack style={styles.welcome}>
          <Wordmark height={40} color={accent} />
          <Text ink="muted" centred>
            {t(route.params?.expired ? 'auth.expired' : 'auth.why')}
          </Text>
        </Stack>
      </SignInForm>
      {forgottenBy !== null && <ResetSheet email={forgottenBy} onDone={onDone} onClose={() => setForgottenBy(null)} />}
    </Screen>
  )
}

const styles = StyleSheet.create({ welcome: { alignItems: 'center', paddingHorizontal: 16, paddingVertical: 12 } })

export default SignInScreen
