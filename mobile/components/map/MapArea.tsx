import { getCalendars } from 'expo-localization'
import { type ReactNode, startTransition, useCallback, useState } from 'react'
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native'
import Button from '@/components/ui/Button'
import Notice from '@/components/ui/Notice'
import { FLOATING } from '@/config/theme.config'
import { useAdapters } from '@/context/AdaptersContext'
import { type MapView, PAN_METRES } from '@/hooks/map/useMapView'
import { t } from '@/lang/i18n'
import * as RegionService from '@/services/RegionService'
import type { MapViewProps } from '@/types/map'
import MapControls from './MapControls'
import ZoneMap, { zoomOf } from './ZoneMap'

interface MapAreaProps extends Pick<MapViewProps, 'insets'> {
  view: MapView
  onSelect(id: string | null): void
}

/** Zoomed out further than this, a search of the centre would find little of what is in view. */
const MAX_SEARCHED_DEGREES = 2
const NO_ZONES: never[] = []

/** The map and the controls over it. It keeps where the map has been panned to, so that a pan draws nothing else again. */
const MapArea = ({ view, insets, onSelect }: MapAreaProps): ReactNode => {
  const { nearby, centre, position, locating, focus, setFocus, searchAt } = view
  const { outlets } = useAdapters()
  const { width } = useWindowDimensions()

  const [shown, setShown] = useState(focus)
  const [followed, setFollowed] = useState(focus)
  if (followed !== focus) {
    setFollowed(focus)
    setShown(focus)
  }
  const panned = shown.latDelta < MAX_SEARCHED_DEGREES && RegionService.isBeyond(PAN_METRES, centre ?? focus, shown)

  const [typing, setTyping] = useState(false)
  const onTyping = useCallback((on: boolean) => {
    setTyping(on)
    return on || Keyboard.dismiss()
  }, [])

  const [selectedId, setSelectedId] = useState<string | null>(null)
  const select = useCallback(
    (id: string | null) => {
      onTyping(false)
      // The pin grows without waiting for the list.
      setSelectedId(id)
      startTransition(() => onSelect(id))
    },
    [onSelect, onTyping],
  )

  return (
    <>
      <ZoneMap
        zones={nearby.data ?? NO_ZONES}
        forStay={nearby.stay !== null}
        doubt={nearby.doubt}
        focus={focus}
        zoom={zoomOf(shown, width)}
        position={position}
        selectedId={selectedId}
        insets={insets}
        onSelect={select}
        onFocus={setFocus}
        onRegionChange={setShown}
      />
      <MapControls
        near={centre}
        timeZone={nearby.data?.[0]?.timeZone ?? getCalendars()[0].timeZone ?? 'UTC'}
        typing={typing}
        onTyping={onTyping}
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
            onPress={() => searchAt(shown, false)}
          />
        )}
      </MapControls>
    </>
  )
}

const styles = StyleSheet.create({ searchArea: { ...FLOATING, alignSelf: 'center', borderRadius: 22 } })

export default MapArea
