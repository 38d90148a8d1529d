import { expect, test } from './support/fixtures'
import { button, field, sees, smallTown } from './support/steps'

const MAX_TABS = 40

const tabTo = async (page, target) => {
  await expect(target).toBeEnabled()
  for (
    let tabs = 0;
    tabs < MAX_TABS && !(await target.evaluate((element) => element === document.activeElement));
    tabs++
  ) {
    await page.keyboard.press('Tab')
  }
  await expect(target).toBeFocused()
}

test('a booking is made, paid, checked in and checked out by keyboard alone', async ({ world, device, page }) => {
  const { host, driver, spot, bookings } = await smallTown(world)
  const { shortCode } = await host.call('readQr', spot)
  const press = async (name, scope = page) => {
    await tabTo(page, button(scope, name))
    await page.keyboard.press('Enter')
  }
  const type = async (name, value) => {
    await tabTo(page, field(page, name))
    await page.keyboard.type(`${value}\n`)
  }
  await device.open()

  await press(/^View spots/)
  await press(/^A1 /)
  await press('Book')
  await type('Email', driver.email)
  await type('Password', driver.password)
  await sees(page, 'AB123CD')
  await press('Confirm')
  await press('Pay $2.00', page.getByRole('dialog'))
  await press('Check-in')
  await type('Code on the sign', shortCode)
  await press('Check-out')
  await press('Check-out', page.getByRole('dialog'))
  await type('Code on the sign', shortCode)

  await sees(page, 'Completed')
  expect(await bookings()).toMatchObject([{ status: 'completed', paymentStatus: 'paid' }])
})
