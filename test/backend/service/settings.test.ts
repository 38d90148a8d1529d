import { readSettings, startServer } from '@baylet/backend/src/server'
import { productionSettings } from '../../support/instance'
import { startWorld } from '../../support/world'

const { BAYLET_SECRET, SMTP_URL, MAIL_FROM } = productionSettings({ url: 'smtps://user:pass%40word@mail' })
const REQUIRED = { DATABASE_URL: 'postgres://user@localhost/baylet', BAYLET_SECRET, SMTP_URL, MAIL_FROM }

test('every missing setting is named at once', () => {
  expect(() => readSettings({ BAYLET_SECRET: ' ' })).toThrow(
    Object.keys(REQUIRED)
      .map((name) => `  ${name}: is required`)
      .join('\n'),
  )
})

test('by default the server listens on loopback, and trusts no proxy or origin', () => {
  expect(readSettings({ ...REQUIRED, PORT: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 4100,
    PROXY_HOPS: 0,
    CORS_ORIGINS: [],
    SIGNUPS_PER_HOUR: 100,
  })
})

test.each([
  ['BAYLET_SECRET', 'hunter2'],
  ['DATABASE_URL', 'mysql://user:hunter2@localhost/baylet'],
  ['SMTP_URL', 'smtp://user:hunter2/@localhost:port'],
  ['MAIL_FROM', 'Baylet'],
  ['CURRENCY', 'EURO'],
  ['CORS_ORIGINS', 'parking.example.org'],
  ['PORT', '80a'],
  ['PROXY_HOPS', 'true'],
])('a bad %s is named, and its value is not shown', (name, value) => {
  const read = () => readSettings({ ...REQUIRED, [name]: value })
  expect(read).toThrow(`${name}: `)
  expect(read).not.toThrow(value)
})

describe('a server', () => {
  let world
  beforeAll(async () => {
    world = await startWorld({ CURRENCY: 'eur', CORS_ORIGINS: 'https://App.example.com/, ' }, { jobs: false })
  })
  afterAll(() => world.stop())

  const startWith = (values) =>
    startServer({ settings: { ...world.runtime.settings, ...values }, mailer: world.runtime.mailer, jobs: false })

  test('may change currency only until something is stored in it', async () => {
    for (const CURRENCY of ['JPY', 'EUR']) {
      await (await startWith({ CURRENCY })).stop()
    }
    await (await world.newHost()).addZone()
    await expect(startWith({ CURRENCY: 'JPY' })).rejects.toThrow('The stored prices are in EUR, but CURRENCY is JPY.')
  })

  test('says so when its port is taken', async () => {
    await expect(startWith({ PORT: world.port })).rejects.toThrow(`Cannot listen on 127.0.0.1:${world.port}`)
  })

  test('lets only the listed origins read its replies', async () => {
    const allowed = async (origin) =>
      (await world.guest.send('health', { headers: { origin } })).headers.get('access-control-allow-origin')
    expect([await allowed('https://app.example.com'), await allowed('https://other.example.com')]).toEqual([
      'https://app.example.com',
      null,
    ])
  })
})
