import { expect, test } from './support/fixtures'
import { at, button, comeBack, hold, passSeconds, saved, sees, smallTown, tap, text } from './support/steps'

test('a payment that outlasts its hold is said to be refunded', async ({ world, device, page }) => {
  const { driver, spot } = await smallTown(world)
  await driver.book(spot, at('10:00'), { paymentMethod: 'wallet' })
  await device.open({ user: driver })
  const finishPaying = await hold(page, '**/wallet/payments')
  await tap(page, 'Pay $4.00')
  await tap(page.getByRole('dialog'), 'Pay $4.00')

  await world.setClock(at('10:11'))
  await comeBack(page)
  await sees(page, /^It was not paid within 10 minutes/)
  await finishPaying()

  await sees(page, 'The payment came too late, and is being refunded.', /^Refund(ed| under way)$/)
})

test('a late payment that has already gone back is not called a failure', async ({ world, device, page }) => {
  const { driver, spot } = await smallTown(world)
  const { id } = await driver.book(spot, at('10:00'), { paymentMethod: 'wallet' })
  await device.open({ user: driver })
  const finishPaying = await hold(page, '**/wallet/payments')
  const report = await hold(page, `**/bookings/${id}/payments`)
  await tap(page, 'Pay $4.00')
  await tap(page.getByRole('dialog'), 'Pay $4.00')
  await world.setClock(at('10:11'))
  await expect.poll(() => driver.call('readBooking', { id })).toMatchObject({ status: 'cancelled' })
  await Promise.all([page.waitForRequest(`**/bookings/${id}/payments`), finishPaying()])
  await world.setClock(at('10:20'))
  await expect.poll(() => driver.call('readBooking', { id })).toMatchObject({ refundedAmount: 400, refundPending: 0 })

  await report()

  await sees(page, 'The payment came too late, and is being refunded.')
})

test('an extension is held only until its booking ends, and cannot be paid after that', async ({
  world,
  device,
  page,
}) => {
  const { driver, bookAndPay } = await smallTown(world)
  const { id } = await bookAndPay(at('10:00'))
  await world.setClock(at('11:57'))
  await driver.call('extend', { id, body: { quantity: 1 } })
  await page.clock.install()
  await device.open({ path: `/bookings/${id}`, user: driver })
  await tap(page, 'Pay now')
  await sees(page, 'Held for you for 3 min')

  await hold(page, `**/bookings/${id}`)
  await passSeconds(world, page, 190)

  await sees(page, 'The time to pay has run out')
  await expect(button(page, 'Pay $2.00')).toBeDisabled()
})

test('offline, the Map passes over a booking that has ended since', async ({ world, device, page }) => {
  const { driver, spot } = await smallTown(world)
  await driver.book(spot, at('10:00'))
  const later = await driver.book(spot, at('14:00'))
  await page.clock.install()
  await device.open({ user: driver })
  await expect.poll(() => saved(page)).toContain(later.id)

  await device.disconnect()
  await passSeconds(world, page, 3 * 3600)

  await sees(page, /^Starts in (1 h|59 min)$/)
})

test('cash that was paid for a cancelled booking is asked back, and each side reads its own part', async ({
  world,
  device,
  page,
}) => {
  const { host, driver, spot } = await smallTown(world)
  const { id } = await driver.book(spot, at('15:00'))
  await host.call('markCash', { id })
  await device.open({ path: `/bookings/${id}`, user: driver })
  await tap(page, 'Cancel booking')
  await sees(page, 'Ask the host for the $4.00 that you paid in cash.')

  await host.call('cancelAsHost', { id, body: { reason: 'Flooded' } })
  await device.open({ path: `/bookings/${id}`, user: host })

  await sees(page, /^You cancelled this booking/, 'You owe back')
})

test('a driver who has paid is told before leaving early that nothing comes back', async ({ world, device, page }) => {
  const { driver, bookAndPay, checkIn } = await smallTown(world)
  const { id } = await checkIn(driver, await bookAndPay(at('10:00')))
  await device.open({ path: `/bookings/${id}`, user: driver })

  await tap(page, 'Check-out')

  await sees(page, /the unused time is not refunded/)
})

test('the form calls only a later stay free to cancel', async ({ world, device, page }) => {
  const { driver, spot } = await smallTown(world)
  await device.open({ path: `/spots/${spot.id}/book`, user: driver })
  await sees(page, 'A booking that starts now cannot be cancelled.')
  await expect(text(page, 'Free to cancel before the start')).toBeHidden()

  await page.getByRole('radio', { name: 'Later' }).click()

  await sees(page, 'Free to cancel before the start')
})

test("while a month's earnings load, the last month's are not shown as theirs", async ({ world, device, page }) => {
  const { host, bookAndPay } = await smallTown(world)
  await bookAndPay(at('12:00'))
  await device.open({ path: '/earnings', user: host })
  await sees(page, '$4.00')
  await hold(page, '**/me/earnings?*')

  await tap(page, 'Previous month')

  await sees(page, 'February 2031')
  await expect(text(page, /^\$4/)).toBeHidden()
})
