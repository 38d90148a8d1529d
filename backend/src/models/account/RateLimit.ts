import { createHmac } from 'node:crypto'
import { lte } from 'drizzle-orm'
import { RateLimiterPostgres, type RateLimiterRes } from 'rate-limiter-flexible'
import type { Settings } from '../../config/settings.config'
import { Refusal } from '../../refusal'
import type { Database } from '../database'
import { rateLimits } from '../tables/accounts'

type LimitName =
  | 'signUps'
  | 'wrongPasswords'
  | 'failuresByNetwork'
  | 'codes'
  | 'codesByAddress'
  | 'codesByNetwork'
  | 'uploads'
  | 'exports'

/** Counters that all instances share. Each call refuses with 429 once the limit is used up. */
export interface Limits {
  check(name: LimitName, key: string): Promise<void>
  spend(name: LimitName, key: string): Promise<void>
}

export const createLimits = (db: Database, settings: Settings): Limits => {
  const limiter = (points: number, minutes: number): RateLimiterPostgres =>
    new RateLimiterPostgres({
      storeClient: db.$client,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      points,
      duration: minutes * 60,
    })

  const limiters: Record<LimitName, RateLimiterPostgres> = {
    signUps: limiter(settings.SIGNUPS_PER_HOUR, 60),
    wrongPasswords: limiter(10, 15),
    failuresByNetwork: limiter(300, 15),
    codes: limiter(5, 60),
    codesByAddress: limiter(20, 60),
    codesByNetwork: limiter(100, 60),
    uploads: limiter(settings.UPLOADS_PER_HOUR, 60),
    exports: limiter(60, 60),
  }

  // Keys name people and networks, so only their keyed hashes are stored.
  const hashed = (name: LimitName, key: string): string =>
    createHmac('sha256', settings.BAYLET_SECRET).update(`${name} ${key}`).digest('base64url')

  const refuseOver = (allowed: number, count: RateLimiterRes | null): void => {
    if (count && count.consumedPoints > allowed) {
      throw new Refusal('too_often', { retryAfterSeconds: Math.ceil(count.msBeforeNext / 1000) })
    }
  }

  return {
    check: async (name, key) => refuseOver(limiters[name].points - 1, await limiters[name].get(hashed(name, key))),
    spend: async (name, key) => refuseOver(limiters[name].points, await limiters[name].penalty(hashed(name, key))),
  }
}

export const removeExpired = async (db: Database): Promise<void> => {
  await db.delete(rateLimits).where(lte(rateLimits.expire, Date.now()))
}
