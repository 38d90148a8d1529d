import { atLocal, localClock, localDate, toIso } from '@baylet/rules'
import type { ReactNode } from 'react'
import Row from '@/components/ui/Row'
import Stack from '@/components/ui/Stack'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import DateField from './DateField'
import FieldNote from './FieldNote'

interface MomentFieldProps {
  edge: 'start' | 'end'
  value: string
  timeZone: string
  earliest: number
  latest?: number
  error?: string
  onChange(value: string): void
}

/** An instant, picked as a date and a time on the zone's own clock. */
const MomentField = ({ edge, value, timeZone, earliest, latest, error, onChange }: MomentFieldProps): ReactNode => {
  const time = Date.parse(value)
  const [date, clock] = [localDate(time, timeZone), localClock(time, timeZone)]
  const change = (newDate: string, newClock: string): void => onChange(toIso(atLocal(newDate, newClock, timeZone)))
  return (
    <Stack gap={4}>
      <Row top gap={8}>
        <DateField
          grow
          mode="date"
          label={t(`time.${edge}Date`)}
          value={date}
          min={localDate(earliest, timeZone)}
          max={latest ? localDate(latest, timeZone) : undefined}
          onChange={(picked) => change(picked, clock)}
        />
        <DateField
          grow
          mode="time"
          label={t(`time.${edge}Time`)}
          value={clock}
          onChange={(picked) => change(date, picked)}
        />
      </Row>
      <FieldNote error={error} hint={format.timeZoneNote(timeZone, time)} />
    </Stack>
  )
}

export default MomentField
