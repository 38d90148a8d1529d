import type { Logger } from 'winston'
import type { Settings } from './config/settings.config'
import type { Geocoder } from './geocoding/Geocoder'
import type { Mailer } from './mail/Mailer'
import type { Limits } from './models/account/RateLimit'
import type { SessionReader } from './models/account/Session'
import type { Database } from './models/database'
import type { PaymentProvider } from './payment/PaymentProvider'
import type { Tokens } from './services/account/tokens'

/** Milliseconds since the epoch. */
export type Clock = () => number

/** What one running server hands to its requests and jobs. */
export interface Runtime {
  settings: Settings
  db: Database
  /** One connection that is not pipelined, as COPY needs. */
  copyDb: Database
  clock: Clock
  logger: Logger
  tokens: Tokens
  sessions: SessionReader
  limits: Limits
  mailer: Mailer
  geocoder: Geocoder
  wallet?: PaymentProvider
}
