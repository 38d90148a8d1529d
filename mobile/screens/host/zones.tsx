import type { OwnZone } from '@baylet/types'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import GuestInvite from '@/components/account/GuestInvite'
import Screen from '@/components/layout/Screen'
import PagedList from '@/components/list/PagedList'
import OwnZoneCard from '@/components/ownListings/OwnZoneCard'
import IconButton from '@/components/ui/IconButton'
import { useOwn } from '@/hooks/useRead'
import { t } from '@/lang/i18n'
import type { Navigation } from '@/types/navigation'

const renderCard = ({ item }: { item: OwnZone }): ReactElement => <OwnZoneCard zone={item} />

const ZonesScreen = (): ReactNode => {
  const navigation = useNavigation<Navigation>()
  const zones = useOwn('listOwnZones')
  const add = (): void => navigation.navigate('ZoneForm', {})
  if (zones.needsUser) {
    return <GuestInvite tab="Zones" />
  }
  return (
    <Screen
      place="tab"
      title={t('tabs.Zones')}
      updatedAt={zones.updatedAt}
      actions={<IconButton icon="add" ink="onBrand" label={t('zones.add')} onPress={add} />}
    >
      <PagedList
        source={zones}
        renderItem={renderCard}
        empty={{
          icon: 'add-location-alt',
          title: t('zones.none'),
          body: t('zones.noneBody'),
          action: { label: t('zones.create'), onPress: add },
        }}
      />
    </Screen>
  )
}

export default ZonesScreen
