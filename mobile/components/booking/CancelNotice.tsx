import type { ReactNode } from 'react'
import Notice from '@/components/ui/Notice'
import type { KnownBooking } from '@/hooks/booking/useBooking'
import { t } from '@/lang/i18n'

const CancelNotice = ({ booking: { cancelCause, cancelReason } }: { booking: KnownBooking }): ReactNode =>
  cancelCause && (
    <Notice
      tone="cancelled"
      icon="info"
      text={t(`cause.${cancelCause}`) + (cancelReason ? `\n${t('cancel.because', { cancelReason })}` : '')}
    />
  )

export default CancelNotice
