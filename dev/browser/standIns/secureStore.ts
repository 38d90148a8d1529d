import type { SecureStore } from '@/types/adapters'

/** A browser has no keychain, so this one is not secret. */
export const secureStore: SecureStore = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
}
