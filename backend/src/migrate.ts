import path from 'node:path'
import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import { Logger, runMigrations } from 'graphile-worker'
import type pg from 'pg'
import { openPool } from './models/database'
import { SetupError } from './setupError'

// One level below the workspace, both here and in the compiled files.
const migrationsFolder = path.join(__dirname, '..', 'migrations')

const connect = async (pool: pg.Pool): Promise<pg.PoolClient> => {
  try {
    return await pool.connect()
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException
    const cause = code === 'ERR_INVALID_URL' ? 'it is not a valid URL. Percent-encode the password.' : message || code
    throw new SetupError(`Cannot reach PostgreSQL at DATABASE_URL: ${cause}`)
  }
}

/** Instances that start together take turns. */
export const migrateDatabase = async (url: string): Promise<void> => {
  const pool = openPool(url, { max: 2 })
  const client = await connect(pool)
  try {
    await client.query("select pg_advisory_lock(hashtext('baylet migrations'))")
    await migrate(drizzle({ client }), { migrationsFolder })
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) })
  } finally {
    client.release()
    await pool.end()
  }
}
