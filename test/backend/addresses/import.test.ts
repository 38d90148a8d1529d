import { execFile } from 'node:child_process'
import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'
import { readAddressFile } from '@baylet/backend/src/geocoding/files/addressFile'
import { loadAddresses } from '@baylet/backend/src/geocoding/loadAddresses'
import { startWorld } from '../../support/world'

const HEADER = 'LON,LAT,NUMBER,STREET,UNIT,CITY,POSTCODE'
const ROW = '4.39,45.44,4 bis,Rue du Chœur,,Saint-Étienne,42000'
const PLACE = { label: '4 bis Rue du Chœur, 42000 Saint-Étienne', lat: 45.44, lng: 4.39 }
const MANY_ROWS = Array.from({ length: 4000 }, (_row, at) => `-87.6,41.8,${at},LONG ROAD,,CHICAGO,60601`).join('\n')

const feature = (values?) =>
  JSON.stringify({
    type: 'Feature',
    properties: { number: '4 bis', street: 'Rue du Chœur', unit: null, city: 'Saint-Étienne', postcode: 42000 },
    geometry: { type: 'Point', coordinates: [4.39, 45.44] },
    ...values,
  })

let world, folder, DATABASE_URL
beforeAll(async () => {
  world = await startWorld({}, { jobs: false })
  folder = await mkdtemp(path.join(tmpdir(), 'baylet-import-'))
  DATABASE_URL = world.runtime.settings.DATABASE_URL
})
beforeEach(() => world.runtime.db.$client.query('truncate addresses, streets, localities, spellings'))
afterAll(() => Promise.all([world.stop(), rm(folder, { recursive: true })]))

const importFile = async (content, options?, how?) => {
  const file = path.join(folder, 'addresses')
  await writeFile(file, content)
  return loadAddresses(DATABASE_URL, readAddressFile(file, { encoding: 'utf-8', ...options }), how)
}

const find = async (q) => (await world.guest.call('findAddresses', { query: { q } })).items
const stored = async () => (await world.runtime.db.$client.query('select from addresses')).rowCount

test.each([
  ['OpenAddresses CSV', `${HEADER}\n${ROW}\n`, {}],
  ['a byte-order mark, a title, blank rows and CRLF', `\uFEFFOur addresses\r\n\r\n${HEADER}\r\n,,\r\n${ROW}`, {}],
  ['a first column of GUIDs', `GlobalID,${HEADER}\n{8F2C61D0-1B7A-4E55-9C3D-0A6E7F124B98},${ROW}`, {}],
  ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t'), {}],
  ['line-delimited GeoJSON', `${feature()}\r\n\r\n`, {}],
  ['Windows-1252', Buffer.from(`${HEADER}\n${ROW}`.replace('œ', '\x9C'), 'latin1'), { encoding: 'windows-1252' }],
  [
    'named columns, semicolons and a spreadsheet’s numbers',
    'no;rep;voie;commune;cp;y;x\n4;bis;Rue du Chœur;Saint-Étienne;42.000;45,44;4,39',
    { number: 'no,rep', street: 'voie', city: 'commune', postcode: 'cp', lat: 'y', lng: 'x' },
  ],
])('it reads %s', async (_name, content, options) => {
  expect(await importFile(content, options)).toMatchObject({ read: 1, added: 1 })
  expect(await find('4 bis choeur')).toEqual([PLACE])
})

test('quotes, backslashes and control characters in a name stay text', async () => {
  await importFile(`${HEADER}\n-87.6,41.8,1\\2,"Old ""Mill"",\tBack\\Lane\0",,,`)
  expect((await find('1 old mill'))[0].label).toBe('1\\2 Old "Mill", Back\\Lane')
})

test('skipped rows are counted by reason', async () => {
  const rows = [
    HEADER,
    ROW,
    ROW,
    '4,45,1,,,,',
    '4,45,2,,,,',
    ',,1,A St,,,',
    'east,45,1,A St,,,',
    '951088,6335099,1,A St,,,',
    '4,45,1,A, St,,Lyon,69001',
    `4,45,1,${'A'.repeat(200)},,,`,
  ]
  expect(await importFile(rows.join('\n'))).toEqual({
    read: 9,
    usable: 2,
    distinct: 1,
    added: 1,
    updated: 0,
    skipped: {
      'no street': { count: 2, firstLine: 4 },
      'no coordinates': { count: 1, firstLine: 6 },
      'coordinates that are not decimal numbers': { count: 1, firstLine: 7 },
      'coordinates out of range (they must be WGS 84 degrees)': { count: 1, firstLine: 8 },
      'more cells than the header has': { count: 1, firstLine: 9 },
      'too long for an address': { count: 1, firstLine: 10 },
    },
  })
})

