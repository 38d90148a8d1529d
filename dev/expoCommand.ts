import path from 'node:path'

/** Without these, Expo calls its own servers and announces itself on the local network. */
const KEEP_LOCAL = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' }

/** The arguments with which `spawn` or `execFile` runs Expo's command line in a workspace under dev/. */
export const expoCommand = (
  workspace: string,
  args: string[],
  environment: Record<string, string> = {},
): [string, string[], { cwd: string; env: NodeJS.ProcessEnv }] => [
  process.execPath,
  [require.resolve('expo/bin/cli'), ...args],
  { cwd: path.join(__dirname, workspace), env: { ...process.env, ...KEEP_LOCAL, ...environment } },
]
