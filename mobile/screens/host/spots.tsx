import { MAX_PAGE_SIZE, MAX_SPOTS_AT_ONCE, type OwnSpot, type SpotType } from '@baylet/types'
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import { useNavigation } from '@react-navigation/native'
import { type ReactNode, useCallback, useState } from 'react'
import GuestInvite from '@/components/account/GuestInvite'
import type { EmptyStateProps } from '@/components/layout/EmptyState'
import Footer from '@/components/layout/Footer'
import PagedList from '@/components/layout/PagedList'
import Screen from '@/components/layout/Screen'
import BatchEditSheet from '@/components/ownListings/BatchEditSheet'
import OwnSpotRow from '@/components/ownListings/OwnSpotRow'
import SpotFilters from '@/components/ownListings/SpotFilters'
import Button from '@/components/ui/Button'
import IconButton from '@/components/ui/IconButton'
import Row from '@/components/ui/Row'
import { useAfterFrame } from '@/hooks/useAfterFrame'
import { useList, useOwn } from '@/hooks/useRead'
import { t } from '@/lang/i18n'
import { remember } from '@/services/queryClient'
import type { Navigation, TabParams } from '@/types/navigation'

const SpotsScreen = ({ route, navigation: tab }: BottomTabScreenProps<TabParams, 'Spots'>): ReactNode => {
  const navigation = useNavigation<Navigation>()
  const zones = useOwn('listOwnZones').data
  const zoneId = zones?.find(({ id }) => id === route.params?.zoneId)?.id
  const [type, setType] = useState<SpotType>()
  const [selecting, setSelecting] = useState(false)
  const [selection, setSelection] = useState(new Set<string>())
  const [editing, setEditing] = useState(false)
  const ticks = useAfterFrame(selecting) ? selection : null
  const spots = useList('listOwnSpots', { query: { zoneId, type, limit: MAX_PAGE_SIZE } }, { whole: selecting })
  // A filter may have hidden some of those that were ticked.
  const selected = spots.data?.filter(({ id }) => selection.has(id)) ?? []

  const setZone = useCallback((id?: string) => tab.setParams({ zoneId: id }), [tab])
  const toggle = useCallback(
    ({ id }: OwnSpot) =>
      setSelection((ids) => new Set(ids.has(id) ? [...ids].filter((each) => each !== id) : [...ids, id])),
    [],
  )
  const edit = useCallback(
    (spot: OwnSpot) => {
      const zone = zones?.find(({ id }) => id === spot.zoneId)
      if (zone) {
        remember('readSpot', { ...spot, zone }, 'listOwnSpots')
      }
      navigation.navigate('SpotForm', { id: spot.id })
    },
    [zones, navigation],
  )
  const renderRow = useCallback(
    ({ item }: { item: OwnSpot }) => (
      <OwnSpotRow spot={item} selected={ticks?.has(item.id)} onPress={ticks ? toggle : edit} />
    ),
    [ticks, toggle, edit],
  )

  if (spots.needsUser) {
    return <GuestInvite tab="Spots" />
  }

  const add = (): void => navigation.navigate('SpotForm', { zoneId })
  const startSelecting = (): void => {
    setSelection(new Set())
    setSelecting(true)
  }
  const stopSelecting = (): void => {
    setEditing(false)
    setSelecting(false)
  }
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
        <IconButton icon="checklist" ink="onBrand" label={t('spots.select')} onPress={startSelecting} />
      )}
      <IconButton icon="add" ink="onBrand" label={t('spots.add')} onPress={add} />
    </>
  )

  return (
    <Screen place="tab" title={t('tabs.Spots')} updatedAt={spots.updatedAt} actions={actions}>
      <SpotFilters zoneId={zoneId} type={type} onZone={setZone} onType={setType} />
      <PagedList recycled source={spots} empty={{ icon: 'local-parking', ...empty }} renderItem={renderRow} />
      {selecting && (
        <Footer inTab>
          <Row wrap gap={8}>
            <Button
              small
              grow
              look="plain"
              label={t((spots.data?.length ?? 0) > MAX_SPOTS_AT_ONCE ? 'spots.selectFirst' : 'spots.selectAll', {
                limit: MAX_SPOTS_AT_ONCE,
              })}
              disabled={spots.hasMore}
              onPress={() => setSelection(new Set(spots.data?.slice(0, MAX_SPOTS_AT_ONCE).map(({ id }) => id)))}
            />
            <Button
              small
              grow
              needsServer
              label={t('spots.change', { count: selected.length })}
              disabled={selected.length === 0}
              onPress={() => setEditing(true)}
            />
          </Row>
        </Footer>
      )}
      {editing && selected[0] && (
        <BatchEditSheet
          ids={selected.map(({ id }) => id)}
          currency={selected[0].currency}
          onDone={stopSelecting}
          onClose={() => setEditing(false)}
        />
      )}
    </Screen>
  )
}

export default SpotsScreen
