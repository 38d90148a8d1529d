import { Labelers, paint, sourcesToViews, toIndex, type Zxy } from 'protomaps-leaflet'
import { TILES } from '../../../town/town'
import type { MapColours } from './colours'
import { labelRules, paintRules } from './rules'

export interface Look {
  tilesUrl: string
  /** Their addresses, by the names that the rules use. */
  fonts: Record<'streets' | 'places', string>
  colours: MapColours
  placeNameSize: number
}

/** What this worker is sent: a tile that has come onto the map, with a port to say that it is drawn; or one that has left. */
export type Order = { tile: Zxy; look: Look; canvas: OffscreenCanvas; drawn: MessagePort } | { tile: Zxy }

declare const fonts: FontFaceSet

const TILE = 256
/** In pixels. A wide street reaches this far into the next tile. */
const SPILL = 16
const LABELLED_TILES = 16

const shown = new Map<string, { tile: Zxy; canvas: OffscreenCanvas }>()

const contextOf = (canvas: OffscreenCanvas): CanvasRenderingContext2D =>
  canvas.getContext('2d') as unknown as CanvasRenderingContext2D

const createPainter = (look: Look): ((key: string) => Promise<void>) => {
  const fontsLoaded = Promise.allSettled(
    Object.entries(look.fonts).map(async ([name, url]) => fonts.add(await new FontFace(name, `url(${url})`).load())),
  )
  const view = sourcesToViews({ url: look.tilesUrl, maxDataZoom: TILES.zoom, levelDiff: 0 }).get('')!
  const rules = paintRules(look.colours)
  const labelers = new Labelers(
    contextOf(new OffscreenCanvas(1, 1)),
    labelRules(look.colours, look.placeNameSize),
    LABELLED_TILES,
    // A name may reach into tiles that are drawn already.
    (keys) => keys.forEach((key) => shown.has(key) && draw(key)),
  )

  const draw = async (key: string): Promise<void> => {
    const { tile, canvas } = shown.get(key)!
    const [data] = await Promise.all([view.getDisplayTile(tile), fontsLoaded])
    const sources = new Map([['', [data]]])
    labelers.add(tile.z, sources)

    const context = contextOf(canvas)
    context.setTransform(canvas.width / TILE, 0, 0, canvas.height / TILE, 0, 0)
    context.fillStyle = look.colours.land
    context.fillRect(0, 0, TILE, TILE)

    const [x, y] = [tile.x * TILE, tile.y * TILE]
    const reach = { minX: x - SPILL, minY: y - SPILL, maxX: x + TILE + SPILL, maxY: y + TILE + SPILL }
    const corner = Object.assign(data.origin.clone(), { x, y })
    paint(context, tile.z, sources, labelers.getIndex(tile.z)!, rules, reach, corner, false)
  }
  return draw
}

let painter: ReturnType<typeof createPainter> | undefined

addEventListener('message', ({ data: order }: MessageEvent<Order>) => {
  const key = toIndex(order.tile)
  if ('canvas' in order) {
    shown.set(key, order)
    painter ??= createPainter(order.look)
    void painter(key).finally(() => order.drawn.postMessage(null))
  } else {
    shown.delete(key)
  }
})
