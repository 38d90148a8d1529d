import { readable } from '@baylet/backend/src/geocoding/labels'
import { loadAddresses } from '@baylet/backend/src/geocoding/loadAddresses'
import { LOOP, startWorld } from '../../support/world'

const ROWS = [
  [20, 'W LAKE ST', 'CHICAGO', '60601', 41.8858, -87.6286],
  [90, 'W LAKE ST', 'CHICAGO', '60601', 41.8858, -87.6306],
  [100, 'W LAKE ST', '', '', 41.8858, -87.631],
  [4000, 'W LAKE ST', 'CHICAGO', '60624', 41.8855, -87.7255],
  [20, 'E LAKE ST', 'CHICAGO', '60601', 41.8858, -87.627],
  [20, 'N LAKEVIEW AVENUE', 'CHICAGO', '60614', 41.927, -87.639],
  [5, 'E 71ST AV', 'CHICAGO', '60619', 41.766, -87.624],
  [3, 'CHICAGO AVE', 'EVANSTON', '60202', 42.02, -87.677],
  [7, "O'FARRELL ST", '', '', 37.7866, -122.405],
  [1, 'MILL RD', '', '', 39.7, -104.9],
  [1, 'MILL RD', '', '', 44.9, -93.2],
  [1, 'ELM ST', 'SPRINGFIELD', '', 39.8, -89.65],
  [1, 'ELM ST', 'SPRINGFIELD', '', 42.1, -72.59],
  ['4 bis', 'Rue du Sacré-Cœur', 'Saint-Étienne', '42000', 45.44, 4.39],
  [12, 'Boulevard Thiers', 'Saint-Étienne', '42000', 45.45, 4.4],
  [22, 'Mühlenstraße', 'Köln', '50667', 50.94, 6.95],
  ['22 A', 'Mühlenstraße', 'Köln', '50667', 50.9401, 6.9501],
  ['9b', 'Aachener Straße', 'Köln', '50674', 50.936, 6.93],
  ['1234-1236', 'N WELLS ST', 'CHICAGO', '60610', 41.9046, -87.6347],
  ['N123', 'BADGER RD', 'LODI', '', 43.31, -89.53],
  [1, 'Date Line Road', 'Waiyevo', '', -16.8, 179.9999],
].map(([number, street, city, postcode, lat, lng]) => ({ number, street, city, postcode, lat, lng }))

const NAMESAKES = Array.from({ length: 900 }, (_row, at) => ({
  number: 1,
  street: 'Main Street',
  city: 'Plainville',
  postcode: 70_000 + at,
  lat: 33 + at / 100,
  lng: -99,
}))

/** Two houses to a postcode. */
const CANAL = Array.from({ length: 200 }, (_row, at) => ({
  number: at + 1,
  street: 'Prinsengracht',
  city: 'Amsterdam',
  postcode: `${1100 + (at >> 1)} AB`,
  lat: 52.38 - at / 10_000,
  lng: 4.88,
}))

let world
beforeAll(async () => {
  world = await startWorld({}, { jobs: false })
  await loadAddresses(world.runtime.settings.DATABASE_URL, [...ROWS, ...NAMESAKES, ...CANAL])
})
afterAll(() => world.stop())

const find = async (query) => (await world.guest.call('findAddresses', { query })).items
const labels = async (query) => (await find(query)).map((place) => place.label)

