import { dayRange, daySaving, isClosedFor, localDate } from '@baylet/rules'
import type { SeriesPreview, SpotDetail } from '@baylet/types'
import { memo, type ReactNode } from 'react'
import type { Control } from 'react-hook-form'
import DayStrip from '@/components/listing/DayStrip'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Notice from '@/components/ui/Notice'
import { useTakenTimes } from '@/hooks/booking/useTakenTimes'
import { useField } from '@/hooks/form/useSchemaForm'
import { useNow } from '@/hooks/useNow'
import type { Loadable } from '@/hooks/useRead'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import * as StayService from '@/services/StayService'
import type { Order, Repeat, Stay } from '@/types/stay'
import RepeatFields from './RepeatFields'
import StayFields from './StayFields'

export interface WhenCardProps {
  control: Control<Order>
  spot: SpotDetail
  preview: Loadable<SeriesPreview> | null
}

const WhenCard = ({ control, spot, preview }: WhenCardProps): ReactNode => {
  const { zone } = spot
  const now = useNow()
  const stay = useField(control, 'stay')
  const repeat = useField(control, 'repeat')
  const { unit, quantity } = stay.value
  const range = StayService.toRange(stay.value, now)
  const date = localDate(range.start, zone.timeZone)
  const taken = useTakenTimes(spot.id, dayRange(date, zone.timeZone))
  const saving = unit === 'hour' ? daySaving(spot, quantity) : 0

  // A repeated stay needs a time of day, so "Now" and repeating each end the other.
  const changeStay = (value: Stay): void => {
    stay.onChange(value)
    repeat.onChange(value.startAt ? repeat.value : null)
  }
  const changeRepeat = (value: Repeat | null): void => {
    repeat.onChange(value)
    stay.onChange({ ...stay.value, startAt: stay.value.startAt ?? StayService.nextFullHour(now) })
  }

  return (
    <Card title={t('stay.when')}>
      <StayFields value={stay.value} timeZone={zone.timeZone} onChange={changeStay} />
      {isClosedFor(zone, unit, range) && (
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
            onPress={() => changeStay({ ...stay.value, unit: 'day', quantity: 1 })}
          />
        </Notice>
      )}
      <DayStrip taken={taken} hours={zone} date={date} stay={range} />
      <RepeatFields
        value={repeat.value}
        firstDate={date}
        timeZone={zone.timeZone}
        preview={preview}
        onChange={changeRepeat}
      />
    </Card>
  )
}

export default memo(WhenCard)
