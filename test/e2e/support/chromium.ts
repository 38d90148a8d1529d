import { existsSync } from 'node:fs'
import path from 'node:path'

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-US', timezoneId: 'America/Chicago' }

const NAMES = ['chromium', 'chromium-browser', 'google-chrome']

export const findChromium = () => {
  const named = process.env.CHROMIUM_PATH
  const folders = process.env.PATH.split(path.delimiter)
  const onPath = NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)))
  const found = (named ? [named] : onPath).find(existsSync)
  if (!found) {
    throw new Error(
      `The browser tests need Chromium, and there is none ${named ? `at ${named}` : 'on PATH'}.\n` +
        'Install it, or set CHROMIUM_PATH to its executable.',
    )
  }
  return found
}

const UNWANTED_FEATURES = [
  // Every new window loads its address bar's pop-ups, even when headless, which costs more than starting the app.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Chromium reads only the last such list, so this repeats what matters on loopback from Playwright's.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'OptimizationHints',
  'PaintHolding',
]

export const launchOptionsWith = (args = []) => ({
  executablePath: findChromium(),
  args: [
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    `--disable-features=${UNWANTED_FEATURES}`,
    ...args,
  ],
})
