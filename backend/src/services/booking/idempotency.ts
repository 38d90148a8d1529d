import { hash } from 'node:crypto'
import { toIso } from '@baylet/rules'
import type { SignedIn } from '../../call'
import * as User from '../../models/account/User'
import * as RequestKey from '../../models/booking/RequestKey'
import { transaction, type Transaction } from '../../models/database'
import { Refusal } from '../../refusal'

const fingerprint = (value: unknown): string => hash('sha256', JSON.stringify(value), 'base64url')

/**
 * Runs `work`, which gives the ids of the bookings that it made or changed, unless a request with the same
 * Idempotency-Key has succeeded. Either way the answer is `reply` of those bookings as they are now.
 */
export const atMostOnce = <Reply>(
  { db, request, userId, now, params, body }: SignedIn & { params: object; body: object },
  work: (tx: Transaction) => Promise<string[]>,
  reply: (tx: Transaction, bookingIds: string[]) => Promise<Reply>,
): Promise<Reply> => {
  const given = request.headers['idempotency-key']
  const keyed = given && { userId, key: fingerprint([request.route.path, params, given]), bodyHash: fingerprint(body) }

  return transaction(db, async (tx) => {
    const [, earlier] = await Promise.all([User.lock(tx, { id: userId }), keyed && RequestKey.read(tx, keyed)])
    if (keyed && earlier) {
      if (earlier.bodyHash !== keyed.bodyHash) {
        throw new Refusal('idempotency_mismatch')
      }
      return reply(tx, earlier.bookingIds)
    }
    const bookingIds = await work(tx)
    const [answer] = await Promise.all([
      reply(tx, bookingIds),
      keyed && RequestKey.insert(tx, { ...keyed, bookingIds, createdAt: toIso(now) }),
    ])
    return answer
  })
}
