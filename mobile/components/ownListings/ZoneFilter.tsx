import type { Zone } from '@baylet/types'
import type { ReactNode } from 'react'
import type { Option } from '@/components/choice/choice'
import SelectField from '@/components/choice/SelectField'
import { useOwn } from '@/hooks/useRead'
import { t } from '@/lang/i18n'

export const zoneOptions = (zones: Zone[] = []): Option<string>[] =>
  zones.map(({ id, name }) => ({ value: id, label: name }))

interface ZoneFilterProps {
  value: string | undefined
  grow?: boolean
  onChange(zoneId: string | undefined): void
}

/** One of the host's zones, or all of them. */
const ZoneFilter = (props: ZoneFilterProps): ReactNode => (
  <SelectField
    small
    label={t('zone.one')}
    options={[{ value: undefined, label: t('zones.all') }, ...zoneOptions(useOwn('listOwnZones').data)]}
    {...props}
  />
)

export default ZoneFilter
