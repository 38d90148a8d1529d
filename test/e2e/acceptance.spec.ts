import { LOOP } from '../support/world'
import { expect, test } from './support/fixtures'
import {
  at,
  button,
  choose,
  fill,
  inboxReply,
  openTab,
  pick,
  sees,
  select,
  smallTown,
  tap,
  text,
} from './support/steps'

/** Opens Spot QR on the host's phone, and holds it in front of the camera. */
const holdUpQr = async (hostPhone, camera, host, label) => {
  await hostPhone.open({ path: '/my-spots', user: host })
  await tap(hostPhone.page, new RegExp(`^${label} `), 'Show QR')
  await camera.show(hostPhone.page.getByRole('img', { name: `QR code of spot ${label}` }))
}

test('1. Guest browsing', async ({ world, device, page }) => {
  await smallTown(world, { lat: LOOP.lat + 0.017 })
  await device.open()

  await expect(page.getByRole('img', { name: 'Your position' })).toBeInViewport()
  await tap(page, 'Lake Street Garage, $2, 1 free', 'View spots: Lake Street Garage')
  await sees(page, 'Open 24 hours', '$2.00/h', '$15.00/day', 'Car · Medium', 'Free')
  await tap(page, /^A1 /)
  await sees(page, 'Spot A1', '$2.00', '$15.00', 'Car', 'Medium')
})

test('2. Guest blocked from booking', async ({ world, device, page }) => {
  const { host, zone } = await smallTown(world)
  await host.addSpot(zone, { label: 'A2', type: 'ev' })
  await device.open()

  await tap(page, /^View spots/, /^A2 /, 'Book')
  await openTab(page, 'Sign up')
  await fill(page, { Name: 'New driver', Email: ' New.Driver@Example.com ', Password: 'eight or more' })
  await tap(page, 'Create account')

  await sees(page, 'Book a spot', 'Spot A2 · EV charging · Medium')
})

test('3. Create a zone', async ({ world, device, page, newDevice }) => {
  await device.open({ user: await world.signUp() })
  await sees(page, 'No parking zones nearby')
  await openTab(page, 'Zones')
  await sees(page, 'Create your first zone')

  await tap(page, 'Add a zone')
  await fill(page, {
    Name: 'Dearborn driveway',
    Address: '180 N Dearborn St',
    'Description (optional)': 'Behind the bakery',
  })
  await page.getByLabel('Map for the zone’s pin').click()
  await page.getByRole('switch', { name: 'Open 24 hours' }).click()
  await pick(page, 'Closes', '21:30')
  await tap(page, 'Create')
  await sees(page, 'Dearborn driveway', '180 N Dearborn St', /8:00\sAM – 9:30\sPM/)

  const other = await newDevice()
  await other.open()
  await expect(button(other.page, 'Dearborn driveway, No spots yet')).toBeInViewport()
})

test('4. Create and filter spots', async ({ world, device, page }) => {
  const host = await world.newHost()
  await Promise.all(['North lot', 'South lot'].map((name) => host.addZone({ name })))
  await device.open({ user: host })
  await openTab(page, 'Spots')
  await sees(page, 'Create your first spot')

  for (const [zone, label, type] of [
    ['North lot', 'N1', 'Car'],
    ['North lot', 'N2', 'Motorbike'],
    ['South lot', 'S1', 'Motorbike'],
  ]) {
    await tap(page, 'Add a spot')
    await sees(page, 'New spot')
    await select(page, 'Zone', zone)
    await select(page, 'Type', type)
    await fill(page, { Label: label, 'Per hour': '2,50', 'Per day': ' 12 ' })
    await tap(page, 'Create', 'Saved')
  }

  const listed = button(page, /^[NS]\d /)
  await expect(listed).toHaveText([/N1.*\$2\.50\/h · \$12\.00\/day/, /N2/, /S1/])
  await select(page, 'Zone', 'North lot')
  await expect(listed).toHaveText([/N1/, /N2/])
  await select(page, 'Type', 'Motorbike')
  await expect(listed).toHaveText([/N2/])
  await select(page, 'Zone', 'All zones')
  await expect(listed).toHaveText([/N2/, /S1/])
})

test('5. Price calculation', async ({ world, device, page }) => {
  const { driver, spot, bookings } = await smallTown(world)
  await device.open({ path: `/spots/${spot.id}`, user: driver })

  await tap(page, 'Book', 'Longer', 'Longer')
  await choose(page, 'Later')
  await pick(page, 'Start time', '14:00')
  await sees(page, '3 hours', 'Total $6.00', /Ends: Today, 5:00\sPM/)
  await tap(page, 'Confirm')
  await tap(page.getByRole('dialog'), 'Pay $6.00')

  await sees(page, 'Confirmed', 'Paid', /^2:00\sPM$/, /^5:00\sPM$/)
  expect(await bookings()).toMatchObject([
    { totalPrice: 600, startAt: at('14:00'), endAt: at('17:00'), paymentStatus: 'paid' },
  ])
})

