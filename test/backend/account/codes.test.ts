import { mailedCode, otherThan, runJobs } from '../../support/codes'
import { startWorld } from '../../support/world'

let world
let user
beforeAll(async () => {
  world = await startWorld({ PROXY_HOPS: '1' })
})
beforeEach(async () => {
  user = await world.signUp()
})
afterAll(() => world.stop())

const reset = (code, from = '192.0.2.1', email = user.email) =>
  world.guest.send('recoverPassword', {
    body: { email, code, password: 'the new one' },
    headers: { 'x-forwarded-for': from },
  })
const guess = (code, times, from?) => Promise.all(Array.from({ length: times }, () => reset(otherThan(code), from)))

test('a code confirms the address', async () => {
  const code = await mailedCode(world, user, 'confirm')
  expect((await user.send('confirmAddress', { body: { code: otherThan(code) } })).body.code).toBe('wrong_code')
  expect((await user.call('readMe')).emailConfirmed).toBe(false)
  const spaced = ` ${code.slice(0, 4)}-${code.slice(4)}`
  expect((await user.call('confirmAddress', { body: { code: spaced } })).emailConfirmed).toBe(true)
})

test('a reset sets the password, confirms the address and signs the other devices out', async () => {
  expect(await reset(await mailedCode(world, user, 'reset'))).toMatchObject({
    status: 200,
    body: { user: { id: user.id, emailConfirmed: true } },
  })
  expect((await user.send('readMe')).status).toBe(401)
  expect((await user.send('signIn', { body: { email: user.email, password: 'the new one' } })).status).toBe(200)
})

test('a code works once, even when it is sent several times at once', async () => {
  const code = await mailedCode(world, user, 'reset')
  const replies = await Promise.all([reset(code), reset(code), reset(code)])
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 422, 422])
})

test.each([
  [13, 200],
  [15, 422],
])('after %i minutes a code gets %i', async (minutes, status) => {
  const code = await mailedCode(world, user, 'reset')
  await runJobs(world, minutes)
  expect((await reset(code)).status).toBe(status)
})

test.each([
  [4, 200],
  [5, 422],
])('after %i wrong tries the right code gets %i', async (tries, status) => {
  const code = await mailedCode(world, user, 'reset')
  await guess(code, tries)
  expect((await reset(code)).status).toBe(status)
})

test("one stranger's guesses do not use up the owner's tries", async () => {
  const code = await mailedCode(world, user, 'reset')
  await guess(code, 20, '198.51.100.1')
  expect((await reset(code)).status).toBe(200)
})

test('many networks get ten tries between them', async () => {
  const code = await mailedCode(world, user, 'reset')
  await Promise.all(Array.from({ length: 10 }, (_, index) => guess(code, 1, `198.51.100.${index}`)))
  expect((await reset(code)).status).toBe(422)
})

test('a code serves only its own user and purpose, and a newer one ends it', async () => {
  const older = await mailedCode(world, user, 'reset')
  const newer = await mailedCode(world, user, 'reset')
  for (const code of [
    older,
    await mailedCode(world, user, 'confirm'),
    await mailedCode(world, await world.signUp(), 'reset'),
  ]) {
    expect((await reset(code)).status).toBe(422)
  }
  expect((await reset(newer)).status).toBe(200)
})

test('neither a code nor a password is stored as it is', async () => {
  const code = await mailedCode(world, user, 'reset')
  const { rows } = await world.runtime.db.$client.query(
    'select * from users join mailed_codes on user_id = users.id where user_id = $1',
    [user.id],
  )
  expect(rows).toHaveLength(1)
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${user.password}`))
})

test('a reset does not show who has an account', async () => {
  const answersFor = async (email) => {
    const replies = []
    for (let round = 0; round < 7; round++) {
      replies.push(
        await world.guest.send('requestPasswordCode', { body: { email } }),
        await reset('00000000', '192.0.2.1', email),
      )
    }
    return replies.map(({ status, body }) => [status, body])
  }
  expect(await answersFor('nobody@example.com')).toEqual(await answersFor(user.email))
  await runJobs(world)
  expect(world.outbox.map(({ to }) => to)).not.toContain('nobody@example.com')
})
