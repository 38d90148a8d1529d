import { loadAddresses } from '@baylet/backend/src/geocoding/loadAddresses'
import { LOOP } from '../support/world'
import { deviceOf } from './support/device'
import { expect, test } from './support/fixtures'
import { at, button, choose, comeBack, field, fill, pick, repeatThisWeek, sees, smallTown, tap } from './support/steps'

const addresses = (world) =>
  loadAddresses(world.runtime.settings.DATABASE_URL, [
    { number: '20', street: 'W Lake St', city: 'Chicago', postcode: '60601', ...LOOP },
    { number: '7', street: 'W Howard St', city: 'Chicago', postcode: '60626', lat: 42.019, lng: -87.67 },
  ])

test('with location denied, the map says so and an address finds the zones', async ({ world, device, page }) => {
  await Promise.all([smallTown(world), addresses(world)])
  await device.open({ position: 'denied' })
  await sees(page, /^Location is off/)

  await fill(page, { 'Search an address': 'lake street 20' })
  await tap(page, /^20 W Lake St/)
  await expect(button(page, 'Lake Street Garage, $2, 1 free')).toBeInViewport()
})

test('location that is allowed in Settings is used on coming back', async ({ world, device, page }) => {
  await smallTown(world)
  await device.open({ position: 'denied' })
  await sees(page, /^Location is off/)

  await page.context().grantPermissions(['geolocation'])
  await page.context().setGeolocation({ latitude: LOOP.lat, longitude: LOOP.lng })
  await comeBack(page)
  await sees(page, '1 zone nearby')
  await expect(page.getByText(/^Location is off/)).toBeHidden()
})

test('the Search key waits for the results of all that was typed', async ({ world, device, page }) => {
  await Promise.all([smallTown(world), addresses(world)])
  await device.open({ position: 'denied' })
  const box = field(page, 'Search an address')
  await box.fill('howard')
  await expect(button(page, /Howard/)).toBeVisible()

  await box.fill('20 w lake')
  await box.press('Enter')
  await expect(box).toHaveValue(/^20 W Lake St/)
  await sees(page, '1 zone nearby')
})

test('a position that never arrives gives way to address search', async ({ device, page }) => {
  await device.open({ position: 'never' })
  await sees(page, /^Your position could not be found/, 'Where do you want to park?')
})

test('with the camera denied, the code on the sign checks in, however it is typed', async ({ world, device, page }) => {
  const { host, driver, spot } = await smallTown(world)
  const { id } = await driver.book(spot, at('10:00'))
  const { shortCode } = await host.call('readQr', spot)
  await device.open({ path: `/bookings/${id}`, user: driver, camera: 'denied' })

  await tap(page, 'Check-in')
  await sees(page, /^Baylet has no camera access/)
  await fill(page, { 'Code on the sign': ` ${shortCode.slice(0, 4)} - ${shortCode.slice(4)}`.toLowerCase() })
  await tap(page, 'Check-in')
  await sees(page, 'Checked in')
})

test('a code that stays in front of the camera is sent once', async ({ world, device, page, newDevice, camera }) => {
  const { host, driver, spot } = await smallTown(world)
  const { id } = await driver.book(spot, at('10:00'))
  const hostPhone = await newDevice()
  await hostPhone.open({ path: `/spots/${spot.id}/qr`, user: host })
  await camera.show(hostPhone.page.getByRole('img', { name: /^QR code/ }))

  let sent = 0
  await page.route('**/checkin', async (route) => {
    sent++
    // Long enough for the camera to read it several times more.
    await page.waitForTimeout(2000)
    await route.continue()
  })
  await device.open({ path: `/bookings/${id}`, user: driver })
  await tap(page, 'Check-in')

  await sees(page, 'Checked in')
  expect(sent).toBe(1)
})

test('after a failed payment, Try again opens the form as it was', async ({ world, device, page }) => {
  const { driver, spot, bookings } = await smallTown(world)
  await device.open({ path: `/spots/${spot.id}/book`, user: driver })
  await tap(page, 'Longer')
  await choose(page, 'Later')
  await pick(page, 'Start time', '15:00')
  await device.failNextPayment()
  await tap(page, 'Confirm')
  await tap(page.getByRole('dialog'), 'Pay $4.00')
  await sees(page, 'The payment failed. You were not charged.', 'Cancelled')

  await tap(page, 'Try again')
  await sees(page, '2 hours', /Ends: Today, 5:00\sPM/)
  await tap(page, 'Confirm')
  await tap(page.getByRole('dialog'), 'Pay $4.00')

  await sees(page, 'Confirmed')
  expect((await bookings()).map(({ status }) => status).sort()).toEqual(['cancelled', 'confirmed'])
})

test('a price that changed while the form was open is asked about again', async ({ world, device, page }) => {
  const { host, driver, spot, bookings } = await smallTown(world)
  await device.open({ path: `/spots/${spot.id}/book?paymentMethod=cash`, user: driver })
  await sees(page, 'Total $2.00', 'AB123CD', /^Free: now/)

  await host.call('editSpot', { id: spot.id, body: { pricePerHour: 350 } })
  await tap(page, 'Confirm')
  await sees(page, /^The price has changed/, 'Total $3.50')
  await tap(page, 'Confirm')

  await sees(page, 'Confirmed')
  expect(await bookings()).toMatchObject([{ totalPrice: 350 }])
})

