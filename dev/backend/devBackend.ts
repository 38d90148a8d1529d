import { setTimeout as sleep } from 'node:timers/promises'
import type { Environment } from '@baylet/backend/src/config/settings.config'
import type { Mail } from '@baylet/backend/src/mail/Mailer'
import {
  createSmtpMailer,
  readSettings,
  type RunningServer,
  type ServerOptions,
  startServer,
} from '@baylet/backend/src/server'
import express from 'express'
import { mountDevRoutes } from './devRoutes'
import { databaseUrlFor, ensureDatabase } from './localDatabase'
import { type LocalWallet, openLocalWallet } from './localWallet'
import { refuseRealDatabase } from './realDatabase'

export interface DevBackend extends RunningServer {
  url: string
  wallet: LocalWallet
  /** Oldest first. */
  outbox: Mail[]
  /** For more routes beside the contract's. */
  router: express.Router
  /** The clock runs on from there. Unless jobs are off, this resolves once all that is due has been done. */
  setClock(now: string | number): Promise<void>
}

const DEV_SETTINGS = {
  BAYLET_SECRET: 'for development only, and known to everyone',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'Baylet <baylet@example.com>',
  PASSWORD_COST: '8',
  LOG_LEVEL: 'warn',
}

/** Also waits for the jobs that other workers have taken, and tries again at once those that had failed. */
const finishJobs = async ({ runtime, catchUp }: RunningServer): Promise<void> => {
  const pool = runtime.db.$client
  const untilNone = async (condition: string): Promise<void> => {
    while ((await pool.query(`select from graphile_worker.jobs where ${condition}`)).rowCount) {
      await sleep(20)
    }
  }
  await untilNone('locked_at is not null')
  await pool.query(
    'select from graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())',
  )
  await catchUp()
  await untilNone('locked_at is not null or attempts = 0')
}

/** The real server on loopback, with a local wallet, a movable clock and, unless SMTP_URL is set, a mail outbox. */
export const startDevBackend = async (
  environment: Environment,
  options: Partial<ServerOptions> = {},
): Promise<DevBackend> => {
  const DATABASE_URL = environment.DATABASE_URL || databaseUrlFor('baylet_dev')
  const settings = readSettings({ ...DEV_SETTINGS, ...environment, DATABASE_URL, HOST: '127.0.0.1' })
  await ensureDatabase(DATABASE_URL)
  await refuseRealDatabase(DATABASE_URL)

  let offset = 0
  const clock = (): number => Date.now() + offset
  const outbox: Mail[] = []
  const mailer = environment.SMTP_URL
    ? createSmtpMailer(settings)
    : { send: async (mail: Mail): Promise<void> => void outbox.push(mail) }
  const wallet = await openLocalWallet(DATABASE_URL, settings.CURRENCY)
  const router = express.Router()
  const server = await startServer({ settings, mailer, wallet, clock, extraRoutes: router, ...options }).catch(
    async (error) => {
      await wallet.close()
      throw error
    },
  )

  const backend: DevBackend = {
    ...server,
    url: `http://127.0.0.1:${server.port}`,
    wallet,
    outbox,
    router,
    setClock: async (now) => {
      const jump = new Date(now).getTime() - clock()
      offset += jump
      // The limiter reads the machine's clock, so its counters are aged by hand.
      await server.runtime.db.$client.query('update rate_limits set expire = expire - $1', [Math.abs(jump)])
      if (options.jobs !== false) {
        await finishJobs(server)
      }
    },
    stop: () => server.stop().then(wallet.close),
  }
  mountDevRoutes(router, backend)
  return backend
}
