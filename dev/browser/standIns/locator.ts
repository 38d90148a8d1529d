import { locator as phone } from '@/native/locator'
import type { Locator } from '@/types/adapters'
import { TOWN } from '../../town/town'
import { settings } from '../settings'

const town: Locator = {
  requestPermission: async () => 'granted',
  current: async () => TOWN.centre,
  lastKnown: async () => TOWN.centre,
}

const browser: Locator = {
  ...phone,
  // In a browser, expo-location would give its first fix for ever.
  current: () =>
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        reject,
      ),
    ),
}

const denied: Locator = {
  requestPermission: async () => 'denied',
  current: () => Promise.reject(new Error('Location is denied in the dev panel')),
  lastKnown: async () => null,
}

export const locator = { town, browser, denied }[settings.location]
