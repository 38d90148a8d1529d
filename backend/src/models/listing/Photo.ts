import { open } from 'node:fs/promises'
import { pipeline } from 'node:stream/promises'
import { eq, sql } from 'drizzle-orm'
import { from as copyFrom } from 'pg-copy-streams'
import type { Db, Transaction } from '../database'
import { statement } from '../statement'
import { photos } from '../tables/listings'

/** Photos come and go as pieces of text. Of a whole one the driver makes several copies, which V8 is slow to free. */
const PIECE_BYTES = 30_000

interface Key {
  spotId: string
  version: string
}

const csvRowOf = async function* ({ spotId, version }: Key, path: string): AsyncGenerator<string> {
  yield `${spotId},${version},\\x`
  const piece = Buffer.alloc(PIECE_BYTES)
  const file = await open(path)
  try {
    for (let read = await file.read(piece); read.bytesRead > 0; read = await file.read(piece)) {
      yield piece.toString('hex', 0, read.bytesRead)
    }
  } finally {
    await file.close()
  }
  yield '\n'
}

export const remove = async (tx: Transaction, spotId: string): Promise<void> => {
  await tx.delete(photos).where(eq(photos.spotId, spotId))
}

/** Stores the JPEG file at `path`. `tx` must not be pipelined. */
export const put = async (tx: Transaction, key: Key, path: string): Promise<void> => {
  await remove(tx, key.spotId)
  const copy = copyFrom('copy photos (spot_id, version, jpeg) from stdin (format csv)', { decodeStrings: false })
  await pipeline(csvRowOf(key, path), tx.$client.query(copy))
}

const listPieces = statement<Key, { piece: string }>(
  (arg) => sql`
    select replace(encode(substr(jpeg, start, ${PIECE_BYTES}), 'base64'), chr(10), '') as piece
    from photos, generate_series(1, length(jpeg), ${PIECE_BYTES}) start
    where spot_id = ${arg.spotId} and version = ${arg.version} order by start`,
)

export const readBase64 = async (db: Db, key: Key): Promise<string[] | undefined> => {
  const pieces = await listPieces(db, key)
  return pieces[0] && pieces.map(({ piece }) => piece)
}
