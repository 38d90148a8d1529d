import { expect, test } from './support/fixtures'
import { at, button, choose, fill, loseOneReply, repeatThisWeek, sees, smallTown, tap } from './support/steps'

test('a closed payment sheet is resumed, a lost reply does not charge twice, and cancelling refunds', async ({
  world,
  device,
  page,
}) => {
  const { driver, spot } = await smallTown(world)
  const { id } = await driver.book(spot, at('15:00'), { paymentMethod: 'wallet' })
  await device.open({ user: driver })
  await tap(page, 'Pay $4.00', 'Close')
  await sees(page, 'Awaiting payment', '10 min left to pay')

  await loseOneReply(page, '**/bookings/*/payments')
  await tap(page, 'Pay $4.00')
  await tap(page.getByRole('dialog'), 'Pay $4.00')
  await sees(page, 'Confirmed')

  await tap(page, 'Cancel booking')
  await sees(page, '$4.00 goes back to your wallet.')
  await tap(page, 'Yes, cancel')
  await sees(page, 'Cancelled', 'Refunded')
  expect(await world.wallet.listPayments(id)).toMatchObject([{ amount: 400, status: 'refunded' }])
})

test('tapping again after the reply to a cash extension is lost makes one extension', async ({
  world,
  device,
  page,
}) => {
  const { driver, spot, bookings } = await smallTown(world)
  const { id } = await driver.book(spot, at('10:00'))
  await device.open({ path: `/bookings/${id}`, user: driver })

  await loseOneReply(page, '**/extend')
  await tap(page, 'Extend', 'Extend +1 hour')
  await sees(page, /^Baylet did not answer/)
  await tap(page, 'Extend +1 hour')

  await sees(page, 'Your booking is extended')
  expect(await bookings()).toMatchObject([{ endAt: at('13:00'), cashDue: 600 }])
})

test('a later extension is a new one, although the reply to the last was lost', async ({ world, device, page }) => {
  const { driver, spot, bookings } = await smallTown(world)
  const { id } = await driver.book(spot, at('10:00'))
  await device.open({ path: `/bookings/${id}`, user: driver })

  await loseOneReply(page, '**/extend')
  await tap(page, 'Extend', 'Extend +1 hour', /^Baylet did not answer/, 'Close', 'Extend', 'Extend +1 hour')

  await sees(page, 'Your booking is extended')
  expect(await bookings()).toMatchObject([{ endAt: at('14:00') }])
})

test('a repeated booking survives losing its own reply and that of a payment', async ({ world, device, page }) => {
  const town = await smallTown(world)
  await repeatThisWeek(device, town)
  await sees(page, '5 bookings')

  await loseOneReply(page, '**/bookings/series')
  await loseOneReply(page, '**/bookings/*/payments')
  await tap(page, 'Confirm', /^Baylet did not answer/)
  await sees(page, /^Taken: /)
  await tap(page, 'Confirm')

  await sees(page, '5 of 5 booked')
  expect((await town.bookings()).map(({ paymentStatus }) => paymentStatus)).toEqual(Array(5).fill('paid'))
})

test('a check-in whose reply is lost still ends at the pass', async ({ world, device, page }) => {
  const { host, driver, spot } = await smallTown(world)
  const { id } = await driver.book(spot, at('10:00'))
  await device.open({ path: `/bookings/${id}`, user: driver, camera: 'denied' })
  await tap(page, 'Check-in')

  await loseOneReply(page, '**/checkin')
  await fill(page, { 'Code on the sign': (await host.call('readQr', spot)).shortCode })
  await tap(page, 'Check-in')
  await sees(page, 'Checked in')
})

test('the payment sheet cannot be closed and paid again while the wallet is slow', async ({ world, device, page }) => {
  const { driver, spot } = await smallTown(world)
  const { id } = await driver.book(spot, at('15:00'), { paymentMethod: 'wallet' })
  await device.open({ path: `/bookings/${id}?open=payment`, user: driver })
  const waiting = new Promise((resolve) => page.route('**/dev/wallet/payments', resolve))

  await tap(page.getByRole('dialog'), 'Pay $4.00', 'Pay $4.00')
  await expect(button(page, 'Close')).toBeDisabled()
  await (await waiting).continue()

  await sees(page, 'Confirmed')
  expect(await world.wallet.listPayments(id)).toHaveLength(1)
})

