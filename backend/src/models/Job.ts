import { type SQL, sql, type SQLWrapper } from 'drizzle-orm'
import type { Db } from './database'

/** Jobs carry ids, never personal data. A job whose row has gone does nothing. */
export interface JobPayloads {
  mail_notification: { id: number }
  mail_code: { id: string }
  refund: { id: string }
}

export type JobName = keyof JobPayloads

// The most that the queue can count. With its back-off of up to six hours, that is over twenty years of tries.
const MAX_ATTEMPTS = sql.raw('32767')

/** An expression that queues a job as part of the statement it stands in. Someone is waiting for a code, so those go first. */
export const queued = (name: JobName, id: SQLWrapper): SQL =>
  sql`(graphile_worker.add_job(${name}, json_build_object('id', ${id}),
    max_attempts => ${MAX_ATTEMPTS}, priority => ${name === 'mail_notification' ? 1 : 0})).id`

/** The queue itself would leave the jobs of a killed instance locked for four hours. */
export const releaseAbandoned = async (db: Db, seconds: number): Promise<void> => {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs where locked_at < now() - make_interval(secs => ${seconds}) having count(*) > 0`)
}
