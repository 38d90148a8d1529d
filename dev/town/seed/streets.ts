import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import type { AddressRow } from '@baylet/backend/src/geocoding/addressRow'
import { VectorTile } from '@mapbox/vector-tile'
import { PbfReader } from 'pbf'
import { TILE_FOLDER } from '../tileFolder'

interface Point {
  lat: number
  lng: number
}

/** A straight piece of a street, from its lower house number to its higher. */
export interface Stretch {
  street: string
  ends: (Point & { number: number })[]
}

/** State and Madison, from which Chicago counts its house numbers. */
const ORIGIN = { lat: 41.882, lng: -87.6278 }
const DEGREES_PER_MILE = { lat: 0.01452, lng: 0.01945 }
const NUMBERS_PER_MILE = 800
/** The first three miles to the south hold more than the rest. */
const EXTRA_NUMBERS_SOUTH = [400, 200, 100]
const SETBACK_MILES = 0.012
const HAS_HOUSES = /^[NSEW] (?!Lower |Tunnel)/

const runsNorthSouth = (street: string): boolean => /^[NS]/.test(street)

const numberAt = (street: string, point: Point): number => {
  const axis = runsNorthSouth(street) ? 'lat' : 'lng'
  const miles = ((point[axis] - ORIGIN[axis]) / DEGREES_PER_MILE[axis]) * (/^[NE]/.test(street) ? 1 : -1)
  const extras = street.startsWith('S') ? EXTRA_NUMBERS_SOUTH : []
  return extras.reduce(
    (sum, extra, mile) => sum + extra * Math.max(0, Math.min(miles - mile, 1)),
    miles * NUMBERS_PER_MILE,
  )
}

const stretchesIn = (file: string): Stretch[] => {
  const [zoom, x, y] = path.parse(file).name.split('-').map(Number)
  const roads = new VectorTile(new PbfReader(readFileSync(path.join(TILE_FOLDER, file)))).layers.road_label
  return Array.from({ length: roads?.length ?? 0 }, (_, index) => roads.feature(index).toGeoJSON(x, y, zoom)).flatMap(
    ({ geometry, properties }) => {
      const street = String(properties?.name)
      const lines =
        geometry.type === 'MultiLineString'
          ? geometry.coordinates
          : geometry.type === 'LineString'
            ? [geometry.coordinates]
            : []
      return lines.flatMap((line) => {
        const points = line.map(([lng, lat]) => ({ lat, lng, number: numberAt(street, { lat, lng }) }))
        return points
          .slice(1)
          .map((point, at) => ({ street, ends: [points[at], point].sort((a, b) => a.number - b.number) }))
      })
    },
  )
}

export const readStreets = (): Stretch[] =>
  readdirSync(TILE_FOLDER)
    .flatMap(stretchesIn)
    .filter(({ street }) => HAS_HOUSES.test(street))

/** Even numbers stand on the north and west sides. */
const placeOn = ({ street, ends: [low, high] }: Stretch, number: number): Point => {
  const share = (number - low.number) / (high.number - low.number)
  const setback = number % 2 === 0 ? SETBACK_MILES : -SETBACK_MILES
  return {
    lat: low.lat + share * (high.lat - low.lat) + (runsNorthSouth(street) ? 0 : setback * DEGREES_PER_MILE.lat),
    lng: low.lng + share * (high.lng - low.lng) - (runsNorthSouth(street) ? setback * DEGREES_PER_MILE.lng : 0),
  }
}

const houseOn = (stretch: Stretch, number: number): AddressRow & Point => ({
  number: String(number),
  street: stretch.street,
  city: 'Chicago',
  ...placeOn(stretch, number),
})

/** Takes an address such as "20 W Lake St". */
export const findHouse = (streets: Stretch[], address: string): AddressRow & Point => {
  const number = parseInt(address, 10)
  const stretch = streets.find(
    ({ street, ends: [low, high] }) =>
      low.number <= number && number < high.number && address === `${number} ${street}`,
  )
  if (!stretch) {
    throw new Error(`The map has no ${address}`)
  }
  return houseOn(stretch, number)
}

/** The streets are real. The numbers follow the city's grid, closer together downtown, and need not exist. */
export const housesOn = (streets: Stretch[]): AddressRow[] =>
  streets.flatMap((stretch) => {
    const [low, high] = stretch.ends
    const step = Math.hypot(low.lat - ORIGIN.lat, low.lng - ORIGIN.lng) < 0.05 ? 25 : 200
    const first = Math.max(1, Math.ceil(low.number / step))
    return Array.from({ length: Math.ceil(high.number / step) - first }, (_, index) =>
      houseOn(stretch, (first + index) * step),
    )
  })
