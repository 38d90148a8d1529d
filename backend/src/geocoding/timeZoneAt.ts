import { find, setCache } from 'geo-tz/all'
import { LRUCache } from 'lru-cache'
import type { Position } from './Geocoder'

// geo-tz would otherwise keep every border that it has ever read.
setCache({ store: new LRUCache({ max: 200 }) })

export const timeZoneAt = ({ lat, lng }: Position): string => find(lat, lng)[0]
