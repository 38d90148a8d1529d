import { randomUUID } from 'node:crypto'
import { startServer } from '@baylet/backend/src/server'
import { clientOf } from '@baylet/dev/backend/client'
import { runJobs } from '../../support/codes'
import { startWorld } from '../../support/world'
import { photoForm, smallJpeg } from './scene'

let world, second, unproxied
let turn = 0

beforeAll(async () => {
  world = await startWorld({ PROXY_HOPS: '1', SIGNUPS_PER_HOUR: '3', UPLOADS_PER_HOUR: '2', DATABASE_POOL_SIZE: '3' })
  const { settings, mailer, clock } = world.runtime
  second = await startServer({ settings, mailer, clock, jobs: false })
  unproxied = await startServer({ settings: { ...settings, PROXY_HOPS: 0 }, mailer, clock, jobs: false })
})
beforeEach(() => runJobs(world, 60))
afterAll(() => Promise.all([second.stop(), unproxied.stop()]).then(world.stop))

/** As a proxy would: to each instance in turn. */
const send = (from, name, request, { port } = [world, second][turn++ % 2]) =>
  clientOf(`http://127.0.0.1:${port}`, request.token).send(name, { ...request, headers: { 'x-forwarded-for': from } })

const statusesOf = async (inputs, act) => {
  const statuses = []
  for (const input of inputs) {
    statuses.push((await act(input)).status)
  }
  return statuses
}
const times = (count, value) => Array(count).fill(value)
const signUp = (from, server?) =>
  send(from, 'signUp', { body: { email: `${randomUUID()}@example.com`, password: 'long enough' } }, server)
const signIn = (from, email, password = 'not this one') => send(from, 'signIn', { body: { email, password } })

describe('sign-ups', () => {
  test.each([
    ['one address', times(4, '192.0.2.1')],
    ['whatever the client claims before the proxy', [1, 2, 3, 4].map((each) => `198.51.100.${each}, 192.0.2.1`)],
    ['any spelling of an address', ['192.0.2.1', '192.0.2.1:5001', '::ffff:192.0.2.1', '192.0.2.1:5002']],
    ['one IPv6 /64', ['2001:db8::1', '[2001:db8::2]:5001', '[2001:db8::3]', '2001:db8::ffff:4']],
  ])('count together for %s', async (_case, addresses) => {
    expect(await statusesOf([...addresses, '192.0.2.2', '2001:db8:0:1::1'], signUp)).toEqual([
      201, 201, 201, 429, 201, 201,
    ])
  })

  test('without a proxy, X-Forwarded-For is not believed', async () => {
    expect(await statusesOf([1, 2, 3, 4], (each) => signUp(`192.0.2.${each}`, unproxied))).toEqual([201, 201, 201, 429])
  })
})

describe('failed sign-ins', () => {
  test('ten shut the guesser out for 15 minutes, and not the owner', async () => {
    const { email, password, accessToken: token } = await world.signUp()
    expect(await statusesOf(times(10, '192.0.2.1'), (from) => signIn(from, email))).toEqual(times(10, 401))

    const { status, headers } = await signIn('192.0.2.1', email, password)
    expect(status).toBe(429)
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0)
    expect((await signIn('192.0.2.2', email, password)).status).toBe(200)
    const body = { currentPassword: password, newPassword: password }
    expect((await send('192.0.2.1', 'replacePassword', { token, body })).status).toBe(200)

    await runJobs(world, 15)
    expect((await signIn('192.0.2.1', email, password)).status).toBe(200)
  })

  test('of many guesses at once, ten are answered', async () => {
    const { email } = await world.signUp()
    const replies = await Promise.all(times(30, email).map((each) => signIn('192.0.2.1', each)))
    expect(replies.map(({ status }) => status).sort()).toEqual([...times(10, 401), ...times(20, 429)])
  })

  test('a network gets 300 over all accounts', async () => {
    expect(await statusesOf(times(301, '192.0.2.1'), (from) => signIn(from, `${randomUUID()}@example.com`))).toEqual([
      ...times(300, 401),
      429,
    ])
  })

  test('a sign-in that succeeds does not count', async () => {
    const { email, password } = await world.signUp()
    expect(await statusesOf(times(12, '192.0.2.1'), (from) => signIn(from, email, password))).toEqual(times(12, 200))
  })

  test('a signed-in device gets ten guesses at the password, from however many networks', async () => {
    const request = {
      token: (await world.signUp()).accessToken,
      body: { currentPassword: 'a guess', newPassword: 'long enough' },
    }
    expect(await statusesOf(Array(11).keys(), (each) => send(`192.0.2.${each}`, 'replacePassword', request))).toEqual([
      ...times(10, 422),
      429,
    ])
  })
})

test.each([
  ['for one address from one network', 5, () => ['192.0.2.1', 'one']],
  ['for one address', 20, (each) => [`192.0.2.${each}`, 'one']],
  ['from one network', 100, (each) => ['192.0.2.1', each]],
])('codes %s stop at %i an hour', async (_case, limit, pick) => {
  const ask = ([from, name]) => send(from, 'requestPasswordCode', { body: { email: `${name}@example.com` } })
  expect(await statusesOf([...Array(limit + 1).keys()].map(pick), ask)).toEqual([...times(limit, 204), 429])
})

test('uploads are limited in size and number', async () => {
  const host = await world.newHost()
  const { id } = await host.addSpot(await host.addZone())
  const jpeg = await smallJpeg()
  const upload = (size) =>
    send('192.0.2.1', 'putPhoto', { id, token: host.accessToken, body: photoForm(Buffer.concat([jpeg], size)) })
  expect(await statusesOf([10 * 2 ** 20 + 1, 10 * 2 ** 20, jpeg.length], upload)).toEqual([413, 200, 429])
})

test('a body may have 100 kB', async () => {
  const user = await world.signUp()
  expect(
    await statusesOf([102_000, 102_400], (size) => user.send('editMe', { body: { padding: 'x'.repeat(size) } })),
  ).toEqual([200, 413])
})
