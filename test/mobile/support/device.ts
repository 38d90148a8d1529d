// Import this before anything that uses these libraries.
import { TOWN } from '@baylet/dev/town/town'

const mockDevice = {}

jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  getValueWithKeyAsync: async (key) => mockDevice.keychain.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => mockDevice.keychain.set(key, value),
  deleteValueWithKeyAsync: async (key) => mockDevice.keychain.delete(key),
}))

jest.mock('expo-location/build/ExpoLocation', () => ({
  requestForegroundPermissionsAsync: async () => mockDevice.location,
  getCurrentPositionAsync: async (options) => {
    mockDevice.fixOptions = options
    return mockDevice.fix
  },
  getLastKnownPositionAsync: async () => mockDevice.lastFix,
}))

jest.mock('expo-camera/build/ExpoCameraManager', () => ({
  getCameraPermissionsAsync: async () => mockDevice.camera,
  requestCameraPermissionsAsync: async () => mockDevice.camera,
}))

jest.mock('expo-localization', () => ({
  getLocales: () => [mockDevice.locale],
  getCalendars: () => [{ timeZone: 'America/Chicago' }],
}))

/** What the phone holds and answers. Each test starts with a fresh install that is granted what it asks. */
export const device = mockDevice

beforeEach(() => {
  Object.assign(device, {
    keychain: new Map(),
    location: { granted: true, canAskAgain: true },
    fix: { coords: { latitude: TOWN.centre.lat, longitude: TOWN.centre.lng } },
    lastFix: null,
    camera: { granted: true, canAskAgain: true },
    locale: { languageCode: 'en', regionCode: 'US' },
  })
})
