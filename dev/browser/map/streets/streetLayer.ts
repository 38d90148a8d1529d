import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { type Coords, type DoneCallback, GridLayer, imageOverlay, latLngBounds, type Layer, layerGroup } from 'leaflet'
import { TILES } from '../../../town/town'
import { settings } from '../../settings'
import type { MapColours } from './colours'
import type { Look, Order } from './painter'

export const STREET_BOUNDS = latLngBounds([TILES.south, TILES.west], [TILES.north, TILES.east])
export const MAX_ZOOM = 18

/** The tiles end just offshore. */
const OPEN_LAKE = latLngBounds([41.8, TILES.east], [TILES.north, -87.2])

const addressOf = (font: unknown): string => new URL(font as string, location.href).href

/** Like a phone's map, it draws its streets on a thread of its own. */
class StreetTiles extends GridLayer {
  private painter?: Worker

  constructor(
    private look: Look,
    minZoom: number,
    maxZoom: number,
  ) {
    super({ bounds: STREET_BOUNDS, minNativeZoom: TILES.zoom, minZoom, maxZoom, noWrap: true })
    this.on('tileunload', ({ coords }) => this.order({ tile: coords })).on('remove', () => this.painter?.terminate())
  }

  private order(order: Order, handedOver: Transferable[] = []): void {
    this.painter ??= new Worker(new URL('./painter', window.location.href))
    this.painter.postMessage(order, handedOver)
  }

  protected override createTile(tile: Coords, done: DoneCallback): HTMLElement {
    const element = document.createElement('canvas')
    element.width = element.height = this.getTileSize().x * devicePixelRatio
    const canvas = element.transferControlToOffscreen()
    const { port1: waiting, port2: drawn } = new MessageChannel()
    waiting.onmessage = () => {
      waiting.close()
      done(undefined, element)
    }
    this.order({ tile, look: this.look, canvas, drawn }, [canvas, drawn])
    return element
  }
}

export const createStreetLayer = (colours: MapColours): Layer => {
  const look = {
    tilesUrl: `${settings.apiUrl}/dev/assets/tiles/{z}-{x}-{y}.mvt`,
    fonts: { streets: addressOf(Inter_400Regular), places: addressOf(Inter_600SemiBold) },
    colours,
  }
  const water = `<svg xmlns="http://www.w3.org/2000/svg" style="background: ${colours.water}"/>`
  return layerGroup([
    new StreetTiles({ ...look, placeNameSize: 9 }, TILES.zoom, MAX_ZOOM),
    // Further out the same tiles are shrunk, so their names start larger.
    new StreetTiles({ ...look, placeNameSize: 16 }, TILES.zoom - 4, TILES.zoom - 1),
    imageOverlay(`data:image/svg+xml,${encodeURIComponent(water)}`, OPEN_LAKE),
  ])
}
