import { allPages, at, expectRefusal, idsOf, setScene, WALLET } from '../../support/bookingScene'

const scene = setScene()

const STARTS = ['2027-03-02', '2027-03-03', '2027-03-04'].map((date) => at('10:00', date))

const order = (starts, values?) => scene.driver.order(scene.spot, starts[0], { starts, ...values })
const clashesOf = ({ dates }) => dates.map(({ clash }) => clash)

test('the preview names each clash and totals the rest', async () => {
  await scene.editZone({ openTime: '08:00', closeTime: '18:00' })
  await scene.other.book(scene.spot, STARTS[1])
  const starts = [...STARTS, at('17:00', '2027-03-05'), at('10:00', '2027-05-03')]
  const preview = await scene.driver.call('previewSeries', order(starts))
  expect(clashesOf(preview)).toEqual([null, 'taken', null, 'closed', 'out_of_range'])
  expect(preview.totalPrice).toBe(800)
})

test('what the preview leaves can be booked, also if the stays run into each other', async () => {
  const twoDays = { unit: 'day', quantity: 2 }
  const preview = await scene.driver.call('previewSeries', order(STARTS, twoDays))
  expect(clashesOf(preview)).toEqual([null, 'taken', null])
  const rest = order([STARTS[0], STARTS[2]], { ...twoDays, expectedPrice: preview.totalPrice })
  expect((await scene.driver.call('reserveSeries', rest)).items).toHaveLength(2)
})

test('one taken date books none', async () => {
  await scene.other.book(scene.spot, STARTS[2])
  await expectRefusal(scene.driver.send('reserveSeries', order(STARTS)), '409 spot_unavailable')
  expect(await allPages(scene.driver, 'listBookings')).toEqual([])
  expect(await scene.inbox(scene.driver)).toEqual([])
})

test('a repeated request gives the same bookings', async () => {
  const request = { ...order(STARTS), headers: { 'idempotency-key': 'k' } }
  const first = await scene.driver.call('reserveSeries', request)
  expect(first.items.map(({ startAt }) => startAt)).toEqual(STARTS)
  expect(await scene.driver.call('reserveSeries', request)).toEqual(first)
})

test('cancelling the rest refunds or releases the later ones, and leaves the others', async () => {
  const { items } = await scene.driver.call('reserveSeries', order(STARTS, WALLET))
  const apart = await scene.driver.book(scene.spot, at('10:00', '2027-03-09'))
  await scene.payAndReport(await scene.read(items[0]))
  await scene.payAndReport(await scene.read(items[1]))
  expect(idsOf((await scene.act('cancelRest', items[1])).items)).toEqual(idsOf(items.slice(1)))
  await scene.runJobs()
  expect(await Promise.all(items.map(scene.keptFor))).toEqual([400, 0, 0])
  const upcoming = await allPages(scene.driver, 'listBookings', { query: { tab: 'upcoming' } })
  expect(idsOf(upcoming)).toEqual([items[0].id, apart.id])
})