test('features without a point are skipped', async () => {
  const others = [null, { type: 'LineString', coordinates: [] }].map((geometry) => feature({ geometry }))
  const { skipped } = await importFile([feature(), ...others].join('\n'))
  expect(Object.keys(skipped)).toEqual(['no coordinates', 'a geometry that is not a point'])
})

test('a rerun adds nothing, and moves an address whose position was corrected', async () => {
  await importFile(`${HEADER}\n${ROW}`)
  expect(await importFile(feature())).toMatchObject({ added: 0, updated: 0 })
  expect(await importFile(`${HEADER}\n${ROW.replace('45.44', '45.46')}`)).toMatchObject({ added: 0, updated: 1 })
  expect(await find('4 bis choeur')).toEqual([{ ...PLACE, lat: 45.46 }])
  expect(await stored()).toBe(1)
})

test('in a file that is stored piece by piece the first row wins, and a late fault undoes it all', async () => {
  const rows = Array.from({ length: 45_000 }, (_row, at) => `-87.6,41.8,${at + 1},Long Rd,,,`)
  const file = [HEADER, ROW, ...rows, ROW.replace('45.44', '45.46')].join('\n')
  await expect(importFile(`${file}\n"unclosed`)).rejects.toThrow('not valid CSV')
  expect(await stored()).toBe(0)
  expect(await importFile(file, {}, { replace: true })).toMatchObject({ read: 45_002, added: 45_001, updated: 0 })
  expect(await stored()).toBe(45_001)
  expect(await find('4 bis choeur')).toEqual([PLACE])
})

test('two imports at once store each address once', async () => {
  const rows = [{ number: 1, street: 'Elm St', lat: 41.8, lng: -87.6 }]
  const reports = await Promise.all([loadAddresses(DATABASE_URL, rows), loadAddresses(DATABASE_URL, rows)])
  expect(reports.map((report) => report.added).sort()).toEqual([0, 1])
})

test('a second file adds to the first, unless it is to replace it', async () => {
  await importFile(`${HEADER}\n${MANY_ROWS}`)
  await importFile(feature())
  expect(await stored()).toBe(4001)
  await importFile(feature(), {}, { replace: true })
  expect(await stored()).toBe(1)
  expect(await find('chicago')).toEqual([])
})

test.each([
  ['It is empty', '', {}],
  ['No row holds an address', `${HEADER}\n951088,6335099,1,A St,,,`, {}],
  ['no column for: number, street', 'lon;lat;no;voie\n4;45;1;Rue Haute', {}],
  ['no column for: city ("ville")', `${HEADER}\n${ROW}`, { city: 'ville' }],
  ['No feature has a property for: city ("ville")', feature(), { city: 'ville' }],
  ['not UTF-8', Buffer.from(`${HEADER}\n${MANY_ROWS}\n4,45,1,Allée Haute,,,`, 'latin1'), {}],
  ['Quote Not Closed', `${HEADER}\n${MANY_ROWS}\n4,45,1,"Rue Haute,,,`, {}],
  ['Line 2 is not valid JSON', `${feature()}\n${feature().slice(0, 50)}`, {}],
  ['Line 1 is not valid JSON', `# Our addresses\n${feature()}`, {}],
  ['Line 1 is not a GeoJSON feature', '{"street":"Rue Haute"}', {}],
  ['one feature a line', `{"type":"FeatureCollection","features":[${feature()}]}`, {}],
])('a file is refused with "%s", and nothing changes', async (cause, content, options) => {
  await importFile(feature())
  await expect(importFile(content, options, { replace: true })).rejects.toThrow(cause)
  expect(await stored()).toBe(1)
  expect(await find('4 bis choeur')).toEqual([PLACE])
})

describe('the command', () => {
  const run = (...words) =>
    promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', require.resolve('@baylet/backend/src/commands/importAddresses'), ...words],
      { env: { ...process.env, DATABASE_URL, INIT_CWD: folder } },
    )

  test('takes a path from the folder where it was typed, and prints its counts', async () => {
    await writeFile(
      path.join(folder, 'town.csv'),
      [HEADER.replace('STREET', 'VOIE'), ROW, ROW, '4,45,1,,,,'].join('\n'),
    )
    const { stdout } = await run('town.csv', '--street', 'voie')
    expect(stdout).toContain('Added: 1\n')
    expect(stdout).toContain('Skipped: 2\n  no street: 1 (first in row 4)\n  same address as an earlier row: 1')
    expect(await find('4 bis choeur')).toEqual([PLACE])
  })

  test('fails with the cause', async () => {
    await expect(run('missing.csv')).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining('no such file') })
  })
})
