import { act, fireEvent, screen } from '@testing-library/react-native'

/** The native view of the map that was mounted last. */
export const nativeMap = () =>
  screen.root.findAll(({ type, props }) => typeof type === 'string' && props.customMapStyleString).at(-1)

export const layOutMap = () =>
  fireEvent(nativeMap(), 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } })

export const loadMap = () => act(() => nativeMap().props.onMapReady())
