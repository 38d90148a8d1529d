import type { Place } from '@baylet/types'

export type Position = Pick<Place, 'lat' | 'lng'>

export interface Geocoder {
  /** Places that match what has been typed so far, best first. */
  search(text: string, near: Position | null, limit: number): Promise<Place[]>
  /** The address at a point, if one is close. */
  reverse(position: Position): Promise<Place | null>
}
