import { fields, problemMessages, type RouteDefinition, type RouteName, routes, successStatus } from '@baylet/types'
import type { IRouter, RequestHandler } from 'express'
import * as z from 'zod'
import type { Visit } from '../call'
import { presentRefusal } from '../controllers/deletionPageController'
import { readBody } from '../http/body'
import { identify, voiceOf } from '../http/caller'
import { sendText } from '../http/reply'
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

const serve =
  (runtime: Runtime, route: RouteDefinition, handle: (call: never) => Promise<unknown>): RequestHandler =>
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
    const reply = await handle(Object.assign(visit, caller, parsed) as never)

    response.statusCode = successStatus(route)
    if (route.gives === 'image/jpeg') {
      response.type(route.gives).end(reply)
    } else if (route.gives || route.reply) {
      const written = typeof reply === 'string' || Buffer.isBuffer(reply)
      await sendText(visit, route.gives ?? 'application/json', written ? reply : JSON.stringify(reply))
    } else {
      response.end()
    }
  }

/** Mounts every route of the contract on its handler. */
export const mountRoutes = (router: IRouter, runtime: Runtime): void => {
  for (const [name, route] of Object.entries<RouteDefinition>(routes)) {
    const asPage = route.gives === 'text/html' ? [answerRefusals(runtime, presentRefusal)] : []
    router[route.method](route.path, serve(runtime, route, handlers[name as RouteName]), ...asPage)
  }
}
