import { describeProblem, type Language, REFUSAL_STATUS, type RefusalBody } from '@baylet/types'
import type { ErrorRequestHandler, Request, Response } from 'express'
import { describeError } from '../config/logger.config'
import { voiceOf } from '../http/caller'
import { translate } from '../lang/i18n'
import { databaseErrorOf, isPassingTrouble } from '../models/database'
import { Refusal } from '../refusal'
import type { Runtime } from '../runtime'
import { REQUEST_ID_HEADER } from './requestLog'

const FOREIGN_KEY_VIOLATION = '23503'

const toRefusal = (error: unknown): Refusal => {
  if (error instanceof Refusal) {
    return error
  }
  const { code, constraint } = databaseErrorOf(error) ?? {}
  if (constraint === 'no_overlap') {
    return new Refusal('spot_unavailable')
  }
  // What the request was about has just been deleted, or its address cannot be decoded.
  if (code === FOREIGN_KEY_VIOLATION || error instanceof URIError) {
    return new Refusal('not_found')
  }
  return new Refusal(isPassingTrouble(error) ? 'busy' : 'server_error')
}

const word = ({ code, particulars }: Refusal, language: Language): RefusalBody => {
  const { values, field, problem, clashes, retryAfterSeconds = 0 } = particulars
  const message = translate(language, `refusal.${code}`, { minutes: Math.ceil(retryAfterSeconds / 60), ...values })
  const fields = field
    ? { [field]: problem ? describeProblem(problem.name, language, problem.limit) : message }
    : particulars.fields
  return { code, message, fields, clashes }
}

type Present = (body: RefusalBody, request: Request, response: Response) => void

export const answerRefusals =
  ({ logger }: Runtime, present: Present = (body, _request, response) => response.json(body)): ErrorRequestHandler =>
  (error, request, response, _next) => {
    const refusal = toRefusal(error)
    response.status(REFUSAL_STATUS[refusal.code])
    if (response.statusCode >= 500) {
      logger.error('Request failed', { requestId: response.getHeader(REQUEST_ID_HEADER), error: describeError(error) })
    }
    if (refusal.particulars.retryAfterSeconds) {
      response.setHeader('retry-after', refusal.particulars.retryAfterSeconds)
    }
    present(word(refusal, voiceOf(request).language), request, response)
  }
