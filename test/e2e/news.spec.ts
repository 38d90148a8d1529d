import { expect, test } from './support/fixtures'
import { at, button, comeBack, hold, inboxReply, sees, smallTown, tap } from './support/steps'

test("a reminder's offer leads back to the payment that was left open", async ({ world, device, page }) => {
  const { driver, checkIn, bookAndPay, bookings } = await smallTown(world)
  const { id } = await checkIn(driver, await bookAndPay(at('10:00')))
  await world.setClock(at('11:45'))
  await driver.call('extend', { id, body: { quantity: 1 } })
  await device.open({ path: '/notifications', user: driver })

  await tap(page, 'Extend +1 hour')
  await tap(page.getByRole('dialog'), 'Pay $2.00')
  await expect.poll(bookings).toMatchObject([{ endAt: at('13:00'), totalPrice: 600 }])
})

test('a host who is booking elsewhere still hears of a booking on their own spot', async ({ world, device, page }) => {
  const { host, driver, spot } = await smallTown(world)
  const other = await world.newHost('Another host')
  const elsewhere = await other.addSpot(await other.addZone({ name: 'Elsewhere' }))
  const inbox = inboxReply(page)
  await device.open({ path: `/spots/${elsewhere.id}/book`, user: host })
  await inbox
  await sees(page, /^Free: now/)

  await driver.book(spot, at('12:00'))
  await comeBack(page)
  await expect(button(page.getByRole('alert'), /Lake Street Garage/)).toBeVisible()
  expect(await host.call('listNotifications')).toMatchObject({ unreadCount: 1 })
})

test("a host's cancellation is not hidden by its refund", async ({ world, device, page }) => {
  const { host, driver, bookAndPay } = await smallTown(world)
  const { id } = await bookAndPay(at('12:00'))
  const loaded = inboxReply(page)
  await device.open({ user: driver })
  await loaded
  await sees(page, '1 zone nearby')

  const release = await hold(page, '**/notifications?*')
  await host.call('cancelAsHost', { id, body: { reason: 'The ramp is closed' } })
  await expect.poll(async () => (await driver.call('listNotifications')).items[0].kind).toBe('payment_refunded')
  await release()
  await comeBack(page)

  await expect(button(page.getByRole('alert'), /^The host cancelled.*The ramp is closed/)).toBeVisible()
})
