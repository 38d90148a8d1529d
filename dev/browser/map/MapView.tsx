import { type Layer, type LeafletMouseEvent, Map } from 'leaflet'
import { type ReactElement, use, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react'
import { createPortal } from 'react-dom'
import { FocusContext } from '@/context/FocusContext'
import type { MapViewProps, Region } from '@/types/map'
import { Marker } from './Marker'
import { panByScrolling } from './panning'
import { createPinLayer } from './pinLayer'
import { MAP_COLOURS } from './streets/colours'
import { createStreetLayer, MAX_ZOOM, STREET_BOUNDS } from './streets/streetLayer'
import { readRegion, showRegion } from './viewport'
import 'leaflet/dist/leaflet.css'
import './map.css'

const NO_INSETS = { top: 0, bottom: 0 }

/** A screen that has been left does not wait for its map's tiles to be thrown away. */
const removeSoon = (part: Map | Layer, map: Map): void =>
  void (map.getContainer().isConnected ? part.remove() : setTimeout(() => part.remove()))

export const MapView = ({
  focus,
  markers,
  label,
  dark,
  insets = NO_INSETS,
  onRegionChange,
  onPress,
}: MapViewProps): ReactElement => {
  const canvas = useRef<HTMLDivElement>(null)
  const shownFocus = useRef<Region>(null)
  const [map, setMap] = useState<Map>()
  const [inTown, setInTown] = useState(true)
  const pins = useMemo(() => map && createPinLayer(map), [map])
  const colours = MAP_COLOURS[dark ? 'dark' : 'light']
  // When its screen is uncovered, it is drawn a frame after the rest.
  const contentVisibility = use(FocusContext) ? 'visible' : 'hidden'

  const fit = useEffectEvent((target: Map) => {
    // A move waits until the map has a size.
    if (target.getContainer().clientHeight > 0) {
      target.invalidateSize()
      if (shownFocus.current !== focus) {
        shownFocus.current = focus
        showRegion(target, focus, insets)
      }
    }
  })
  const moved = useEffectEvent((target: Map) => {
    setInTown(target.getBounds().intersects(STREET_BOUNDS))
    onRegionChange?.(readRegion(target, insets))
  })
  const pressed = useEffectEvent(({ latlng }: LeafletMouseEvent) =>
    onPress?.({ lat: latlng.lat, lng: latlng.wrap().lng }),
  )

  useEffect(() => {
    const created = new Map(canvas.current!, {
      zoomControl: false,
      attributionControl: false,
      minZoom: 2,
      maxZoom: MAX_ZOOM,
      trackResize: false,
      dragging: false,
      boxZoom: false,
      wheelPxPerZoomLevel: 150,
    })
    created.whenReady(() => panByScrolling(created, () => moved(created))).on('click', (event) => pressed(event))
    const observer = new ResizeObserver(() => fit(created))
    observer.observe(created.getContainer())
    setMap(created)
    return () => {
      observer.disconnect()
      shownFocus.current = null
      removeSoon(created.off('moveend'), created)
    }
  }, [])

  useEffect(() => map && fit(map), [map, focus])

  useEffect(() => {
    if (map) {
      const layer = createStreetLayer(colours).addTo(map)
      return () => removeSoon(layer, map)
    }
  }, [map, colours])

  return (
    <div className="map" style={{ background: colours.land, contentVisibility }}>
      <div className="map-scroller">
        <div ref={canvas} role="group" aria-label={label} />
      </div>
      {/* One portal for all, since React adds over a hundred listeners to each. */}
      {map &&
        pins &&
        createPortal(
          markers.map((marker) => <Marker key={marker.key} layer={pins} marker={marker} />),
          map.getPanes().markerPane,
        )}
      <small style={{ bottom: insets.bottom }}>
        {inTown ? '© OpenStreetMap contributors © Mapbox' : 'The preview has streets for Chicago only'}
      </small>
    </div>
  )
}
