// Import this before anything that uses the keychain or the position.
import { TOWN } from '@baylet/dev/town/town'

const mockDevice = { keychain: new Map(), location: {}, fix: null, lastFix: null }

jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  getValueWithKeyAsync: async (key) => mockDevice.keychain.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => mockDevice.keychain.set(key, value),
  deleteValueWithKeyAsync: async (key) => mockDevice.keychain.delete(key),
}))

jest.mock('expo-location/build/ExpoLocation', () => ({
  requestForegroundPermissionsAsync: async () => mockDevice.location,
  getCurrentPositionAsync: async () => mockDevice.fix,
  getLastKnownPositionAsync: async () => mockDevice.lastFix,
}))

/** What the phone holds and answers. Each test starts with a fresh install that may read its position. */
export const device = mockDevice

beforeEach(() => {
  Object.assign(device, {
    keychain: new Map(),
    location: { granted: true, canAskAgain: true },
    fix: { coords: { latitude: TOWN.centre.lat, longitude: TOWN.centre.lng } },
    lastFix: null,
  })
})
