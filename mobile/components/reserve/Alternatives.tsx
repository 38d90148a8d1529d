import { priceOf } from '@baylet/rules'
import type { Spot, SpotDetail } from '@baylet/types'
import type { ReactNode } from 'react'
import Button from '@/components/ui/Button'
import Notice from '@/components/ui/Notice'
import { useNow } from '@/hooks/useNow'
import { useRead } from '@/hooks/useRead'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import type { Stay } from '@/types/stay'

interface AlternativesProps {
  spot: SpotDetail
  stay: Stay
  /** The server's refusal. */
  message: string
  onSpot(spot: Spot): void
  onStart(startAt: string): void
}

const Alternatives = ({ spot: { id, zone }, stay, message, onSpot, onStart }: AlternativesProps): ReactNode => {
  const now = useNow()
  const { likeSpot, nextStartAt } = useRead('findAlternatives', { id, stay }).data ?? {}
  return (
    <Notice tone="cancelled" icon="event-busy" text={message}>
      {likeSpot && (
        <Button
          small
          look="plain"
          icon="swap-horiz"
          label={t('reserve.otherSpot', {
            label: likeSpot.label,
            price: format.money(priceOf(likeSpot, stay.unit, stay.quantity), zone.currency),
          })}
          onPress={() => onSpot(likeSpot)}
        />
      )}
      {nextStartAt && (
        <Button
          small
          look="plain"
          icon="update"
          label={t('reserve.nextFree', { when: format.moment(Date.parse(nextStartAt), zone.timeZone, now) })}
          onPress={() => onStart(nextStartAt)}
        />
      )}
    </Notice>
  )
}

export default Alternatives
