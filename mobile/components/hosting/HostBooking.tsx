import { allows } from '@baylet/rules'
import { type Body, hostCancelSchema } from '@baylet/types'
import { type ReactNode, useState } from 'react'
import CancelNotice from '@/components/booking/CancelNotice'
import MarkCashButton from '@/components/booking/MarkCashButton'
import Pass from '@/components/booking/Pass'
import PaymentCard from '@/components/booking/PaymentCard'
import TextField from '@/components/form/TextField'
import Column from '@/components/layout/Column'
import Footer from '@/components/layout/Footer'
import FormSheet from '@/components/overlay/FormSheet'
import Card from '@/components/ui/Card'
import MenuRow from '@/components/ui/MenuRow'
import Text from '@/components/ui/Text'
import { useBookingAction } from '@/hooks/booking/useBooking'
import { useSchemaForm } from '@/hooks/form/useSchemaForm'
import { useNow } from '@/hooks/useNow'
import { t } from '@/lang/i18n'
import { call } from '@/services/apiClient'
import type { KnownBooking } from '@/types/booking'

const HostBooking = ({ booking }: { booking: KnownBooking }): ReactNode => {
  const now = useNow()
  const [cancelling, setCancelling] = useState(false)
  const form = useSchemaForm(hostCancelSchema, { reason: '' })
  const close = (): void => {
    form.reset(undefined, { keepDirtyValues: false })
    setCancelling(false)
  }
  const cancel = useBookingAction((body: Body<'cancelAsHost'>) => call('cancelAsHost', { id: booking.id, body }), close)
  return (
    <>
      <Column refreshes>
        <CancelNotice booking={booking} />
        <Pass forHost booking={booking} now={now} />
        <PaymentCard forHost booking={booking} />
        {allows(booking, 'host_cancel', now) && (
          <Card flush>
            <MenuRow needsServer danger icon="cancel" label={t('cancel.action')} onPress={() => setCancelling(true)} />
          </Card>
        )}
      </Column>
      {booking.cashDue > 0 && (
        <Footer>
          <MarkCashButton booking={booking} />
        </Footer>
      )}
      {cancelling && (
        <FormSheet
          title={t('cancel.title')}
          changed={form.formState.isDirty}
          submit={{ look: 'danger', label: t('cancel.yes'), busy: cancel.busy, onPress: form.handleSubmit(cancel.run) }}
          onClose={close}
        >
          <Text>{t('cancel.asHost')}</Text>
          <TextField control={form.control} name="reason" label={t('cancel.reason')} multiline />
        </FormSheet>
      )}
    </>
  )
}

export default HostBooking
