import sharp from 'sharp'
import { at, expectRefusal, setScene, WALLET } from '../../support/bookingScene'

const scene = setScene()

const paymentRows = (...ids) => scene.sql('select * from payments where id = any($1) order by amount', ids)
const paymentIdsOf = async ({ id }) =>
  (await scene.sql('select id from payments where booking_id = $1', id)).map((row) => row.id)

const UNLINKED = { booking_id: null, extension_id: null, provider_ref: null }

/** The wallet's own ledger belongs to the provider. */
const tablesHolding = async (text) => {
  const tables = await scene.sql(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema', 'local_wallet')`)
  const searches = tables.map(({ name }) => `select '${name}' as name from ${name} t where t::text ilike $1`)
  return (await scene.sql(searches.join(' union '), `%${text}%`)).map(({ name }) => name)
}

test.each([
  ['1 awaiting payment', () => scene.book('09:00', WALLET)],
  ['1 confirmed', () => scene.book('09:00')],
  ['1 checked in', async () => scene.scan('checkIn', await scene.book('09:00'))],
])('with %s, driver and host are refused and told which', async (which, book) => {
  await book()
  const asDriver = await expectRefusal(scene.driver.send('removeMe'), '409 account_has_bookings')
  const asHost = await expectRefusal(scene.host.send('removeMe'), '409 account_hosts_bookings')
  expect([asDriver.message, asHost.message]).toEqual(Array(2).fill(expect.stringContaining(which)))
})

test('nothing in any table leads to a user who used every feature', async () => {
  const user = await scene.world.newHost('Leaving user')
  const post = (route, { id }, body?) => user.call(route, { id, body, headers: { 'idempotency-key': route } })
  const pay = async (booking, outcome?) =>
    post('reportPayment', booking, { providerRef: await scene.pay(booking, booking.walletDue, outcome) })

  await user.call('requestEmailCode')
  await scene.runJobs()
  const [code] = /\d{8}/.exec(scene.world.outbox.findLast(({ to }) => to === user.email).text)
  await user.call('confirmAddress', { body: { code } })
  await user.call('editMe', { body: { pushToken: 'leaving-push-token' } })
  await scene.guest.send('signIn', { body: { email: user.email, password: 'not the password' } })
  await user.call('exportMe')

  const zone = await user.addZone({ name: 'Leaving drive', address: '9 Leaving Lane', accessNotes: 'Leaving gate' })
  const spot = await user.addSpot(zone, { label: 'Leaving 1' })
  const spare = await user.addSpot(zone, { label: 'Leaving 2' })
  const photo = new FormData()
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
  photo.set('photo', new Blob([await image.jpeg().toBuffer()]), 'photo.jpg')
  await post('putPhoto', spot, photo)
  await post('blockZone', zone, { startAt: at('20:00'), endAt: at('21:00'), weekdays: [1] })
  await post('markCash', await scene.act('reportSpotTaken', await scene.driver.book(spot, at('09:00'))))
  const hosted = await scene.payAndReport(await scene.driver.book(spot, at('14:00'), WALLET))
  await post('cancelAsHost', hosted, { reason: 'Leaving soon' })

  const vehicle = await user.call('addVehicle', { body: { plate: 'ZZ99GONE', make: 'Leaving make' } })
  const order = (clock, values) => scene.driver.order(scene.spot, at(clock), { vehicleId: vehicle.id, ...values })
  const stay = await pay(await post('reserve', {}, order('09:00', WALLET).body))
  await pay(await post('extend', stay, { quantity: 1 }))
  const { content } = await scene.host.call('readQr', { id: scene.spot.id })
  await post('checkIn', stay, { code: content })
  const series = (await user.call('reserveSeries', order('14:00', { starts: [at('14:00'), at('17:00')] }))).items
  await scene.host.call('markCash', { id: series[0].id })
  await post('saveZone', scene.zone)
  await post('reportZone', scene.zone, { reason: 'other', details: 'Leaving report' })
  await scene.runJobs(at('12:00'))
  await post('checkOut', stay, { code: content })
  await post('cancelRest', series[0])
  await scene.guest.call('requestPasswordCode', { body: { email: user.email } })

  const references = (await scene.world.wallet.listPayments(stay.id)).map(({ providerRef }) => providerRef)
  const ids = [user, zone, spot, spare, vehicle, stay, ...series].map(({ id }) => id)
  const traces = [user.displayName, user.email, vehicle.plate, zone.address, 'Leaving', ...ids, ...references]
  const findings = () => Promise.all(traces.map(async (trace) => [trace, await tablesHolding(trace)]))
  expect((await findings()).filter(([, tables]) => tables.length === 0)).toEqual([])
  expect(await tablesHolding('mail_code')).toContainEqual(expect.stringContaining('graphile_worker'))
  expect(await scene.sql('select from outbox')).not.toEqual([])
  expect(await scene.sql('select from graphile_worker.jobs')).not.toEqual([])

  await user.call('removeMe')
  expect((await findings()).filter(([, tables]) => tables.length > 0)).toEqual([])
  const mailed = scene.world.outbox.length
  await scene.runJobs()
  expect(scene.world.outbox).toHaveLength(mailed)
  expect(await scene.sql('select from graphile_worker.jobs')).toEqual([])
  await expectRefusal(user.send('readMe'), '401 unauthenticated')
  const body = { email: user.email, password: user.password }
  await expectRefusal(scene.guest.send('signIn', { body }), '401 wrong_credentials')
})

test("drivers keep the times and amounts of past stays, without the host's name or place", async () => {
  const booking = await scene.bookAndPay('09:00')
  await scene.runJobs(at('11:00'))
  await scene.host.call('removeMe')
  const kept = await scene.read(booking)
  expect(kept).toMatchObject({ startAt: at('09:00'), endAt: at('11:00'), totalPrice: 400, lat: null, hostId: null })
  const shown = [kept, await scene.inbox(scene.driver), await scene.act('readCalendarFile', booking)]
  expect(JSON.stringify(shown)).not.toMatch(/Lake|Test host|A1/)
})

test('a refund under way keeps its reference until it is done', async () => {
  const booking = await scene.act('cancel', await scene.bookAndPay('10:00'))
  const ids = await paymentIdsOf(booking)
  await scene.driver.call('removeMe')
  await scene.runJobs()
  expect(await scene.keptFor(booking)).toBe(0)
  expect(await paymentRows(...ids)).toMatchObject([
    { ...UNLINKED, amount: 400, currency: 'USD', method: 'wallet', status: 'refunded', created_at: at('09:00') },
  ])
})

describe('with a provider check under way', () => {
  let booking
  let ids

  beforeEach(async () => {
    booking = await scene.act('extend', await scene.scan('checkIn', await scene.bookAndPay('09:00')), { quantity: 1 })
    await scene.scan('checkOut', booking)
    ids = await paymentIdsOf(booking)
    await scene.driver.call('removeMe')
  })

  test("late money goes back, the host's stays, and then the link goes", async () => {
    await scene.pay(booking)
    await scene.runJobs(at('09:05'))
    await scene.runJobs(at('09:05', '2027-03-02'))
    expect(await scene.keptFor(booking)).toBe(400)
    expect(await tablesHolding(booking.id)).toEqual([])
  })

  test("an instance that hears from the provider after another has ended the check leaves the host's money", async () => {
    let overtaken = false
    scene.provider.listPayments.mockImplementation(async (id) => {
      if (id === booking.id && !overtaken) {
        overtaken = true
        await scene.runJobs()
      }
      return scene.world.wallet.listPayments(id)
    })
    await scene.runJobs(at('09:05', '2027-03-02'))
    expect(await scene.keptFor(booking)).toBe(400)
    expect(await paymentRows(...ids)).toMatchObject([{ ...UNLINKED, status: 'paid' }])
  })
})
