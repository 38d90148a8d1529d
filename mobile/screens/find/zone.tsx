import { isClosedFor } from '@baylet/rules'
import type { ListedSpot } from '@baylet/types'
import { type ReactNode, useCallback } from 'react'
import Loaded from '@/components/layout/Loaded'
import Screen from '@/components/layout/Screen'
import BestSpot from '@/components/listing/BestSpot'
import SpotGrid from '@/components/listing/SpotGrid'
import ZoneActions from '@/components/listing/ZoneActions'
import ZoneFacts from '@/components/listing/ZoneFacts'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Row from '@/components/ui/Row'
import Stack from '@/components/ui/Stack'
import Text from '@/components/ui/Text'
import { filterCount, useSearch } from '@/context/SearchContext'
import { useNow } from '@/hooks/useNow'
import { useList, useRead } from '@/hooks/useRead'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import { rememberSpot } from '@/services/queryClient'
import * as StayService from '@/services/StayService'
import type { ScreenProps } from '@/types/navigation'

const ZoneScreen = ({ navigation, route }: ScreenProps<'Zone'>): ReactNode => {
  const { id } = route.params
  const [search, setSearch] = useSearch()
  const { stay } = search
  const now = useNow()

  const source = useRead('readZone', { id })
  const spots = useList('listZoneSpots', { id, query: { ...search.spot, limit: 100 }, stay }, { live: true })
  const known = source.data

  const open = useCallback(
    (spot: ListedSpot) => {
      if (known) {
        rememberSpot(spot, known, 'listZoneSpots')
        navigation.navigate('Spot', { id: spot.id })
      }
    },
    [known, navigation],
  )

  const filtered = filterCount({ ...search, zone: {} }) > 0
  const closed = known && stay && isClosedFor(known, stay.unit, StayService.toRange(StayService.bookable(stay), now))
  const takenLabel = t(closed ? 'map.closed' : stay ? 'spot.taken' : 'spot.bookedNow')

  return (
    <Screen title={t('zone.one')} updatedAt={spots.updatedAt} actions={<ZoneActions id={id} zone={known} />}>
      <Loaded source={source}>
        {(zone) => (
          <SpotGrid
            source={spots}
            currency={zone.currency}
            takenLabel={takenLabel}
            onOpen={open}
            empty={{ compact: true, icon: 'local-parking', title: t(filtered ? 'spots.noMatch' : 'map.noSpots') }}
            header={
              <Stack gap={14}>
                <Card>
                  <Stack gap={2}>
                    <Text kind="name" level={2}>
                      {zone.name}
                    </Text>
                    <Text kind="detail" ink="muted">
                      {zone.address}
                    </Text>
                  </Stack>
                  <ZoneFacts zone={zone} />
                  {zone.description && <Text kind="detail">{zone.description}</Text>}
                </Card>
                <Row spread wrap gap={2}>
                  <Stack gap={0}>
                    <Text kind="section" level={2}>
                      {t('tabs.Spots')}
                    </Text>
                    {stay && (
                      <Text kind="detail" ink="muted">
                        {format.stay(stay, zone.timeZone, now)}
                      </Text>
                    )}
                  </Stack>
                  {filtered && (
                    <Button
                      small
                      look="link"
                      icon="filter-alt-off"
                      label={t('zone.showAll')}
                      onPress={() => setSearch({ ...search, spot: {} })}
                    />
                  )}
                </Row>
              </Stack>
            }
          />
        )}
      </Loaded>
      <BestSpot zoneId={id} zone={known} />
    </Screen>
  )
}

export default ZoneScreen
