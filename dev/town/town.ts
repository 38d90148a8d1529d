export const TOWN = { centre: { lat: 41.8855, lng: -87.6285 }, timeZone: 'America/Chicago' }

/** What the street map covers. It has tiles of one zoom level. */
export const TILES = { zoom: 13, south: 41.7714, west: -87.8027, north: 41.9676, east: -87.5831 }

export interface Login {
  displayName: string
  email: string
  password: string
}

export const LOGINS: Record<'driver' | 'host', Login> = {
  driver: { displayName: 'Sample driver', email: 'driver@example.com', password: 'sample-driver' },
  host: { displayName: 'Sample host', email: 'host@example.com', password: 'sample-host' },
}
