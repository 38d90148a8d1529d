import {
  CenteredTextSymbolizer,
  exp,
  type Filter,
  type LabelRule,
  LineLabelPlacement,
  LineLabelSymbolizer,
  LineSymbolizer,
  type PaintRule,
  PolygonSymbolizer,
} from 'protomaps-leaflet'
import type { MapColours } from './colours'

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

export const paintRules = (colours: MapColours): PaintRule[] => {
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

export const labelRules = (colours: MapColours, placeNameSize: number): LabelRule[] => [
  {
    dataLayer: 'place_label',
    maxzoom: 15,
    filter: (_zoom, { props }) => props.type !== 'city',
    symbolizer: new CenteredTextSymbolizer({
      font: `${placeNameSize}px places`,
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
      font: '10px streets',
      position: LineLabelPlacement.Center,
      fill: colours.streetName,
      stroke: colours[colour],
      width: 3,
    }),
  })),
]
