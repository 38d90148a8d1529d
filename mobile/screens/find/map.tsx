import { getCalendars } from 'expo-localization'
import { type ReactNode, useMemo, useState } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import EmptyState from '@/components/layout/EmptyState'
import NotLoaded from '@/components/layout/NotLoaded'
import Screen from '@/components/layout/Screen'
import MapControls from '@/components/map/MapControls'
import NearbySheet from '@/components/map/NearbySheet'
import ZoneMap from '@/components/map/ZoneMap'
import Button from '@/components/ui/Button'
import IconButton from '@/components/ui/IconButton'
import Notice from '@/components/ui/Notice'
import { FLOATING } from '@/config/theme.config'
import { useAdapters } from '@/context/AdaptersContext'
import { usePalette } from '@/context/PaletteContext'
import { filterCount, useSearch, withoutFilters } from '@/context/SearchContext'
import { useMapView } from '@/hooks/map/useMapView'
import { t } from '@/lang/i18n'

const CONTROLS_HEIGHT = 122
const LOCATE_CLEARANCE = 58
const NO_ZONES: never[] = []

const MapScreen = (): ReactNode => {
  const { outlets } = useAdapters()
  const { card } = usePalette()
  const [search, setSearch] = useSearch()

  const { nearby, centre, position, locating, panned, searchAt, recentre, ...view } = useMapView()
  const [chosenId, setChosenId] = useState<string | null>(null)
  const selectedId = nearby.data?.some(({ id }) => id === chosenId) ? chosenId : null

  const restHeight = Math.round(useWindowDimensions().height * 0.32)
  const insets = useMemo(() => ({ top: CONTROLS_HEIGHT, bottom: restHeight }), [restHeight])
  const sheetTop = useSharedValue(0)
  const aboveSheet = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(CONTROLS_HEIGHT + LOCATE_CLEARANCE, sheetTop.value - LOCATE_CLEARANCE) }],
  }))

  const clear = { label: t('filter.clear'), onPress: (): void => setSearch(withoutFilters(search)) }
  const whenEmpty = nearby.data ? (
    <EmptyState
      compact
      icon="local-parking"
      title={t('map.none')}
      {...(filterCount(search) > 0 ? { action: clear } : { body: t('map.noneBody') })}
    />
  ) : centre || locating === true ? (
    <NotLoaded compact source={nearby} />
  ) : (
    <EmptyState compact icon="travel-explore" title={t('map.where')} body={t('map.whereBody')} />
  )

  return (
    <Screen place="tab" updatedAt={nearby.updatedAt}>
      <ZoneMap
        zones={nearby.data ?? NO_ZONES}
        forStay={nearby.stay !== null}
        focus={view.focus}
        lngDelta={view.shown.lngDelta}
        position={position}
        selectedId={selectedId}
        insets={insets}
        onSelect={setChosenId}
        onFocus={view.setFocus}
        onRegionChange={view.setShown}
      />
      <MapControls
        near={centre}
        timeZone={nearby.data?.[0]?.timeZone ?? getCalendars()[0].timeZone ?? 'UTC'}
        onPlace={(place) => searchAt(place, true)}
      >
        {typeof locating === 'string' && (
          <Notice tone="due" icon="location-off" text={t(`noPosition.${locating}`)}>
            {locating === 'blocked' && (
              <Button small look="plain" label={t('common.openSettings')} onPress={outlets.openSettings} />
            )}
          </Notice>
        )}
        {panned && (
          <Button
            small
            needsServer
            look="plain"
            icon="refresh"
            label={t('map.searchArea')}
            style={styles.searchArea}
            onPress={() => searchAt(view.shown, false)}
          />
        )}
      </MapControls>
      <Animated.View style={[styles.locate, aboveSheet]}>
        <IconButton
          icon="my-location"
          ink="accent"
          label={t('map.locate')}
          busy={locating === true}
          style={[styles.round, { backgroundColor: card }]}
          onPress={recentre}
        />
      </Animated.View>
      <NearbySheet nearby={nearby} selectedId={selectedId} insets={insets} top={sheetTop} whenEmpty={whenEmpty} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  searchArea: { ...FLOATING, alignSelf: 'center', borderRadius: 22 },
  locate: { position: 'absolute', top: 0, right: 12 },
  round: { ...FLOATING, width: 46, height: 46 },
})

export default MapScreen
