import type { SpotType } from '@baylet/types'
import { memo, type ReactNode } from 'react'
import SelectField from '@/components/choice/SelectField'
import Toolbar from '@/components/layout/Toolbar'
import { typeOptions } from '@/components/listing/spotKinds'
import Row from '@/components/ui/Row'
import { t } from '@/lang/i18n'
import ZoneFilter from './ZoneFilter'

interface SpotFiltersProps {
  zoneId: string | undefined
  type: SpotType | undefined
  onZone(zoneId: string | undefined): void
  onType(type: SpotType | undefined): void
}

const SpotFilters = ({ zoneId, type, onZone, onType }: SpotFiltersProps): ReactNode => (
  <Toolbar>
    <Row gap={8}>
      <ZoneFilter grow value={zoneId} onChange={onZone} />
      <SelectField
        small
        grow
        label={t('spot.type')}
        options={[{ value: undefined, label: t('spots.allTypes'), icon: 'apps' }, ...typeOptions()]}
        value={type}
        onChange={onType}
      />
    </Row>
  </Toolbar>
)

export default memo(SpotFilters)
