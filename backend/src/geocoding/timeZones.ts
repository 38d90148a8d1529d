import { memoize } from '@baylet/rules'
import { LRUCache } from 'lru-cache'
import type { Position } from './Geocoder'

export interface TimeZones {
  at(position: Position): string
}

/** On first use, since V8 lets garbage pile up to four times what the server holds at its start. */
export const loadTimeZones = memoize(async (): Promise<TimeZones> => {
  const { find, setCache } = await import('geo-tz/all')
  // geo-tz would otherwise keep every border that it has ever read.
  setCache({ store: new LRUCache({ max: 200 }) })
  return { at: ({ lat, lng }) => find(lat, lng)[0] }
})
