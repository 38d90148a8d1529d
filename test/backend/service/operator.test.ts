import { randomUUID } from 'node:crypto'
import { DAY } from '@baylet/rules'
import { mailedCode, runJobs } from '../../support/codes'
import { LOOP, startWorld } from '../../support/world'
import { buildRelease } from './release'

let release, world, host, driver, zone, spot
beforeAll(async () => {
  release = await buildRelease()
  world = await startWorld()
})
beforeEach(async () => {
  host = await world.newHost()
  driver = await world.newDriver()
  zone = await host.addZone()
  spot = await host.addSpot(zone)
})
afterAll(() => world.stop().then(release.remove))

const operator = (...args) => release.run('operator', { DATABASE_URL: world.runtime.settings.DATABASE_URL }, ...args)
const isListed = async ({ id }) =>
  (await world.guest.call('findZones', { query: LOOP })).items.some((item) => item.id === id)

test('reports are listed, with nothing that could steer a terminal, until they are dismissed', async () => {
  await driver.call('reportZone', {
    id: zone.id,
    body: { reason: 'unsafe', details: 'No\u001B[2J\u009B lights\nhere' },
  })
  const { output } = await operator('reports')
  expect(JSON.parse(output)).toMatchObject({ zoneId: zone.id, host: host.email, reason: 'unsafe' })
  expect(output.trim()).not.toMatch(/\p{Cc}/u)

  expect((await operator('dismiss', zone.id)).output).toBe('Reports deleted: 1.\n')
  expect((await operator('reports')).output).toBe('No open reports.\n')
})

test('a hidden zone cannot be found or booked, and its bookings stand', async () => {
  const booking = await driver.book(spot, Date.now() + DAY)
  await operator('hide-zone', zone.id)
  await host.call('editZone', { id: zone.id, body: { name: 'Test renamed', hidden: false, hiddenBy: null } })
  expect(await isListed(zone)).toBe(false)
  expect([(await driver.send('readZone', zone)).status, (await driver.send('readSpot', spot)).status]).toEqual([
    404, 404,
  ])
  expect((await driver.tryToBook(spot, Date.now() + 2 * DAY)).body.code).toBe('spot_inactive')
  expect((await driver.send('extend', { id: booking.id, body: { quantity: 1 } })).body.code).toBe('spot_unavailable')
  expect((await driver.call('readBooking', booking)).status).toBe('confirmed')
  expect((await host.call('readZone', zone)).hidden).toBe(true)

  await operator('show-zone', zone.id)
  expect(await isListed(zone)).toBe(true)
})

test('a suspended user stays out and unlisted until reinstated', async () => {
  const hiddenBefore = await host.addZone()
  await host.addSpot(hiddenBefore)
  await operator('hide-zone', hiddenBefore.id)
  const body = { email: host.email, password: host.password }

  await operator('suspend', host.email.toUpperCase())
  expect((await host.send('readMe')).status).toBe(401)
  expect((await host.send('signIn', { body })).body.code).toBe('account_suspended')
  const code = await mailedCode(world, host, 'reset')
  expect((await host.send('recoverPassword', { body: { ...body, code } })).body.code).toBe('account_suspended')
  expect((await operator('show-zone', zone.id)).code).toBe(1)
  expect(await isListed(zone)).toBe(false)

  await operator('reinstate', host.email)
  expect((await host.send('signIn', { body })).status).toBe(200)
  expect([await isListed(zone), await isListed(hiddenBefore)]).toEqual([true, false])
})

test('a refund cancels the booking and pays back once', async () => {
  const { id } = await driver.book(spot, Date.now() + DAY, { paymentMethod: 'wallet' })
  const payment = await world.wallet.pay(id, 400, 'paid')
  await driver.call('reportPayment', { id, body: payment })
  const outage = jest.spyOn(world.runtime.wallet, 'refund').mockRejectedValue(new Error('Down'))

  expect((await operator('refund', id)).output).toBe('The booking is cancelled. A refund of $4.00 is queued.\n')
  expect((await operator('refund', id)).output).toBe('The booking is cancelled. A refund of $4.00 is queued.\n')
  outage.mockRestore()
  await runJobs(world)
  expect((await operator('refund', id)).output).toBe('The booking is cancelled. There is nothing more to refund.\n')
  expect(await driver.call('readBooking', { id })).toMatchObject({
    cancelCause: 'operator',
    paymentStatus: 'refunded',
    refundedAmount: 400,
  })
  expect(await world.wallet.read(payment.providerRef)).toEqual({ amount: 400, refundedAmount: 400 })
})

test.each([
  ['hide-zone', 'seven', 'An id is a UUID.'],
  ['refund', randomUUID(), 'There is no booking'],
  ['suspend', 'nobody@example.com', 'There is no user nobody@example.com.'],
])('%s fails with a reason for a wrong argument', async (command, argument, reason) => {
  expect(await operator(command, argument)).toEqual({ code: 1, output: expect.stringContaining(reason) })
})
