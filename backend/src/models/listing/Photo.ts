import { and, eq } from 'drizzle-orm'
import type { Db, Transaction } from '../database'
import { photos } from '../tables/listings'

export const put = async (tx: Transaction, photo: typeof photos.$inferInsert): Promise<void> => {
  await tx.insert(photos).values(photo).onConflictDoUpdate({ target: photos.spotId, set: photo })
}

export const read = async (db: Db, spotId: string, version: string): Promise<Buffer | undefined> => {
  const [photo] = await db
    .select()
    .from(photos)
    .where(and(eq(photos.spotId, spotId), eq(photos.version, version)))
  return photo?.jpeg
}

export const remove = async (tx: Transaction, spotId: string): Promise<void> => {
  await tx.delete(photos).where(eq(photos.spotId, spotId))
}
