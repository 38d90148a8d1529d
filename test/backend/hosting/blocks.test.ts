import { DAY, toIso } from '@baylet/rules'
import { allPages, at, expectRefusal, idsOf, LONDON, setScene, WALLET } from '../../support/bookingScene'
import { LOOP } from '../../support/world'

const scene = setScene()

const TAKEN = '409 spot_unavailable'
const NOON = { startAt: at('12:00'), endAt: at('14:00') }
const THURSDAY_EVENINGS = { startAt: at('18:00', '2027-03-04'), endAt: at('22:00', '2027-03-04'), weekdays: [4] }

const takenOn = async (date, spot = scene.spot) => {
  const query = { from: at('00:00', date), to: toIso(Date.parse(date) + DAY) }
  return (await scene.guest.call('readAvailability', { id: spot.id, query })).taken
}

describe.each([
  ['blockSpot', 'spot'],
  ['blockZone', 'zone'],
])('%s', (route, place) => {
  const block = (body) => scene.host.call(route, { id: scene[place].id, body })
  const tryToBlock = (body) => scene.host.send(route, { id: scene[place].id, body })

  test('stops bookings and extensions, and shows to drivers only as taken', async () => {
    const booking = await scene.book('10:00')
    await block(NOON)
    expect(await scene.otherTries(at('13:00'))).toBe(TAKEN)
    await expectRefusal(scene.attempt('extend', booking, { quantity: 1 }), TAKEN)
    expect(await takenOn('2027-03-01')).toEqual([{ startAt: at('10:00'), endAt: at('14:00') }])
    expect(await scene.otherTries(at('14:00'))).toBe('201')
  })

  test('never covers a booking or a hold, and lists them', async () => {
    const bookings = [await scene.book('11:00'), await scene.book('13:00', WALLET)]
    await scene.book('15:00')
    const { clashes } = await expectRefusal(tryToBlock(NOON), '409 block_clash')
    expect(clashes.map(({ bookingId }) => bookingId)).toEqual(idsOf(bookings))
    expect(await allPages(scene.host, 'listBlocks', scene.zone)).toEqual([])
  })

  test('repeats at the same local time across a clock change', async () => {
    await block(THURSDAY_EVENINGS)
    expect(await takenOn('2027-03-25')).toMatchObject([{ startAt: at('18:00', '2027-03-25') }])
    expect(await takenOn('2027-04-01')).toMatchObject([{ startAt: at('17:00', '2027-04-01') }])
    expect(await scene.otherTries(at('17:00', '2027-04-01'))).toBe(TAKEN)
    expect(await scene.otherTries(at('21:00', '2027-04-01'))).toBe('201')
    expect(await scene.otherTries(at('18:00', '2027-04-02'))).toBe('201')
  })

  test('on every day of the week leaves the hours between free, in search and for an extension', async () => {
    await block({ ...NOON, weekdays: [0, 1, 2, 3, 4, 5, 6] })
    const freeFor = async (from, to) => {
      const query = { from: at(from, '2027-03-10'), to: at(to, '2027-03-10') }
      const zones = await allPages(scene.guest, 'findZones', { query: { ...LONDON, ...query } })
      const [spot] = await allPages(scene.guest, 'listZoneSpots', { id: scene.zone.id, query })
      return [zones.find(({ id }) => id === scene.zone.id).freeSpots, spot.status]
    }
    expect(await freeFor('10:00', '12:00')).toEqual([1, 'free'])
    expect(await freeFor('13:00', '15:00')).toEqual([0, 'booked'])
    expect(await freeFor('14:00', '16:00')).toEqual([1, 'free'])

    const booking = await scene.driver.book(scene.spot, at('09:00', '2027-03-10'))
    await scene.act('extend', booking, { quantity: 1 })
    await expectRefusal(scene.attempt('extend', booking, { quantity: 1 }), TAKEN)
  })

  test('is stored once and topped up past the longest stay, without a date that was removed', async () => {
    const { id } = await block(THURSDAY_EVENINGS)
    await scene.host.call('removeBlockDate', { id, date: '2027-09-23' })
    await scene.runJobs(at('09:00', '2027-07-03'))
    expect(await takenOn('2027-09-23')).toEqual([])
    expect(await takenOn('2027-09-30')).toHaveLength(1)
    expect(await takenOn('2027-03-04')).toEqual([])
    expect(idsOf(await allPages(scene.host, 'listBlocks', scene.zone))).toEqual([id])
  })

  test('gives up one date, or the series', async () => {
    const { id } = await block(THURSDAY_EVENINGS)
    await scene.host.call('removeBlockDate', { id, date: '2027-03-11' })
    await expectRefusal(scene.host.send('removeBlockDate', { id, date: '2027-03-12' }), '404 not_found')
    expect(await scene.otherTries(at('19:00', '2027-03-11'))).toBe('201')
    expect(await scene.otherTries(at('19:00', '2027-03-18'))).toBe(TAKEN)
    await scene.host.call('removeBlock', { id })
    expect(await scene.otherTries(at('19:00', '2027-03-18'))).toBe('201')
  })

  test('can leave out the weeks that have a booking', async () => {
    await scene.driver.book(scene.spot, at('19:00', '2027-04-15'))
    await expectRefusal(tryToBlock(THURSDAY_EVENINGS), '409 block_clash')
    expect((await block({ ...THURSDAY_EVENINGS, skipClashes: true })).skippedDates).toEqual(['2027-04-15'])
  })

  test('may overlap another block, which outlives it', async () => {
    await scene.host.call('blockSpot', { id: scene.spot.id, body: NOON })
    await scene.host.call('removeBlock', { id: (await block(NOON)).id })
    expect(await scene.otherTries(at('12:00'))).toBe(TAKEN)
  })
})

