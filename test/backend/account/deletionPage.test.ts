import { DAY } from '@baylet/rules'
import { mailedCode, otherThan } from '../../support/codes'
import { startWorld } from '../../support/world'

let world
beforeAll(async () => {
  world = await startWorld()
})
afterAll(() => world.stop())

const post = (name, values) => world.guest.send(name, { body: new URLSearchParams(values) })
const confirm = ({ email }, code) => post('deleteAccountByCode', { email, code })

test("the page is a form in the browser's language", async () => {
  const page = await world.guest.call('showDeletionPage', { headers: { 'accept-language': 'de, fr-CA;q=0.8' } })
  expect(page).toContain('<html lang="fr">')
  expect(page).toContain('action="/auth/delete-account/code"')
})

test('the mailed code, and no other, deletes the account', async () => {
  const user = await world.newDriver()
  const code = await mailedCode(world, user, 'delete')

  const refused = await confirm(user, otherThan(code))
  expect(refused).toMatchObject({ status: 422, body: expect.stringMatching(/role="alert"[^]*name="code"/) })
  expect((await user.send('readMe')).status).toBe(200)

  expect(await confirm(user, code)).toMatchObject({ status: 200, body: expect.stringContaining('have been deleted') })
  expect((await user.send('readMe')).status).toBe(401)
  expect((await user.send('signIn', { body: { email: user.email, password: user.password } })).status).toBe(401)
  expect((await confirm(user, code)).status).toBe(422)
})

test('a live booking refuses with the reason, and the code still works once it is cancelled', async () => {
  const [host, driver] = [await world.newHost(), await world.newDriver()]
  const booking = await driver.book(await host.addSpot(await host.addZone()), world.runtime.clock() + DAY)
  const code = await mailedCode(world, driver, 'delete')
  expect(await confirm(driver, code)).toMatchObject({ status: 409, body: expect.stringContaining('as a driver') })
  await driver.call('cancel', booking)
  expect((await confirm(driver, code)).status).toBe(200)
})

test('an unknown address gets the same page as a known one', async () => {
  const pageFor = async (email) => (await post('requestDeletionCode', { email })).body.replaceAll(email, '')
  expect(await pageFor('nobody@example.com')).toBe(await pageFor((await world.signUp()).email))
})

test.each(['requestDeletionCode', 'deleteAccountByCode'])('%s shows what was typed as text', async (name) => {
  const { status, body } = await post(name, { email: '"><script>alert(1)</script>', code: '1' })
  expect(status).toBe(422)
  expect(body).toContain('value="&quot;&gt;&lt;script&gt;')
  expect(body).not.toContain('<script>')
})
