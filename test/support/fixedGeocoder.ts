const PLACES = [
  { label: '20 W Lake St, Chicago 60601', lat: 41.8858, lng: -87.6286 },
  { label: '1060 W Addison St, Chicago 60613', lat: 41.9474, lng: -87.656 },
]

/** A Geocoder that gives the same places whatever is asked. */
export const fixedGeocoder = (places = PLACES) => ({
  search: async (_text, _near, limit) => places.slice(0, limit),
  reverse: async (_position) => places[0] ?? null,
})
