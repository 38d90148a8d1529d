import 'tsx/cjs'
import type { ExpoConfig } from 'expo/config'
import { withAndroidManifest, withInfoPlist } from 'expo/config-plugins'
import { describeApp } from './prebuild/describeApp'
import { requireSetting, type Setting } from './prebuild/settings'

/** Runs when one platform's project is written, so that building for one needs no key for the other. */
const requiring =
  (mapsKey: Setting) =>
  <Mod>(mod: Mod): Mod => {
    requireSetting('EXPO_PUBLIC_API_URL')
    requireSetting(mapsKey)
    return mod
  }

const releaseConfig = (): ExpoConfig => {
  // The address is built into the JavaScript, which may be bundled long after the projects were written.
  if (process.env.NODE_ENV === 'production') {
    requireSetting('EXPO_PUBLIC_API_URL')
  }
  const app = describeApp({
    name: 'Baylet',
    appId: requireSetting('APP_ID', 'app.baylet'),
    buildNumber: Number(requireSetting('BUILD_NUMBER', '1')),
    assets: './assets',
    androidMapsKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
    iosMapsKey: process.env.GOOGLE_MAPS_IOS_KEY,
  })
  return withInfoPlist(withAndroidManifest(app, requiring('GOOGLE_MAPS_ANDROID_KEY')), requiring('GOOGLE_MAPS_IOS_KEY'))
}

export default releaseConfig
