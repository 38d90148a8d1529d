import { readdir, readFile } from 'node:fs/promises'
import { clientOf } from '@baylet/dev/backend/client'
import { runOn } from '@baylet/dev/backend/localDatabase'
import { refuseRealDatabase } from '@baylet/dev/backend/realDatabase'
import { DAY, MINUTE } from '@baylet/rules'
import pg from 'pg'
import supertest from 'supertest'
import { openLineTo } from '../../support/databaseLine'
import { eventually } from '../../support/instance'
import { codeIn } from '../../support/smtp'
import { LOOP } from '../../support/world'
import { buildRelease, succeed } from './release'
import { photoForm, smallJpeg } from './scene'

jest.setTimeout(120_000)

let release, database
beforeAll(async () => {
  release = await buildRelease()
})
beforeEach(async () => {
  database = await release.newDatabase()
})
afterEach(() => release.clear())
afterAll(() => release.remove())

const query = async (text) => (await runOn(database, text)).rows
const askForCode = (user) => user.call('requestEmailCode')
const codeFor = async (user) => codeIn(await eventually(() => release.smtp.mailTo(user).at(-1)))

test('the build has no dev code, dev route or wallet', async () => {
  const maps = (await readdir(`${release.cwd}/backend/dist`)).filter((file) => file.endsWith('.map'))
  const sources = await Promise.all(
    maps.map(async (file) => JSON.parse(await readFile(`${release.cwd}/backend/dist/${file}`, 'utf8')).sources),
  )
  expect(sources.flat()).toContain('../src/app.ts')
  expect(sources.flat().filter((file) => !/^\.\.\/src\/|\/packages\/baylet-|\/node_modules\//.test(file))).toEqual([])

  const server = await release.start(database)
  await supertest(server.url).post('/dev/clock').send({ now: '2030-01-01T00:00:00Z' }).expect(404)
  const [host, driver] = [await server.newHost(), await server.newDriver()]
  const spot = await host.addSpot(await host.addZone())
  expect((await driver.tryToBook(spot, Date.now() + DAY, { paymentMethod: 'wallet' })).body.code).toBe(
    'wallet_unavailable',
  )
})

test('the dev commands refuse a database once a release has given it accounts', async () => {
  await expect(refuseRealDatabase(database)).resolves.toBeUndefined()
  const server = await release.start(database)
  await expect(refuseRealDatabase(database)).resolves.toBeUndefined()
  await server.signUp()
  await expect(refuseRealDatabase(database)).rejects.toThrow('has real accounts')
})

test('the compiled server is Latin-1, which V8 holds in half the memory', async () => {
  const source = await readFile(`${release.cwd}/backend/dist/index.js`, 'utf8')
  expect(source.match(/.*[\u0100-\uffff].*/g)).toBeNull()
})

test('a fault in the set-up ends the process with a message and no stack', async () => {
  const line = await openLineTo(database)
  line.cut()
  for (const [values, message] of [
    [{ DATABASE_URL: database, BAYLET_SECRET: '' }, 'BAYLET_SECRET: is required'],
    [{ DATABASE_URL: line.url }, 'Cannot reach PostgreSQL'],
    [{ DATABASE_URL: 'postgres://baylet:ab/cd@localhost/baylet' }, 'Percent-encode the password'],
  ]) {
    const { code, output } = await release.run('index', { ...release.settings, ...values })
    expect([code, output]).toEqual([1, expect.stringContaining(message)])
    expect(output).not.toMatch(/^ +at /m)
  }
})

test('instances that start together on an empty database all come up, and share their users', async () => {
  const servers = await Promise.all([1, 2, 3].map(() => release.start(database)))
  const { id, accessToken } = await servers[0].signUp()
  for (const { url } of servers) {
    expect(await clientOf(url, accessToken).call('readMe')).toMatchObject({ id })
  }
})

test.each(['node backend/dist/index.js', 'npm start'])(
  'SIGTERM to `%s` finishes the request under way, and takes no more',
  async (command) => {
    const server = await release.start(database, command.split(' '))
    const user = await server.signUp()
    const blocker = new pg.Client({ connectionString: database })
    await blocker.connect()
    await blocker.query('begin; select from users for update')
    const underWay = user.send('editMe', { body: { language: 'es' } })
    await eventually(
      async () =>
        (
          await blocker.query(
            'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
          )
        ).rowCount,
    )

    const ended = server.stop()
    await eventually(() =>
      supertest(server.url)
        .get('/health')
        .then(
          () => false,
          ({ code }) => code === 'ECONNREFUSED',
        ),
    )
    await blocker.end()
    expect(await underWay).toMatchObject({ status: 200, body: { language: 'es' } })
    expect((await ended).code).toBe(0)
  },
)

test('SIGTERM finishes the job under way, so that its mail is not sent again', async () => {
  const server = await release.start(database)
  const ended = release.smtp.onNextMail(server.stop)
  await askForCode(await server.signUp())
  expect((await ended).code).toBe(0)
  expect(await query('select id from graphile_worker.jobs')).toEqual([])
})

test('while the database is down every request gets 503, and afterwards requests and jobs carry on', async () => {
  const line = await openLineTo(database)
  const server = await release.start(line.url)
  const user = await server.signUp()
  // At the worst moment: a job has done its work and is about to be marked done.
  const cut = release.smtp.onNextMail(line.cut)
  await askForCode(user)
  await cut

  await eventually(() => server.output().includes('Sweep failed'))
  const login = { body: { email: user.email, password: user.password } }
  const replies = await Promise.all([
    user.send('health'),
    user.send('readMe'),
    user.send('signIn', login),
    user.send('signUp', login),
    user.send('findZones', { query: LOOP }),
  ])
  expect(replies.map(({ status, body }) => `${status} ${body.code}`)).toEqual(Array(5).fill('503 busy'))

  await line.mend()
  const next = await server.signUp()
  await askForCode(next)
  expect((await next.send('confirmAddress', { body: { code: await codeFor(next) } })).status).toBe(200)

  line.cut()
  expect((await server.stop()).code).toBe(0)
})

test('the log has a line with its id for each request, and no secret, plate, address or position', async () => {
  const server = await release.start(database)
  const [host, driver] = [await server.newHost(), await server.newDriver()]
  const spot = await host.addSpot(await host.addZone({ accessNotes: 'Gate code' }))
  const qr = await host.call('readQr', spot)
  const { id } = await driver.book(spot, Date.now() + 5 * MINUTE)
  await askForCode(driver)
  const code = await codeFor(driver)

  await query('alter table vehicles add constraint broken check (false) not valid')
  release.smtp.refuse.recipient = 550
  await askForCode(host)
  await eventually(() => server.output().includes('Mail refused'))
  release.smtp.refuse.recipient = 0

  const replies = [
    await driver.send('findZones', { query: LOOP }),
    await driver.send('confirmAddress', { body: { code } }),
    await driver.send('checkIn', { id, body: { code: qr.content } }),
    await host.send('listHostBookings', { query: { q: 'AB123CD' } }),
    await host.send('readSpot', { id: qr.content }),
    await driver.send('addVehicle', { body: { plate: 'AB123CD' } }),
  ]
  expect(replies.at(-1).body).toEqual({ code: 'server_error', message: expect.not.stringContaining('vehicles') })

  const { output } = await server.stop()
  const lines = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
  for (const { status, headers } of replies) {
    expect(lines).toContainEqual(expect.objectContaining({ requestId: headers.get('x-request-id'), status }))
  }
  expect(lines.find(({ level }) => level === 'error')).toMatchObject({
    requestId: replies.at(-1).headers.get('x-request-id'),
    error: { cause: { constraint: 'broken' } },
  })
  const secrets = [driver.password, driver.accessToken, code, qr.content.split(':')[2], release.settings.BAYLET_SECRET]
  const personal = ['AB123CD', '@example.com', 'Gate code', String(LOOP.lat), String(LOOP.lng)]
  expect([...secrets, ...personal].filter((text) => output.includes(text))).toEqual([])
})

test('a dump restores into a working service', async () => {
  const old = await release.start(database)
  const [host, driver] = [await old.newHost(), await old.newDriver()]
  const spot = await host.addSpot(await host.addZone())
  const { photoUrl } = await host.call('putPhoto', { id: spot.id, body: photoForm(await smallJpeg()) })
  const qr = await host.call('readQr', spot)
  const booking = await driver.book(spot, Date.now() + 10 * MINUTE)
  release.smtp.refuse.connection = 421
  await askForCode(driver)
  await old.stop()
  release.smtp.refuse.connection = 0

  const [file, copy] = [`${release.cwd}/baylet.dump`, await release.newDatabase()]
  await succeed(['pg_dump', '--format=custom', `--file=${file}`, database])
  await succeed(['pg_restore', '--no-owner', '--single-transaction', `--dbname=${copy}`, file])
  const { url } = await release.start(copy)
  const restored = clientOf(url, driver.accessToken)

  expect((await restored.call('findZones', { query: LOOP })).items).toHaveLength(1)
  await supertest(url).get(photoUrl).expect(200)
  expect((await restored.send('reserve', driver.order(spot, booking.startAt))).body.code).toBe('spot_unavailable')
  expect((await restored.send('reserve', driver.order(spot, booking.endAt))).status).toBe(201)
  expect((await restored.call('checkIn', { id: booking.id, body: { code: qr.content } })).status).toBe('checked_in')
  expect((await restored.send('confirmAddress', { body: { code: await codeFor(driver) } })).status).toBe(200)
})
