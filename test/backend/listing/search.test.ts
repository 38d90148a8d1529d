import { HOUR, MINUTE, spanOf, stayOf, toIso } from '@baylet/rules'
import fc from 'fast-check'
import { allPages, at, expectRefusal, outcomeOf, setScene } from '../../support/bookingScene'

const scene = setScene({ MAX_UNPAID_BOOKINGS: '10000', MAX_UNPAID_AT_ONCE: '10000' })

const nearby = async (query, { id, lat, lng } = scene.zone) =>
  (await allPages(scene.guest, 'findZones', { query: { lat, lng, ...query } })).find((zone) => zone.id === id)

const STAY = { from: at('10:00'), to: at('13:00') }

test('a zone counts the spots that match, with the total of the cheapest free one', async () => {
  await scene.addSpot('A2', { pricePerHour: 300, size: 'large' })
  await scene.addSpot('A3', { pricePerHour: 400, pricePerDay: 900, type: 'ev' })
  await scene.addSpot('A4', { pricePerHour: 1, active: false })
  await scene.book('12:00')
  expect(await nearby({})).toMatchObject({ totalSpots: 3, freeSpots: 3, lowestPrice: 200, closed: false })
  expect(await nearby(STAY)).toMatchObject({ totalSpots: 3, freeSpots: 2, lowestPrice: 900 })
  expect(await nearby({ ...STAY, type: 'ev' })).toMatchObject({ freeSpots: 1, lowestPrice: 1200 })
  expect(await nearby({ size: 'large' })).toMatchObject({ freeSpots: 1, lowestPrice: 300 })
  expect(await nearby({ ...STAY, maxPrice: 900 })).toMatchObject({ freeSpots: 1 })
  expect(await nearby({ ...STAY, maxPrice: 899 })).toMatchObject({ freeSpots: 0 })
  expect(await nearby({ ...STAY, to: at('10:00', '2027-03-03'), unit: 'day' })).toMatchObject({ lowestPrice: 1800 })
})

test('a zone without what is asked for is left out', async () => {
  await scene.editZone({ covered: true })
  expect(await nearby({ covered: true, stepFree: false })).toBeDefined()
  expect(await nearby({ stepFree: true })).toBeUndefined()
  expect(await nearby({ type: 'truck' })).toBeUndefined()
})

test('a stay that could be booked nowhere is refused', async () => {
  const search = (query) => scene.guest.send('listZoneSpots', { id: scene.zone.id, query: { ...STAY, ...query } })
  await expectRefusal(search({ from: at('08:00') }), '422 start_in_past', 'from')
  await expectRefusal(search({ to: at('11:00', '2027-03-02') }), '422 invalid_input', 'to')
})

test('a taken spot comes with a like spot and its own next free time', async () => {
  await scene.editZone({ openTime: '08:00', closeTime: '16:00' })
  await scene.addSpot('Bike', { type: 'motorbike', pricePerHour: 10 })
  const small = await scene.addSpot('Small', { size: 'small', pricePerHour: 100 })
  const large = await scene.addSpot('Large', { size: 'large', pricePerHour: 300 })
  await scene.book('12:00')
  expect(await scene.guest.call('findAlternatives', { id: scene.spot.id, query: STAY })).toEqual({
    likeSpot: large,
    nextStartAt: at('08:00', '2027-03-02'),
  })
  expect(await scene.guest.call('findBestSpot', { id: scene.zone.id, query: STAY })).toEqual({ spot: small })
})

test('whatever search calls free for a stay can be booked, and whatever it calls taken or closed cannot', async () => {
  // The clocks go forward in the night that follows.
  const now = Date.parse(at('12:00', '2027-03-27'))
  scene.jumpTo(now)
  const start = fc.integer({ min: 0, max: 120 }).map((step) => now + step * 30 * MINUTE)
  const stay = fc.oneof(
    { weight: 4, arbitrary: fc.record({ start, unit: fc.constant('hour'), quantity: fc.integer({ min: 1, max: 8 }) }) },
    { weight: 1, arbitrary: fc.record({ start, unit: fc.constant('day'), quantity: fc.constant(1) }) },
  )
  const hours = fc.constantFrom(['00:00', '23:59'], ['08:00', '20:00'], ['18:00', '09:30'], ['02:00', '01:00'])

  const bookAnd = (next, paymentMethod?) => async (spot, wish) => {
    const { status, body } = await scene.other.tryToBook(spot, wish.start, { ...wish, paymentMethod })
    return status === 201 && next(body)
  }
  const block = (route, idOf, weekdays) => (spot, wish) =>
    scene.host.send(route, { id: idOf(spot), body: { ...spanOf(stayOf(wish.start, 'hour', 3)), weekdays } })
  const extend = (booking) => scene.attempt('extend', booking, { quantity: 1 })
  const happenings = {
    booking: bookAnd(() => {}, 'cash'),
    hold: bookAnd(() => {}, 'wallet'),
    cancellation: bookAnd((booking) => scene.attempt('cancel', booking), 'cash'),
    extension: bookAnd(extend, 'cash'),
    pendingExtension: bookAnd(async (hold) => extend(await scene.payAndReport(hold)), 'wallet'),
    earlyArrival: (spot, wish) =>
      bookAnd((booking) => scene.scan('checkIn', booking), 'cash')(spot, { ...wish, start: now + HOUR / 4 }),
    spotBlock: block('blockSpot', ({ id }) => id, []),
    zoneBlock: block('blockZone', ({ zoneId }) => zoneId, [0, 1]),
  }
  const past = fc.array(fc.tuple(fc.constantFrom(...Object.keys(happenings)), fc.nat(1), stay), { maxLength: 7 })
  const seen = new Set()

  const agree = async (zone, { start: from, unit, quantity }) => {
    const query = { from: toIso(from), to: toIso(stayOf(from, unit, quantity).end), unit }
    const found = await nearby(query, zone)
    const outcomes = []
    for (const spot of await allPages(scene.guest, 'listZoneSpots', { id: zone.id, query })) {
      const outcome = outcomeOf(await scene.driver.tryToBook(spot, from, { unit, quantity }))
      const refusal = found.closed ? '422 outside_hours' : '409 spot_unavailable'
      expect(outcome).toBe(spot.status === 'free' ? '201' : refusal)
      outcomes.push(outcome)
      seen.add(outcome)
    }
    expect(outcomes).toHaveLength(2)
    expect(found.freeSpots).toBe(outcomes.filter((outcome) => outcome === '201').length)
  }

  const wishes = fc.array(stay, { minLength: 6, maxLength: 6 })
  await fc.assert(
    fc.asyncProperty(hours, past, wishes, async ([openTime, closeTime], events, stays) => {
      const zone = await scene.addZone({ openTime, closeTime })
      const spots = await Promise.all(['1', '2'].map((label) => scene.host.addSpot(zone, { label })))
      for (const [happening, index, wish] of events) {
        await happenings[happening](spots[index], wish)
      }
      for (const wish of stays) {
        await agree(zone, wish)
      }
    }),
    { seed: 20270327, numRuns: 25, unbiased: true },
  )
  expect(seen.size).toBe(3)
})
