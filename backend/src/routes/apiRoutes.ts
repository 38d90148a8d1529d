import { fields, problemMessages, type RouteDefinition, type RouteName, routes } from '@baylet/types'
import { Semaphore } from 'async-mutex'
import type { IRouter, RequestHandler } from 'express'
import * as z from 'zod'
import type { Visit } from '../call'
import { presentRefusal } from '../controllers/deletionPageController'
import { readBody } from '../http/body'
import { identify, voiceOf } from '../http/caller'
import { sendReply } from '../http/reply'
import { answerRefusals } from '../middlewares/refusals'
import { found, Refusal } from '../refusal'
import type { Runtime } from '../runtime'
import { handlers } from './handlers'

const paramsSchema = z.object({ id: fields.id.optional(), date: fields.calendarDate.optional() })

const parse = (schema: z.ZodType, input: unknown, { request }: Visit): unknown => {
  const result = schema.safeParse(input)
  if (result.success) {
    return result.data
  }
  // Only bad input pays for working out the language, and for the slower parse that words its faults.
  const { error = result.error } = schema.safeParse(input, { error: problemMessages(voiceOf(request).language) })
  const firstPerField = error.issues.reverse().map(({ path, message }) => [path[0] ?? 'body', message])
  throw new Refusal('invalid_input', { fields: Object.fromEntries(firstPerField) })
}

type Answer = (call: Visit) => Promise<void>

/** Each of their requests holds a connection and megabytes, and two keep the thread busy. */
const TWO_AT_A_TIME: RouteName[] = ['addSpots', 'editSpots', 'exportEarnings', 'exportMe', 'readPhoto']

const answerOf = (name: RouteName): Answer => {
  const answer: Answer = async (call) => sendReply(call, routes[name], await handlers[name](call as never))
  if (!TWO_AT_A_TIME.includes(name)) {
    return answer
  }
  const turns = new Semaphore(2)
  return (call) => turns.runExclusive(() => answer(call))
}

const serve =
  (runtime: Runtime, route: RouteDefinition, answer: Answer): RequestHandler =>
  async (request, response) => {
    // On hot paths the spread comes last: Node 20 makes new hidden classes for each key added after a leading one.
    const visit: Visit = { now: runtime.clock(), request, response, ...runtime }
    response.setHeader('cache-control', 'no-store')

    const caller = route.access === 'guest' ? {} : await identify(visit)
    if (!caller) {
      throw new Refusal('unauthenticated')
    }
    const parsed = {
      params: found(paramsSchema.safeParse(request.params).data),
      query: route.query && parse(route.query, request.query, visit),
      body: route.body && parse(route.body, await readBody(visit, route.takes === 'form' ? 'form' : 'json'), visit),
    }
    await answer(Object.assign(visit, caller, parsed))
  }

/** Mounts every route of the contract on its handler. */
export const mountRoutes = (router: IRouter, runtime: Runtime): void => {
  for (const [name, route] of Object.entries<RouteDefinition>(routes)) {
    const asPage = route.gives === 'text/html' ? [answerRefusals(runtime, presentRefusal)] : []
    router[route.method](route.path, serve(runtime, route, answerOf(name as RouteName)), ...asPage)
  }
}
