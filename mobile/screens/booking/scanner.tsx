import { scanSchema } from '@baylet/types'
import { type ReactNode, useEffect, useRef } from 'react'
import Viewfinder from '@/components/driver/Viewfinder'
import Form from '@/components/form/Form'
import { UPPER_CASE_INPUT } from '@/components/form/inputs'
import TextField from '@/components/form/TextField'
import Column from '@/components/layout/Column'
import Footer from '@/components/layout/Footer'
import Screen from '@/components/layout/Screen'
import Button from '@/components/ui/Button'
import Text from '@/components/ui/Text'
import { useBooking } from '@/hooks/booking/useBooking'
import { useSchemaForm } from '@/hooks/form/useSchemaForm'
import { useAction } from '@/hooks/useAction'
import { useOnline } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import { call } from '@/services/apiClient'
import { remember } from '@/services/queryClient'
import * as ToastService from '@/services/ToastService'
import type { ScreenProps } from '@/types/navigation'

/** How long the camera's repeats of one code are ignored. */
const SAME_CODE_MS = 6000

const ScannerScreen = ({ navigation, route }: ScreenProps<'Scanner'>): ReactNode => {
  const { id, action } = route.params
  const online = useOnline()
  const booking = useBooking(id).data
  const label = booking?.spotLabel
  const form = useSchemaForm(scanSchema, { code: '' })
  const lastRead = useRef<{ code: string; time: number } | null>(null)

  const attend = async (body: { code: string }): Promise<void> =>
    remember('readBooking', await call(action, { id, body }))
  // A wrong sign must not focus the field, whose keyboard would cover the camera.
  const scanned = useAction(attend)
  const typed = useAction(attend, { form })

  // Told by the booking and not by the reply, which may have been lost.
  const done = Boolean(action === 'checkIn' ? booking?.checkedInAt : booking?.checkedOutAt)
  useEffect(() => {
    if (done) {
      ToastService.show('done', t(`scan.${action}Done`))
      navigation.goBack()
    }
  }, [done, action, navigation])

  const onRead = (code: string): void => {
    const last = lastRead.current
    if (online && !done && !typed.busy && (last?.code !== code || Date.now() - last.time > SAME_CODE_MS)) {
      lastRead.current = { code, time: Date.now() }
      scanned.run({ code })
    }
  }

  const submit = form.handleSubmit((body) => scanned.busy || typed.run(body))
  return (
    <Screen title={t(`booking.${action}`)}>
      <Column>
        <Viewfinder prompt={label ? t('scan.aimAt', { label }) : t('scan.aim')} onRead={onRead} />
        {!online && (
          <Text kind="detail" centred>
            {t('scan.offline')}
          </Text>
        )}
      </Column>
      <Form>
        <Footer>
          <TextField
            control={form.control}
            name="code"
            label={t('scan.code')}
            hint={t('scan.codeHint')}
            enterKeyHint="go"
            onSubmitEditing={submit}
            {...UPPER_CASE_INPUT}
          />
          <Button label={t(`booking.${action}`)} busy={scanned.busy || typed.busy} onPress={submit} />
        </Footer>
      </Form>
    </Screen>
  )
}

export default ScannerScreen
