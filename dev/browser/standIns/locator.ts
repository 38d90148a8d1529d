import { locator as browser } from '@/native/locator'
import type { Locator } from '@/types/adapters'
import { TOWN } from '../../town/town'
import { settings } from '../settings'

const town: Locator = {
  requestPermission: async () => 'granted',
  current: async () => TOWN.centre,
  lastKnown: async () => TOWN.centre,
}

const denied: Locator = {
  requestPermission: async () => 'denied',
  current: () => Promise.reject(new Error('Location is denied in the dev panel')),
  lastKnown: async () => null,
}

export const locator = { town, browser, denied }[settings.location]
