import { SPOT_SIZES, SPOT_TYPES, type Spot, type SpotSize, type SpotType } from '@baylet/types'
import type { Option } from '@/components/choice/choice'
import type { IconName } from '@/components/ui/Icon'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'

export const TYPE_ICONS: Record<SpotType, IconName> = {
  car: 'directions-car',
  motorbike: 'two-wheeler',
  ev: 'ev-station',
  disabled: 'accessible',
  truck: 'local-shipping',
}

export const typeOptions = (): Option<SpotType>[] =>
  SPOT_TYPES.map((value) => ({ value, label: t(`type.${value}`), icon: TYPE_ICONS[value] }))

export const sizeOptions = (): Option<SpotSize>[] => SPOT_SIZES.map((value) => ({ value, label: t(`size.${value}`) }))

export const kindOf = ({ type, size }: Spot): string => format.facts(t(`type.${type}`), t(`size.${size}`))

export const ratesOf = (spot: Spot, currency: string): [hourly: string, daily: string] => [
  t('spot.perHour', { price: format.money(spot.pricePerHour, currency) }),
  t('spot.perDay', { price: format.money(spot.pricePerDay, currency) }),
]
