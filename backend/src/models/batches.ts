import { type SQL, sql } from 'drizzle-orm'
import type { Transaction } from './database'

const BATCH = 250

/** Reads a long result through a cursor, whose name is taken until the transaction ends. No batch is empty. */
export const readInBatches = async function* <Row>(tx: Transaction, name: string, query: SQL): AsyncGenerator<Row[]> {
  await tx.execute(sql`declare ${sql.identifier(name)} no scroll cursor for ${query}`)
  const fetchBatch = async (): Promise<Row[]> => (await tx.$client.query(`fetch ${BATCH} from "${name}"`)).rows
  for (let next: Promise<Row[]> | null = fetchBatch(); next;) {
    const rows: Row[] = await next
    // PostgreSQL reads on while these are used. A reader that stops here never hears how that went.
    next = rows.length === BATCH ? fetchBatch() : null
    next?.catch(() => {})
    if (rows.length > 0) {
      yield rows
    }
  }
}
