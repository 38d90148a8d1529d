import { DAY, HOUR, spanOf } from '@baylet/rules'
import { allPages, at, outcomeOf, setScene } from '../../support/bookingScene'

const scene = setScene()

const ROUNDS = 15

test('200 drivers racing for one slot give one booking and 199 refusals', async () => {
  const drivers = await Promise.all(Array.from({ length: 200 }, () => scene.world.newDriver()))
  const replies = await Promise.all(drivers.map((driver) => driver.tryToBook(scene.spot, at('10:00'))))
  expect(replies.filter(({ status }) => status !== 201).map(({ status, body }) => [status, body.message])).toEqual(
    Array(199).fill([409, 'Spot no longer available for that time']),
  )
  expect(await allPages(scene.host, 'listHostBookings')).toHaveLength(1)
})

test.each([
  ['blockSpot', 'spot'],
  ['blockZone', 'zone'],
])('%s racing a booking has one winner', async (route, place) => {
  for (let round = 1; round <= ROUNDS; round++) {
    const start = scene.clock() + round * DAY
    const racers = [
      () => scene.host.send(route, { id: scene[place].id, body: spanOf({ start, end: start + HOUR }) }),
      () => scene.driver.tryToBook(scene.spot, start),
    ]
    const replies = await Promise.all((round % 2 ? racers : racers.reverse()).map((race) => race()))
    expect(replies.map(outcomeOf).sort()).toEqual(['201', expect.stringMatching(/^409 (block_clash|spot_unavailable)/)])
  }
})

test('an extension racing a booking has one winner', async () => {
  for (let round = 1; round <= ROUNDS; round++) {
    const booking = await scene.driver.book(scene.spot, scene.clock() + round * DAY)
    const replies = await Promise.all([
      scene.attempt('extend', booking, { quantity: 1 }),
      scene.other.tryToBook(scene.spot, booking.endAt),
    ])
    expect(replies.filter(({ status }) => status >= 400).map(outcomeOf)).toEqual(['409 spot_unavailable'])
  }
})

test('two drivers moving to the last free bay have one winner', async () => {
  for (let round = 1; round <= ROUNDS; round++) {
    scene.jumpTo(scene.clock() + DAY)
    const zone = await scene.addZone()
    const [first, second, last] = await Promise.all(['1', '2', '3'].map((label) => scene.host.addSpot(zone, { label })))
    const bookings = [await scene.driver.book(first, scene.clock()), await scene.other.book(second, scene.clock())]
    const after = await Promise.all(bookings.map((booking) => scene.act('reportSpotTaken', booking)))
    expect(after.map(({ takenOutcome }) => takenOutcome).sort()).toEqual(['moved', 'no_spot'])
    expect(after.filter(({ spotId }) => spotId === last.id)).toHaveLength(1)
  }
})
