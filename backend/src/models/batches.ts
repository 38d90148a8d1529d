import { type SQL, sql } from 'drizzle-orm'
import type { Transaction } from './database'

const BATCH = 250

/** Reads a long result through a cursor, whose name is taken until the transaction ends. No batch is empty. */
export const readInBatches = async function* <Row>(tx: Transaction, name: string, query: SQL): AsyncGenerator<Row[]> {
  await tx.execute(sql`declare ${sql.identifier(name)} no scroll cursor for ${query}`)
  for (let more = true; more;) {
    const { rows } = await tx.$client.query(`fetch ${BATCH} from "${name}"`)
    more = rows.length === BATCH
    if (rows.length > 0) {
      yield rows
    }
  }
}
