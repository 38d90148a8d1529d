import { sql } from 'drizzle-orm'
import { lookup, statement } from './statement'
import type { requestKeys } from './tables/bookings'

type RequestKey = typeof requestKeys.$inferSelect

export const read = lookup<Pick<RequestKey, 'userId' | 'key'>, Pick<RequestKey, 'bodyHash' | 'resultIds'>>(
  (arg) => sql`
    select body_hash as "bodyHash", result_ids as "resultIds" from request_keys
    where user_id = ${arg.userId} and key = ${arg.key}`,
)

export const insert = statement<RequestKey>(
  (arg) => sql`
    insert into request_keys (user_id, key, body_hash, result_ids, created_at)
    values (${arg.userId}, ${arg.key}, ${arg.bodyHash}, ${arg.resultIds}, ${arg.createdAt})`,
)

export const removeOlder = statement<{ than: string }>(
  (arg) => sql`delete from request_keys where created_at < ${arg.than}`,
)
