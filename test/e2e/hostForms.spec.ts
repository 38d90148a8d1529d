import { loadAddresses } from '@baylet/backend/src/geocoding/loadAddresses'
import sharp from 'sharp'
import { expect, test } from './support/fixtures'
import {
  at,
  button,
  choose,
  field,
  fill,
  hold,
  loseOneReply,
  pick,
  refuse,
  sees,
  smallTown,
  tap,
  text,
} from './support/steps'

test('a changed form goes with its user, and the next one never sees its gate code', async ({
  world,
  device,
  page,
}) => {
  const { host, driver, zone } = await smallTown(world, { accessNotes: 'Gate code 4821' })
  await device.open({ path: `/zone-form/${zone.id}`, user: host })
  await fill(page, { Name: 'Lakeside Garage' })

  await host.call('signOut')
  await button(page, 'Save').or(field(page, 'Email')).click()
  await fill(page, { Email: driver.email, Password: driver.password })
  await tap(page, 'Sign in')

  await sees(page, '1 zone nearby')
  await expect(page.getByRole('dialog')).toBeHidden()
  await expect(page.getByLabel(/^Access notes/)).toHaveCount(0)
})

test('a pin that may not move can be put back, and hours come back from behind their switch', async ({
  world,
  device,
  page,
}) => {
  const { host, driver, zone, spot } = await smallTown(world, { openTime: '06:00', closeTime: '23:00' })
  await driver.book(spot, at('12:00'))
  await loadAddresses(world.runtime.settings.DATABASE_URL, [
    { number: '7', street: 'W Howard St', city: 'Chicago', lat: 42.019, lng: -87.67 },
  ])
  await device.open({ path: `/zone-form/${zone.id}`, user: host })
  await fill(page, { Name: 'Lakeside Garage' })
  await page.getByRole('switch', { name: 'Open 24 hours' }).click({ clickCount: 2 })
  await fill(page, { Address: '7 howard' })
  await tap(page, /^7 W Howard St/)

  await tap(page, 'Save')
  await sees(page.getByRole('main'), /^It cannot be moved/)
  await tap(page, /^It cannot be moved/, 'Put the pin back', 'Save', 'Saved')

  const { lat, lng, address } = zone
  expect(await host.call('readZone', zone)).toMatchObject({
    name: 'Lakeside Garage',
    address,
    lat,
    lng,
    openTime: '06:00',
    closeTime: '23:00',
  })
})

test('a spot whose photo fails says that it is saved, and a taken label is forgiven once changed', async ({
  world,
  device,
  page,
}) => {
  const { host } = await smallTown(world)
  const taken = text(page.getByRole('main'), /^Already used in this zone/)
  await device.open({ path: '/spot-form', user: host })
  await choose(page, 'Many spots')
  await fill(page, { 'First label': 'A1', 'Last label': 'A3', 'Per hour': '3', 'Per day': '20' })
  await tap(page, 'Create 3 spots', /^Already used/)
  await expect(taken).toBeVisible()
  await choose(page, 'One spot')
  await fill(page, { Label: 'B7' })
  await expect(taken).toBeHidden()

  const buffer = await sharp({ create: { width: 60, height: 40, channels: 3, background: 'teal' } })
    .png()
    .toBuffer()
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Add a photo')])
  await chooser.setFiles({ name: 'spot.png', mimeType: 'image/png', buffer })
  await expect(button(page, 'Replace')).toHaveAttribute('aria-busy', 'false')
  await page.route('**/photo', refuse, { times: 1 })
  await tap(page, 'Create', 'Wait a little')
  await sees(page, /^The spot is saved, but its photo is not/)

  await tap(page, 'Save', 'Saved')
  expect((await host.call('listOwnSpots')).items).toMatchObject([{}, { label: 'B7', photoUrl: expect.any(String) }])
})

test('only the clashes that the host has seen can be skipped, and only once', async ({ world, device, page }) => {
  const { host, driver, zone, spot } = await smallTown(world)
  await driver.book(spot, at('19:00', 3))
  const toggle = (name) => page.getByRole('checkbox', { name }).click()
  await device.open({ path: `/zones/${zone.id}/blocks/new`, user: host })
  await choose(page, 'Every week')
  await toggle('Thursday')
  await tap(page, 'Block')
  await sees(page, 'These bookings are in the way')

  await toggle('Friday')
  await expect(button(page, 'Block all but these dates')).toBeHidden()

  await tap(page, 'Block')
  await sees(page, 'These bookings are in the way')
  await loseOneReply(page, `${world.url}/zones/*/blocks`)
  await tap(page, 'Block all but these dates')
  await expect(button(page, 'Block all but these dates')).toBeHidden()
  await expect(button(page, 'Block')).toHaveAttribute('aria-busy', 'false')
  await tap(page, 'Block')
  await expect(button(page, 'Block')).toBeHidden()
  await expect
    .poll(async () => (await host.call('listBlocks', zone)).items)
    .toMatchObject([{ weekdays: [4, 5], skippedDates: ['2031-03-06'] }])
})

test('a weekly block keeps its hours when it is made the day before the clocks go forward', async ({
  world,
  device,
  page,
}) => {
  const { host, zone } = await smallTown(world)
  await world.setClock(at('10:00', 5))
  await device.open({ path: `/zones/${zone.id}/blocks`, user: host })
  await tap(page, 'Block a time')
  await choose(page, 'Every week')
  await page.getByRole('checkbox', { name: 'Friday' }).click()
  await pick(page, 'Start time', '22:00')
  await pick(page, 'End time', '02:00')
  await tap(page, 'Block')

  await sees(page, 'Every Friday', /^10:00\sPM – 2:00\sAM/)
})

test("a garage's spot to block is named at once, and another is found by typing", async ({ world, device, page }) => {
  const { host, zone } = await smallTown(world)
  const { zoneId, type, size, pricePerHour, pricePerDay } = (await host.call('listOwnSpots')).items[0]
  await host.call('addSpots', {
    body: { zoneId, type, size, pricePerHour, pricePerDay, firstLabel: 'B1', lastLabel: 'B300' },
  })
  await device.open({ path: '/my-spots', user: host })
  await tap(page, /^A1 /, 'Keep for myself')
  const release = await hold(page, '**/me/spots?*')
  await tap(page, 'Block a time', 'What to block: Spot A1')
  await release()

  await sees(page, '277 more: type to find them')
  await fill(page, { Search: ' b289' })
  await choose(page, 'Spot B289')
  await tap(page, 'Block')
  await expect.poll(async () => (await host.call('listBlocks', zone)).items).toMatchObject([{ spotLabel: 'B289' }])
})
