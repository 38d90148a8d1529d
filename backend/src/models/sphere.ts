import { type SQL, sql, type SQLWrapper } from 'drizzle-orm'

const EARTH_RADIUS = 6_371_008.8

/**
 * A position as a `cube` point on the unit sphere. The straight line between two of them (`<->`) grows with the
 * distance over the ground, so a GiST index gives the exact nearest first, at the poles and the 180th meridian too.
 */
export const spherePoint = (lat: SQLWrapper, lng: SQLWrapper): SQL =>
  sql`cube(array[cosd(${lat}) * cosd(${lng}), cosd(${lat}) * sind(${lng}), sind(${lat})])`

export const chordOf = (metres: number): number => 2 * Math.sin(metres / EARTH_RADIUS / 2)

export const metresOf = (chord: number): number => 2 * EARTH_RADIUS * Math.asin(Math.min(1, chord / 2))
