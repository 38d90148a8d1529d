import { dayRange, daySaving, isClosedFor, localDate, type Range } from '@baylet/rules'
import type { SpotDetail } from '@baylet/types'
import type { ReactNode } from 'react'
import DayStrip from '@/components/listing/DayStrip'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Notice from '@/components/ui/Notice'
import { useTakenTimes } from '@/hooks/booking/useTakenTimes'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import type { Stay } from '@/types/stay'
import StayFields from './StayFields'

interface WhenCardProps {
  spot: SpotDetail
  stay: Stay
  range: Range
  children: ReactNode
  onChange(stay: Stay): void
}

const WhenCard = ({ spot, stay, range, children, onChange }: WhenCardProps): ReactNode => {
  const { zone } = spot
  const date = localDate(range.start, zone.timeZone)
  const taken = useTakenTimes(spot.id, dayRange(date, zone.timeZone))
  const saving = stay.unit === 'hour' ? daySaving(spot, stay.quantity) : 0
  return (
    <Card title={t('stay.when')}>
      <StayFields value={stay} timeZone={zone.timeZone} onChange={onChange} />
      {isClosedFor(zone, stay.unit, range) && (
        <Notice tone="due" icon="schedule" text={t('reserve.closed', { hours: format.openingHours(zone) })} />
      )}
      {saving > 0 && (
        <Notice
          tone="free"
          icon="savings"
          text={t('reserve.dayIsCheaper', { saving: format.money(saving, zone.currency) })}
        >
          <Button
            small
            look="plain"
            label={t('reserve.takeDay')}
            onPress={() => onChange({ ...stay, unit: 'day', quantity: 1 })}
          />
        </Notice>
      )}
      <DayStrip taken={taken} hours={zone} date={date} stay={range} />
      {children}
    </Card>
  )
}

export default WhenCard
