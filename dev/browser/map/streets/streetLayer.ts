import { latLngBounds, type Layer, layerGroup, rectangle } from 'leaflet'
import {
  CenteredTextSymbolizer,
  exp,
  type Filter,
  type LabelRule,
  leafletLayer,
  LineLabelPlacement,
  LineLabelSymbolizer,
  LineSymbolizer,
  type PaintRule,
  PolygonSymbolizer,
} from 'protomaps-leaflet'
import { FONTS } from '@/config/theme.config'
import { TILES } from '../../town/town'
import { settings } from '../settings'

const light = {
  land: '#F1EEE9',
  park: '#D6E6CB',
  campus: '#EBE6DD',
  water: '#B9D7E8',
  building: '#E6E1D9',
  rail: '#D8D3CC',
  kerb: '#E0DBD3',
  street: '#FFFFFF',
  avenue: '#FFFFFF',
  highway: '#FBE8C8',
  streetName: '#6E6963',
  placeName: '#9A9187',
}

type MapColours = typeof light

const dark: MapColours = {
  land: '#1D1C1B',
  park: '#1E2B20',
  campus: '#232120',
  water: '#13242F',
  building: '#272523',
  rail: '#2D2B29',
  kerb: '#181716',
  street: '#2F2D2B',
  avenue: '#3C3936',
  highway: '#524537',
  streetName: '#A9A39D',
  placeName: '#7F7871',
}

export const MAP_COLOURS = { light, dark }

export const STREET_BOUNDS = latLngBounds([TILES.south, TILES.west], [TILES.north, TILES.east])
export const MAX_ZOOM = 18

/** The tiles end just offshore. */
const OPEN_LAKE = latLngBounds([41.8, TILES.east], [TILES.north, -87.2])

const ofClass =
  (...classes: string[]): Filter =>
  (_zoom, { props }) =>
    classes.includes(String(props.class))

/** Lowest first. Widths are pixels at zoom 13 and 18. */
const ROADS = [
  { colour: 'street', filter: ofClass('street', 'street_limited', 'link'), widths: [0.8, 18], namedFrom: 15 },
  { colour: 'avenue', filter: ofClass('primary', 'secondary', 'tertiary'), widths: [1.8, 26], namedFrom: 14 },
  { colour: 'highway', filter: ofClass('motorway_link'), widths: [1, 14], namedFrom: 17 },
  { colour: 'highway', filter: ofClass('motorway', 'trunk'), widths: [2.6, 30], namedFrom: 14 },
] as const

const paintRules = (colours: MapColours): PaintRule[] => {
  const area = (dataLayer: string, fill: string, filter?: Filter): PaintRule => ({
    dataLayer,
    filter,
    symbolizer: new PolygonSymbolizer({ fill }),
  })
  const road = (filter: Filter, color: string, far: number, near: number): PaintRule => ({
    dataLayer: 'road',
    filter,
    symbolizer: new LineSymbolizer({
      color,
      width: exp(1.5, [
        [13, far],
        [18, near],
      ]),
      lineCap: 'round',
      lineJoin: 'round',
    }),
  })

  return [
    area('landuse', colours.campus, ofClass('school', 'hospital')),
    area('landuse', colours.park, ofClass('park', 'grass', 'wood', 'cemetery', 'pitch')),
    area('water', colours.water),
    area('building', colours.building),
    road(ofClass('major_rail'), colours.rail, 0.5, 2),
    ...ROADS.map(({ filter, widths: [far, near] }) => road(filter, colours.kerb, far + 0.8, near + 3)),
    ...ROADS.map(({ filter, colour, widths: [far, near] }) => road(filter, colours[colour], far, near)),
  ]
}

const labelRules = (colours: MapColours, placeNameSize: number): LabelRule[] => [
  {
    dataLayer: 'place_label',
    maxzoom: 15,
    filter: (_zoom, { props }) => props.type !== 'city',
    symbolizer: new CenteredTextSymbolizer({
      font: `${placeNameSize}px ${FONTS.semibold}`,
      textTransform: 'uppercase',
      lineHeight: 1.3,
      fill: colours.placeName,
      stroke: colours.land,
      width: 1.5,
    }),
  },
  ...ROADS.toReversed().map(({ filter, colour, namedFrom }) => ({
    dataLayer: 'road_label',
    minzoom: namedFrom,
    filter,
    symbolizer: new LineLabelSymbolizer({
      font: `10px ${FONTS.regular}`,
      position: LineLabelPlacement.Center,
      fill: colours.streetName,
      stroke: colours[colour],
      width: 3,
    }),
  })),
]

const tileLayer = (colours: MapColours, minZoom: number, maxZoom: number, placeNameSize: number): Layer =>
  leafletLayer({
    sources: {
      '': { url: `${settings.apiUrl}/dev/assets/tiles/{z}-{x}-{y}.mvt`, maxDataZoom: TILES.zoom, levelDiff: 0 },
    },
    bounds: STREET_BOUNDS,
    minZoom,
    maxZoom,
    minNativeZoom: TILES.zoom,
    backgroundColor: colours.land,
    paintRules: paintRules(colours),
    labelRules: labelRules(colours, placeNameSize),
  }) as unknown as Layer

export const createStreetLayer = (colours: MapColours): Layer =>
  layerGroup([
    tileLayer(colours, TILES.zoom, MAX_ZOOM, 9),
    // Further out the same tiles are shrunk, so their names start larger.
    tileLayer(colours, TILES.zoom - 4, TILES.zoom - 1, 16),
    rectangle(OPEN_LAKE, { color: colours.water, weight: 2, fillOpacity: 1, interactive: false }),
  ])
