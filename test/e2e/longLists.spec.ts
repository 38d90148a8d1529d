import { expect, test } from './support/fixtures'
import { atRest } from './support/scenes'
import {
  at,
  button,
  comeBack,
  longList,
  passSeconds,
  refuse,
  saved,
  sees,
  select,
  smallTown,
  tap,
} from './support/steps'

const A_SPOT = /^[AB]\d+ /

/** The spots A1 to A450, and B1 for a truck. */
const garage = async (world) => {
  const town = await smallTown(world)
  const { host, zone } = town
  const rates = { type: 'car', size: 'medium', pricePerHour: 200, pricePerDay: 1500 }
  await host.call('addSpots', { body: { zoneId: zone.id, firstLabel: 'A2', lastLabel: 'A450', ...rates } })
  await host.addSpot(zone, { label: 'B1', type: 'truck' })
  return town
}

const scrollTo = (page, target, step = 400) =>
  expect(async () => {
    await longList(page).evaluate((list, points) => {
      list.scrollBy(0, points)
      return new Promise((drawn) =>
        requestAnimationFrame(() => requestAnimationFrame(() => requestIdleCallback(drawn))),
      )
    }, step)
    await expect(target).toBeInViewport({ timeout: 200 })
  }).toPass({ intervals: [0] })

const leaveAndReturn = async (page) => {
  for (const state of ['hidden', 'visible']) {
    await page.evaluate(
      (value) => void Object.defineProperty(document, 'visibilityState', { value, configurable: true }),
      state,
    )
    await comeBack(page)
  }
}

const labelsOf = async (rows) => (await rows.allInnerTexts()).map((row) => row.match(/[AB]\d+/)[0])

test("a zone's grid reaches its last spot in reading order, and opens the spot that is tapped", async ({
  world,
  device,
  page,
}) => {
  const { zone } = await garage(world)
  await device.open({ path: `/zones/${zone.id}` })
  await scrollTo(page, button(page, /^B1 /), 5000)

  const drawn = () => labelsOf(button(page, A_SPOT))
  await expect
    .poll(async () => (await drawn()).slice(-7))
    .toEqual(['A445', 'A446', 'A447', 'A448', 'A449', 'A450', 'B1'])
  expect((await drawn()).length).toBeLessThan(60)

  await tap(page, /^A448 /)
  await expect(page.getByRole('heading', { name: 'Spot A448' })).toBeVisible()
  await tap(page, 'Back')
  await expect(button(page, /^A448 /)).toBeInViewport()
})

test('a tick stays with its spot while the rows are reused, and a filter shows its spots from any depth', async ({
  world,
  device,
  page,
}) => {
  const { host } = await garage(world)
  const box = (label) => page.getByRole('checkbox', { name: new RegExp(`^${label} `) })
  const ticked = page.getByRole('checkbox', { checked: true })
  await device.open({ path: '/my-spots', user: host })
  await tap(page, 'Select several')
  await box('A2').click()

  await scrollTo(page, box('A60'))
  await expect(ticked.filter({ hasNotText: /A2\s/ })).toHaveCount(0)
  await box('A60').check()
  await scrollTo(page, box('A1'), -5000)
  await expect.poll(() => labelsOf(ticked.filter({ hasNotText: 'A60' }))).toEqual(['A2'])
  await expect(button(page, 'Change 2 spots')).toBeVisible()

  await tap(page, 'Stop selecting')
  // The second time, the truck's spot comes from the cache, so the list is never empty in between.
  for (let round = 0; round < 2; round++) {
    await scrollTo(page, button(page, /^A40 /))
    await select(page, 'Type', 'Truck')
    await expect(button(page, /^B1 /)).toBeInViewport()
    await expect(button(page, A_SPOT)).toHaveCount(1)
    await select(page, 'Type', 'All types')
    await expect(button(page, /^A1 /)).toBeInViewport()
  }
})

const priced = (label) => new RegExp(`^${label} .*\\$2\\.00`)

for (const { list, pathOf, tab, nameOf } of [
  { list: "a zone's", pathOf: (zone) => `/zones/${zone.id}`, nameOf: priced },
  { list: "a host's", pathOf: () => '/my-spots', nameOf: priced },
  {
    list: "a timeline's",
    pathOf: () => '/host-bookings',
    tab: 'Timeline',
    nameOf: (label) => new RegExp(`^Spot ${label}: Free`),
  },
]) {
  test(`${list} spots have only their labels in a fling, and are filled in where they stand`, async ({
    world,
    device,
    page,
  }) => {
    const { zone, host } = await garage(world)
    await page.addInitScript(() => {
      window.topOfLetters = ({ firstChild }) => {
        const letters = new Range()
        letters.selectNode(firstChild)
        return letters.getBoundingClientRect().top
      }
    })
    await device.open({ path: pathOf(zone), user: host })
    if (tab) {
      await page.getByRole('tab', { name: tab }).click()
    }
    await atRest(page)
    const { label, top } = await longList(page).evaluate(async (element) => {
      for (let frame = 0; frame < 5; frame++) {
        element.scrollBy(0, 1000)
        await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)))
      }
      const texts = [...element.querySelectorAll('[aria-busy] [dir]')]
      const text = texts.find((each) => each.getBoundingClientRect().top > 300)
      return { label: text.textContent, top: window.topOfLetters(text) }
    })

    await expect(page.locator('main [aria-busy]')).toHaveCount(0)
    const row = button(page, nameOf(label))
    expect(await row.getByText(label).evaluate((text) => window.topOfLetters(text))).toBeCloseTo(top, 0)
  })
}

