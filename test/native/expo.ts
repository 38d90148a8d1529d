import { execFile } from 'node:child_process'
import { mkdirSync } from 'node:fs'
import { tmpdir, userInfo } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'

export const ROOT = path.join(__dirname, '../..')
export const PLATFORMS = ['ios', 'android']

export const SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://parking.example.org',
  APP_ID: 'org.example.parking',
  BUILD_NUMBER: '7',
  GOOGLE_MAPS_ANDROID_KEY: 'android-maps-key',
  GOOGLE_MAPS_IOS_KEY: 'ios-maps-key',
}

/** Metro's cache is here too, so that no real build picks up code with these settings in it. */
export const SCRATCH = path.join(tmpdir(), `baylet-native-check-${userInfo().uid}`)
mkdirSync(SCRATCH, { recursive: true })

export const run = (tool, args, cwd, settings = {}) =>
  promisify(execFile)(process.execPath, [require.resolve(`expo/bin/${tool}`), ...args], {
    cwd,
    maxBuffer: 2 ** 26,
    env: {
      ...process.env,
      NODE_ENV: undefined,
      JEST_WORKER_ID: undefined,
      TMPDIR: SCRATCH,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...SETTINGS,
      ...settings,
    },
  })
