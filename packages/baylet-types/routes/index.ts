import type * as z from '@baylet/zod'
import { accountRoutes } from './accountRoutes'
import { bookingRoutes } from './bookingRoutes'
import type { RouteDefinition } from './definition'
import { hostingRoutes } from './hostingRoutes'
import { spotRoutes } from './spotRoutes'
import { zoneRoutes } from './zoneRoutes'

/** Matched in this order, so a fixed segment stands before the `:id` that would swallow it. */
export const routes = { ...zoneRoutes, ...bookingRoutes, ...accountRoutes, ...spotRoutes, ...hostingRoutes }

export type Routes = typeof routes
export type RouteName = keyof Routes

/** Every reply carries the server's clock in this header, as an ISO instant. */
export const SERVER_TIME_HEADER = 'x-server-time'

export const successStatus = (route: RouteDefinition): number =>
  route.status ?? (route.reply || route.gives ? 200 : 204)

export const fillPath = (path: string, params: Record<string, string> = {}): string =>
  path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(params[name]))

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never

type Sent<Name extends RouteName, Part extends string> =
  Routes[Name] extends Record<Part, infer Schema> ? z.input<Schema> : undefined
type Parsed<Name extends RouteName, Part extends string> =
  Routes[Name] extends Record<Part, infer Schema> ? z.output<Schema> : undefined

export type IdempotentRoute = {
  [Name in RouteName]: Routes[Name] extends { idempotent: true } ? Name : never
}[RouteName]

export type Params<Name extends RouteName> = Record<ParamNames<Routes[Name]['path']>, string>
export type QueryInput<Name extends RouteName> = Sent<Name, 'query'>
export type BodyInput<Name extends RouteName> = Sent<Name, 'body'>
export type Query<Name extends RouteName> = Parsed<Name, 'query'>
export type Body<Name extends RouteName> = Parsed<Name, 'body'>

export type Reply<Name extends RouteName> = Routes[Name] extends { reply: infer Schema }
  ? z.output<Schema>
  : Routes[Name] extends { gives: 'image/jpeg' }
    ? Uint8Array
    : Routes[Name] extends { gives: string }
      ? string
      : void
