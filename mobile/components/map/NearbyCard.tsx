import type { NearbyZone } from '@baylet/types'
import { useNavigation } from '@react-navigation/native'
import { memo, type ReactNode } from 'react'
import { vacancyOfZone } from '@/components/listing/vacancy'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Pill from '@/components/ui/Pill'
import Row from '@/components/ui/Row'
import Stack from '@/components/ui/Stack'
import Text from '@/components/ui/Text'
import type { Doubt } from '@/hooks/useDoubt'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import { remember } from '@/services/queryClient'
import type { Navigation } from '@/types/navigation'
import type { Stay } from '@/types/stay'

interface NearbyCardProps {
  zone: NearbyZone
  /** What the price and the free spots are for. */
  stay: Stay | null
  doubt: Doubt | null
  selected: boolean
}

const NearbyCard = ({ zone, stay, doubt, selected }: NearbyCardProps): ReactNode => {
  const navigation = useNavigation<Navigation>()
  const open = (): void => {
    remember('readZone', zone, 'findZones')
    navigation.navigate('Zone', { id: zone.id })
  }
  return (
    <Card selected={selected}>
      <Row top>
        <Stack grow gap={2}>
          <Text kind="section" numberOfLines={2}>
            {zone.name}
          </Text>
          <Text kind="detail" ink="muted" numberOfLines={1}>
            {format.facts(format.distance(zone.distance), zone.address)}
          </Text>
        </Stack>
        {zone.lowestPrice !== null && (
          <Stack end gap={0}>
            <Text kind="price">{format.money(zone.lowestPrice, zone.currency)}</Text>
            <Text kind="caption" ink="muted">
              {stay ? t('map.forStay', { length: format.length(stay.unit, stay.quantity) }) : t('map.perHour')}
            </Text>
          </Stack>
        )}
      </Row>
      <Row spread wrap>
        <Pill {...vacancyOfZone(zone, stay !== null, doubt)} />
        <Button
          small
          look={selected ? 'main' : 'second'}
          label={t('map.viewSpots')}
          aria-label={`${t('map.viewSpots')}: ${zone.name}`}
          onPress={open}
        />
      </Row>
    </Card>
  )
}

export default memo(NearbyCard)
