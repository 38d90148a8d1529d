import { expect, test } from './support/fixtures'
import { at, button, choose, hold, passSeconds, pick, refuse, saved, sees, smallTown, tap, text } from './support/steps'

const ZONE_SPOTS = /\/zones\/[\w-]+\/spots\?/

const tile = (page) => button(page, /^A1 /)

for (const [screen, pathOf, whileFree] of [
  ['zone', ({ zone }) => `/zones/${zone.id}`, 'Book the best free spot'],
  ['spot', ({ spot }) => `/spots/${spot.id}`, /^Free: now/],
]) {
  test(`an open ${screen} follows what others book`, async ({ world, device, page }) => {
    const town = await smallTown(world)
    await page.clock.install()
    await device.open({ path: pathOf(town) })
    await sees(page, 'Free', whileFree)
    await page.waitForLoadState('networkidle')

    await town.driver.book(town.spot, at('10:00'))
    await passSeconds(world, page, 60)
    await sees(page, 'Booked now')
    await expect(text(page, whileFree)).toBeHidden()
  })
}

test('a saved "Free" is not shown while the server is asked again, or after it has failed', async ({
  world,
  device,
  page,
}) => {
  const { driver, zone, spot } = await smallTown(world)
  await device.open({ path: `/zones/${zone.id}` })
  await expect.poll(() => saved(page)).toContain('listZoneSpots')
  await driver.book(spot, at('10:00'))

  await page.route(ZONE_SPOTS, refuse)
  await page.reload()
  await expect(tile(page)).toContainText('Not known')
  await page.unroute(ZONE_SPOTS)

  const release = await hold(page, ZONE_SPOTS)
  await page.reload()
  await expect(tile(page)).toContainText('Checking…')
  await release()
  await expect(tile(page)).toContainText('Booked now')
})

test('"Free" goes from an open screen once it has missed a poll', async ({ world, device, page }) => {
  const { zone } = await smallTown(world)
  await page.clock.install()
  await device.open({ path: `/zones/${zone.id}` })
  await expect(tile(page)).toContainText('Free')

  const release = await hold(page, ZONE_SPOTS)
  await passSeconds(world, page, 120)
  await expect(tile(page)).toContainText('Checking…')
  await release()
  await expect(tile(page)).toContainText('Free')
})

test('back on the map, a driver who took the last spot does not see it as free', async ({ world, device, page }) => {
  const { driver } = await smallTown(world)
  await device.open({ user: driver })
  await sees(page, '1 free')
  await tap(page, 'View spots: Lake Street Garage', 'Book the best free spot')
  await choose(page, /cash/)
  const release = await hold(page, /\/zones\?/)
  await tap(page, 'Confirm')
  await sees(page, 'Directions')

  await tap(page, 'Back')
  await sees(page, 'Checking…')
  await release()
  await sees(page, 'Full')
})

test('offline, the count for another time is not given as the count for now', async ({ world, device, page }) => {
  const { driver, spot } = await smallTown(world)
  await driver.book(spot, at('10:00'))
  await device.open()
  await sees(page, 'Full')
  await tap(page, 'Now')
  await choose(page, 'Later')
  await pick(page, 'Start date', '2031-03-04')
  await tap(page, 'Show zones')
  await sees(page, '1 free')
  await expect.poll(() => saved(page)).toContain('"freeSpots":1')

  await device.disconnect()
  await page.reload()
  await sees(page, 'Offline', 'Lake Street Garage', 'Not known')
  await expect(text(page, '1 free')).toBeHidden()
})

test('a spot that was saved from a list has no status until the server gives one', async ({ world, device, page }) => {
  const { host, driver, spot } = await smallTown(world)
  await driver.book(spot, at('10:00'))
  await device.open({ path: '/my-spots', user: host })
  await sees(page, /^A1/)

  await device.disconnect()
  await tap(page, /^A1 /)
  await expect.poll(() => saved(page)).toContain('readSpot')
  await page.goto(new URL(`/spots/${spot.id}`, page.url()).href)
  await sees(page, 'Offline', 'Spot A1', 'Not known')
  await expect(text(page, 'Free')).toBeHidden()

  await device.reconnect()
  await sees(page, 'Booked now')
})