test('creating a zone again after a lost reply makes one zone', async ({ world, device, page }) => {
  const host = await world.newHost()
  await device.open({ path: '/zone-form', user: host })
  await fill(page, { Name: 'Dearborn driveway', Address: '180 N Dearborn St' })

  await loseOneReply(page, `${world.url}/zones`)
  await tap(page, 'Pin the centre', 'Create', /^Baylet did not answer/, 'Create', /^Zone created/)
  expect((await host.call('listOwnZones')).items).toHaveLength(1)
})

test('spots, a block or a vehicle that are sent again after a lost reply are made once', async ({
  world,
  device,
  page,
}) => {
  const { host, zone } = await smallTown(world)
  const twice = async (path, label) => {
    await loseOneReply(page, path)
    await tap(page, label, /^Baylet did not answer/, label)
  }

  await device.open({ path: '/spot-form', user: host })
  await choose(page, 'Many spots')
  await fill(page, { 'First label': 'B1', 'Last label': 'B3', 'Per hour': '6', 'Per day': '42' })
  await twice('**/spots/batch', 'Create 3 spots')
  await sees(page, 'Saved')

  await device.open({ path: `/zones/${zone.id}/blocks/new`, user: host })
  await twice(`${world.url}/zones/*/blocks`, 'Block')
  await sees(page, 'Time blocked')
  expect((await host.call('listBlocks', zone)).items).toHaveLength(1)

  await device.open({ path: '/vehicles', user: host })
  await tap(page, 'Add vehicle')
  await fill(page, { Plate: 'KL482' })
  await twice('**/me/vehicles', 'Save vehicle')
  await expect(page.getByRole('dialog')).toBeHidden()
  expect((await host.call('listVehicles')).items).toHaveLength(1)
})

test('Profile shows what a change did, although its reply was lost', async ({ world, device, page }) => {
  const user = await world.newDriver()
  const synced = page.waitForResponse((reply) => reply.request().method() === 'PATCH')
  await device.open({ path: '/profile', user })
  await synced
  const mail = page.getByRole('switch', { name: /^Email updates/ })

  await loseOneReply(page, `${world.url}/me`)
  await mail.click()
  await tap(page, /^Baylet did not answer/)
  await expect(mail).not.toBeChecked()

  await loseOneReply(page, `${world.url}/me`)
  await tap(page, 'Delete account', 'Delete')
  await sees(page, /your account has been deleted/, /^You were signed out/)
})

test('a booking whose reply is lost opens by itself, before another spot can be offered', async ({
  world,
  device,
  page,
}) => {
  const { driver, spot, bookings } = await smallTown(world)
  await device.open({ path: `/spots/${spot.id}/book?paymentMethod=cash`, user: driver })
  await tap(page, 'Longer')

  await loseOneReply(page, `${world.url}/bookings`)
  await tap(page, 'Confirm')

  await sees(page, 'Confirmed', 'Cash due')
  expect(await bookings()).toMatchObject([{ quantity: 2 }])
})

test('"Now" is still now when it is sent again after an outage', async ({ world, device, page }) => {
  const { driver, spot, bookings } = await smallTown(world)
  await device.open({ path: `/spots/${spot.id}/book?paymentMethod=cash`, user: driver })
  await page.route(`${world.url}/bookings`, (route) => route.abort('connectionreset'), { times: 1 })
  await tap(page, 'Confirm', /^Baylet did not answer/)

  await world.setClock(at('10:20'))
  await tap(page, 'Confirm')

  await expect.poll(bookings).toMatchObject([{ startAt: at('10:20') }])
})

test("a date that the host cancelled meanwhile does not cost a repeated booking's others", async ({
  world,
  device,
  page,
}) => {
  const town = await smallTown(world)
  await repeatThisWeek(device, town)
  await choose(page, /^Pay the host in cash/)
  await sees(page, '5 bookings')
  await loseOneReply(page, '**/bookings/series')
  await tap(page, 'Confirm', /^Baylet did not answer/)

  const [, { id }] = (await town.driver.call('listBookings', { query: { tab: 'upcoming' } })).items
  await town.host.call('cancelAsHost', { id, body: { reason: 'The ramp is closed' } })
  await tap(page, 'Confirm')

  await sees(page, '4 of 5 booked')
})
