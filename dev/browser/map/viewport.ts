import { type Bounds, bounds, type Map } from 'leaflet'
import type { MapViewProps, Region } from '@/types/map'

type Insets = NonNullable<MapViewProps['insets']>

const LEAST_HEIGHT = 120
/** Tiles are sharp only at whole zoom levels, and a region that nearly fits is not worth a level. */
const ZOOM_SLACK = 0.25

/** In pixels: the part of the map that the app does not draw over. */
const clearPart = (map: Map, { top, bottom }: Insets): Bounds => {
  const { x, y } = map.getSize()
  return bounds([0, top], [x, Math.max(y - bottom, top + LEAST_HEIGHT)])
}

export const readRegion = (map: Map, insets: Insets): Region => {
  const clear = clearPart(map, insets)
  const [centre, northWest, southEast] = [clear.getCenter(), clear.getTopLeft(), clear.getBottomRight()].map((point) =>
    map.containerPointToLatLng(point),
  )
  const { lat, lng } = centre.wrap()
  return { lat, lng, latDelta: northWest.lat - southEast.lat, lngDelta: southEast.lng - northWest.lng }
}

export const showRegion = (map: Map, { lat, lng, latDelta, lngDelta }: Region, insets: Insets): void => {
  const clear = clearPart(map, insets)
  const atZoomZero = bounds(
    map.project([lat - latDelta / 2, lng - lngDelta / 2], 0),
    map.project([lat + latDelta / 2, lng + lngDelta / 2], 0),
  )
  const scale = clear.getSize().unscaleBy(atZoomZero.getSize())
  const fitting = Math.floor(Math.log2(Math.min(scale.x, scale.y)) + ZOOM_SLACK)
  const zoom = Math.max(map.getMinZoom(), Math.min(fitting, map.getMaxZoom()))
  const offCentre = map.getSize().divideBy(2).subtract(clear.getCenter())
  // Leaflet drops a move that comes during an animated zoom.
  map.setView(
    map.unproject(map.project([lat, lng], zoom).add(offCentre), zoom),
    zoom,
    zoom === map.getZoom() ? {} : { animate: false },
  )
}
