import { type ReactNode, useMemo, useState } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import EmptyState from '@/components/layout/EmptyState'
import NotLoaded from '@/components/layout/NotLoaded'
import Screen from '@/components/layout/Screen'
import MapArea from '@/components/map/MapArea'
import NearbySheet from '@/components/map/NearbySheet'
import IconButton from '@/components/ui/IconButton'
import { FLOATING } from '@/config/theme.config'
import { usePalette } from '@/context/PaletteContext'
import { filterCount, useSearch, withoutFilters } from '@/context/SearchContext'
import { useMapView } from '@/hooks/map/useMapView'
import { t } from '@/lang/i18n'

const CONTROLS_HEIGHT = 122
const LOCATE_CLEARANCE = 58

const MapScreen = (): ReactNode => {
  const { card } = usePalette()
  const [search, setSearch] = useSearch()

  const view = useMapView()
  const { nearby, centre, locating, recentre } = view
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
      <MapArea view={view} insets={insets} onSelect={setChosenId} />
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
  locate: { position: 'absolute', top: 0, right: 12 },
  round: { ...FLOATING, width: 46, height: 46 },
})

export default MapScreen
