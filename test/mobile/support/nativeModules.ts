// What jest-expo leaves out. Where a test depends on a library's JavaScript, only its native half is replaced.
import 'react-native-gesture-handler/jestSetup'
import { runInThisContext } from 'node:vm'
import { configure } from '@testing-library/react-native'
import { AppState, NativeModules, Platform, UIManager } from 'react-native'

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'))
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...jest.requireActual('@gorhom/bottom-sheet/mock') }))
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'))

const dialog = () => ({ open: jest.fn(() => new Promise(() => {})), dismiss: jest.fn(async () => true) })

Object.assign(NativeModules, {
  RNCDatePicker: dialog(),
  RNCTimePicker: dialog(),
  RNCMaterialDatePicker: dialog(),
  RNCMaterialTimePicker: dialog(),
  RNMapsAirModule: {},
})

Object.defineProperty(NativeModules, 'RNCNetInfo', {
  value: {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    // Android adds its own opinion of the network.
    getCurrentState: async () => ({
      type: 'wifi',
      isConnected: true,
      ...(Platform.OS === 'android' && { isInternetReachable: true }),
    }),
  },
})

UIManager.hasViewManagerConfig = (name) => name === 'AIRGoogleMap'
UIManager.getViewManagerConfig = (name) => (name === 'RNSScreen' ? {} : undefined)
AppState.currentState = 'active'
// Expo's own fetch is native. Node's leaves a socket open when it is aborted, for which the server would wait to stop.
globalThis.fetch = (url, options) => runInThisContext('fetch')(url, { ...options, signal: undefined })

// The limit only ends a run that is stuck.
configure({ asyncUtilTimeout: 30_000 })
