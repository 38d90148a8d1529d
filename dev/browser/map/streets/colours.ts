const light = {
  land: '#F1EEE9',
  park: '#D6E6CB',
  campus: '#EBE6DD',
  water: '#B9D7E8',
  building: '#E6E1D9',
  rail: '#D8D3CC',
  kerb: '#E0DBD3',
  street: '#FFFFFF',
  avenue: '#FFFFFF',
  highway: '#FBE8C8',
  streetName: '#6E6963',
  placeName: '#9A9187',
}

export type MapColours = typeof light

const dark: MapColours = {
  land: '#1D1C1B',
  park: '#1E2B20',
  campus: '#232120',
  water: '#13242F',
  building: '#272523',
  rail: '#2D2B29',
  kerb: '#181716',
  street: '#2F2D2B',
  avenue: '#3C3936',
  highway: '#524537',
  streetName: '#A9A39D',
  placeName: '#7F7871',
}

export const MAP_COLOURS = { light, dark }
