import { seedTown } from '@baylet/dev/town/seedTown'
import { LOGINS } from '@baylet/dev/town/town'
import { displayShortCode, HOUR } from '@baylet/rules'
import { violationsOn } from './support/axe'
import { expect, test } from './support/fixtures'

const panelOf = (page) => page.getByRole('complementary', { name: 'Dev panel' })

const violationsIn = (page) => violationsOn(page, '#dev-panel')

const bookAhead = async (world) => {
  const [host, driver] = await Promise.all([world.newHost(), world.newDriver()])
  const spot = await host.addSpot(await host.addZone())
  return { host, driver, spot, booking: await driver.book(spot, Date.now() + 3 * HOUR) }
}

test('the map has streets', async ({ device, page }) => {
  await device.open()
  const coloursOn = (tile) => {
    const copy = new OffscreenCanvas(tile.width, tile.height).getContext('2d')
    copy.drawImage(tile, 0, 0)
    return new Set(new Uint32Array(copy.getImageData(0, 0, tile.width, tile.height).data.buffer)).size
  }
  await expect.poll(() => page.locator('.leaflet-tile-loaded').first().evaluate(coloursOn)).toBeGreaterThan(100)
})

test.describe('on a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } })

  test('a newcomer books, pays, checks in and checks out with the panel alone', async ({ world, device, page }) => {
    test.slow()
    await seedTown(world)
    await device.open({ panel: true, camera: 'denied' })
    const [panel, app] = [panelOf(page), page.frameLocator('iframe[title=Baylet]')]
    const tap = (name) => app.getByRole('button', { name }).last().click()

    await panel.getByRole('button', { name: 'Sample driver' }).click()
    await expect(panel).toContainText(LOGINS.driver.email)
    await app
      .getByRole('button', { name: /View spots/ })
      .first()
      .click()
    await tap(/^Book /)
    await tap(/^Confirm/)
    await panel.getByRole('radio', { name: 'Fails' }).check()
    await tap(/^Pay \$/)
    await tap('Try again')
    await expect(panel.getByRole('radio', { name: 'Succeeds' })).toBeChecked()
    await tap(/^Confirm/)
    await tap(/^Pay \$/)

    const typeCode = async () => {
      await app.getByRole('textbox', { name: /code/i }).fill(await panel.getByRole('code').innerText())
      await page.keyboard.press('Enter')
    }
    await tap('Check-in')
    await expect(panel.locator('option:checked')).toContainText('Lake Street Garage')
    await typeCode()
    await expect(app.getByText('Checked in', { exact: true }).last()).toBeVisible()

    await tap('Check-out')
    await expect(app.getByText('Leave early?')).toBeVisible()
    await tap('Check-out')
    await typeCode()
    await expect(app.getByText('Completed', { exact: true }).last()).toBeVisible()
  })

  test('the clock moves to a reminder, whose push opens the booking', async ({ world, device, page }) => {
    const { driver, booking } = await bookAhead(world)
    await device.open({ panel: true, user: driver })
    const panel = panelOf(page)

    await panel.getByRole('button', { name: 'To end reminder' }).click()
    await panel.getByRole('button', { name: /ends soon/ }).click()

    const phone = page.frame('baylet-phone')
    await expect.poll(() => phone.url()).toContain(booking.id)
    expect(await phone.evaluate(() => [innerWidth, innerHeight])).toEqual([390, 844])
    expect((await driver.call('listNotifications')).items.map(({ kind }) => kind)).toContain('end_reminder')
    expect(await violationsIn(page)).toEqual([])
  })

  test('the position can be the town, denied, or the browser’s', async ({ world, device, page }) => {
    const berlin = { lat: 52.525, lng: 13.369 }
    const host = await world.newHost()
    await host.addSpot(await host.addZone())
    await host.addSpot(await host.addZone({ name: 'Station Yard', ...berlin }))
    await device.open({ panel: true, position: berlin })
    const [panel, app] = [panelOf(page), page.frameLocator('iframe[title=Baylet]')]
    await expect(app.getByText('Lake Street Garage')).toBeVisible()

    await panel.getByRole('radio', { name: 'Denied' }).click()
    await expect(app.getByText(/Location is off/)).toBeVisible()
    await expect(panel.getByRole('radio', { name: 'Denied' })).toBeChecked()

    await panel.getByRole('radio', { name: 'Browser' }).click()
    await expect(app.getByText('Station Yard')).toBeVisible()
    await expect(app.getByText('The preview has streets for Chicago only')).toBeVisible()
  })
})

test('on a narrow window a handle above the app opens the sign and the outbox', async ({ world, newDevice }) => {
  const { host, driver, spot } = await bookAhead(world)
  const { page, open } = await newDevice({ colorScheme: 'dark' })
  await open({ panel: true, user: driver })
  const [panel, handle] = [panelOf(page), page.getByRole('button', { name: 'Dev panel' })]

  const { y, height } = await handle.boundingBox()
  expect((await page.locator('.phone').boundingBox()).y).toBeGreaterThanOrEqual(y + height)
  await expect(panel).toBeHidden()
  await handle.click()

  const { shortCode } = await host.call('regenerateQr', { id: spot.id })
  await expect(panel.getByRole('code')).toHaveText(displayShortCode(shortCode))

  await world.guest.call('requestPasswordCode', { body: { email: driver.email } })
  await panel.locator('summary', { hasText: /password/i }).click()
  await expect(panel.locator('details[open] p')).toContainText(/\d{4}[ -]?\d{4}/)
  expect(await violationsIn(page)).toEqual([])

  await panel.getByRole('button', { name: 'Close' }).click()
  await expect(panel).toBeHidden()
})