describe('type-ahead', () => {
  test('finds a house at the far end of a street of a hundred postcodes', async () => {
    const [first] = await find({ q: 'Prinsengracht 199 Amsterdam', lat: 52.38, lng: 4.88 })
    expect(first).toEqual({ label: 'Prinsengracht 199, 1199 AB Amsterdam', lat: CANAL[198].lat, lng: 4.88 })
  })

  test("a flat's number does not cost the town that follows it", async () => {
    const [first] = await labels({ q: '20 Lake St, Apt 4, 60624', lat: 41.8858, lng: -87.6286 })
    expect(first).toMatch(/60624$/)
  })

  test('one letter finds the streets nearby, and a town wherever it is', async () => {
    expect((await labels({ q: '22 m', lat: 50.9, lng: 6.9 }))[0]).toBe('Mühlenstraße 22, 50667 Köln')
    expect(await labels({ q: '20 l' })).toContain('20 W Lake St, Chicago 60601')
    expect(await labels({ q: 'k', lat: 33, lng: -99 })).toContain('Köln')
  })

  test.each(
    Object.entries({
      '20 W Lake St, Chicago 60601': [
        '20 w lake st',
        '20 West Lake Street',
        'W Lake St 20',
        '20 w la',
        '20 west laek street',
        '20 W Lake Blvd',
        ' 20  W. Lake St.,, Chicago 60601',
        '20 W Lake St, Apt 4, Chicago, IL, USA',
        'Flat 2b, 20 W Lake St',
      ],
      '1234-1236 N Wells St, Chicago 60610': [
        '1234-1236 N Wells St, Chicago 60610',
        '1234-1236 N Wells St, Chicago, IL 60610',
        '1234 n wells',
      ],
      'N123 Badger Rd, Lodi': ['N123 Badger Rd, Lodi'],
      '4000 W Lake St, Chicago 60624': ['4000 lake'],
      '100 W Lake St, Chicago 60601': ['100 w lake st chicago', '100 w lake'],
      '20 N Lakeview Avenue, Chicago 60614': ['20 north lakeview av', '20 n lakeview ave', '20 lakveie'],
      '5 E 71st Av, Chicago 60619': ['5 east 71st avenue', '5 e 71 ave'],
      "7 O'Farrell St": ['7 ofarrell', '7 O’Farrell Street, San Francisco'],
      '4 bis Rue du Sacré-Cœur, 42000 Saint-Étienne': ['4bis rue du sacre coeur', '4 bis SACRÉ-CŒUR st etienne'],
      '12 Boulevard Thiers, 42000 Saint-Étienne': [
        '12 bd thiers',
        '12 bd tiers',
        '12 thierrs',
        '12 thiers saint etiemne',
      ],
      'Mühlenstraße 22, 50667 Köln': ['muhlenstrasse 22', 'Muehlenstr. 22, Koeln', 'Mühlen Straße 22', '22 mühlenstra'],
      'Mühlenstraße 22 A, 50667 Köln': ['Mühlenstraße 22a', 'Mühlenstr 22 a Köln'],
      'Aachener Straße 9b, 50674 Köln': ['Aachener Str. 9b', 'aachenerstrasse 9'],
      Chicago: ['chicago', 'chic', 'chicagp'],
      'Chicago 60614': ['60614'],
      'Chicago Ave, Evanston 60202': ['chicago ave'],
    }).flatMap(([label, texts]) => texts.map((q) => [q, label])),
  )('"%s" gives %s first', async (q, label) => {
    expect((await labels({ q }))[0]).toBe(label)
  })

  test('a number that the street lacks gives the street, at the closest number', async () => {
    expect((await find({ q: '88 w lake st' }))[0]).toEqual({
      label: 'W Lake St, Chicago 60601',
      lat: 41.8858,
      lng: -87.6306,
    })
  })

  test('a street is not listed again for its rows that name no town', async () => {
    expect(await labels({ q: 'west lake st', ...LOOP })).toEqual([
      'W Lake St, Chicago 60601',
      'W Lake St, Chicago 60624',
    ])
  })

  test.each([
    ['springfield', 39.8, -89.65],
    ['springfield', 42.1, -72.59],
    ['1 mill rd', 39.7, -104.9],
    ['1 mill rd', 44.9, -93.2],
    ['1 main', 33, -99],
    ['1 main', 41.5, -99],
  ])('"%s" gives the namesake at %d, %d to someone near it', async (q, lat, lng) => {
    expect((await find({ q, lat: lat + 0.001, lng }))[0]).toMatchObject({ lat, lng })
  })

  test('it keeps to the limit', async () => {
    expect(await find({ q: 'main', limit: 3 })).toHaveLength(3)
    expect(await find({ q: 'main', limit: 40 })).toHaveLength(40)
  })

  test.each(['xyzzy', 'rue xyzzy', "!&|:*'(\\", '99999999999999999999', '㌖'.repeat(200)])(
    'nonsense finds nothing (%#)',
    async (q) => {
      expect(await find({ q })).toEqual([])
    },
  )
})

describe('a dropped pin', () => {
  test('gives the nearest address', async () => {
    expect(await find(LOOP)).toEqual([{ label: '20 W Lake St, Chicago 60601', lat: 41.8858, lng: -87.6286 }])
  })

  test('reaches 150 metres', async () => {
    expect(await labels({ lat: 39.7013, lng: -104.9 })).toEqual(['1 Mill Rd'])
    expect(await labels({ lat: 39.7, lng: -104.9017 })).toEqual(['1 Mill Rd'])
    expect(await labels({ lat: 39.7014, lng: -104.9 })).toEqual([])
  })

  test('works across the 180th meridian and at a pole', async () => {
    expect(await labels({ lat: -16.8, lng: -179.9999 })).toEqual(['1 Date Line Road, Waiyevo'])
    expect(await labels({ lat: 90, lng: 0 })).toEqual([])
  })
})

test.each([
  ['MCKINLEY AVE NW', 'McKinley Ave NW'],
  ["KING'S 2ND WALK", "King's 2nd Walk"],
  ["RUE DE L'ÉGLISE", "Rue de l'Église"],
  ['AVENUE LOUIS XIV', 'Avenue Louis XIV'],
  ['high street', 'High Street'],
  ['DeKalb Ave', 'DeKalb Ave'],
])('%s is shown as %s', (name, shown) => {
  expect(readable(name)).toBe(shown)
})

describe('behind more avenues than a search takes for neighbours', () => {
  const streets = [
    ...Array.from({ length: 1100 }, (_row, at) => `Avenue Alder${at}`),
    'Avenue A',
    'K Avenue',
    'Avenue Zephyr',
  ]
  const rows = streets.map((street, at) => ({ number: 4, street, city: 'Gridtown', lat: -30 + at / 1e5, lng: 140 }))
  beforeAll(() => loadAddresses(world.runtime.settings.DATABASE_URL, rows))

  test.each([
    ['4 a', 'Avenue A'],
    ['4 aven', 'Avenue Alder0'],
    ['4 avenue al', 'Avenue Alder0'],
    ['4 avenue a', 'Avenue A'],
    ['4 avenue z', 'Avenue Zephyr'],
    ['4 k avenue', 'K Avenue'],
    ['4 ze', 'Avenue Zephyr'],
  ])('"%s" finds %s', async (q, street) => {
    expect((await labels({ q, lat: -30, lng: 140 }))[0]).toBe(`4 ${street}, Gridtown`)
  })
})
