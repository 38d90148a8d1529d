import { randomUUID } from 'node:crypto'
import { createTokens } from '@baylet/backend/src/services/account/tokens'
import { clientOf } from '@baylet/dev/backend/client'
import { DAY } from '@baylet/rules'
import { runJobs } from '../../support/codes'
import { startWorld } from '../../support/world'

let world
beforeAll(async () => {
  world = await startWorld()
})
afterAll(() => world.stop())

const signUp = (values) =>
  world.guest.send('signUp', { body: { email: `${randomUUID()}@example.com`, password: 'long enough', ...values } })
const signIn = ({ email, password }) => world.guest.send('signIn', { body: { email, password } })
const statusWith = async (token) => (await clientOf(world.url, token).send('readMe')).status
const secondToken = async (user) => (await signIn(user)).body.accessToken

describe('signing up and in', () => {
  test('an address ignores case and outer spaces', async () => {
    expect(await signUp({ email: ' Mixed@Example.COM ' })).toMatchObject({
      status: 201,
      body: { user: { email: 'mixed@example.com' } },
    })
    expect((await signIn({ email: 'MIXED@example.com ', password: 'long enough' })).status).toBe(200)
    expect(await signUp({ email: 'mixed@example.com' })).toMatchObject({ status: 409, body: { code: 'email_taken' } })
  })

  test('of sign-ups with one address at once, one wins', async () => {
    const replies = await Promise.all([1, 2, 3, 4].map(() => signUp({ email: 'race@example.com' })))
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409])
  })

  test('the name that others see is not made from the address', async () => {
    expect((await signUp({ email: 'private@example.com' })).body.user.displayName).not.toMatch(/^$|private/i)
  })

  test.each([
    ['email', 'no-at-sign'],
    ['email', 'a@example.com\r\nBcc: b@example.com'],
    ['password', '7 chars'],
    ['displayName', 'x'.repeat(61)],
    ['displayName', `a${'\u0301\u0316'.repeat(20)}`],
  ])('a bad %s is refused beside its field (%#)', async (field, value) => {
    const { status, body } = await signUp({ [field]: value })
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]])
  })

  test('every character of a long password counts, however its accents are encoded', async () => {
    const password = `é${'x'.repeat(100)}`
    const { email } = (await signUp({ password })).body.user
    expect((await signIn({ email, password: password.slice(0, -1) })).status).toBe(401)
    expect((await signIn({ email, password: password.normalize('NFD') })).status).toBe(200)
  })

  test('a wrong password and an unknown address get the same answer', async () => {
    const wrong = await signIn({ email: (await world.signUp()).email, password: 'not this one' })
    const unknown = await signIn({ email: 'nobody@example.com', password: 'not this one' })
    expect([wrong.status, unknown.status, unknown.body]).toEqual([401, 401, wrong.body])
  })
})

describe('tokens', () => {
  test('signing out ends that token alone', async () => {
    const user = await world.signUp()
    const other = await secondToken(user)
    await user.call('signOut')
    expect([await statusWith(user.accessToken), await statusWith(other)]).toEqual([401, 200])
  })

  test("a token for a live session is refused without the server's signature", async () => {
    const claims = (await world.signUp()).accessToken.split('.')[1]
    const { jti, exp } = JSON.parse(Buffer.from(claims, 'base64url').toString())
    expect(await statusWith(await createTokens(randomUUID()).sign(jti, exp * 1000))).toBe(401)
    expect(await statusWith(`${Buffer.from('{"alg":"none"}').toString('base64url')}.${claims}.`)).toBe(401)
  })

  test('a token lasts 90 days', async () => {
    const { accessToken } = await world.signUp()
    await runJobs(world, 89 * 24 * 60)
    expect(await statusWith(accessToken)).toBe(200)
    await runJobs(world, 24 * 60)
    expect(await statusWith(accessToken)).toBe(401)
  })
})

describe('the profile', () => {
  test('an edit changes the fields that a user may set, and no other', async () => {
    const user = await world.signUp()
    const before = await user.call('readMe')
    const allowed = { displayName: 'Test renamed', language: 'fr', mailEnabled: false, pushToken: 'device' }
    await user.call('editMe', { body: { ...allowed, email: 'x@example.com', emailConfirmed: true, id: randomUUID() } })
    expect(await user.call('editMe', { body: {} })).toEqual({ ...before, ...allowed })
  })

  test('a new password needs the old one, and signs the other devices out', async () => {
    const user = await world.signUp()
    const other = await secondToken(user)
    const change = (currentPassword) =>
      user.send('replacePassword', { body: { currentPassword, newPassword: 'the new one' } })

    expect(await change('not this one')).toMatchObject({ status: 422, body: { code: 'wrong_password' } })
    expect(await statusWith(other)).toBe(200)

    expect((await change(user.password)).status).toBe(200)
    expect([await statusWith(user.accessToken), await statusWith(other)]).toEqual([200, 401])
    expect([(await signIn(user)).status, (await signIn({ ...user, password: 'the new one' })).status]).toEqual([
      401, 200,
    ])
  })

  test('of two devices that change the password at once, one wins and stays signed in', async () => {
    const user = await world.signUp()
    const tokens = [user.accessToken, await secondToken(user)]
    const change = (token) =>
      clientOf(world.url, token).send('replacePassword', {
        body: { currentPassword: user.password, newPassword: token },
      })
    const won = (await Promise.all(tokens.map(change))).map(({ status }) => status === 200)
    expect(won.toSorted()).toEqual([false, true])
    expect(await Promise.all(tokens.map(statusWith))).toEqual(won.map((each) => (each ? 200 : 401)))
  })

  test('the download holds what the user has made', async () => {
    const [host, driver] = [await world.newHost(), await world.newDriver()]
    const spot = await host.addSpot(await host.addZone({ accessNotes: 'Gate 4711' }))
    const { id } = await driver.book(spot, world.runtime.clock() + DAY)
    await host.call('markCash', { id })

    expect(await driver.call('exportMe')).toMatchObject({
      user: { email: driver.email },
      vehicles: [driver.vehicle],
      bookings: [{ id }],
      paymentsMade: [{ amount: 400 }],
      zones: [],
    })
    expect(await host.call('exportMe')).toMatchObject({
      zones: [{ accessNotes: 'Gate 4711' }],
      spots: [{ id: spot.id }],
      paymentsReceived: [{ amount: 400 }],
      bookings: [],
    })
  })
})