test('6. Double booking refused', async ({ world, device, page }) => {
  const { driver, spot } = await smallTown(world)
  await driver.book(spot, at('10:00', 1))
  const second = await world.newDriver()
  await device.open({ path: `/spots/${spot.id}`, user: second })

  await tap(page, 'Book', 'Longer')
  await choose(page, 'Later')
  await pick(page, 'Start date', '2031-03-04')
  await pick(page, 'Start time', '11:00')
  await tap(page, 'Confirm')

  await sees(page, 'Spot no longer available for that time')
  expect((await second.call('listBookings')).items).toEqual([])
})

test('7. Cash booking', async ({ world, device, page, newDevice }) => {
  const { host, driver, spot, bookings } = await smallTown(world)
  await device.open({ path: `/spots/${spot.id}`, user: driver })
  await tap(page, 'Book')
  await choose(page, /^Pay the host in cash/)
  await tap(page, 'Confirm')
  await sees(page, 'Confirmed', 'Cash due')
  expect(await bookings()).toMatchObject([{ status: 'confirmed', paymentStatus: 'cash_due' }])

  const hostPhone = await newDevice()
  await hostPhone.open({ path: '/profile', user: host })
  await tap(hostPhone.page, 'Host Bookings')
  await sees(hostPhone.page, 'AB123CD · Test driver')
  await tap(hostPhone.page, 'Mark $2.00 received', 'Yes, received')

  await sees(hostPhone.page, 'Cash received')
  expect(await bookings()).toMatchObject([{ paymentStatus: 'cash_received' }])
})

test('8. QR check-in', async ({ world, device, page, newDevice, camera }) => {
  const { host, driver, zone, spot, bookings } = await smallTown(world)
  await host.addSpot(zone, { label: 'A2' })
  await driver.book(spot, at('10:10'))
  const hostPhone = await newDevice()

  await holdUpQr(hostPhone, camera, host, 'A2')
  await device.open({ user: driver })
  await tap(page, 'View booking', 'Check-in')
  await sees(page, 'This QR belongs to another spot')
  await expect(page.getByRole('textbox')).not.toBeFocused()
  expect(await bookings()).toMatchObject([{ status: 'confirmed' }])

  await holdUpQr(hostPhone, camera, host, 'A1')
  await sees(page, 'Checked in')
  expect(await bookings()).toMatchObject([{ status: 'checked_in' }])
})

test('9. QR check-out', async ({ world, device, page, newDevice, camera }) => {
  const { host, driver, spot, checkIn, bookings } = await smallTown(world)
  await checkIn(driver, await driver.book(spot, at('10:00')))
  await holdUpQr(await newDevice(), camera, host, 'A1')

  await device.open({ path: '/profile', user: driver })
  await tap(page, 'My Bookings')
  await openTab(page, 'Active')
  await tap(page, /^Lake Street Garage/, 'Check-out')
  await sees(page, /and \$4\.00 is still due/)
  await tap(page.getByRole('dialog'), 'Check-out')
  await tap(page, /^You are checked out/)
  await sees(page, 'Completed')

  await tap(page, 'Back')
  await sees(page, 'No bookings yet')
  await openTab(page, 'Past')
  await expect(button(page, /^Lake Street Garage/)).toContainText('Completed')
  expect(await bookings()).toMatchObject([{ status: 'completed' }])
})

test('10. End reminder and extension', async ({ world, device, page }) => {
  const { driver, checkIn, bookAndPay, bookings } = await smallTown(world)
  await checkIn(driver, await bookAndPay(at('10:00')))
  await Promise.all([inboxReply(page), device.open({ user: driver })])

  await world.setClock(at('11:45'))
  await sees(page, /ends at 12:00\sPM/)
  await tap(page, 'Extend +1 hour')
  await tap(page.getByRole('dialog'), 'Pay $2.00')

  await sees(page, /^1:00\sPM$/)
  expect(await bookings()).toMatchObject([{ endAt: at('13:00'), totalPrice: 600 }])
})

test('11. Zone delete blocked', async ({ world, device, page }) => {
  const { host, driver, spot, checkIn } = await smallTown(world)
  await checkIn(driver, await driver.book(spot, at('10:00')))
  await device.open({ path: '/my-zones', user: host })

  await tap(page, 'Options for Lake Street Garage', 'Delete')
  await tap(page.getByRole('dialog', { name: 'Delete Lake Street Garage?' }), 'Delete')

  await sees(page, /^This zone cannot be deleted while it has confirmed or checked-in bookings/, 'Lake Street Garage')
  expect((await host.call('listOwnZones')).items).toHaveLength(1)
})

test('12. Account deletion', async ({ world, device, page }) => {
  const { host, driver, zone, spot } = await smallTown(world)
  const own = await driver.call('addZone', { body: { ...zone, name: 'My own drive' } })
  await driver.book(spot, at('10:00'))
  await world.setClock(at('13:00'))
  await device.open({ path: '/profile', user: driver })
  await tap(page, 'My Vehicles')
  await sees(page, 'AB123CD')

  await tap(page, 'Back', 'Delete account')
  await tap(page.getByRole('dialog'), 'Delete')
  await tap(page, 'Sign in or sign up')
  await fill(page, { Email: driver.email, Password: driver.password })
  await tap(page, 'Sign in')

  await sees(page, 'Wrong email or password')
  expect((await world.guest.send('readZone', own)).status).toBe(404)
  expect((await host.call('listHostBookings')).items).toEqual([])
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/AB123CD|accessToken|@example/)
  await expect(text(page, driver.email)).toBeHidden()
})
