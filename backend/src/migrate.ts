import path from 'node:path'
import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import { Logger, runMigrations } from 'graphile-worker'
import { openPool } from './models/database'
import { SetupError } from './setupError'

// One level below the workspace, both here and in the compiled files.
const migrationsFolder = path.join(__dirname, '..', 'migrations')

/** Instances that start together take turns. */
export const migrateDatabase = async (url: string): Promise<void> => {
  const pool = openPool(url, { max: 2 })
  const client = await pool.connect().catch((error) => {
    throw new SetupError(`Cannot reach PostgreSQL at DATABASE_URL: ${error.message || error.code}`)
  })
  try {
    await client.query("select pg_advisory_lock(hashtext('baylet migrations'))")
    await migrate(drizzle({ client }), { migrationsFolder })
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) })
  } finally {
    client.release()
    await pool.end()
  }
}
