import { type Map, type Point, point } from 'leaflet'

/** In pixels: further than anyone drags, how far Leaflet may lag, and how far a click may stray. */
const ROOM = 1_000_000
const LAG = 50
const SLACK = 3

/**
 * A drag scrolls the map's parent, which for a finger a browser does off the app's thread, as a phone moves its map.
 * Leaflet catches up now and then: its container moves back into view, and its content as far the other way.
 * The map must have a view and a size.
 */
export const panByScrolling = (map: Map, onRest: () => void): void => {
  const container = map.getContainer()
  const scroller = container.parentElement!
  const unloaded = new AbortController()
  let corner = point(0, 0)
  let scrolling = false
  let mouse: Point | null = null

  const moveContainer = (offset: Point): void => {
    corner = corner.add(offset)
    container.style.translate = `${corner.x}px ${corner.y}px`
  }
  const lag = (): Point => point(scroller.scrollLeft, scroller.scrollTop).round().subtract(corner)
  const catchUp = (): void => {
    const offset = lag()
    moveContainer(offset)
    map.panBy(offset, { animate: false })
  }
  const settle = (): void => {
    if (scrolling && !mouse) {
      scrolling = false
      catchUp()
    }
  }
  const followMouse = ({ buttons, pointerId, x, y }: PointerEvent): void => {
    if (mouse && buttons !== 1) {
      mouse = null
      settle()
    } else if (mouse && (scrolling || mouse.distanceTo([x, y]) > SLACK)) {
      // This also keeps the drag's last click from the pin or the street under it.
      scroller.setPointerCapture(pointerId)
      scroller.scrollBy(mouse.x - x, mouse.y - y)
      mouse = point(x, y)
    }
  }
  /** Or the End key would scroll to the far corner, even with nothing in focus. */
  const holdStill = (): void => {
    scroller.style.overflow = 'hidden'
    setTimeout(() => (scroller.style.overflow = ''))
  }
  const on = <Type extends keyof HTMLElementEventMap>(
    type: Type,
    listener: (event: HTMLElementEventMap[Type]) => void,
  ): void => scroller.addEventListener(type, listener, { signal: unloaded.signal })

  on('scroll', () => {
    const distance = lag().distanceTo([0, 0])
    scrolling ||= distance > 0
    if (distance > LAG) {
      catchUp()
    }
  })
  on('scrollend', settle)
  on('pointerdown', ({ pointerType, x, y }) => (mouse = pointerType === 'mouse' ? point(x, y) : null))
  on('pointermove', followMouse)
  on('pointerup', followMouse)
  // react-native-web would look for a view to respond to each.
  on('mousemove', (event) => event.stopPropagation())
  document.addEventListener('keydown', holdStill, { signal: unloaded.signal })
  map.on('moveend', () => scrolling || onRest()).on('unload', () => unloaded.abort())

  scroller.style.setProperty('--far-corner', `${2 * ROOM}px`)
  moveContainer(point(ROOM, ROOM))
  scroller.scrollTo(ROOM, ROOM)
  onRest()
}
