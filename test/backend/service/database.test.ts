import { setTimeout as sleep } from 'node:timers/promises'
import { cutWhenSilent, isPassingTrouble, openDatabase } from '@baylet/backend/src/models/database'
import { transaction } from '@baylet/backend/src/models/transaction'
import { startWorld } from '../../support/world'

let world
beforeAll(async () => {
  world = await startWorld({ STATEMENT_TIMEOUT_MS: '2000', LOG_LEVEL: 'silent' }, { jobs: false })
})
afterAll(() => world.stop())

const rename = (tx, { id }) => tx.$client.query("update users set display_name = 'Test renamed' where id = $1", [id])

test('a statement that runs out of time gives 503', async () => {
  const user = await world.signUp()
  const reply = await transaction(world.runtime.db, (tx) =>
    rename(tx, user).then(() => user.send('editMe', { body: { language: 'fr' } })),
  )
  expect(reply).toMatchObject({ status: 503, body: { code: 'busy' } })
  expect((await user.call('readMe')).language).toBe('en')
})

test('a step that outlives its failed transaction stores nothing', async () => {
  const user = await world.signUp()
  let straggler
  const failing = transaction(world.runtime.db, (tx) => {
    straggler = tx.$client.query('select 1').then(() => rename(tx, user))
    return Promise.all([straggler, Promise.reject(new Error('Refused'))])
  })
  await expect(failing).rejects.toThrow('Refused')
  await Promise.allSettled([straggler])
  expect((await user.call('readMe')).displayName).toBe('Test user')
})

test('the loser of a deadlock runs again', async () => {
  const users = [await world.signUp(), await world.signUp()]
  let runs = 0
  let bothLocked
  const barrier = new Promise((resolve) => (bothLocked = resolve))
  const renameBoth = ([first, second]) =>
    transaction(world.runtime.db, async (tx) => {
      await tx.$client.query('set local statement_timeout = 0')
      await rename(tx, first)
      if (++runs === 2) {
        bothLocked()
      }
      await barrier
      await rename(tx, second)
    })
  await Promise.all([users, users.toReversed()].map(renameBoth))
  expect(runs).toBeGreaterThan(2)
})

test('a commit that is sent with the last statements stores all of them or none', async () => {
  const user = await world.signUp()
  const renameAnd = (statement) =>
    transaction(world.runtime.db, (tx, commit) =>
      Promise.all([rename(tx, user), tx.$client.query(statement), commit()]),
    )

  await expect(renameAnd('select 1 / 0')).rejects.toThrow('division by zero')
  expect((await user.call('readMe')).displayName).toBe('Test user')
  await renameAnd('select 1')
  expect((await user.call('readMe')).displayName).toBe('Test renamed')
})

test('a connection that goes silent while in use is cut, and an idle one is kept', async () => {
  const db = openDatabase(world.runtime.settings.DATABASE_URL, { max: 1 })
  cutWhenSilent(db, 1000)
  const backend = async () => (await db.$client.query('select pg_backend_pid() as pid')).rows[0].pid
  const first = await backend()
  await sleep(1300)
  expect(await backend()).toBe(first)

  expect(await db.$client.query('select pg_sleep(4)').catch(isPassingTrouble)).toBe(true)
  expect(await backend()).not.toBe(first)
  await db.$client.end()
})
