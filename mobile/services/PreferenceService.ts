import type { Language, PaymentMethod } from '@baylet/types'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { speak } from '@/lang/i18n'

const KEY = 'baylet.preferences'

export interface Preferences {
  /** The phone's by default. */
  language?: Language
  /** Those of the last booking made on this phone. */
  paymentMethod?: PaymentMethod
  vehicleId?: string
}

export const restore = async (): Promise<Preferences> => {
  const preferences: Preferences = JSON.parse((await AsyncStorage.getItem(KEY).catch(() => null)) ?? '{}')
  speak(preferences.language)
  return preferences
}

export const keep = (preferences: Preferences): Promise<void> => {
  speak(preferences.language)
  return AsyncStorage.setItem(KEY, JSON.stringify(preferences))
}