test('a token that expires in mid-form opens the prompt, and the form is as it was', async ({
  world,
  device,
  page,
}) => {
  const { host, driver, spot } = await smallTown(world)
  await device.open({ path: `/spots/${spot.id}/book`, user: driver })
  await choose(page, 'Days')
  await tap(page, 'Longer')
  await choose(page, /^Pay the host in cash/)

  await world.runtime.db.$client.query("update sessions set expires_at = '2031-01-01' where user_id = $1", [driver.id])
  // A poll may have met the 401 first.
  await button(page, 'Confirm').or(field(page, 'Email')).click()
  await sees(page, /^You were signed out/)
  await fill(page, { Email: driver.email, Password: driver.password })
  await tap(page, 'Sign in')

  await sees(page, '2 days', 'Total $30.00')
  await tap(page, 'Confirm')
  await sees(page, 'Confirmed')
  expect((await host.call('listHostBookings')).items).toMatchObject([
    { unit: 'day', quantity: 2, paymentMethod: 'cash' },
  ])
})

test('bad input is named beside its field, and a changed form is not dropped unasked', async ({
  world,
  device,
  page,
}) => {
  const { host } = await smallTown(world)
  await device.open({ path: '/my-spots', user: host })
  await tap(page, 'Add a spot')
  await fill(page, { Label: 'a1', 'Per hour': '2.505', 'Per day': '9' })
  await tap(page, 'Create')
  await expect(page.getByRole('alert').filter({ hasText: 'Use at most 2 decimals' })).toBeVisible()

  await fill(page, { 'Per hour': '2.5' })
  await tap(page, 'Create')
  await expect(field(page, 'Label')).toHaveAttribute('aria-invalid', 'true')

  await tap(page, 'Back', 'Keep editing')
  await expect(field(page, 'Per day')).toHaveValue('9')
  await tap(page, 'Back', 'Discard')
  await expect(button(page, /^A1 /i)).toHaveCount(1)
})

test('a screen that fails to draw recovers without a restart', async ({ world, browser, preview }) => {
  const { driver } = await smallTown(world)
  // A context of its own, since React logs the error that this test causes.
  const context = await browser.newContext()
  const page = await context.newPage()
  await page.route('**/me/vehicles*', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: [{ id: 'x', plate: {} }], nextCursor: null } }),
  )
  await (await deviceOf(page, { apiUrl: world.url, previewUrl: preview.url })).open({ path: '/vehicles', user: driver })
  await sees(page, 'Something went wrong')

  await page.unrouteAll()
  await tap(page, 'Try again')
  await sees(page, 'AB123CD')
  await context.close()
})

test('a searched address outlasts a return to the app from elsewhere, until the map is taken back to the user', async ({
  world,
  device,
  page,
}) => {
  await Promise.all([smallTown(world), addresses(world)])
  const box = field(page, 'Search an address')
  await device.open()
  await sees(page, '1 zone nearby')
  await box.fill('howard')
  await expect(button(page, /Howard/)).toBeVisible()
  await page.mouse.click(30, 480)
  await expect(button(page, /Howard/)).toBeHidden()
  await expect(box).toHaveValue('howard')

  await box.fill('20 w lake')
  await tap(page, /^20 W Lake St/)
  await page.context().setGeolocation({ latitude: LOOP.lat + 0.2, longitude: LOOP.lng })
  await comeBack(page)
  await expect(page.getByRole('img', { name: 'Your position' })).not.toBeInViewport()
  await sees(page, '1 zone nearby')
  await expect(box).toHaveValue(/^20 W Lake St/)

  await tap(page, 'Go to my position')
  await sees(page, 'No parking zones nearby')
  await expect(box).toHaveValue('')
})

test('a driver who finds the spot taken too early for a refund is told to ask again', async ({
  world,
  device,
  page,
}) => {
  const { driver, spot, checkIn, bookAndPay } = await smallTown(world)
  const other = await world.newDriver('Other driver', 'XY987ZW')
  await checkIn(other, await other.book(spot, at('10:00')))
  const { id } = await bookAndPay(at('12:00'))
  await world.setClock(at('11:50'))
  await device.open({ path: `/bookings/${id}`, user: driver })

  await tap(page, 'It is still there', 'Move me')
  await sees(page, /^No similar spot is free here/, /when its time is up, tell us again/)
  await tap(page, 'It is still there', 'Move me', 'There is still no similar spot free')

  await world.setClock(at('12:01'))
  await tap(page, 'It is still there', 'Move me')
  await expect(button(page, 'Cancel with a full refund')).toBeVisible()
})

test('after a failed payment, a repeated stay is tried again as it was filled in', async ({ world, device, page }) => {
  await page.route(
    '**/dev/wallet/payments',
    (route) => route.continue({ postData: { ...route.request().postDataJSON(), outcome: 'failed' } }),
    { times: 1 },
  )
  await repeatThisWeek(device, await smallTown(world))
  await sees(page, '5 bookings')
  await tap(page, 'Confirm')
  await sees(page, '0 of 5 booked')

  await tap(page, 'Try again', 'Confirm')
  await sees(page, '5 of 5 booked')
})
