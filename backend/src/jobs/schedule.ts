import { setTimeout as sleep } from 'node:timers/promises'
import { aborted } from 'node:util'
import { run, runOnce } from 'graphile-worker'
import { describeError } from '../config/logger.config'
import * as Job from '../models/Job'
import type { Runtime } from '../runtime'
import { renewBlocks } from '../services/hosting/blockClaims'
import { settleDeadlines, settleHolds, watchPayments } from './deadlines'
import { removeStaleRows } from './housekeeping'
import { queueMail } from './mail'
import { withQueue } from './queue'

/** Does one batch of what the runtime's clock says is due. If it gives true or a count above 0, there may be more. */
type Sweep = (runtime: Runtime) => Promise<boolean | number | void>

const releaseAbandonedJobs: Sweep = ({ db, settings }) => Job.releaseAbandoned(db, settings.JOB_LOCK_SECONDS)

const SWEEPS: [sweep: Sweep, everySeconds: number][] = [
  [renewBlocks, 60],
  [settleHolds, 1],
  [settleDeadlines, 1],
  [watchPayments, 5],
  [queueMail, 1],
  [releaseAbandonedJobs, 10],
  [removeStaleRows, 300],
]

/** Starts the sweeps and the queue's workers, and gives the function that stops them. */
export const startJobs = (runtime: Runtime): (() => Promise<unknown>) => {
  const stopping = new AbortController()
  const { signal } = stopping

  const keepRunning = async (sweep: Sweep, everySeconds: number): Promise<void> => {
    while (!signal.aborted) {
      const more = await sweep(runtime).catch((error) => {
        runtime.logger.error('Sweep failed', { sweep: sweep.name, error: describeError(error) })
      })
      if (!more) {
        await sleep(everySeconds * 1000, null, { signal }).catch(() => {})
      }
    }
  }

  // Under the same loop as the sweeps, since the queue's runner gives up when it loses the database for long.
  const workQueue = (): Promise<void> =>
    withQueue(runtime, async (options) => {
      const runner = await run(options)
      await Promise.race([runner.promise, aborted(signal, runner)])
      await runner.stop()
    })

  const running = [keepRunning(workQueue, 1), ...SWEEPS.map((entry) => keepRunning(...entry))]
  return () => {
    stopping.abort()
    return Promise.all(running)
  }
}

export const catchUp = async (runtime: Runtime): Promise<void> => {
  for (const [sweep] of SWEEPS) {
    while (await sweep(runtime)) {
      // Until nothing more is due.
    }
  }
  await withQueue(runtime, runOnce)
}
