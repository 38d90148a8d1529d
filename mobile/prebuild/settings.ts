const SETTINGS = {
  EXPO_PUBLIC_API_URL: { pattern: /^https:\/\/[^\s/?#]+(\/[^\s?#]*)?$/, expected: "the server's https:// address" },
  APP_ID: {
    pattern: /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i,
    expected: 'a reversed domain name in letters and digits, such as com.example.baylet',
  },
  BUILD_NUMBER: { pattern: /^[1-9]\d{0,8}$/, expected: 'a whole number from 1 to 999999999' },
  GOOGLE_MAPS_ANDROID_KEY: { pattern: /^[\w-]+$/, expected: 'a key for the Maps SDK for Android' },
  GOOGLE_MAPS_IOS_KEY: { pattern: /^[\w-]+$/, expected: 'a key for the Maps SDK for iOS' },
}

export type Setting = keyof typeof SETTINGS

export const requireSetting = (name: Setting, fallback = ''): string => {
  const { env } = process
  const value = env[name] || fallback
  if (!SETTINGS[name].pattern.test(value)) {
    throw new Error(`${name} must be ${SETTINGS[name].expected}. Set it in mobile/.env: see docs/phone.md.`)
  }
  return value
}
