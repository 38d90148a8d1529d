import { randomUUID } from 'node:crypto'
import { open, unlink, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import type { Readable } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import { constants, createGzip } from 'node:zlib'
import type { Database, Transaction } from '../models/database'
import { transaction } from '../models/transaction'

/** Gzips a text into a file without a name, so that a slow reader holds neither memory nor a connection. */
export const exportFile = async (
  db: Database,
  piecesOf: (tx: Transaction) => AsyncIterable<string>,
): Promise<Readable> => {
  const name = path.join(tmpdir(), `baylet-export-${randomUUID()}`)
  const file = await open(name, 'wx+', 0o600)
  try {
    await unlink(name)
    await transaction(db, (tx) =>
      pipeline(piecesOf(tx), createGzip({ level: constants.Z_BEST_SPEED }), (packed) => writeFile(file, packed)),
    )
    return file.createReadStream({ start: 0 })
  } catch (error) {
    await file.close()
    throw error
  }
}
