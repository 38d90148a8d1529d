import { MAX_PAGE_SIZE, type OwnSpot, type SpotType } from '@baylet/types'
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import { useNavigation } from '@react-navigation/native'
import { type ReactNode, use, useCallback, useState } from 'react'
import GuestInvite from '@/components/account/GuestInvite'
import type { EmptyStateProps } from '@/components/layout/EmptyState'
import Screen from '@/components/layout/Screen'
import PagedList from '@/components/list/PagedList'
import OwnSpotRow, { briefOwnSpotRow } from '@/components/ownListings/OwnSpotRow'
import SpotFilters from '@/components/ownListings/SpotFilters'
import SpotSelection from '@/components/ownListings/SpotSelection'
import IconButton from '@/components/ui/IconButton'
import { FocusContext } from '@/context/FocusContext'
import { useBackButton } from '@/hooks/useBackButton'
import { useList, useOwn } from '@/hooks/useRead'
import { t } from '@/lang/i18n'
import { rememberSpot } from '@/services/queryClient'
import type { Navigation, TabParams } from '@/types/navigation'

const SpotsScreen = ({ route, navigation: tab }: BottomTabScreenProps<TabParams, 'Spots'>): ReactNode => {
  const navigation = useNavigation<Navigation>()
  const zones = useOwn('listOwnZones').data
  const zoneId = zones?.find(({ id }) => id === route.params?.zoneId)?.id
  const [type, setType] = useState<SpotType>()
  const [selecting, setSelecting] = useState(false)
  const spots = useList('listOwnSpots', { query: { zoneId, type, limit: MAX_PAGE_SIZE } }, { whole: selecting })

  const setZone = useCallback((id?: string) => tab.setParams({ zoneId: id }), [tab])
  const edit = useCallback(
    (spot: OwnSpot) => {
      const zone = zones?.find(({ id }) => id === spot.zoneId)
      if (zone) {
        rememberSpot(spot, zone, 'listOwnSpots')
      }
      navigation.navigate('SpotForm', { id: spot.id })
    },
    [zones, navigation],
  )
  const renderRow = useCallback(({ item }: { item: OwnSpot }) => <OwnSpotRow spot={item} onEdit={edit} />, [edit])
  const stopSelecting = (): void => setSelecting(false)
  useBackButton(selecting && use(FocusContext), stopSelecting)

  if (spots.needsUser) {
    return <GuestInvite tab="Spots" />
  }

  const add = (): void => navigation.navigate('SpotForm', { zoneId })
  const empty: Omit<EmptyStateProps, 'icon'> =
    zones?.length === 0
      ? {
          title: t('spots.none'),
          body: t('spots.zoneFirst'),
          action: { label: t('zones.create'), onPress: () => navigation.navigate('ZoneForm', {}) },
        }
      : { title: t(type ? 'spots.noMatch' : 'spots.none'), action: { label: t('spots.create'), onPress: add } }

  const actions = selecting ? (
    <IconButton icon="close" ink="onBrand" label={t('spots.stopSelecting')} onPress={stopSelecting} />
  ) : (
    <>
      {Boolean(spots.data?.length) && (
        <IconButton icon="checklist" ink="onBrand" label={t('spots.select')} onPress={() => setSelecting(true)} />
      )}
      <IconButton icon="add" ink="onBrand" label={t('spots.add')} onPress={add} />
    </>
  )

  return (
    <Screen place="tab" title={t('tabs.Spots')} updatedAt={spots.updatedAt} actions={actions}>
      <SpotFilters zoneId={zoneId} type={type} onZone={setZone} onType={setType} />
      <SpotSelection spots={spots} selecting={selecting} onDone={stopSelecting}>
        <PagedList
          rowHeight={88}
          renderBrief={briefOwnSpotRow}
          source={spots}
          empty={{ icon: 'local-parking', ...empty }}
          renderItem={renderRow}
        />
      </SpotSelection>
    </Screen>
  )
}

export default SpotsScreen
