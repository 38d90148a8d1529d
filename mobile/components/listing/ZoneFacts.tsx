import type { Zone } from '@baylet/types'
import type { ReactNode } from 'react'
import Chip from '@/components/ui/Chip'
import Row from '@/components/ui/Row'
import { useNow } from '@/hooks/useNow'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'

const ZoneFacts = ({ zone }: { zone: Zone }): ReactNode => {
  const timeZoneNote = format.timeZoneNote(zone.timeZone, useNow())
  return (
    <Row wrap gap={6}>
      <Chip icon="schedule" label={format.openingHours(zone)} />
      {timeZoneNote && <Chip icon="public" label={timeZoneNote} />}
      {zone.covered && <Chip icon="roofing" label={t('zone.covered')} />}
      {zone.stepFree && <Chip icon="accessible-forward" label={t('zone.stepFree')} />}
      {zone.heightLimitCm !== null && (
        <Chip icon="height" label={t('zone.maxHeight', { height: format.height(zone.heightLimitCm) })} />
      )}
      {zone.noSignal && <Chip icon="signal-cellular-off" label={t('zone.noSignal')} />}
    </Row>
  )
}

export default ZoneFacts
