import type { ExpoConfig } from 'expo/config'
import { PALETTES } from '../config/theme.config'
import { version } from '../package.json'
import { REASONS } from './reasons'
import { withAccentColour } from './withAccentColour'

interface Build {
  name: string
  appId: string
  buildNumber: number
  /** The path to mobile/assets from the project that is built. */
  assets: string
  androidMapsKey?: string
  iosMapsKey?: string
}

/** Expo's template or a library declares each of these. */
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
]

const { light, dark } = PALETTES

/** What `expo prebuild` writes the Xcode and Gradle projects from. */
export const describeApp = ({ name, appId, buildNumber, assets, androidMapsKey, iosMapsKey }: Build): ExpoConfig =>
  withAccentColour({
    name,
    slug: 'baylet',
    scheme: 'baylet',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: light.brand,
    icon: `${assets}/icon.png`,
    locales: Object.fromEntries(Object.entries(REASONS).map(([language, ios]) => [language, { ios }])),
    ios: {
      bundleIdentifier: appId,
      buildNumber: String(buildNumber),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        ...REASONS.en,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
      },
    },
    android: {
      package: appId,
      versionCode: buildNumber,
      // The offline cache holds bookings and plates.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assets}/adaptive-icon.png`,
        monochromeImage: `${assets}/adaptive-icon.png`,
        backgroundColor: light.brand,
      },
      blockedPermissions: UNUSED_PERMISSIONS.map((permission) => `android.permission.${permission}`),
    },
    plugins: [
      ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
      ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
      ['expo-image-picker', { microphonePermission: false }],
      ['expo-localization', { supportedLocales: Object.keys(REASONS) }],
      [
        'expo-location',
        { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false, motionUsagePermission: false },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: `${assets}/splash.png`,
          imageWidth: 160,
          backgroundColor: light.header,
          dark: { image: `${assets}/splash.png`, backgroundColor: dark.header },
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey, iosGoogleMapsApiKey: iosMapsKey }],
    ],
  })
