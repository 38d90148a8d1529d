import { dayRange, localDate, type OpeningHours, shiftDate, START_HORIZON } from '@baylet/rules'
import { type ReactNode, useState } from 'react'
import Stepper from '@/components/choice/Stepper'
import Card from '@/components/ui/Card'
import { useSearch } from '@/context/SearchContext'
import { useTakenTimes } from '@/hooks/booking/useTakenTimes'
import { useNow } from '@/hooks/useNow'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import * as StayService from '@/services/StayService'
import DayStrip from './DayStrip'

/** A spot's free hours a day at a time, from the day that is being searched for. */
const AvailabilityCard = ({ spotId, hours }: { spotId: string; hours: OpeningHours }): ReactNode => {
  const [{ stay }] = useSearch()
  const now = useNow()
  const [chosenDate, setChosenDate] = useState<string>()
  const dateOf = (time: number): string => localDate(time, hours.timeZone)
  const date = chosenDate ?? dateOf(Math.max(now, StayService.toRange(stay ?? StayService.NEXT_HOUR, now).start))
  const taken = useTakenTimes(spotId, dayRange(date, hours.timeZone))
  return (
    <Card title={t('spot.availability')}>
      <Stepper
        kind="day"
        text={format.date(date, dateOf(now))}
        atStart={date <= dateOf(now)}
        atEnd={date >= dateOf(now + START_HORIZON)}
        onStep={(step) => setChosenDate(shiftDate(date, step))}
      />
      <DayStrip taken={taken} hours={hours} date={date} />
    </Card>
  )
}

export default AvailabilityCard
