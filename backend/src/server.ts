import { once } from 'node:events'
import type { Server } from 'node:http'
import type { AddressInfo } from 'node:net'
import type { RequestHandler } from 'express'
import { createApp, serverOf } from './app'
import { createLogger } from './config/logger.config'
import type { Settings } from './config/settings.config'
import { createAddressTable } from './geocoding/addressTable'
import type { Geocoder } from './geocoding/Geocoder'
import { catchUp, startJobs } from './jobs/schedule'
import type { Mailer } from './mail/Mailer'
import { migrateDatabase } from './migrate'
import { createLimits } from './models/account/RateLimit'
import { createSessionReader } from './models/account/Session'
import { cutWhenSilent, openDatabase } from './models/database'
import * as Deployment from './models/Deployment'
import type { PaymentProvider } from './payment/PaymentProvider'
import { withTimeouts } from './payment/withTimeouts'
import type { Clock, Runtime } from './runtime'
import { createTokens } from './services/account/tokens'
import { SetupError } from './setupError'

export { readSettings } from './config/settings.config'
export { createSmtpMailer } from './mail/smtpMailer'
export { runUntilStopped } from './runUntilStopped'

export interface ServerOptions {
  settings: Settings
  mailer: Mailer
  /** Without one, bookings are paid in cash. */
  wallet?: PaymentProvider
  /** The address table by default. */
  geocoder?: Geocoder
  clock?: Clock
  /** With false, sweeps and jobs run only on `catchUp`. */
  jobs?: boolean
  /** Gets the requests that no route of the contract takes. */
  extraRoutes?: RequestHandler
}

export interface RunningServer {
  port: number
  runtime: Runtime
  /** Does everything that is due now, queued jobs included. */
  catchUp(): Promise<void>
  /** Finishes the requests and jobs under way, then closes. */
  stop(): Promise<void>
}

const DRAIN_LIMIT_MS = 20_000
const SILENCE_MARGIN_MS = 5000

const drain = async (server: Server): Promise<void> => {
  server.prependListener('request', (_request, response) => response.setHeader('connection', 'close'))
  const sweep = setInterval(() => server.closeIdleConnections(), 100)
  const limit = setTimeout(() => server.closeAllConnections(), DRAIN_LIMIT_MS)
  await once(server.close(), 'close')
  clearInterval(sweep)
  clearTimeout(limit)
}

export const startServer = async (options: ServerOptions): Promise<RunningServer> => {
  const { settings, mailer, wallet, clock = Date.now, jobs = true } = options
  await migrateDatabase(settings.DATABASE_URL)

  const timeouts = { statement_timeout: settings.STATEMENT_TIMEOUT_MS, idle_in_transaction_session_timeout: 30_000 }
  const db = openDatabase(settings.DATABASE_URL, { max: settings.DATABASE_POOL_SIZE, ...timeouts })
  const copyDb = openDatabase(settings.DATABASE_URL, { max: 1, pipeline: false, ...timeouts })
  for (const each of [db, copyDb]) {
    cutWhenSilent(each, settings.STATEMENT_TIMEOUT_MS + SILENCE_MARGIN_MS)
  }
  const runtime: Runtime = {
    settings,
    db,
    copyDb,
    clock,
    mailer,
    logger: createLogger(settings.LOG_LEVEL),
    tokens: createTokens(settings.BAYLET_SECRET),
    sessions: createSessionReader(db),
    limits: createLimits(db, settings),
    geocoder: options.geocoder ?? createAddressTable(db),
    wallet: wallet && withTimeouts(wallet),
  }
  const server = serverOf(createApp(runtime, options.extraRoutes))

  try {
    const currency = await Deployment.adoptCurrency(db, settings.CURRENCY)
    if (currency !== settings.CURRENCY) {
      throw new SetupError(`The stored prices are in ${currency}, but CURRENCY is ${settings.CURRENCY}.`)
    }
    await once(server.listen(settings.PORT, settings.HOST), 'listening').catch((error) => {
      throw new SetupError(
        `Cannot listen on ${settings.HOST}:${settings.PORT} (${error.code}). Stop what is there, or set PORT.`,
      )
    })
  } catch (error) {
    await db.$client.end()
    throw error
  }

  const stopJobs = jobs ? startJobs(runtime) : undefined
  const { port } = server.address() as AddressInfo
  runtime.logger.info('Listening', { host: settings.HOST, port })
  return {
    port,
    runtime,
    catchUp: () => catchUp(runtime),
    stop: async () => {
      await Promise.all([drain(server), stopJobs?.()])
      await Promise.all([db.$client.end(), copyDb.$client.end()])
    },
  }
}
