import { type LatLng, type LatLngBounds, latLngBounds, type Map } from 'leaflet'

interface Pin {
  element: HTMLElement
  point: LatLng
  raised?: boolean
  onSeen(): void
}

/** Takes charge of a hidden pin, and returns what lets go of it. */
export type PinLayer = (pin: Pin) => () => void

/** In pixels, sideways and upwards. A pin reaches into view before its point does. */
const REACH = 50
/** Pins that have left the view stay this long, in case the next drag brings them back. */
const REST_MS = 1000
const RAISED = 10_000

/**
 * Like a phone's map, it draws only the pins that come into view. They make one picture, which a drag only moves.
 * Leaflet's own markers would each be a layer, which the browser composes again for every frame.
 */
export const createPinLayer = (map: Map): PinLayer => {
  const pins = new Set<Pin>()
  const drawn = new Set<Pin>()
  let view: LatLngBounds | undefined
  let tidying: ReturnType<typeof setTimeout> | undefined

  const place = ({ element, point, raised }: Pin, centre = map.getCenter(), zoom = map.getZoom()): void => {
    const offCentre = map.project(point, zoom).subtract(map.project(centre, zoom))
    const { x, y } = map.containerPointToLayerPoint(map.getSize().divideBy(2).add(offCentre)).round()
    element.style.cssText = `left: ${x}px; top: ${y}px; z-index: ${y + (raised ? RAISED : 0)}`
  }
  const draw = (pin: Pin): void => {
    if (!drawn.has(pin) && view?.contains(pin.point)) {
      drawn.add(pin)
      place(pin)
      pin.element.hidden = false
      pin.onSeen()
    }
  }
  const erase = (pin: Pin): void => {
    drawn.delete(pin)
    pin.element.hidden = true
  }
  const look = (): void => {
    const farCorner = map.getSize().add([REACH, REACH])
    view = latLngBounds(map.containerPointToLatLng([-REACH, 0]), map.containerPointToLatLng(farCorner))
    pins.forEach(draw)
  }

  map
    .whenReady(look)
    .on('move', look)
    .on('movestart', () => clearTimeout(tidying))
    .on('moveend', () => {
      tidying = setTimeout(() => drawn.forEach((pin) => view?.contains(pin.point) || erase(pin)), REST_MS)
    })
    .on('zoom viewreset', () => drawn.forEach((pin) => place(pin)))
    .on('zoomanim', ({ center, zoom }) => drawn.forEach((pin) => place(pin, center, zoom)))

  return (pin) => {
    pins.add(pin)
    draw(pin)
    return () => {
      pins.delete(pin)
      erase(pin)
    }
  }
}
