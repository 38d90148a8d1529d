import { drizzle } from 'drizzle-orm/node-postgres'
import type pg from 'pg'
import { type Database, databaseErrorOf, type Transaction } from './database'

const DEADLOCK = '40P01'
const DEADLOCK_TRIES = 3

interface Session {
  tx: Transaction
  open: boolean
}

const sessions = new WeakMap<pg.PoolClient, Session>()

/**
 * With a callback, as the pool does it. V8 puts the function behind a client's own promise straight into the old heap,
 * from where it keeps every result in memory until a full collection.
 */
const send = (client: pg.PoolClient, config: string | pg.QueryConfig, values: unknown[] = []): Promise<unknown> =>
  new Promise((resolve, reject) => {
    client.query(config as string, values, (error, result) => (error ? reject(error) : resolve(result)))
  }).catch((error) => {
    // The stack then leads to the caller, and not to the socket.
    Error.captureStackTrace(error)
    throw error
  })

/** When one of several parallel steps fails, the others run on. What they send after the rollback must not be stored. */
const createSession = (client: pg.PoolClient): Session => {
  const query = (config: string | pg.QueryConfig | pg.Submittable, values?: unknown[]): unknown => {
    if (!session.open) {
      return Promise.reject(new Error('The transaction has ended'))
    }
    return typeof config === 'object' && 'submit' in config ? client.query(config) : send(client, config, values)
  }
  const guarded: pg.PoolClient = Object.create(client, { query: { value: query } })
  const session = { tx: drizzle({ client: guarded, casing: 'snake_case' }), open: false }
  sessions.set(client, session)
  return session
}

/**
 * `work` runs again after a deadlock, so it must touch nothing but the database. Once it has sent its last statements
 * it may `commit` at once, in their round trip. It must still await them: if one fails, that commit stores nothing.
 */
export const transaction = async <Result>(
  db: Database,
  work: (tx: Transaction, commit: () => Promise<unknown>) => Promise<Result>,
): Promise<Result> => {
  for (let attempt = 1; ; attempt++) {
    const client = await db.$client.connect()
    const session = sessions.get(client) ?? createSession(client)
    let ending: Promise<unknown> | undefined
    const end = (how: 'commit' | 'rollback'): Promise<unknown> => {
      if (!ending) {
        session.open = false
        ending = send(client, how)
      }
      return ending
    }
    const run = async (): Promise<Result> => work(session.tx, () => end('commit'))

    session.open = true
    try {
      const [, result] = await Promise.all([send(client, 'begin'), run()])
      await end('commit')
      client.release()
      return result
    } catch (error) {
      await end('rollback').then(() => client.release(), client.release)
      if (databaseErrorOf(error)?.code !== DEADLOCK || attempt === DEADLOCK_TRIES) {
        throw error
      }
    }
  }
}
