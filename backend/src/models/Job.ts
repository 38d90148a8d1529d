import { type SQL, sql } from 'drizzle-orm'
import type { Db } from './database'

/** Jobs carry ids, never personal data. A job whose row has gone does nothing. */
export interface JobPayloads {
  mail_notification: { id: number | number[] }
  mail_code: { id: string }
  refund: { id: string }
  copy_driver_name: { id: string }
  copy_zone_place: { id: string }
}

export type JobName = keyof JobPayloads

// The most that the queue can count. With its back-off of up to six hours, that is over twenty years of tries.
const MAX_ATTEMPTS = sql.raw('32767')

/** A table of the jobs that it queues, one for each `id` in `rows`. Notifications wait, since nobody is waiting for them. */
export const queued = (name: JobName, rows: SQL): SQL => sql`(
  select array_agg(json_populate_record(null::graphile_worker.job_spec, json_build_object(
    'identifier', ${name}::text, 'payload', json_build_object('id', id), 'max_attempts', ${MAX_ATTEMPTS},
    'priority', ${name === 'mail_notification' ? 1 : 0}::int)) order by id) as specs
  from ${rows} having count(*) > 0
) wanted, graphile_worker.add_jobs(specs) jobs`

export const add = async <Name extends JobName>(db: Db, name: Name, { id }: JobPayloads[Name]): Promise<void> => {
  await db.execute(sql`select from ${queued(name, sql`(select ${JSON.stringify(id)}::jsonb as id) one`)}`)
}

/** The queue itself would leave the jobs of a killed instance locked for four hours. */
export const releaseAbandoned = async (db: Db, seconds: number): Promise<void> => {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs where locked_at < now() - make_interval(secs => ${seconds}) having count(*) > 0`)
}
