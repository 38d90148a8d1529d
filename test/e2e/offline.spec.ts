import { LOOP } from '../support/world'
import { expect, test } from './support/fixtures'
import { at, button, comeBack, field, fill, openTab, saved, sees, smallTown, tap, text } from './support/steps'

test('three zones are still there after a failed refresh and two restarts, and the app recovers by itself', async ({
  world,
  device,
  page,
}) => {
  const { host } = await smallTown(world)
  await host.addZone({ name: 'North lot', lat: LOOP.lat + 0.006 })
  await host.addZone({ name: 'South lot', lat: LOOP.lat - 0.006 })
  await device.open()
  // When Playwright retries a click, it scrolls the frame that clips the sheet, which then covers the position button.
  await button(page, 'View spots: Lake Street Garage').click({ scroll: 'none' })
  await tap(page, /^A1 /, 'Back', 'Back')
  await expect.poll(() => saved(page)).toContain('listZoneSpots')

  await device.disconnect()
  await tap(page, 'Go to my position')
  await sees(page, 'Offline')
  for (let restart = 0; restart < 2; restart++) {
    await page.reload()
    await sees(page, 'Offline', '3 zones nearby', /^Updated \d+ min ago/)
  }
  await tap(page, 'View spots: Lake Street Garage', /^A1 /)
  await expect(button(page, 'Book')).toBeDisabled()

  await device.reconnect()
  await expect(button(page, 'Book')).toBeEnabled()
  await expect(text(page, 'Offline')).toBeHidden()
})

test('the pass is readable after a cold start offline, without having been opened', async ({ world, device, page }) => {
  const { driver, spot } = await smallTown(world, { accessNotes: 'Gate code 4821', noSignal: true })
  await driver.book(spot, at('10:10'))
  await device.open({ user: driver })
  await expect.poll(() => saved(page)).toContain('4821')

  await device.disconnect()
  await page.reload()
  await sees(page, 'Offline', /^Starts in \d+ min/)
  await tap(page, 'View booking')

  await sees(page, 'Spot A1', 'AB123CD', 'Gate code 4821', /Note the 8-character code/)
  await expect(button(page, 'Check-in')).toBeDisabled()
  await tap(page, 'Directions')
  await expect(device.notice).toContainText('Lake Street Garage')
})

test('a form is disabled offline, keeps what was typed, and sends nothing by itself', async ({
  world,
  device,
  page,
}) => {
  const { host } = await smallTown(world)
  await device.open({ path: '/spot-form', user: host })
  await fill(page, { Label: 'B7', 'Per hour': '3', 'Per day': '20' })

  await device.disconnect()
  await tap(page, 'Create')
  await sees(page, 'Offline')
  await expect(button(page, 'Create')).toBeDisabled()
  await expect(field(page, 'Label')).not.toBeEditable()

  await device.reconnect()
  await comeBack(page)
  await expect(field(page, 'Label')).toBeEditable()
  expect((await host.call('listOwnSpots')).items).toHaveLength(1)
  await tap(page, 'Create')
  await expect
    .poll(async () => (await host.call('listOwnSpots')).items.at(-1))
    .toMatchObject({ label: 'B7', pricePerHour: 300 })
})

test('a read is tried three more times, then fails with a way to try again', async ({ world, device, page }) => {
  const host = await world.newHost()
  await device.open({ path: '/profile', user: host })
  let tries = 0
  await page.route('**/me/earnings*', (route) => {
    tries++
    return route.abort('connectionreset')
  })

  await tap(page, 'Earnings')
  await sees(page, 'This did not load')
  expect(tries).toBe(4)

  await page.unrouteAll()
  await tap(page, 'Try again')
  await sees(page, /^Payouts are made outside the app/)
})

test('the phone never keeps a QR secret, and signing out clears what is private and revokes the token', async ({
  world,
  device,
  page,
}) => {
  const { host, spot } = await smallTown(world, { accessNotes: 'Gate code 4821' })
  const { shortCode } = await host.call('readQr', spot)
  await device.open({ path: '/my-spots', user: host })
  await tap(page, /^A1 /, 'Show QR')
  await sees(page, `${shortCode.slice(0, 4)}-${shortCode.slice(4)}`)
  await tap(page, 'Back', 'Back')
  await expect.poll(() => saved(page)).toContain('Gate code')
  expect(await saved(page)).not.toContain(shortCode)

  await page.getByRole('tab', { name: 'Profile' }).click()
  await tap(page, 'Sign out')

  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Gate code|accessToken/)
  await expect.poll(async () => (await host.send('readMe')).status).toBe(401)
})

test("a host's bookings and timeline say how old they are, and Earnings can step back from a month that it lacks", async ({
  world,
  device,
  page,
}) => {
  const { host, bookAndPay } = await smallTown(world)
  await bookAndPay(at('12:00'))
  await device.open({ path: '/profile', user: host })
  await tap(page, 'Earnings')
  await sees(page, '$4.00')
  await tap(page, 'Back', 'Host Bookings')
  await sees(page, /AB123CD/)
  await openTab(page, 'Timeline')
  await expect(button(page, /^Spot A1: /)).toBeVisible()

  await device.disconnect()
  await tap(page, 'Next day', 'Previous day')
  await sees(page, 'Offline', /^Updated \d+ min ago/)
  await openTab(page, 'List')
  await sees(page, /AB123CD/, /^Updated \d+ min ago/)

  await tap(page, 'Back', 'Earnings', 'Previous month')
  await expect(text(page, '$4.00')).toBeHidden()
  await tap(page, 'Next month')
  await sees(page, '$4.00')
})

test('offline somewhere else, the saved zones are not called nearby', async ({ world, device, page }) => {
  await smallTown(world)
  await device.open()
  await expect.poll(() => saved(page)).toContain('Lake Street Garage')

  await device.disconnect()
  await page.context().setGeolocation({ latitude: LOOP.lat + 0.2, longitude: LOOP.lng })
  await page.reload()
  await sees(page, 'Offline', '1 zone seen earlier')
})
