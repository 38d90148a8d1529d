import { expect, test } from './support/fixtures'
import { at, button, comeBack, sees, smallTown, tap } from './support/steps'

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
  const inbox = page.waitForResponse(
    (reply) => reply.request().method() === 'GET' && reply.url().includes('/notifications'),
  )
  await device.open({ path: `/spots/${elsewhere.id}/book`, user: host })
  await inbox
  await sees(page, /^Free: now/)

  await driver.book(spot, at('12:00'))
  await comeBack(page)
  await expect(button(page.getByRole('alert'), /Lake Street Garage/)).toBeVisible()
  expect(await host.call('listNotifications')).toMatchObject({ unreadCount: 1 })
})