test("a zone's block covers spots added later, and a spot's block no other spot", async () => {
  await scene.host.call('blockZone', { id: scene.zone.id, body: THURSDAY_EVENINGS })
  await scene.host.call('blockSpot', { id: scene.spot.id, body: NOON })
  const later = await scene.addSpot('A2')
  await expectRefusal(scene.driver.tryToBook(later, at('19:00', '2027-04-15')), TAKEN)
  expect(await takenOn('2027-03-01', later)).toEqual([])
})

test.each([
  ['zone', () => scene.editZone(LOOP)],
  ['spot', async () => scene.editSpot({ zoneId: (await scene.addZone(LOOP)).id })],
])('a weekly block keeps its local time when its %s moves from London to Chicago', async (_thing, move) => {
  await scene.host.call('blockSpot', { id: scene.spot.id, body: { ...NOON, weekdays: [4] } })
  await move()
  expect(await takenOn('2027-03-04')).toEqual([
    { startAt: at('18:00', '2027-03-04'), endAt: at('20:00', '2027-03-04') },
  ])
})

test('a block follows its spot to another zone', async () => {
  await scene.host.call('blockSpot', { id: scene.spot.id, body: NOON })
  await scene.editSpot({ zoneId: (await scene.addZone()).id })
  expect(await scene.otherTries(at('12:00'))).toBe(TAKEN)
})

test('a weekly block still reaches past the longest stay after 13 days without jobs', async () => {
  await scene.host.call('blockSpot', { id: scene.spot.id, body: THURSDAY_EVENINGS })
  scene.jumpTo(at('09:00', '2027-03-14'))
  const booking = await scene.driver.book(scene.spot, at('09:00', '2027-05-11'), { unit: 'day', quantity: 1 })
  await expectRefusal(scene.attempt('extend', booking, { quantity: 2 }), TAKEN)
  expect(await takenOn('2027-06-10')).toHaveLength(1)
})

test('a block that is topped up too late leaves out the week that was booked meanwhile', async () => {
  await scene.host.call('blockZone', { id: scene.zone.id, body: THURSDAY_EVENINGS })
  scene.jumpTo(at('09:00', '2027-04-25'))
  const { startAt, endAt } = await scene.driver.book(scene.spot, at('18:00', '2027-06-17'))
  await scene.runJobs()
  expect(await takenOn('2027-06-17')).toEqual([{ startAt, endAt }])
  expect(await takenOn('2027-06-24')).toMatchObject([{ startAt: at('17:00', '2027-06-24') }])
})

test.each([
  ['ends before it starts', { startAt: at('14:00'), endAt: at('12:00') }],
  ['is over', { startAt: at('07:00'), endAt: at('08:00') }],
  ['lasts over a year', { startAt: at('12:00'), endAt: at('12:00', '2028-06-01') }],
  ['is weekly and over 24 hours', { ...THURSDAY_EVENINGS, endAt: at('18:30', '2027-03-05') }],
])('a block that %s is refused by field', (_fault, body) =>
  expectRefusal(scene.host.send('blockSpot', { id: scene.spot.id, body }), '422 invalid_input', 'endAt'),
)

test('a weekly block may be a whole day, also the long one on which the clocks go back', async () => {
  const body = { startAt: '2027-10-31T00:00:00+01:00', endAt: at('00:00', '2027-11-01'), weekdays: [0] }
  await scene.host.call('blockSpot', { id: scene.spot.id, body })
  await scene.runJobs(at('09:00', '2027-10-01'))
  expect(await takenOn('2027-11-07')).toEqual([
    { startAt: at('00:00', '2027-11-07'), endAt: at('00:00', '2027-11-08') },
  ])
})
