import { loadAddresses } from '@baylet/backend/src/geocoding/loadAddresses'
import sharp from 'sharp'
import { LOOP } from '../support/world'
import { expect, test } from './support/fixtures'
import { at, button, choose, field, fill, MORNING, openTab, pick, sees, smallTown, tap, text } from './support/steps'

test('a homeowner blocks Thursday evenings: a driver is refused then, and accepted on Friday', async ({
  world,
  device,
  page,
  newDevice,
}) => {
  const { host, driver, spot, bookings } = await smallTown(world)
  await device.open({ path: '/my-spots', user: host })
  await tap(page, /^A1 /, 'Keep for myself', 'Block a time')
  await choose(page, 'Every week')
  await tap(page, 'Block')
  await sees(page, 'Choose at least one day')
  await page.getByRole('checkbox', { name: 'Thursday' }).click()
  await tap(page, 'Block')
  await sees(page, 'Every Thursday', /^6:00\sPM – 10:00\sPM$/)

  const phone = await newDevice()
  await phone.open({ path: `/spots/${spot.id}/book?paymentMethod=cash`, user: driver })
  await choose(phone.page, 'Later')
  // After the clocks have gone forward.
  await pick(phone.page, 'Start date', '2031-03-13')
  await pick(phone.page, 'Start time', '18:00')
  await sees(phone.page, /^Taken: 6:00\sPM – 10:00\sPM/)
  await tap(phone.page, 'Confirm')
  await sees(phone.page, 'Spot no longer available for that time')
  await pick(phone.page, 'Start date', '2031-03-14')
  await tap(phone.page, 'Confirm')
  await sees(phone.page, 'Confirmed')
  expect(await bookings()).toMatchObject([{ startAt: '2031-03-14T23:00:00.000Z' }])

  await tap(page, 'Free one date', 'Thu, Mar 6')
  await sees(page, 'Except Thu, Mar 6')
  expect((await driver.tryToBook(spot, at('19:00', 3))).status).toBe(201)
  await tap(page, 'Remove series', 'Remove')
  await sees(page, 'No blocked times')
})

test('a block lists the booking in its way, which the host cancels with a reason and a refund', async ({
  world,
  device,
  page,
  newDevice,
}) => {
  const { host, driver, zone, bookAndPay } = await smallTown(world)
  const { id } = await bookAndPay(at('12:00'))
  await device.open({ path: `/zones/${zone.id}/blocks`, user: host })
  await sees(page, 'No blocked times')
  await tap(page, 'Block a time', 'Block')
  await sees(page, 'These bookings are in the way')

  await tap(page, /Spot A1 · Test driver/, 'Cancel booking')
  await fill(page, { Reason: 'The ramp is being repainted' })
  await tap(page, 'Yes, cancel')
  await sees(page, 'Cancelled')
  await tap(page, 'Back', 'Block')
  await sees(page, 'Time blocked')

  const phone = await newDevice()
  await phone.open({ path: '/notifications', user: driver })
  await tap(phone.page, /^The host cancelled.*The ramp is being repainted/)
  await sees(phone.page, 'Refunded')
  expect(await world.wallet.listPayments(id)).toMatchObject([{ status: 'refunded' }])
})

