import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs'
import path from 'node:path'
import { gzipSync } from 'node:zlib'
import { LOGINS } from '@baylet/dev/town/town'
import { PLATFORMS, ROOT, run, SCRATCH, SETTINGS } from './expo'

const HERMES_MAGIC = 'c61fbc03c103191f'
/** React Native ships no Hermes compiler for Linux on Arm. */
const compiles = !(process.platform === 'linux' && process.arch === 'arm64')

const output = mkdtempSync(path.join(SCRATCH, 'export-'))
const megabytes = (bytes) => `${(bytes / 1e6).toFixed(1)} MB`

const exportEntry = async (project) => {
  const folder = path.join(output, project)
  await run(
    'cli',
    ['export', '--source-maps', '--output-dir', folder, ...(compiles ? [] : ['--no-bytecode'])],
    path.join(ROOT, project),
  )
  const read = (file) => readFileSync(path.join(folder, file))
  const { fileMetadata } = JSON.parse(read('metadata.json'))

  const bundleFor = (platform) => {
    const { bundle, assets } = fileMetadata[platform]
    const code = read(bundle)
    const assetBytes = assets.reduce((sum, asset) => sum + statSync(path.join(folder, asset.path)).size, 0)
    process.stdout.write(
      `${project}, ${platform}: ${megabytes(code.length)} of code (${megabytes(gzipSync(code).length)} gzipped), ${megabytes(assetBytes)} of assets\n`,
    )
    return {
      code,
      sources: JSON.parse(read(`${bundle}.map`)).sources,
      // Hermes keeps a string as ASCII or as UTF-16.
      holds: (text) => code.includes(text) || code.includes(text, 'utf16le'),
    }
  }
  return Object.fromEntries(PLATFORMS.map((platform) => [platform, bundleFor(platform)]))
}

let release, development

beforeAll(async () => {
  release = await exportEntry('mobile')
  development = await exportEntry('dev/phone')
})

afterAll(() => rmSync(output, { recursive: true }))

describe.each(PLATFORMS)('on %s', (platform) => {
  const testIfCompiled = compiles ? test : test.skip

  testIfCompiled('both entries compile to Hermes bytecode', () => {
    expect(release[platform].code.toString('hex', 0, 8)).toBe(HERMES_MAGIC)
    expect(development[platform].code.toString('hex', 0, 8)).toBe(HERMES_MAGIC)
  })

  test('only the development bundle has modules of dev/ or notifee', () => {
    const unshipped = ({ sources }) => sources.filter((source) => /^\/(dev|test|backend)\/|notifee/.test(source))

    expect(release[platform].sources).toContain('/mobile/App.tsx')
    expect(unshipped(release[platform])).toEqual([])
    expect(unshipped(development[platform])).toEqual(
      expect.arrayContaining(['/dev/app/localWallet.ts', expect.stringContaining('@notifee')]),
    )
  })

  test('the release bundle has no CSS parser, and only the compiled part of zod', () => {
    expect(release[platform].sources.filter((source) => source.includes('/css-tree/'))).toEqual([])
    expect(release[platform].sources.filter((source) => source.includes('node_modules/zod/'))).toEqual([])
    expect(release[platform].sources).toContain('/packages/baylet-zod/dist/index.js')
  })

  test("the release bundle holds the server's address, and no login or development route", () => {
    const logins = Object.values(LOGINS).flatMap((login) => Object.values(login))
    const developmentOnly = ['wallet/payments', 'notifee']

    expect(release[platform].holds(SETTINGS.EXPO_PUBLIC_API_URL)).toBe(true)
    expect([...logins, ...developmentOnly].filter(release[platform].holds)).toEqual([])
    expect(developmentOnly.filter(development[platform].holds)).toEqual(developmentOnly)
  })
})
