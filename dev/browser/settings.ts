export type LocationSource = 'town' | 'browser' | 'denied'

interface Settings {
  apiUrl: string
  location: LocationSource
  /** Without the panel, the app has the whole window. */
  panel: boolean
}

const KEY = 'baylet.preview'

const saved: Partial<Settings> = JSON.parse(localStorage.getItem(KEY) ?? '{}')

export const settings: Settings = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  location: 'town',
  panel: true,
  ...saved,
}

/** Restarts the app, as a phone does when a permission changes. */
export const restartWith = (changes: Partial<Settings>): void => {
  localStorage.setItem(KEY, JSON.stringify({ ...saved, ...changes }))
  location.reload()
}
