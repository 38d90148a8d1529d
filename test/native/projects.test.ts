import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import path from 'node:path'
import { LANGUAGES } from '@baylet/types'
import plist from '@expo/plist'
import { AndroidConfig, XML } from 'expo/config-plugins'
import { REASONS } from '../../mobile/prebuild/reasons'
import { PLATFORMS, ROOT, run, SCRATCH, SETTINGS } from './expo'

const { Manifest } = AndroidConfig
const copies = []

/** Prebuild writes into its project, where a developer may have their own android/ and ios/. */
const copyOf = (project) => {
  const copy = mkdtempSync(path.join(SCRATCH, 'project-'))
  copies.push(copy)
  for (const folder of ['mobile', 'dev/phone']) {
    cpSync(path.join(ROOT, folder), path.join(copy, folder), {
      recursive: true,
      filter: (file) => !['android', 'ios', 'dist', 'node_modules'].includes(path.basename(file)),
    })
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(copy, 'node_modules'), 'junction')
  return path.join(copy, project)
}

const prebuild = async (project, platform, settings?) => {
  const folder = copyOf(project)
  await run('cli', ['prebuild', '--no-install', '--platform', platform], folder, settings)
  return {
    read: (file) => readFileSync(path.join(folder, file), 'utf8'),
    manifest: () => Manifest.readAndroidManifestAsync(path.join(folder, 'android/app/src/main/AndroidManifest.xml')),
  }
}

/** The names of the packages whose native code a project is built with. */
const linkedPackages = async (project, platform) => {
  const ask = async (command) =>
    JSON.parse((await run('autolinking', [command, '--platform', platform, '--json'], path.join(ROOT, project))).stdout)
  const [{ modules }, { dependencies }] = await Promise.all([ask('resolve'), ask('react-native-config')])
  return [...new Set([...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)])].sort()
}

const permissionsIn = ({ manifest }) =>
  (manifest['uses-permission'] ?? []).map(({ $ }) => ({
    name: $['android:name'].replace('android.permission.', ''),
    removed: $['tools:node'] === 'remove',
  }))

afterAll(() => copies.forEach((copy) => rmSync(copy, { recursive: true })))

