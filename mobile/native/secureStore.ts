import * as Keychain from 'expo-secure-store'
import type { SecureStore } from '@/types/adapters'

// A session must not travel to another phone in a backup.
const OPTIONS = { keychainAccessible: Keychain.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const secureStore: SecureStore = {
  read: (key) => Keychain.getItemAsync(key, OPTIONS),
  write: (key, value) => Keychain.setItemAsync(key, value, OPTIONS),
  remove: (key) => Keychain.deleteItemAsync(key, OPTIONS),
}
