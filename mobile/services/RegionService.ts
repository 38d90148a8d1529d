import type { Position, Region } from '@/types/map'

const METRES_PER_DEGREE = 111_200

/** A square of so many metres a side. */
export const regionAround = ({ lat, lng }: Position, metres: number): Region => {
  const latDelta = metres / METRES_PER_DEGREE
  return { lat, lng, latDelta, lngDelta: latDelta / Math.max(0.05, Math.cos((lat * Math.PI) / 180)) }
}

/** Whether two positions are further apart than so many metres, north to south or east to west. */
export const isBeyond = (metres: number, from: Position, to: Position): boolean => {
  const { latDelta, lngDelta } = regionAround(from, metres)
  return Math.abs(to.lat - from.lat) > latDelta || Math.abs(to.lng - from.lng) > lngDelta
}

export const WHOLE_WORLD: Region = { lat: 35, lng: -30, latDelta: 80, lngDelta: 120 }
