import winston from 'winston'
import type { Settings } from './settings.config'

export const createLogger = (level: Settings['LOG_LEVEL']): winston.Logger =>
  winston.createLogger({
    level: level === 'silent' ? 'error' : level,
    silent: level === 'silent',
    format: winston.format.printf((entry) => JSON.stringify({ time: new Date().toISOString(), ...entry })),
    transports: [new winston.transports.Console()],
  })

/** What is safe to log of an error. Its message is not: those of SQL and SMTP quote what people typed. */
export const describeError = (error: unknown): Record<string, unknown> => {
  const { name, code, constraint, responseCode, message, stack, cause } = Object(error)
  return {
    name,
    code,
    constraint,
    responseCode,
    frames: String(stack)
      .replace(message, '')
      .match(/^ +at .+$/gm)
      ?.map((frame) => frame.trim()),
    cause: cause && describeError(cause),
  }
}
