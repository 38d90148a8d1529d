import type { Command } from 'commander'
import { readDatabaseUrl } from '../config/settings.config'
import { migrateDatabase } from '../migrate'
import { type Database, openDatabase } from '../models/database'
import { reportFailure } from '../setupError'

/** Brings the database at DATABASE_URL up to date, runs `work` on it, and prints what that gives. */
export const onDatabase = async (work: (db: Database) => Promise<string>): Promise<void> => {
  const url = readDatabaseUrl(process.env)
  await migrateDatabase(url)
  const db = openDatabase(url)
  console.log(await work(db).finally(() => db.$client.end()))
}

export const runCommand = (program: Command): void => void program.parseAsync().catch(reportFailure)
