import { at, setScene } from '../../support/bookingScene'

const scene = setScene()

const earnings = (query?) => scene.host.call('readEarnings', { query })
const csvLines = async () => (await scene.host.call('exportEarnings')).trim().split('\r\n')

const takeCash = async (spot = scene.spot, startAt = at('10:00')) =>
  scene.host.call('markCash', { id: (await scene.driver.book(spot, startAt)).id })

test('money taken equals the payment rows, before and after the driver deletes their account', async () => {
  await takeCash()
  const kept = await scene.payAndReport(await scene.act('extend', await scene.bookAndPay('12:00'), { quantity: 1 }))
  await scene.act('reportPayment', kept, { providerRef: await scene.pay(kept, 77) })
  await scene.act('cancel', await scene.bookAndPay('16:00', { quantity: 5 }))
  await scene.other.book(scene.spot, at('22:00'), { quantity: 1 })
  await scene.runJobs(at('21:00'))

  const before = await earnings()
  expect(before.total).toMatchObject({ wallet: 600, cashReceived: 400, cashDue: 200, refunded: 1000 })
  const sums = () =>
    scene.sql('select status, sum(amount)::int from payments where host_id = $1 group by 1 order by 2', scene.host.id)
  const rows = [
    { status: 'cash_received', sum: 400 },
    { status: 'paid', sum: 600 },
    { status: 'refunded', sum: 1000 },
  ]
  expect(await sums()).toEqual(rows)

  await scene.driver.call('removeMe')
  const after = await earnings()
  expect(after.months).toEqual(before.months)
  expect(after.zones).toEqual([{ ...before.zones[0], occupancy: expect.any(Number) }])
  expect(await sums()).toEqual(rows)
  const [, ...lines] = await csvLines()
  expect(lines.map((line) => line.split(',').at(-2)).sort()).toEqual(['10.00', '2.00', '4.00', '4.00'])
  expect(lines.join()).not.toContain('AB123CD')
})

test("months follow the zone's clock, and a deleted zone keeps its takings", async () => {
  const annex = await scene.addZone({ name: 'Annex' })
  await takeCash(await scene.host.addSpot(annex, { pricePerHour: 50 }))
  scene.jumpTo(at('23:30', '2027-03-31'))
  await takeCash(scene.spot, scene.clock())
  await scene.host.call('removeZone', { id: annex.id })

  const april = await earnings()
  expect(april.months.slice(-3)).toMatchObject([
    { month: '2027-02', cashReceived: 0 },
    { month: '2027-03', cashReceived: 100 },
    { month: '2027-04', cashReceived: 400 },
  ])
  const march = await earnings({ month: '2027-03', zoneId: annex.id })
  expect(march.zones).toMatchObject([{ zoneName: 'Annex', cashReceived: 100 }])
})

test("a month runs from its first to its last day, and cash is due in the month of the stay's local start", async () => {
  scene.jumpTo(at('10:00', '2027-03-31'))
  await takeCash(scene.spot, scene.clock())
  await scene.driver.book(scene.spot, at('22:00', '2027-03-31'), { quantity: 1 })
  await scene.other.book(scene.spot, at('23:00', '2027-03-31'), { quantity: 3 })

  const march = { cashReceived: 400, cashDue: 200 }
  expect((await earnings()).zones).toMatchObject([march])
  expect((await earnings({ month: '2027-05' })).months).toMatchObject([
    ...['2026-12', '2027-01', '2027-02'].map((month) => ({ month, cashReceived: 0, cashDue: 0 })),
    { month: '2027-03', ...march },
    { month: '2027-04', cashReceived: 0, cashDue: 600 },
    { month: '2027-05', cashReceived: 0, cashDue: 0 },
  ])
})

test('occupancy is the booked share of the month, and time that was booked again counts once', async () => {
  await scene.addSpot('A2')
  const days = (quantity) => ({ unit: 'day', quantity })
  const first = await scene.driver.book(scene.spot, at('10:00', '2027-04-05'), days(3))
  expect((await earnings({ month: '2027-04' })).total.occupancy).toBeCloseTo(3 / 60, 6)
  await scene.scan('checkIn', first, first.startAt)
  await scene.scan('checkOut', first, at('10:00', '2027-04-06'))
  await scene.other.book(scene.spot, scene.clock(), days(2))
  expect((await earnings()).total.occupancy).toBeCloseTo(3 / 60, 6)
})

test.each([
  ['<b>=1+1', '<b>=1+1'],
  ['=1+1', "'=1+1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['Yard;=1+1', '"Yard;=1+1"'],
  ['"Yard",=1+1', '"""Yard"",=1+1"'],
])('a zone named %s stays text in the CSV', async (name, cell) => {
  await scene.editZone({ name })
  await takeCash()
  expect(await csvLines()).toEqual([
    'Date,Zone,Spot,Plate,Method,Status,Amount,Currency',
    `2027-03-01,${cell},A1,AB123CD,Cash,Received,4.00,USD`,
  ])
})

test('zones come by their takings, and equals by name', async () => {
  await takeCash(await scene.host.addSpot(await scene.addZone({ name: 'Yard' })))
  for (const name of ['Barn', 'annex']) {
    await scene.addZone({ name })
  }
  expect((await earnings()).zones.map(({ zoneName }) => zoneName)).toEqual(['Yard', 'annex', 'Barn', scene.zone.name])
})
