import { hash } from 'node:crypto'
import { toIso } from '@baylet/rules'
import type { SignedIn } from '../call'
import * as User from '../models/account/User'
import { type Db, isPassingTrouble, type Transaction } from '../models/database'
import * as RequestKey from '../models/RequestKey'
import { transaction } from '../models/transaction'
import { Refusal } from '../refusal'

const fingerprint = (value: unknown): string => hash('sha256', JSON.stringify(value), 'base64url')

export interface Work<Reply = never> {
  /** What was made or changed. */
  resultIds: string[]
  /**
   * The last statements, sent and not awaited, so that the reply and the commit share their round trip. Only PostgreSQL
   * may fail it, since nothing else would stop that commit.
   */
  writing?: Promise<unknown>
  /** If it is known without reading the results. */
  reply?: Reply
}

/**
 * Commits `work` unless a request with the same Idempotency-Key has succeeded. Either way the answer is its results as
 * they are now, which `read` gives in one statement.
 */
export const atMostOnce = <Reply>(
  { db, request, userId, now, params, body }: SignedIn & { params: object; body: object },
  work: (tx: Transaction) => Promise<Work<Reply>>,
  read: (db: Db, resultIds: string[]) => Promise<Reply>,
): Promise<Reply> => {
  const given = request.headers['idempotency-key']
  const keyed = given && { userId, key: fingerprint([request.route.path, params, given]), bodyHash: fingerprint(body) }

  const attempt = async (tx: Transaction, commit: () => Promise<unknown>): Promise<Reply> => {
    const [, { resultIds, writing, reply }] = await Promise.all([User.lock(tx, { id: userId }), work(tx)])
    const storing = keyed && RequestKey.insert(tx, { resultIds, createdAt: toIso(now), ...keyed })
    // A write that fails takes the statements behind it along, and its error is the one to tell.
    const [answer] = await Promise.all([reply ?? read(tx, resultIds), storing, writing, commit()]).finally(
      () => writing,
    )
    return answer
  }

  // A repeat fails, at the latest on storing its key, and is rolled back. So a first try never has to look.
  return transaction(db, attempt).catch(async (error) => {
    const earlier = keyed && !isPassingTrouble(error) && (await RequestKey.read(db, keyed))
    if (!earlier) {
      throw error
    }
    if (earlier.bodyHash !== keyed.bodyHash) {
      throw new Refusal('idempotency_mismatch')
    }
    return read(db, earlier.resultIds)
  })
}
