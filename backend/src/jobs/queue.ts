import { setTimeout as sleep } from 'node:timers/promises'
import { Logger, type RunnerOptions, type Task } from 'graphile-worker'
import type pg from 'pg'
import { describeError } from '../config/logger.config'
import { MailRefused } from '../mail/Mailer'
import { openPool } from '../models/database'
import type { JobName, JobPayloads } from '../models/Job'
import type { Runtime } from '../runtime'
import { mailCode } from '../services/account/codes'
import { copyDriverName } from '../services/account/profile'
import { copyZonePlace } from '../services/listing/zones'
import { refund } from '../services/money/refund'
import { mailNotification } from './mail'

const WORK: { [Name in JobName]: (runtime: Runtime, id: JobPayloads[Name]['id']) => Promise<void> } = {
  mail_notification: mailNotification,
  mail_code: mailCode,
  refund,
  copy_driver_name: copyDriverName,
  copy_zone_place: copyZonePlace,
}

const CONCURRENCY = 4
/** About four days of the queue's back-off. */
const TRIES_OF_DEFERRED_MAIL = 25

const taskOf =
  (runtime: Runtime, name: JobName): Task =>
  (payload, { job }) =>
    WORK[name](runtime, (payload as { id: never }).id).catch((error) => {
      const details = { job: name, payload, attempt: job.attempts, error: describeError(error) }
      if (error instanceof MailRefused && (error.permanent || job.attempts >= TRIES_OF_DEFERRED_MAIL)) {
        runtime.logger.warn('Mail refused and dropped', details)
        return
      }
      runtime.logger.warn('Job failed', details)
      // The queue stores the message, and the original may quote an address.
      throw new Error('See the log')
    })

const queueOptions = (runtime: Runtime): RunnerOptions & { pgPool: pg.Pool } => ({
  pgPool: openPool(runtime.settings.DATABASE_URL, { max: CONCURRENCY }),
  taskList: Object.fromEntries((Object.keys(WORK) as JobName[]).map((name) => [name, taskOf(runtime, name)])),
  concurrency: CONCURRENCY,
  parsedCronItems: [],
  noHandleSignals: true,
  logger: new Logger(() => (level, message) => {
    if (level === 'error' && !message.startsWith('Failed task')) {
      runtime.logger.warn('The job queue failed, and will try again')
    }
  }),
})

/** Gives `work` the queue's options, with connections of its own. */
export const withQueue = async (runtime: Runtime, work: (options: RunnerOptions) => Promise<void>): Promise<void> => {
  const options = queueOptions(runtime)
  try {
    await work(options)
  } finally {
    // The queue does not await the statement that ends a job, and a pool that ends forgets who is waiting for it.
    while (options.pgPool.waitingCount > 0) {
      await sleep(10)
    }
    await options.pgPool.end()
  }
}
