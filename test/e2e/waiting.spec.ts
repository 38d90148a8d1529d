import { expect, test } from './support/fixtures'
import { atRest } from './support/scenes'
import { at, smallTown, tap } from './support/steps'

/** From now on no reply arrives. Gives the paths that are asked for. */
const withholdReplies = async (world, page) => {
  const asked = []
  await page.route(`${world.url}/**`, (route) => asked.push(new URL(route.request().url()).pathname))
  return asked
}

test('a zone that is opened by a link asks for all that it shows at once', async ({ world, device, page }) => {
  const { zone, driver } = await smallTown(world)
  const asked = await withholdReplies(world, page)
  await device.open({ path: `/zones/${zone.id}`, user: driver })
  const paths = [...['', '/spots', '/best-spot'].map((part) => `/zones/${zone.id}${part}`), '/me/saved-zones']
  await expect.poll(() => asked).toEqual(expect.arrayContaining(paths))
})

test('booking again asks for all that the form shows at once', async ({ world, device, page }) => {
  const { spot, driver } = await smallTown(world)
  const { id } = await driver.book(spot, at('15:00'))
  await device.open({ path: `/bookings/${id}`, user: driver })
  await atRest(page)
  await page.waitForLoadState('networkidle')
  const asked = await withholdReplies(world, page)
  await tap(page, 'Book again')
  await expect.poll(() => asked).toEqual(expect.arrayContaining([`/spots/${spot.id}/availability`, '/me/vehicles']))
})
