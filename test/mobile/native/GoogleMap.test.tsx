import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { Text } from 'react-native'
import MapView, { Marker } from 'react-native-maps'
import { PALETTES } from '@/config/theme.config'
import GoogleMap from '@/native/GoogleMap'
import { layOutMap, loadMap, nativeMap } from '../support/googleMap'

const focus = { lat: 41.88, lng: -87.63, latDelta: 0.02, lngDelta: 0.03 }
const map = (props?) => <GoogleMap focus={focus} markers={[]} label="Map" dark={false} {...props} />
const moves = jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation()

const renderReady = (props?) => {
  render(map(props))
  layOutMap()
  loadMap()
}

beforeEach(() => void moves.mockClear())

test('holds back padding and moves until the map is both laid out and loaded', () => {
  const insets = { top: 60, bottom: 200 }
  render(map({ insets }))
  layOutMap()
  screen.rerender(map({ insets, focus: { ...focus, lat: 43.73 } }))
  expect(moves).not.toHaveBeenCalled()
  expect(nativeMap().props.mapPadding).toBeUndefined()

  loadMap()
  expect(moves.mock.calls).toMatchObject([[{ latitude: 43.73, longitudeDelta: 0.03 }, expect.any(Number)]])
  expect(nativeMap().props.mapPadding).toEqual({ ...insets, left: 0, right: 0 })
})

test('moves for each new focus, and for nothing else', () => {
  renderReady()
  screen.rerender(map({ dark: true }))
  expect(moves).toHaveBeenCalledTimes(1)
  screen.rerender(map({ focus: { ...focus } }))
  expect(moves).toHaveBeenCalledTimes(2)
})

test('goes dark and light again', () => {
  renderReady({ dark: true })
  expect(nativeMap().props.customMapStyleString).toContain(PALETTES.dark.card)
  screen.rerender(map())
  expect(nativeMap().props.customMapStyleString).not.toContain(PALETTES.dark.card)
})

test('reports presses, on landmarks too, and regions, across the 180th meridian too', () => {
  const [onPress, onRegionChange] = [jest.fn(), jest.fn()]
  renderReady({ onPress, onRegionChange })
  fireEvent(nativeMap(), 'press', { nativeEvent: { coordinate: { latitude: 1, longitude: 2 } } })
  fireEvent(nativeMap(), 'poiClick', { nativeEvent: { coordinate: { latitude: 3, longitude: 4 } } })
  const region = { latitude: -17, longitude: 180, latitudeDelta: 1, longitudeDelta: -358 }
  act(() => nativeMap().props.onRegionChangeComplete({ nativeEvent: { region } }))

  expect(onPress.mock.calls.flat()).toEqual([
    { lat: 1, lng: 2 },
    { lat: 3, lng: 4 },
  ])
  expect(onRegionChange).toHaveBeenCalledWith({ lat: -17, lng: 180, latDelta: 1, lngDelta: 2 })
})

test('a marker keeps its press from the map, and is redrawn only after a layout', async () => {
  const [onPress, stopPropagation] = [jest.fn(), jest.fn()]
  renderReady({ markers: [{ key: 'a', lat: 1, lng: 2, label: 'Garage', view: <Text>$2</Text>, onPress }] })
  const marker = () => screen.getByLabelText('Garage')

  fireEvent.press(marker(), { stopPropagation })
  expect(onPress).toHaveBeenCalledTimes(1)
  expect(stopPropagation).toHaveBeenCalled()

  await waitFor(() => expect(marker().props.tracksViewChanges).toBe(false))
  fireEvent(screen.getByText('$2'), 'layout')
  expect(marker().props.tracksViewChanges).toBe(true)
  await waitFor(() => expect(marker().props.tracksViewChanges).toBe(false))
})

test('markers are only ever appended, in the order of their levels', () => {
  const pin = (key, look?) => ({ key, lat: 1, lng: 2, label: `Pin ${key}`, view: <Text>{key}</Text>, ...look })
  const stacked = () => screen.UNSAFE_getAllByType(Marker).toSorted((a, b) => a.props.zIndex - b.props.zIndex)
  const [raised, dot] = [pin('c', { raised: true }), pin('dot', { flat: true })]
  renderReady({ markers: [pin('c'), pin('d')] })

  for (const [markers, survivors] of [
    [[pin('b'), raised, pin('d')], 1],
    [[pin('a'), pin('b'), raised, pin('d')], 2],
    [[pin('a'), pin('b'), raised, pin('d'), dot], 0],
  ]) {
    const before = new Set(stacked())
    screen.rerender(map({ markers }))
    expect(stacked().map((marker) => before.has(marker))).toEqual(markers.map((_marker, at) => at < survivors))
  }
})
