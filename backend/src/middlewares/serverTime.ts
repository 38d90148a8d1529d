import { toIso } from '@baylet/rules'
import { SERVER_TIME_HEADER } from '@baylet/types'
import type { RequestHandler } from 'express'
import type { Runtime } from '../runtime'

/** The app takes "now" from this header, since a phone's clock may be wrong. */
export const serverTime =
  ({ clock }: Runtime): RequestHandler =>
  (_request, response, next) => {
    response.setHeader(SERVER_TIME_HEADER, toIso(clock()))
    next()
  }
