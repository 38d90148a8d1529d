import { existsSync } from 'node:fs'
import { userInfo } from 'node:os'
import { SetupError } from '@baylet/backend/src/setupError'
import pg from 'pg'

const NO_SUCH_DATABASE = '3D000'
const NOT_ALLOWED = '42501'
/** No such role, wrong password, not allowed to create databases. */
const NOT_LET_IN = ['28000', '28P01', NOT_ALLOWED]
const CREATED_MEANWHILE = ['42P04', '23505']

/** A database on the server at DATABASE_URL or, without that, on this machine's server as the current user. */
export const databaseUrlFor = (name: string, server = process.env.DATABASE_URL): string => {
  const socket = ['/var/run/postgresql', '/tmp'].find((folder) => existsSync(`${folder}/.s.PGSQL.5432`))
  const local = `postgres://${encodeURIComponent(userInfo().username)}@localhost/${socket ? `?host=${socket}` : ''}`
  return Object.assign(new URL(server || local), { pathname: name }).href
}

export const runOn = async (url: string, text: string): Promise<pg.QueryResult> => {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 })
  try {
    await client.connect()
    return await client.query(text)
  } finally {
    await client.end()
  }
}

const administer = (url: string, command: (name: string) => string): Promise<unknown> =>
  runOn(
    databaseUrlFor('postgres', url),
    command(pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)))),
  )

const explain = (error: NodeJS.ErrnoException): SetupError => {
  const refused = NOT_LET_IN.includes(error.code ?? '') || error.message.includes('password')
  const lines = refused
    ? [
        `PostgreSQL refused the login: ${error.message}`,
        'Create a role for yourself:',
        '  sudo -u postgres createuser --createdb "$(whoami)"',
      ]
    : [
        `No PostgreSQL server answers (${error.message || error.code}).`,
        'Start PostgreSQL 15 or later, for example:',
        '  sudo service postgresql start',
      ]
  return new SetupError(
    [...lines, 'or name another server:', '  export DATABASE_URL=postgres://user:password@host/baylet_dev'].join('\n'),
  )
}

export const ensureDatabase = async (url: string): Promise<void> => {
  try {
    await runOn(url, 'select 1').catch((error) =>
      error.code === NO_SUCH_DATABASE
        ? administer(url, (name) => `create database ${name} template template0 encoding 'UTF8'`)
        : Promise.reject(error),
    )
  } catch (error) {
    if (!CREATED_MEANWHILE.includes(Object(error).code)) {
      throw explain(error as NodeJS.ErrnoException)
    }
  }
}

export const dropDatabase = (url: string): Promise<unknown> =>
  administer(url, (name) => `drop database if exists ${name} with (force)`).catch((error) =>
    // Only a superuser may force autovacuum out, but a plain drop stops it.
    error.code === NOT_ALLOWED ? administer(url, (name) => `drop database ${name}`) : Promise.reject(error),
  )
