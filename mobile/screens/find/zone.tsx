import { isClosedFor, priceOf } from '@baylet/rules'
import type { ListedSpot, Spot, Zone } from '@baylet/types'
import { type ReactNode, useCallback } from 'react'
import Footer from '@/components/layout/Footer'
import Loaded from '@/components/layout/Loaded'
import Screen from '@/components/layout/Screen'
import SpotGrid from '@/components/listing/SpotGrid'
import { kindOf } from '@/components/listing/spotKinds'
import ZoneActions from '@/components/listing/ZoneActions'
import ZoneFacts from '@/components/listing/ZoneFacts'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Row from '@/components/ui/Row'
import Stack from '@/components/ui/Stack'
import Text from '@/components/ui/Text'
import { useAuth } from '@/context/AuthContext'
import { filterCount, useSearch } from '@/context/SearchContext'
import { useNow } from '@/hooks/useNow'
import { useList, useRead } from '@/hooks/useRead'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import { remember } from '@/services/queryClient'
import * as StayService from '@/services/StayService'
import type { ScreenProps } from '@/types/navigation'

const ZoneScreen = ({ navigation, route }: ScreenProps<'Zone'>): ReactNode => {
  const { id } = route.params
  const { user, requireUser } = useAuth()
  const [search, setSearch] = useSearch()
  const { stay } = search
  const now = useNow()

  const source = useRead('readZone', { id })
  const spots = useList('listZoneSpots', { id, query: { ...search.spot, limit: 100 }, stay }, { live: true })
  const wanted = stay ?? StayService.NEXT_HOUR
  const offer = useRead('findBestSpot', { id, query: search.spot, stay: wanted }, { live: true })
  const best = !offer.doubt && offer.data?.spot
  const known = source.data

  const open = useCallback(
    (spot: ListedSpot) => {
      if (known) {
        remember('readSpot', { ...spot, status: undefined, zone: known }, 'listZoneSpots')
        navigation.navigate('Spot', { id: spot.id })
      }
    },
    [known, navigation],
  )
  const book = (spot: Spot, zone: Zone): void => {
    remember('readSpot', { ...spot, zone })
    requireUser(() => navigation.navigate('BookingForm', { spotId: spot.id }))
  }

  const filtered = filterCount({ ...search, zone: {} }) > 0
  const closed = known && stay && isClosedFor(known, stay.unit, StayService.toRange(stay, now))
  const takenLabel = t(closed ? 'map.closed' : stay ? 'spot.taken' : 'spot.bookedNow')

  return (
    <Screen title={t('zone.one')} updatedAt={spots.updatedAt} actions={known && <ZoneActions zone={known} />}>
      <Loaded source={source}>
        {(zone) => (
          <>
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
            {best && zone.ownerId !== user?.id && (
              <Footer>
                <Text kind="detail" ink="muted" centred>
                  {format.facts(
                    t('spot.named', { label: best.label }),
                    kindOf(best),
                    format.money(priceOf(best, wanted.unit, wanted.quantity), zone.currency),
                  )}
                </Text>
                <Button needsServer label={t('zone.bookBest')} onPress={() => book(best, zone)} />
              </Footer>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  )
}

export default ZoneScreen
