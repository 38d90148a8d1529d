import { localDate, shiftDate, START_HORIZON, weekdayOf } from '@baylet/rules'
import type { SeriesPreview } from '@baylet/types'
import type { ReactNode } from 'react'
import SwitchRow from '@/components/choice/SwitchRow'
import WeekdayPicker from '@/components/choice/WeekdayPicker'
import DateField from '@/components/form/DateField'
import FieldNote from '@/components/form/FieldNote'
import Notice from '@/components/ui/Notice'
import Spinner from '@/components/ui/Spinner'
import { useNow } from '@/hooks/useNow'
import type { Loadable } from '@/hooks/useRead'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import { messageOf } from '@/services/apiClient'
import type { Repeat } from '@/types/stay'

interface RepeatFieldsProps {
  value: Repeat | null
  firstDate: string
  timeZone: string
  /** Null while the choice gives no date. */
  preview: Loadable<SeriesPreview> | null
  onChange(repeat: Repeat | null): void
}

const WORKDAYS = [1, 2, 3, 4, 5]

const Clashes = ({ preview, timeZone }: Pick<RepeatFieldsProps, 'preview' | 'timeZone'>): ReactNode => {
  if (!preview || preview.error) {
    return <FieldNote error={preview ? messageOf(preview.error) : t('repeat.noDates')} />
  }
  if (!preview.data) {
    return <Spinner />
  }
  const lines = preview.data.dates.flatMap(({ startAt, clash }) =>
    clash ? format.facts(format.time(startAt, 'date', timeZone), t(`repeat.${clash}`)) : [],
  )
  return lines.length > 0 ? (
    <Notice tone="due" icon="event-busy" text={[t('repeat.leftOut', { count: lines.length }), ...lines].join('\n')} />
  ) : (
    <Notice tone="free" icon="event-available" text={t('repeat.allFree')} />
  )
}

const RepeatFields = ({ value, firstDate, timeZone, preview, onChange }: RepeatFieldsProps): ReactNode => {
  const lastDate = localDate(useNow() + START_HORIZON, timeZone)
  const weekday = weekdayOf(firstDate)
  const suggested = {
    weekdays: WORKDAYS.includes(weekday) ? WORKDAYS : [weekday],
    until: [shiftDate(firstDate, 13), lastDate].sort()[0],
  }
  return (
    <>
      <SwitchRow
        icon="repeat"
        label={t('repeat.title')}
        value={value !== null}
        onChange={(on) => onChange(on ? suggested : null)}
      />
      {value && (
        <>
          <WeekdayPicker value={value.weekdays} onChange={(weekdays) => onChange({ ...value, weekdays })} />
          <DateField
            mode="date"
            label={t('repeat.until')}
            value={value.until}
            min={firstDate}
            max={lastDate}
            onChange={(until) => onChange({ ...value, until })}
          />
          <Clashes preview={preview} timeZone={timeZone} />
        </>
      )}
    </>
  )
}

export default RepeatFields