test("a host's list draws a screen of spots until it is scrolled", async ({ world, device, page }) => {
  const { host } = await garage(world)
  await device.open({ path: '/my-spots', user: host })
  await atRest(page)
  await page.waitForTimeout(500)
  await expect(button(page, A_SPOT)).toHaveCount(8)
})

test('a list of spots loads no second page until it is scrolled, and then stays as far ahead as it has come', async ({
  world,
  device,
  page,
}) => {
  const { zone } = await garage(world)
  const cursors = new Set()
  page.on('request', (request) => cursors.add(new URL(request.url()).searchParams.get('cursor')))
  await device.open({ path: `/zones/${zone.id}` })
  await atRest(page)
  expect([...cursors]).toEqual([null])

  await scrollTo(page, button(page, /^A56 /))
  await expect.poll(() => cursors.size).toBe(2)
  await scrollTo(page, button(page, /^A112 /))
  await expect.poll(() => cursors.size).toBe(3)
})

test('a page that fails is asked for again by a tap, and not over and over', async ({ world, device, page }) => {
  const { zone } = await garage(world)
  const nextPage = ({ searchParams }) => searchParams.has('cursor')
  let asked = 0
  await page.route(nextPage, (route) => {
    asked += 1
    return refuse(route)
  })
  await device.open({ path: `/zones/${zone.id}` })
  await scrollTo(page, button(page, 'Try again'), 5000)
  await page.waitForTimeout(1000)
  const before = asked
  await page.waitForTimeout(1000)
  expect(asked).toBe(before)

  await page.unroute(nextPage)
  await tap(page, 'Try again')
  await expect(button(page, /^A101 /)).toBeVisible()
})

test('the next page comes even if the end is reached while the list reloads', async ({ world, device, page }) => {
  const { zone } = await garage(world)
  await device.open({ path: `/zones/${zone.id}` })
  await expect(button(page, /^A1 /)).toBeVisible()
  let reload
  await page.route(/\/spots\?.*limit=/, (route) => (reload = route), { times: 1 })
  await expect.poll(() => leaveAndReturn(page).then(() => Boolean(reload))).toBe(true)

  await scrollTo(page, button(page, /^A100 /), 5000)
  await reload.continue()
  await expect(button(page, /^A101 /)).toBeVisible()
})

test('a list whose end was reached offline is read from its start once the server is back', async ({
  world,
  device,
  page,
}) => {
  const { zone, spot, driver } = await garage(world)
  await device.open({ path: `/zones/${zone.id}` })
  await expect(button(page, /^A1 .*Free/)).toBeVisible()
  await device.disconnect()
  await comeBack(page)
  await sees(page, 'Offline')
  await scrollTo(page, button(page, /^A100 /), 5000)

  await driver.book(spot, at('10:00'))
  await device.reconnect()
  await expect(button(page, /^A101 /)).toBeVisible()
  await scrollTo(page, button(page, /^A1 /), -5000)
  await expect(button(page, /^A1 /)).toContainText('Booked now')
})

test('a zone that was scrolled far shows what is free after one request when it is opened again', async ({
  world,
  device,
  page,
}) => {
  await garage(world)
  await device.open()
  await tap(page, 'View spots: Lake Street Garage')
  await scrollTo(page, button(page, /^B1 /), 5000)
  await atRest(page)
  await tap(page, 'Back')

  await page.route(
    ({ searchParams }) => searchParams.has('cursor'),
    () => {},
  )
  await expect.poll(() => saved(page)).toContain('A200')
  await page.reload()
  await tap(page, 'View spots: Lake Street Garage')
  await expect(button(page, /^A1 .*Free/)).toBeVisible()
})

test('a next page does not pass off as new the saved ones that could not be read again', async ({
  world,
  device,
  page,
}) => {
  const { zone, spot, driver } = await garage(world)
  await device.open({ path: `/zones/${zone.id}` })
  await expect.poll(() => saved(page)).toContain('A100')
  await driver.book(spot, at('10:00'))
  const firstPage = ({ pathname, searchParams }) => pathname.endsWith('/spots') && !searchParams.has('cursor')
  await page.route(firstPage, refuse)
  await page.reload()
  await expect(button(page, /^A1 /)).toContainText('Not known')
  await scrollTo(page, button(page, 'Try again'), 5000)
  await expect(button(page, /^A100 /)).toContainText('Not known')

  await page.unroute(firstPage)
  await tap(page, 'Try again')
  await expect(button(page, /^A101 /)).toBeVisible()
  await scrollTo(page, button(page, /^A1 /), -5000)
  await expect(button(page, /^A1 /)).toContainText('Booked now')
})

test('scrolling on does not keep the first spots from being read again', async ({ world, device, page }) => {
  const town = await garage(world)
  await page.clock.install()
  await device.open({ path: `/zones/${town.zone.id}` })
  await expect(button(page, /^A1 .*Free/)).toBeVisible()
  await page.waitForLoadState('networkidle')
  await town.driver.book(town.spot, at('10:00'))

  await passSeconds(world, page, 35)
  await scrollTo(page, button(page, /^B1 /), 5000)
  await scrollTo(page, button(page, /^A1 /), -50_000)
  await expect(button(page, /^A1 /)).toContainText('Booked now')
})
