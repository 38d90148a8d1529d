import { setTimeout as sleep } from 'node:timers/promises'
import { HOUR } from '@baylet/rules'
import { at, expectRefusal, outcomeOf, setScene, WALLET } from '../../support/bookingScene'

const scene = setScene()

const ORPHANS = `
  select id from bookings where status in ('pending_payment', 'confirmed', 'checked_in')
    and (spot_id in (select id from spots) and vehicle_id in (select id from vehicles)
      and id in (select booking_id from claims)) is not true
  union all select id from bookings where host_id not in (select id from users)
  union all select id from payments where host_id not in (select id from users)
  union all select id from spots where owner_id not in (select id from users)`

test.each([
  ['a zone', ({ host, zone }) => host.send('removeZone', { id: zone.id })],
  ['a vehicle', ({ driver }) => driver.send('removeVehicle', { id: driver.vehicle.id })],
  ["a host's account", ({ host }) => host.send('removeMe')],
  ["a driver's account", ({ driver }) => driver.send('removeMe')],
])('deleting %s while bookings arrive leaves no orphan and no stranded money', async (_thing, remove) => {
  const expected = []
  // A negative head start lets the bookings go first.
  for (const headStart of [8, 2, 0, 0, -2, -5, -10, -20, -40, -80]) {
    const [host, driver] = await Promise.all([scene.world.newHost(), scene.world.newDriver()])
    const zone = await host.addZone()
    const spots = await Promise.all(['1', '2', '3'].map((label) => host.addSpot(zone, { label })))
    const bookAndPay = async (spot) => {
      await sleep(Math.max(0, headStart))
      const reply = await driver.tryToBook(spot, at('15:00'), WALLET)
      expect(outcomeOf(reply)).toMatch(/^(201|401|404)/)
      if (reply.status !== 201) {
        return []
      }
      const body = { providerRef: await scene.pay(reply.body) }
      return driver.call('reportPayment', { id: reply.body.id, body })
    }
    const [removal, ...paid] = await Promise.all([
      sleep(Math.max(0, -headStart)).then(() => remove({ host, zone, driver })),
      ...spots.map(bookAndPay),
    ])
    expect([204, 409]).toContain(removal.status)
    expected.push(...paid.flat().map((booking) => [booking, removal.status === 204 ? 0 : 400]))
  }

  await scene.runJobs(scene.clock() + HOUR)
  expect(await scene.sql(ORPHANS)).toEqual([])
  for (const [booking, kept] of expected) {
    expect([booking.status, await scene.keptFor(booking)]).toEqual([kept ? 'confirmed' : 'cancelled', kept])
  }
})

test('a vehicle is not deleted from under a booking that is moving to another spot', async () => {
  await scene.addSpot('A2')
  const booking = await scene.book('09:00')
  const waitFor = async (count) => {
    const waiting = "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'"
    while ((await scene.sql(waiting)).length < count) {
      await sleep(10)
    }
  }
  const gate = await scene.world.runtime.db.$client.connect()
  await gate.query('begin')
  await gate.query('select from spots where id = $1 for update', [scene.spot.id])
  const move = scene.act('reportSpotTaken', booking)
  await waitFor(1)
  const removal = scene.driver.send('removeVehicle', { id: booking.vehicleId })
  await waitFor(2)
  gate.release(true)
  expect((await move).takenOutcome).toBe('moved')
  await expectRefusal(removal, '409 vehicle_has_bookings')
})
