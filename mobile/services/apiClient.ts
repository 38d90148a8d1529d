import {
  type BodyInput,
  fillPath,
  type Params,
  type QueryInput,
  type RefusalBody,
  type Reply,
  type RouteDefinition,
  type RouteName,
  routes,
  SERVER_TIME_HEADER,
} from '@baylet/types'
import axios, { type AxiosError, type AxiosResponse, isAxiosError } from 'axios'
import axiosRetry, { exponentialDelay } from 'axios-retry'
import { t, voice } from '@/lang/i18n'
import * as ClockService from './ClockService'
import * as ConnectionService from './ConnectionService'

export type Request<Name extends RouteName> = Params<Name> & {
  query?: QueryInput<Name>
  body?: Name extends 'putPhoto' ? FormData : BodyInput<Name>
  idempotencyKey?: string
}

const TIMEOUT_MS = 15_000
const UPLOAD_TIMEOUT_MS = 90_000

// XHR, since only that takes a phone's file parts.
const http = axios.create({ adapter: ['xhr', 'http'] })

const wentUnanswered = (error: AxiosError): boolean => (error.response?.status ?? 500) >= 500

axiosRetry(http, {
  retries: 3,
  // A write that got no answer may still have happened, so only the user repeats it.
  retryCondition: (error) => error.config?.method === 'get' && wentUnanswered(error),
  retryDelay: exponentialDelay,
  shouldResetTimeout: true,
  onRetry: (attempt) => (attempt === 1 ? ConnectionService.recheck() : undefined),
})

let accessToken: string | undefined
let onUnauthenticated = (): void => {}

export const connect = (apiUrl: string): void => {
  http.defaults.baseURL = apiUrl
  ConnectionService.watch(apiUrl)
}

export const setAccessToken = (token: string | undefined): void => {
  accessToken = token
}

export const whenUnauthenticated = (handler: () => void): void => {
  onUnauthenticated = handler
}

export const urlOf = (path: string): string => http.defaults.baseURL + path

/** The server's own "no". Undefined if the request got no answer from it. */
export const refusalOf = (error: unknown): RefusalBody | undefined =>
  isAxiosError<RefusalBody>(error) && error.response?.data?.code ? error.response.data : undefined

/** The request is known to have done nothing. */
export const isDefinite = (error: unknown): boolean => isAxiosError(error) && !wentUnanswered(error)

/** An error whose message is ready to be shown. */
export class Explained extends Error {}

export const messageOf = (error: unknown): string => {
  if (error instanceof Explained) {
    return error.message
  }
  return refusalOf(error)?.message ?? t(isAxiosError(error) ? 'common.noAnswer' : 'common.wentWrong')
}

/** Calls a route of the contract by its name. */
export const call = async <Name extends RouteName>(name: Name, request?: Request<Name>): Promise<Reply<Name>> => {
  const { method, path, takes }: RouteDefinition = routes[name]
  const { query, body, idempotencyKey, ...params } = request ?? {}
  const sentToken = accessToken
  if (method === 'get') {
    // The screen that asks is shown first.
    await new Promise((resolve) => setTimeout(resolve))
  }
  const sentAt = Date.now()
  const readClock = (response?: AxiosResponse): void => ClockService.sync(response?.headers[SERVER_TIME_HEADER], sentAt)
  try {
    const response = await http.request({
      method,
      url: fillPath(path, params),
      params: query,
      data: body,
      timeout: takes === 'photo' ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS,
      headers: {
        Authorization: sentToken && `Bearer ${sentToken}`,
        'Accept-Language': voice.locale,
        'Idempotency-Key': idempotencyKey,
      },
    })
    readClock(response)
    return response.data
  } catch (error) {
    if (isAxiosError(error)) {
      readClock(error.response)
      if (method !== 'get' && wentUnanswered(error)) {
        ConnectionService.recheck()
      }
    }
    if (refusalOf(error)?.code === 'unauthenticated' && sentToken === accessToken) {
      onUnauthenticated()
    }
    throw error
  }
}
