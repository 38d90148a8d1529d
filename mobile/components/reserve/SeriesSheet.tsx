import { rangeOf } from '@baylet/rules'
import type { ReactNode } from 'react'
import Sheet from '@/components/overlay/Sheet'
import Button from '@/components/ui/Button'
import Notice from '@/components/ui/Notice'
import Pill from '@/components/ui/Pill'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import type { SeriesOutcome } from '@/services/PaymentService'

const TONES = { booked: 'confirmed', released: 'cancelled', unknown: 'due' } as const

interface SeriesSheetProps {
  outcome: SeriesOutcome
  /** Goes back to the form, for the dates that are missing. */
  onRetry(): void
  onClose(): void
}

/** Says what became of each date of a repeated booking. */
const SeriesSheet = ({ outcome, onRetry, onClose }: SeriesSheetProps): ReactNode => {
  const booked = outcome.filter(({ state }) => state === 'booked').length
  const unpaid = outcome.some(({ booking, state }) => booking.status === 'pending_payment' && state !== 'booked')
  return (
    <Sheet
      title={t('repeat.result', { booked, all: outcome.length })}
      footer={
        <>
          {booked < outcome.length && <Button small look="second" label={t('common.retry')} onPress={onRetry} />}
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }
      onClose={onClose}
    >
      {unpaid && <Notice tone="cancelled" icon="error" text={t('repeat.stopped')} />}
      {outcome.map(({ booking, state }) => (
        <Row key={booking.id}>
          <Text kind="detail" grow>
            {format.labelledRange(rangeOf(booking), booking.timeZone)}
          </Text>
          <Pill tone={TONES[state]} label={t(`repeat.${state}`)} />
        </Row>
      ))}
    </Sheet>
  )
}

export default SeriesSheet
