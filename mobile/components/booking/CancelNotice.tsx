import type { ReactNode } from 'react'
import Notice from '@/components/ui/Notice'
import { t } from '@/lang/i18n'
import type { KnownBooking } from '@/types/booking'

interface CancelNoticeProps {
  booking: KnownBooking
  toDriver?: boolean
}

const CancelNotice = ({ booking: { cancelCause, cancelReason }, toDriver }: CancelNoticeProps): ReactNode => {
  if (!cancelCause) {
    return null
  }
  const cause = cancelCause === (toDriver ? 'driver' : 'host') ? t('cancel.byYou') : t(`cause.${cancelCause}`)
  const reason = cancelReason ? `\n${t('cancel.because', { cancelReason })}` : ''
  return <Notice tone="cancelled" icon="info" text={cause + reason} />
}

export default CancelNotice
