import type { ReactNode } from 'react'
import Column from '@/components/layout/Column'
import Footer from '@/components/layout/Footer'
import Loaded from '@/components/layout/Loaded'
import Screen from '@/components/layout/Screen'
import AvailabilityCard from '@/components/listing/AvailabilityCard'
import SpotPhoto from '@/components/listing/SpotPhoto'
import { vacancyOfSpot } from '@/components/listing/vacancy'
import ZoneFacts from '@/components/listing/ZoneFacts'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Fact from '@/components/ui/Fact'
import Pill from '@/components/ui/Pill'
import Row from '@/components/ui/Row'
import Stack from '@/components/ui/Stack'
import Text from '@/components/ui/Text'
import { useAuth } from '@/context/AuthContext'
import { useSearch } from '@/context/SearchContext'
import { type Loadable, useRead } from '@/hooks/useRead'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import type { KnownSpot } from '@/services/queryClient'
import type { ScreenProps } from '@/types/navigation'

const SpotScreen = ({ navigation, route }: ScreenProps<'Spot'>): ReactNode => {
  const { id } = route.params
  const { user, requireUser } = useAuth()
  const [{ stay }] = useSearch()
  const source: Loadable<KnownSpot> = useRead('readSpot', { id }, { live: true })

  return (
    <Screen
      title={source.data ? t('spot.named', { label: source.data.label }) : t('spot.one')}
      updatedAt={source.updatedAt}
    >
      <Loaded source={source}>
        {({ zone, ...spot }) => (
          <>
            <Column refreshes>
              <SpotPhoto spot={spot} />
              <Card>
                <Stack gap={2}>
                  <Text kind="name" level={2}>
                    {zone.name}
                  </Text>
                  <Row>
                    <Text kind="detail" ink="muted" grow>
                      {zone.address}
                    </Text>
                    {!stay && <Pill {...vacancyOfSpot(spot.status, t('spot.bookedNow'), source.doubt)} />}
                  </Row>
                </Stack>
                <Row wrap top>
                  <Fact label={t('spot.hourly')} value={format.money(spot.pricePerHour, zone.currency)} />
                  <Fact label={t('spot.daily')} value={format.money(spot.pricePerDay, zone.currency)} />
                  <Fact label={t('spot.type')} value={t(`type.${spot.type}`)} />
                  <Fact label={t('spot.size')} value={t(`size.${spot.size}`)} />
                </Row>
                <ZoneFacts zone={zone} />
              </Card>
              <AvailabilityCard spotId={id} hours={zone} />
            </Column>
            <Footer>
              {spot.ownerId === user?.id ? (
                <Button
                  look="second"
                  icon="edit"
                  label={t('spot.editOwn')}
                  onPress={() => navigation.navigate('SpotForm', { id })}
                />
              ) : (
                <Button
                  needsServer
                  label={t('spot.book')}
                  onPress={() => requireUser(() => navigation.navigate('BookingForm', { spotId: id }))}
                />
              )}
            </Footer>
          </>
        )}
      </Loaded>
    </Screen>
  )
}

export default SpotScreen
