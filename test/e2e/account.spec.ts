import { expect, test } from './support/fixtures'
import { at, button, choose, fill, openTab, sees, smallTown, tap } from './support/steps'

const mailedCode = async (world) => {
  await expect.poll(() => world.outbox).toHaveLength(1)
  return /\d{8}/.exec(world.outbox[0].text)[0]
}

test('a guest gets the prompt from Zones, Spots and Profile, and is back where they were', async ({
  world,
  device,
  page,
}) => {
  const { host } = await smallTown(world)
  await device.open()
  for (const tab of ['Profile', 'Zones']) {
    await openTab(page, tab)
    await tap(page, 'Sign in or sign up', 'Close')
  }
  await openTab(page, 'Spots')
  await tap(page, 'Sign in or sign up')
  await fill(page, { Email: host.email.toUpperCase(), Password: host.password })
  await page.keyboard.press('Enter')
  await expect(button(page, /^A1 /)).toBeVisible()
})

test('a forgotten password is reset by a mailed code', async ({ world, device, page }) => {
  const user = await world.signUp()
  await device.open({ path: '/profile' })
  await tap(page, 'Sign in or sign up')
  await fill(page, { Email: user.email })
  await tap(page, 'Forgot your password?', 'Email me a code')
  await fill(page, { '8-digit code': await mailedCode(world), 'New password': 'a new password' })
  await tap(page, 'Set password and sign in')

  await sees(page, 'Test user', 'My Bookings')
  expect((await user.send('readMe')).status).toBe(401)
})

test('name, address, mail switch, password and data are all in Profile', async ({ world, device, page }) => {
  const user = await world.newDriver()
  await device.open({ path: '/profile', user })

  await tap(page, 'Edit name')
  await fill(page, { Name: '  Renamed   driver ' })
  await tap(page, 'Save', 'Saved', /^Confirm your email/)
  await fill(page, { '8-digit code': await mailedCode(world) })
  await tap(page, 'Close', /^Confirm your email/, 'Confirm', 'Email confirmed')
  await page.getByRole('switch', { name: /^Email updates/ }).click()

  await tap(page, 'Change password')
  await fill(page, { 'Current password': 'not this one', 'New password': 'a new password' })
  await tap(page, 'Save')
  await sees(page.getByRole('dialog'), 'That is not your current password')
  await fill(page, { 'Current password': user.password })
  await tap(page, 'Save', /^Password changed/)

  const { text } = await device.downloaded(() => tap(page, 'Download my data'))
  expect(JSON.parse(text)).toMatchObject({
    user: { displayName: 'Renamed driver', emailConfirmed: true, mailEnabled: false },
    vehicles: [{ plate: 'AB123CD' }],
  })
})

test('a vehicle is added in the booking form, and cannot be deleted while it is booked', async ({
  world,
  device,
  page,
}) => {
  const { spot } = await smallTown(world)
  const user = await world.signUp()
  await device.open({ path: `/spots/${spot.id}/book?paymentMethod=cash`, user })
  await tap(page, 'Add vehicle')
  await fill(page, { Plate: 'A' })
  await tap(page, 'Save vehicle')
  await sees(page, 'A plate has 2 to 10 letters or digits')
  await fill(page, { Plate: 'LRO-AB-123 E', 'Make (optional)': 'Fiat', 'Colour (optional)': 'Red' })
  await tap(page, 'Save vehicle', 'Confirm')
  await sees(page, 'Confirmed', 'LROAB123E', 'Fiat · Red')

  await device.open({ path: '/vehicles', user })
  await tap(page, 'Delete: LROAB123E', 'Delete', /^This vehicle cannot be deleted/)
  await world.setClock(at('12:00'))
  await device.open({ path: '/vehicles', user })
  await tap(page, 'Delete: LROAB123E', 'Delete')
  await sees(page, 'No vehicles yet')
})

test('the bell counts what is unread, and a notification opens its booking', async ({ world, device, page }) => {
  const { host, driver, spot } = await smallTown(world)
  const { id } = await driver.book(spot, at('11:00'))
  await host.call('markCash', { id, body: { amount: 400 } })
  await world.setClock(at('10:31'))
  await device.open({ user: driver })

  await tap(page, 'Notifications, 2 unread', /^Your parking at .* starts at 11:00/)
  await sees(page, 'Spot A1', 'Confirmed')
  await tap(page, 'Back', 'Back', 'Notifications, 1 unread', 'Mark all as read')
  await expect(button(page, 'Mark all as read')).toBeHidden()
  await tap(page, 'Back')
  await expect(button(page, 'Notifications')).toBeVisible()
})

test('the app follows the phone into French, and Profile switches it to Spanish for good', async ({
  world,
  newDevice,
}) => {
  const { driver, spot } = await smallTown(world)
  await driver.book(spot, at('10:00'))
  const { page, open } = await newDevice({ locale: 'fr-FR' })
  await open({ path: `/spots/${spot.id}/book`, user: driver })
  await sees(page, /^Total 2,00\s\$$/, 'AB123CD')
  await tap(page, 'Confirmer')
  await sees(page, 'Cette place n’est plus disponible sur ce créneau')

  await open({ path: '/profile', user: driver })
  await tap(page, /^Langue/)
  await choose(page, 'Español')
  await sees(page, 'Mis reservas', 'Mapa')
  await expect.poll(async () => (await driver.call('readMe')).language).toBe('es')

  await page.reload()
  await tap(page.getByRole('banner'), 'Notificaciones')
  await sees(page, /^Reservado: Lake Street Garage, plaza A1, lun, 3 mar, 10:00/)
})
