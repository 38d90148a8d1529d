import type { Unit } from '@baylet/types'
import { fitsHours, type OpeningHours } from './time/openingHours'
import { DAY, MINUTE, type Range } from './time/ranges'

export const START_GRACE = 5 * MINUTE
export const START_HORIZON = 60 * DAY
export const END_HORIZON = 90 * DAY

export const MAILED_CODE_MINUTES = 15

export const startRefusal = (start: number, now: number): 'start_in_past' | 'start_too_far' | null => {
  if (start < now - START_GRACE) {
    return 'start_in_past'
  }
  return start > now + START_HORIZON ? 'start_too_far' : null
}

/** Stays by the day ignore opening hours. */
export const isClosedFor = (hours: OpeningHours, unit: Unit, stay: Range): boolean =>
  unit === 'hour' && !fitsHours(hours, stay)

export type StayRefusal = 'start_in_past' | 'start_too_far' | 'outside_hours'

export const stayRefusal = (hours: OpeningHours, unit: Unit, stay: Range, now: number): StayRefusal | null =>
  startRefusal(stay.start, now) ?? (isClosedFor(hours, unit, stay) ? 'outside_hours' : null)

export type ExtensionRefusal = 'end_too_far' | 'outside_hours' | 'spot_unavailable'

export interface RoomToExtend extends OpeningHours {
  /** The start of the next claim on the spot. */
  freeUntil: string | null
}

export const extensionRefusal = (
  room: RoomToExtend,
  unit: Unit,
  added: Range,
  now: number,
): ExtensionRefusal | null => {
  if (added.end > now + END_HORIZON) {
    return 'end_too_far'
  }
  // From the stay's last moment, so that the added time continues the same opening.
  if (isClosedFor(room, unit, { start: added.start - 1, end: added.end })) {
    return 'outside_hours'
  }
  return room.freeUntil && Date.parse(room.freeUntil) < added.end ? 'spot_unavailable' : null
}