describe('the release projects', () => {
  let project, manifest, application, info

  beforeAll(async () => {
    project = await prebuild('mobile', 'all')
    manifest = await project.manifest()
    application = Manifest.getMainApplicationOrThrow(manifest)
    info = plist.parse(project.read('ios/Baylet/Info.plist'))
  })

  test("Android asks for the network, position and camera only, counting its packages' manifests", async () => {
    const libraries = await Promise.all(
      (await linkedPackages('mobile', 'android'))
        .map((name) => path.join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
        .filter((file) => existsSync(file))
        .map((file) => XML.readXMLAsync({ path: file })),
    )
    const declared = [manifest, ...libraries].flatMap(permissionsIn)
    const kept = declared.filter(({ name }) => !declared.some((other) => other.name === name && other.removed))

    expect(libraries.length).toBeGreaterThan(5)
    expect(new Set(kept.map(({ name }) => name))).toEqual(
      new Set(['INTERNET', 'ACCESS_NETWORK_STATE', 'ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'CAMERA']),
    )
  })

  test('iOS asks for the position while in use, the camera and a photo only', () => {
    expect(
      Object.keys(info)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual(['NSCameraUsageDescription', 'NSLocationWhenInUseUsageDescription', 'NSPhotoLibraryUsageDescription'])
    expect(info).toMatchObject(REASONS.en)
    expect(info.UIBackgroundModes).toBeUndefined()
  })

  test.each(LANGUAGES)('iOS gives its reasons in %s', (language) => {
    const strings = project.read(`ios/Baylet/Supporting/${language}.lproj/InfoPlist.strings`)
    for (const [key, reason] of Object.entries(REASONS[language])) {
      expect(strings).toMatch(new RegExp(`${key}"? = "${reason}";`))
    }
  })

  test('neither allows cleartext, and Android keeps the cache out of backups', () => {
    expect(application.$).toMatchObject({ 'android:usesCleartextTraffic': 'false', 'android:allowBackup': 'false' })
    expect(info.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false })
  })

  test('the Maps keys, app id and build number come from the settings', () => {
    expect(Manifest.getMainApplicationMetaDataValue(manifest, 'com.google.android.geo.API_KEY')).toBe(
      SETTINGS.GOOGLE_MAPS_ANDROID_KEY,
    )
    expect(project.read('ios/Baylet/AppDelegate.swift')).toContain(`provideAPIKey("${SETTINGS.GOOGLE_MAPS_IOS_KEY}")`)
    expect(project.read('ios/Podfile')).toContain('react-native-maps/Google')
    expect(project.read('android/app/build.gradle')).toContain(`applicationId '${SETTINGS.APP_ID}'`)
    expect(project.read('android/app/build.gradle')).toContain(`versionCode ${SETTINGS.BUILD_NUMBER}`)
    expect(project.read('ios/Baylet.xcodeproj/project.pbxproj')).toContain(SETTINGS.APP_ID)
    expect(info.CFBundleVersion).toBe(SETTINGS.BUILD_NUMBER)
  })

  test('both open baylet:// links', () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toContain('baylet')
    expect(info.CFBundleURLTypes.flatMap(({ CFBundleURLSchemes }) => CFBundleURLSchemes)).toContain('baylet')
  })

  test('prebuild leaves package.json as it is', () => {
    expect(project.read('package.json')).toBe(readFileSync(path.join(ROOT, 'mobile/package.json'), 'utf8'))
  })
})

describe('a release build', () => {
  test.each([
    ['android', 'GOOGLE_MAPS_ANDROID_KEY', ''],
    ['ios', 'GOOGLE_MAPS_IOS_KEY', ''],
    ['android', 'EXPO_PUBLIC_API_URL', ''],
    ['ios', 'EXPO_PUBLIC_API_URL', 'http://parking.example.org'],
    ['android', 'APP_ID', 'my-app'],
  ])('for %s is refused when %s is "%s"', async (platform, name, value) => {
    await expect(prebuild('mobile', platform, { [name]: value })).rejects.toThrow(`${name} must be`)
  })

  test('for one platform needs no key for the other', async () => {
    const project = await prebuild('mobile', 'ios', { GOOGLE_MAPS_ANDROID_KEY: '' })
    expect(project.read('ios/Baylet/AppDelegate.swift')).toContain(SETTINGS.GOOGLE_MAPS_IOS_KEY)
  })

  test('is not bundled without an https address', async () => {
    await expect(run('cli', ['export'], copyOf('mobile'), { EXPO_PUBLIC_API_URL: '' })).rejects.toThrow(
      'EXPO_PUBLIC_API_URL must be',
    )
  })
})

describe('the development projects', () => {
  test('need no settings, and install beside the release', async () => {
    const project = await prebuild(
      'dev/phone',
      'all',
      Object.fromEntries(Object.keys(SETTINGS).map((name) => [name, ''])),
    )

    expect(project.read('android/app/build.gradle')).toContain("applicationId 'app.baylet.dev'")
    expect(project.read('android/gradle.properties')).toContain('@notifee/react-native/android/libs')
    expect(permissionsIn(await project.manifest())).toContainEqual({ name: 'POST_NOTIFICATIONS', removed: false })
    expect(plist.parse(project.read('ios/BayletDev/Info.plist')).NSAppTransportSecurity).toEqual({
      NSAllowsLocalNetworking: true,
    })
    expect(project.read('package.json')).toBe(readFileSync(path.join(ROOT, 'dev/phone/package.json'), 'utf8'))
  })

  test.each(PLATFORMS)("link the release's native code and notifee, which it lacks, on %s", async (platform) => {
    const release = await linkedPackages('mobile', platform)
    expect(release).toEqual(expect.arrayContaining(['react-native-maps', 'expo-camera', 'expo-secure-store']))
    expect(await linkedPackages('dev/phone', platform)).toEqual([...release, '@notifee/react-native'].sort())
  })
})
