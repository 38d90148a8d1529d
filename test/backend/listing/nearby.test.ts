import { HOUR, toIso } from '@baylet/rules'
import fc from 'fast-check'
import { allPages, idsOf, setScene } from '../../support/bookingScene'

const scene = setScene()

const RADIAN = Math.PI / 180

const haversine = (a, b) => {
  const half = (degrees) => Math.sin((degrees * RADIAN) / 2) ** 2
  const h = half(a.lat - b.lat) + Math.cos(a.lat * RADIAN) * Math.cos(b.lat * RADIAN) * half(a.lng - b.lng)
  return 2 * 6_371_008.8 * Math.asin(Math.sqrt(h))
}

const share = fc.noBias(fc.integer({ min: -1000, max: 1000 })).map((thousandths) => thousandths / 1000)

test.each([
  ['a northern town', { lat: 69.65, lng: 18.96 }, 0.18],
  ['the equator at the prime meridian', { lat: 0, lng: 0 }, 0.06],
  ['the 180th meridian', { lat: -16.8, lng: 180 }, 0.06],
  ['the north pole', { lat: 89.99, lng: 30 }, 180],
  ['the south pole', { lat: -90, lng: 0 }, 180],
])('zones around %s agree with brute force, page by page', async (_place, centre, spread) => {
  const scattered = fc.sample(fc.tuple(share, share), { seed: 7, numRuns: 30 }).map(([north, east]) => ({
    lat: Math.max(-90, Math.min(90, centre.lat + north * 0.06)),
    lng: ((centre.lng + east * spread + 540) % 360) - 180,
  }))
  const tied = Array(7).fill({ ...centre, lat: centre.lat * 0.9999 })
  const zones = await Promise.all([centre, ...tied, ...scattered].map((place) => scene.addZone(place)))

  for (const query of [{ limit: 3 }, { limit: 200 }, { limit: 1, radius: 2000 }]) {
    const expected = zones.filter((zone) => haversine(zone, centre) <= (query.radius ?? 5000))
    expect(expected.length).toBeLessThan(zones.length)
    const found = await allPages(scene.guest, 'findZones', { query: { ...centre, ...query } })
    expect(idsOf(found).sort()).toEqual(idsOf(expected).sort())
    const metres = (list) => list.map((zone) => Math.round(haversine(zone, centre)))
    expect(found.map(({ distance }) => distance)).toEqual(metres(found))
    expect(metres(found)).toEqual(metres(expected).sort((a, b) => a - b))
  }
})

test('a search shows every change made since the last one, by whoever made it', async () => {
  const place = { lat: 53.48, lng: -2.24 }
  const zone = await scene.addZone({ ...place, accessNotes: 'Gate 1234' })
  const spot = await scene.host.addSpot(zone)
  const search = () => allPages(scene.guest, 'findZones', { query: place })
  expect(await search()).toMatchObject([{ name: zone.name, freeSpots: 1 }])

  const name = 'Yard "}, {" é'
  await scene.host.call('editZone', { id: zone.id, body: { name } })
  expect(await search()).toMatchObject([{ name, closed: false }])
  await scene.driver.book(spot, scene.clock())
  expect(await search()).toMatchObject([{ freeSpots: 0 }])
  await scene.sql("update zones set open_time = '12:00' where id = $1", zone.id)
  expect(await search()).toMatchObject([{ openTime: '12:00', closed: true }])
  expect(JSON.stringify(await search())).not.toContain('Gate')
  await scene.sql("update zones set hidden_by = 'operator' where id = $1", zone.id)
  expect(await search()).toEqual([])
})

test('counts and prices follow every change to the spots, by whoever made it', async () => {
  const place = { lat: 55.95, lng: -3.19 }
  const [near, far] = [await scene.addZone(place), await scene.addZone({ ...place, lat: 55.951 })]
  const tallies = async (filter) =>
    (await allPages(scene.guest, 'findZones', { query: { ...place, ...filter } })).map(
      ({ freeSpots, totalSpots, lowestPrice }) => `${freeSpots} of ${totalSpots} from ${lowestPrice}`,
    )
  const NONE = '0 of 0 from null'
  expect(await tallies()).toEqual([NONE, NONE])

  const cheap = await scene.host.addSpot(near, { label: 'C1', pricePerHour: 100 })
  const dear = await scene.host.addSpot(near, { label: 'C2', pricePerHour: 300, type: 'ev' })
  expect(await tallies()).toEqual(['2 of 2 from 100', NONE])
  expect(await tallies({ type: 'ev' })).toEqual(['1 of 1 from 300'])
  await scene.host.call('editSpots', { body: { ids: [cheap.id], pricePerHour: 150 } })
  expect(await tallies()).toEqual(['2 of 2 from 150', NONE])
  await scene.driver.book(cheap, scene.clock())
  expect(await tallies()).toEqual(['1 of 2 from 300', NONE])
  await scene.host.call('editSpot', { id: dear.id, body: { zoneId: far.id } })
  expect(await tallies()).toEqual(['0 of 1 from 150', '1 of 1 from 300'])
  await scene.sql('update spots set active = false where id = $1', cheap.id)
  expect(await tallies()).toEqual([NONE, '1 of 1 from 300'])
  await scene.sql('update spots set price_per_day = 900 where id = $1', dear.id)
  const day = { unit: 'day', from: toIso(scene.clock()), to: toIso(scene.clock() + HOUR) }
  expect(await tallies(day)).toEqual([NONE, '1 of 1 from 900'])
  await scene.host.call('removeSpot', { id: dear.id })
  expect(await tallies()).toEqual([NONE, NONE])
})
