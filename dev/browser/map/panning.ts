import { type Map, type Point, point, Util } from 'leaflet'

/** Further than anyone drags. */
const ROOM = 1_000_000
const CATCH_UP_MS = 150
/** A mouse that moves less than this has clicked. */
const SLACK = 3

/**
 * A drag scrolls the map's parent, which for a finger a browser does off the app's thread, as a phone moves its map.
 * Leaflet catches up now and then: its container moves back into view, and its content as far the other way.
 * The result says whether a drag is under way.
 */
export const panByScrolling = (map: Map): (() => boolean) => {
  const container = map.getContainer()
  const scroller = container.parentElement!
  const unloaded = new AbortController()
  let corner = point(ROOM, ROOM)
  let scrolling = false
  let mouse: Point | null = null

  const moveTo = (to: Point): void => {
    corner = to
    container.style.translate = `${to.x}px ${to.y}px`
  }
  const lead = (): Point => point(scroller.scrollLeft, scroller.scrollTop).round().subtract(corner)
  const catchUp = (): void => {
    const offset = lead()
    moveTo(corner.add(offset))
    map.panBy(offset, { animate: false })
  }
  const catchUpSoon = Util.throttle(() => scrolling && catchUp(), CATCH_UP_MS, null)
  const settle = (): void => {
    if (scrolling && !mouse) {
      scrolling = false
      catchUp()
    }
  }
  const on = <Type extends keyof HTMLElementEventMap>(
    type: Type,
    listener: (event: HTMLElementEventMap[Type]) => void,
  ): void => scroller.addEventListener(type, listener, { signal: unloaded.signal })

  on('scroll', () => {
    scrolling ||= !lead().equals([0, 0])
    catchUpSoon()
  })
  on('scrollend', settle)
  on('pointerdown', ({ pointerType, x, y }) => {
    mouse = pointerType === 'mouse' ? point(x, y) : null
  })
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
  on('pointermove', followMouse)
  on('pointerup', followMouse)

  map
    .whenReady(() => {
      scroller.style.setProperty('--far-corner', `${2 * ROOM}px`)
      moveTo(corner)
      scroller.scrollTo(corner.x, corner.y)
    })
    .on('unload', () => {
      scrolling = false
      unloaded.abort()
    })

  return () => scrolling
}
