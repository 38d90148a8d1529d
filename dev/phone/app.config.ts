import 'tsx/cjs'
import path from 'node:path'
import type { ExpoConfig } from 'expo/config'
import { describeApp } from '../../mobile/prebuild/describeApp'

// With no key at all the Maps SDK stops the app. With one that Google refuses, it only draws no streets.
const NO_KEY = 'none'

const app = describeApp({
  name: 'Baylet Dev',
  appId: `${process.env.APP_ID || 'app.baylet'}.dev`,
  buildNumber: 1,
  assets: '../../mobile/assets',
  androidMapsKey: process.env.GOOGLE_MAPS_ANDROID_KEY || NO_KEY,
  iosMapsKey: process.env.GOOGLE_MAPS_IOS_KEY || NO_KEY,
})

const notifeeRepository = path.join(path.dirname(require.resolve('@notifee/react-native/package.json')), 'android/libs')

const config: ExpoConfig = {
  ...app,
  ios: { ...app.ios, infoPlist: { ...app.ios?.infoPlist, NSAppTransportSecurity: { NSAllowsLocalNetworking: true } } },
  android: {
    ...app.android,
    permissions: ['android.permission.POST_NOTIFICATIONS', 'android.permission.USE_EXACT_ALARM'],
    blockedPermissions: [],
  },
  plugins: [
    ['expo-build-properties', { android: { usesCleartextTraffic: true, extraMavenRepos: [notifeeRepository] } }],
    ...(app.plugins ?? []).filter(([name]) => name !== 'expo-build-properties'),
  ],
}

export default config
