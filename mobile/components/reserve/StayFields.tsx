import { START_HORIZON } from '@baylet/rules'
import { MAX_QUANTITY, UNITS } from '@baylet/types'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Segments from '@/components/choice/Segments'
import MomentField from '@/components/form/MomentField'
import Row from '@/components/ui/Row'
import { useNow } from '@/hooks/useNow'
import { t } from '@/lang/i18n'
import * as StayService from '@/services/StayService'
import type { Stay } from '@/types/stay'
import LengthStepper from './LengthStepper'

const StayFields = ({
  value: stay,
  timeZone,
  onChange,
}: {
  value: Stay
  timeZone: string
  onChange(stay: Stay): void
}): ReactNode => {
  const now = useNow()
  const change = (part: Partial<Stay>): void => onChange({ ...stay, ...part })
  return (
    <>
      <Segments
        label={t('stay.start')}
        options={[false, true].map((value) => ({ value, label: t(value ? 'stay.later' : 'stay.now') }))}
        value={stay.startAt !== null}
        onChange={(later) => change({ startAt: later ? (stay.startAt ?? StayService.nextFullHour(now)) : null })}
      />
      {stay.startAt && (
        <MomentField
          edge="start"
          value={stay.startAt}
          timeZone={timeZone}
          earliest={now}
          latest={now + START_HORIZON}
          error={StayService.startProblem(stay, now)}
          onChange={(startAt) => change({ startAt })}
        />
      )}
      <Row wrap gap={8}>
        <Segments
          label={t('stay.unit')}
          style={styles.unit}
          options={UNITS.map((value) => ({ value, label: t(`stay.${value}`) }))}
          value={stay.unit}
          onChange={(unit) => change({ unit, quantity: Math.min(stay.quantity, MAX_QUANTITY[unit]) })}
        />
        <LengthStepper unit={stay.unit} value={stay.quantity} onChange={(quantity) => change({ quantity })} />
      </Row>
    </>
  )
}

const styles = StyleSheet.create({ unit: { flexGrow: 1, minWidth: 128, flexWrap: 'nowrap' } })

export default StayFields
