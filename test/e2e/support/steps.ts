import { expect } from '@playwright/test'

/** A Monday, at ten in the morning in Chicago. */
export const MORNING = '2031-03-03T16:00:00.000Z'

/** An instant on Chicago's clock, so many days after that Monday and before the clocks change. */
export const at = (clock, days = 0) => new Date(`2031-03-0${3 + days}T${clock}:00-06:00`).toISOString()

/** Screens that are covered stay in the page, so every look-up is for what can be seen. */
export const text = (scope, wanted) => scope.getByText(wanted, { exact: true }).filter({ visible: true }).first()

export const button = (scope, name) => scope.getByRole('button', { name, exact: true })

export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true })

export const longList = (page) => page.locator('main div[tabindex="0"]:has(button, [role=checkbox]):visible')

export const tap = async (scope, ...names) => {
  for (const name of names) {
    await button(scope, name).click()
  }
}

export const choose = (scope, name) => scope.getByRole('radio', { name, exact: true }).click()

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click()

export const fill = async (scope, values) => {
  for (const [name, value] of Object.entries(values)) {
    await field(scope, name).fill(value)
  }
}

export const sees = async (scope, ...texts) => {
  for (const wanted of texts) {
    await expect(text(scope, wanted)).toBeVisible()
  }
}

export const select = async (page, label, option) => {
  await tap(page, new RegExp(`^${label}: `))
  await choose(page.getByRole('dialog', { name: label }), option)
}

/** Takes YYYY-MM-DD or HH:mm. */
export const pick = async (page, label, value) => {
  await tap(page, new RegExp(`^${label}: `))
  await page.getByRole('dialog', { name: label }).locator('input').fill(value)
  await tap(page, 'OK')
}

/** On that Monday: a host with one zone and its spot A1, at $2 an hour and $15 a day, and a driver with a car. */
export const smallTown = async (world, zoneValues?) => {
  await world.setClock(MORNING)
  const [host, driver] = await Promise.all([world.newHost(), world.newDriver()])
  const zone = await host.addZone(zoneValues)
  const spot = await host.addSpot(zone)

  const checkIn = async (who, booking) => {
    const { content } = await host.call('readQr', { id: booking.spotId })
    return who.call('checkIn', { id: booking.id, body: { code: content } })
  }
  const bookAndPay = async (startAt, values?) => {
    const { id, totalPrice } = await driver.book(spot, startAt, { ...values, paymentMethod: 'wallet' })
    return driver.call('reportPayment', { id, body: await world.wallet.pay(id, totalPrice, 'paid') })
  }
  const bookings = async () => (await driver.call('listBookings')).items

  return { host, driver, zone, spot, checkIn, bookAndPay, bookings }
}

/** On both clocks, since the app reads everything again if they part. It needs `page.clock.install()`. */
export const passSeconds = async (world, page, seconds) => {
  await world.setClock(world.runtime.clock() + seconds * 1000)
  await page.clock.fastForward(seconds * 1000)
}

/** Answers a request with a refusal, which the app does not retry by itself. */
export const refuse = (route) => route.fulfill({ status: 429, json: { code: 'too_often', message: 'Wait a little' } })

/** The server gets the next such write, and the app never hears back. */
export const loseOneReply = (page, path) => {
  const lose = async (route) => {
    if (route.request().method() === 'GET') {
      return route.fallback()
    }
    await route.fetch()
    await route.abort('connectionreset')
    await page.unroute(path, lose)
  }
  return page.route(path, lose)
}

/** Keeps such requests waiting, until the function that it gives is called. */
export const hold = async (page, url) => {
  const held = []
  await page.route(url, (route) => held.push(route))
  return async () => {
    await Promise.all(held.map((route) => route.continue()))
    await page.unroute(url)
  }
}

/** Only what arrives after the first of these is news. */
export const inboxReply = (page) =>
  page.waitForResponse((reply) => reply.request().method() === 'GET' && reply.url().includes('/notifications'))

/** What the phone has kept of the server's replies. */
export const saved = (page) => page.evaluate(() => localStorage['baylet.cache'] ?? '')

/** As when the user returns to the app, which then looks at its connection and its data at once. */
export const comeBack = (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))

export const repeatThisWeek = async ({ open, page }, { driver, spot }) => {
  await open({ path: `/spots/${spot.id}/book`, user: driver })
  await sees(page, /^Free: now/)
  await page.getByRole('switch', { name: 'Repeat on these weekdays' }).click()
  await pick(page, 'Last day', '2031-03-07')
}