test('a hotel gets 80 bays and their signs from two forms and one print, finds a car and marks its cash', async ({
  world,
  device,
  page,
  newDevice,
  camera,
}) => {
  await world.setClock(MORNING)
  const name = '<b>=1+1'
  const [host, driver, other] = await Promise.all([
    world.newHost(),
    world.newDriver('Test guest', 'kl-mn 482'),
    world.newDriver(),
  ])
  await device.open({ path: '/my-zones', user: host })

  await tap(page, 'Create a zone')
  await fill(page, { Name: name, Address: '420 N Wabash Ave' })
  await tap(page, 'I am here')
  await expect(page.getByRole('img', { name: 'The zone’s pin' })).toBeVisible()
  await tap(page, 'Create', 'Add spots')
  await choose(page, 'Many spots')
  await fill(page, { 'First label': 'B1', 'Last label': 'B80', 'Per hour': '6', 'Per day': '42' })
  await tap(page, 'Create 80 spots')
  await sees(page, '80 spots')

  const paper = (await newDevice({ viewport: { width: 794, height: 1123 } })).page
  await paper.setContent(await device.printed(() => tap(page, 'Print signs')))
  await expect(paper.locator('h1')).toHaveText(Array.from({ length: 80 }, (_slot, index) => `B${index + 1}`))
  await expect(paper.locator('h2').first()).toHaveText(name)
  await expect(paper.locator('b')).toHaveCount(0)
  expect((await paper.pdf({ format: 'Letter' })).toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(80)

  const bays = (await host.call('listOwnSpots')).items
  const { id } = await driver.book(bays[11], at('10:00'))
  await other.book(bays[0], at('11:00'))
  await camera.show(paper.locator('section').nth(11).locator('svg'))
  const phone = await newDevice()
  await phone.open({ path: `/bookings/${id}`, user: driver })
  await tap(phone.page, 'Check-in')
  await sees(phone.page, 'Checked in')

  await device.open({ path: '/host-bookings', user: host })
  const cars = button(page, / · Test (guest|driver) /)
  await expect(cars).toHaveCount(2)
  await choose(page, 'Arriving')
  await expect(cars).toHaveText([/AB123CD/])
  await choose(page, 'All')
  await fill(page, { 'Search by plate or name': 'mn 48' })
  await expect(cars).toHaveText([/KLMN482.*Spot B12/])
  await tap(page, 'Mark $12.00 received', 'Yes, received', 'Marked as received')
  await sees(page, 'Cash received')

  await openTab(page, 'Timeline')
  await expect(button(page, /^Spot B1: .*AB123CD/)).toBeVisible()
  await other.book(bays[1], at('15:00'))
  await expect(button(page, /^Spot B2: 3:00\sPM – 5:00\sPM/)).toBeVisible()

  await device.open({ path: '/earnings', user: host })
  await sees(page, 'March 2031', '$12.00', '$24.00', /^Payouts are made outside the app/)
  const { text: csv } = await device.downloaded(() => tap(page, 'Export CSV'))
  expect(csv).toBe(
    `\uFEFFDate,Zone,Spot,Plate,Method,Status,Amount,Currency\r\n2031-03-03,${name},B12,KLMN482,Cash,Received,12.00,USD\r\n`,
  )
})

test('several spots change price and state together', async ({ world, device, page }) => {
  const { host, zone } = await smallTown(world)
  await Promise.all(['A2', 'A3'].map((label) => host.addSpot(zone, { label })))
  await device.open({ path: '/my-spots', user: host })

  await tap(page, 'Select several', 'Select all')
  await page.getByRole('checkbox', { name: /^A2 / }).click()
  await tap(page, 'Change 2 spots')
  await fill(page, { 'Per hour': '3.25' })
  await choose(page, 'Inactive')
  await tap(page, 'Save')

  await expect(button(page, /^A\d /)).toHaveText([/Inactive.*\$3\.25\/h · \$15\.00/, /\$2\.00\/h/, /Inactive.*\$3\.25/])
})

test('a dropped pin fills in the nearest address, and a suggestion drops the pin', async ({ world, device, page }) => {
  const host = await world.newHost()
  const madison = { number: '200', street: 'W Madison St', city: 'Chicago', lat: 41.882, lng: -87.634 }
  await loadAddresses(world.runtime.settings.DATABASE_URL, [
    { ...madison, number: '20', street: 'W Lake St', ...LOOP },
    madison,
  ])
  await device.open({ user: host })
  await sees(page, 'No parking zones nearby')
  await openTab(page, 'Zones')
  await tap(page, 'Add a zone', 'Create')
  await sees(page, /^Tap the map to drop a pin/)

  await tap(page, 'Pin the centre')
  await expect(field(page, 'Address')).toHaveValue('20 W Lake St, Chicago')
  await fill(page, { Name: 'Madison garage', Address: '200 madisson' })
  await tap(page, /^200 W Madison St/, 'Create')

  await sees(page, '0 spots')
  expect((await host.call('listOwnZones')).items).toMatchObject([{ address: '200 W Madison St, Chicago', lat: 41.882 }])
})

test('a photo is picked, resized, replaced and removed', async ({ world, device, page }) => {
  const { host, spot } = await smallTown(world)
  const storedSize = async () => {
    const { photoUrl } = await host.call('readSpot', spot)
    const { width, height } = photoUrl
      ? await sharp(await (await fetch(world.url + photoUrl)).arrayBuffer()).metadata()
      : {}
    return photoUrl && [width, height]
  }
  const pickPhoto = async (label, width, height) => {
    const buffer = await sharp({ create: { width, height, channels: 3, background: 'teal' } })
      .png()
      .toBuffer()
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, /^A1 /, label)])
    await chooser.setFiles({ name: 'spot.png', mimeType: 'image/png', buffer })
    await expect(button(page, 'Replace')).toHaveAttribute('aria-busy', 'false')
    await tap(page, 'Save', 'Saved')
  }
  await device.open({ path: '/my-spots', user: host })

  await pickPhoto('Add a photo', 3200, 2400)
  expect(await storedSize()).toEqual([1280, 960])
  await pickPhoto('Replace', 600, 800)
  expect(await storedSize()).toEqual([600, 800])
  await tap(page, /^A1 /, 'Remove', 'Save', 'Saved')
  expect(await storedSize()).toBeNull()
})

