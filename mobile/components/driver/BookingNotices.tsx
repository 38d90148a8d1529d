import { allows, closesAt, eventRefusal, isLive } from '@baylet/rules'
import type { ReactNode } from 'react'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Notice from '@/components/ui/Notice'
import Text from '@/components/ui/Text'
import { useBookingAction } from '@/hooks/booking/useBooking'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import { call } from '@/services/apiClient'
import type { KnownBooking } from '@/types/booking'

interface BookingNoticesProps {
  booking: KnownBooking
  now: number
  /** What is urgent stands above this, and the rest below. */
  children: ReactNode
  onPay(): void
  onTaken(): void
}

/** What the driver should know right now. */
const BookingNotices = ({ booking, now, children, onPay, onTaken }: BookingNoticesProps): ReactNode => {
  const { id, takenOutcome, accessNotes } = booking
  const refund = useBookingAction(() => call('acceptTakenRefund', { id }))
  const stranded = allows(booking, 'report_taken', now) && takenOutcome !== 'moved' && takenOutcome
  const offerEnds =
    stranded === 'refund_offered' &&
    allows(booking, 'refund_taken', now) &&
    format.labelledMoment(closesAt(booking, 'refund_taken'), booking.timeZone, now)
  return (
    <>
      {allows(booking, 'extend', now) && Boolean(booking.walletDue) && (
        <Notice tone="due" icon="hourglass-top" text={t('extend.waiting')}>
          <Button small needsServer look="plain" label={t('pay.resume')} onPress={onPay} />
        </Notice>
      )}
      {takenOutcome === 'moved' && isLive(booking) && (
        <Notice tone="free" icon="swap-horiz" text={t('taken.moved', { label: booking.spotLabel ?? '' })} />
      )}
      {stranded && (
        <Notice
          tone="due"
          icon="info"
          text={t(`taken.${stranded}`) + (offerEnds ? `\n${t('taken.until', { when: offerEnds })}` : '')}
        >
          {offerEnds && (
            <Button
              small
              needsServer
              look="plain"
              label={t(booking.paymentMethod === 'cash' ? 'taken.withdraw' : 'taken.refund')}
              busy={refund.busy}
              onPress={refund.run}
            />
          )}
        </Notice>
      )}
      {booking.previousCarPresent && (!takenOutcome || stranded === 'no_spot') && (
        <Notice tone="due" icon="car-crash" text={t(takenOutcome ? 'taken.askAgain' : 'taken.previousCar')}>
          <Button small needsServer look="plain" label={t('taken.findAnother')} onPress={onTaken} />
        </Notice>
      )}
      {accessNotes && (
        <Card selected title={t('zone.accessNotes')}>
          <Text selectable>{accessNotes}</Text>
        </Card>
      )}
      {children}
      {booking.hasAccessNotes && eventRefusal(booking, 'read_access_notes', now) === 'too_early' && (
        <Notice tone="confirmed" icon="vpn-key" text={t('booking.notesLater')} />
      )}
      {booking.noSignal && isLive(booking) && (
        <Notice tone="confirmed" icon="signal-cellular-off" text={t('booking.noSignal')} />
      )}
    </>
  )
}

export default BookingNotices
