import * as z from 'zod'
import { SetupError } from '../setupError'

const whole = (min: number, max: number, fallback: number): z.ZodDefault<z.ZodCoercedNumber> =>
  z.coerce.number().int().min(min).max(max).default(fallback)

const required = z.string({ error: 'is required' })

const origin = z
  .url({ protocol: /^https?$/, error: 'must list addresses like https://app.example.com' })
  .transform((url) => new URL(url).origin)

const settingsSchema = z.object({
  DATABASE_URL: required.regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database'),
  BAYLET_SECRET: required.min(32, 'must have at least 32 characters; try `openssl rand -hex 32`'),
  SMTP_URL: required.pipe(
    z.url({ protocol: /^smtps?$/, hostname: /./, error: 'must look like smtps://user:password@host' }),
  ),
  MAIL_FROM: required.includes('@', 'must be an e-mail address'),
  CURRENCY: z
    .string()
    .toUpperCase()
    .refine((code) => Intl.supportedValuesOf('currency').includes(code), 'must be an ISO 4217 code such as EUR')
    .default('USD'),
  HOST: z.string().default('127.0.0.1'),
  PORT: whole(0, 65_535, 4100),
  PROXY_HOPS: whole(0, 10, 0),
  CORS_ORIGINS: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(origin))
    .default([]),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  DATABASE_POOL_SIZE: whole(1, 200, 10),
  STATEMENT_TIMEOUT_MS: whole(100, 600_000, 10_000),
  JOB_LOCK_SECONDS: whole(1, 3600, 120),
  SESSION_DAYS: whole(1, 365, 90),
  PASSWORD_COST: whole(4, 16, 11),
  SIGNUPS_PER_HOUR: whole(1, 1e9, 100),
  UPLOADS_PER_HOUR: whole(1, 1e9, 600),
  MAX_UNPAID_BOOKINGS: whole(1, 1e9, 100),
  MAX_UNPAID_AT_ONCE: whole(1, 1e9, 5),
})

export type Settings = z.output<typeof settingsSchema>
export type Environment = Record<string, string | undefined>

const parse = <Schema extends z.ZodType>(schema: Schema, environment: Environment): z.output<Schema> => {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined])
  const result = schema.safeParse(Object.fromEntries(given))
  if (!result.success) {
    const faults = result.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`)
    throw new SetupError(['Check these settings (see backend/.env.example):', ...faults].join('\n'))
  }
  return result.data
}

export const readSettings = (environment: Environment): Settings => parse(settingsSchema, environment)

/** Operator commands need no other setting. */
export const readDatabaseUrl = (environment: Environment): string =>
  parse(settingsSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL
