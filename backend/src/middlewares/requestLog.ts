import { randomUUID } from 'node:crypto'
import type { RequestHandler } from 'express'
import type { Runtime } from '../runtime'

export const REQUEST_ID_HEADER = 'x-request-id'

/** Logs the route's pattern and never its address, whose query may hold a position or a plate. */
export const requestLog =
  ({ logger }: Runtime): RequestHandler =>
  (request, response, next) => {
    const requestId = randomUUID()
    const started = performance.now()
    response.setHeader(REQUEST_ID_HEADER, requestId)
    response.on('close', () =>
      logger.log({
        level: 'info',
        message: `${request.method} ${request.route?.path ?? 'unknown route'}`,
        requestId,
        status: response.headersSent ? response.statusCode : 'abandoned',
        ms: Math.round(performance.now() - started),
      }),
    )
    next()
  }
