import { LOOP, startWorld } from '../../support/world'

let world
afterEach(() => world.stop())

const find = async (query) => (await world.guest.call('findAddresses', { query })).items

test('a Geocoder that is handed in takes the place of the address table', async () => {
  const places = [
    { label: 'First place', lat: 1, lng: 2 },
    { label: 'Second place', lat: 3, lng: 4 },
  ]
  const search = jest.fn(async () => places)
  const geocoder = { search, reverse: async () => places[0] }
  world = await startWorld({}, { geocoder, jobs: false })

  expect(await find({ q: 'lake', ...LOOP, limit: 5 })).toEqual(places)
  expect(search).toHaveBeenCalledWith('lake', LOOP, 5)
  expect(await find(LOOP)).toEqual([places[0]])
})

test('an empty address table finds nothing', async () => {
  world = await startWorld({}, { jobs: false })

  expect(await find({ q: '20 West Lake Street' })).toEqual([])
  expect(await find({ q: 'lake', ...LOOP })).toEqual([])
  expect(await find(LOOP)).toEqual([])
})
