import type { LatLngBounds, Map, Marker } from 'leaflet'

export interface PinLayer {
  place(pin: Marker): void
  remove(pin: Marker): void
}

/** As a share of the map's size. A pin reaches into view before its point does. */
const MARGIN = 0.15

/** Like a phone's map, it draws only the pins that are in view. */
export const createPinLayer = (map: Map): PinLayer => {
  const pins = new Set<Marker>()
  let view: LatLngBounds | undefined
  const draw = (pin: Marker): void => void (view?.contains(pin.getLatLng()) ? pin.addTo(map) : pin.remove())
  const look = (): void => {
    view = map.getBounds().pad(MARGIN)
    pins.forEach(draw)
  }
  map.whenReady(look).on('move resize', look)
  return {
    place: (pin) => {
      pins.add(pin)
      draw(pin)
    },
    remove: (pin) => void pins.delete(pin.remove()),
  }
}
