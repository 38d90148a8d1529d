import AsyncStorage from '@react-native-async-storage/async-storage'
import * as Keychain from 'expo-secure-store'
import type { SecureStore } from '@/types/adapters'

// A session must not travel to another phone in a backup.
const OPTIONS = { keychainAccessible: Keychain.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

/** The keychain of iOS outlives the app. This mark does not, so a fresh install starts signed out. */
const markOf = (key: string): string => `${key}.written`

export const secureStore: SecureStore = {
  read: async (key) => {
    if (!(await AsyncStorage.getItem(markOf(key)))) {
      await secureStore.remove(key)
    }
    return Keychain.getItemAsync(key, OPTIONS)
  },
  write: async (key, value) => {
    await Keychain.setItemAsync(key, value, OPTIONS)
    await AsyncStorage.setItem(markOf(key), 'true')
  },
  remove: (key) => Keychain.deleteItemAsync(key, OPTIONS),
}
