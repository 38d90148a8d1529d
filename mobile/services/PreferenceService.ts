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

let preferences: Preferences = {}

export const restore = async (): Promise<Preferences> => {
  preferences = JSON.parse((await AsyncStorage.getItem(KEY).catch(() => null)) ?? '{}')
  speak(preferences.language)
  return preferences
}

/** Gives the same object as before if nothing has changed. */
export const change = (changes: Preferences): Preferences => {
  const next = { ...preferences, ...changes }
  if (JSON.stringify(next) !== JSON.stringify(preferences)) {
    preferences = next
    speak(next.language)
    void AsyncStorage.setItem(KEY, JSON.stringify(next))
  }
  return preferences
}