test('regenerating warns first, and the old code stops working', async ({ world, device, page }) => {
  const { host, driver, spot } = await smallTown(world)
  const { id } = await driver.book(spot, at('10:00'))
  const old = await host.call('readQr', spot)
  await device.open({ path: `/spots/${spot.id}/qr`, user: host })

  await tap(page, 'Regenerate')
  await sees(page, /^Printed signs of this spot stop working/)
  await tap(page.getByRole('dialog'), 'Regenerate')
  await sees(page, /^New code made/)

  const { shortCode } = await host.call('readQr', spot)
  await sees(page, `${shortCode.slice(0, 4)}-${shortCode.slice(4)}`)
  expect((await driver.send('checkIn', { id, body: { code: old.content } })).body.code).toBe('qr_mismatch')
})

test('a spot is deleted from its form, and a zone is edited and deleted by a swipe', async ({
  world,
  device,
  page,
}) => {
  const { host } = await smallTown(world, { accessNotes: 'Gate code 4821' })
  const swipe = async (name) => {
    const { y } = await text(page, name).boundingBox()
    await page.mouse.move(300, y + 40)
    await page.mouse.down()
    await page.mouse.move(100, y + 40, { steps: 10 })
    await page.mouse.up()
  }
  await device.open({ path: '/my-spots', user: host })
  await tap(page, /^A1 /, 'Delete spot', 'Delete', 'Spot deleted')
  await sees(page, 'Create your first spot')

  await openTab(page, 'Zones')
  await swipe('Lake Street Garage')
  await tap(page, 'Edit')
  await fill(page, { Name: 'Lakeside Garage' })
  await tap(page, 'Save', 'Saved')
  expect((await host.call('listOwnZones')).items).toMatchObject([
    { name: 'Lakeside Garage', accessNotes: 'Gate code 4821' },
  ])

  await swipe('Lakeside Garage')
  await tap(page, 'Delete')
  await tap(page.getByRole('dialog'), 'Delete')
  await sees(page, 'Create your first zone')
})

test('an edit leaves alone what was changed elsewhere meanwhile, and a moved pin keeps the address', async ({
  world,
  device,
  page,
}) => {
  const { host, zone } = await smallTown(world, { address: 'Rear of 18 W Lake St', accessNotes: 'Gate code 1111' })
  await device.open({ path: '/my-zones', user: host })
  await tap(page, /^Options for/, 'Edit')
  await fill(page, { Name: 'Lakeside Garage' })
  await page.getByLabel('Map for the zone’s pin').click({ position: { x: 60, y: 60 } })

  await host.call('editZone', { id: zone.id, body: { accessNotes: 'Gate code 2222' } })
  await tap(page, 'Save', 'Saved')

  const saved = await host.call('readZone', zone)
  expect(saved).toMatchObject({ name: 'Lakeside Garage', address: zone.address, accessNotes: 'Gate code 2222' })
  expect(saved.lng).toBeLessThan(zone.lng)
})
