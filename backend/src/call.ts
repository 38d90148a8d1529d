import type { Readable } from 'node:stream'
import type { Body, Params, Query, Reply, RouteName, Routes } from '@baylet/types'
import type { Request, Response } from 'express'
import type { Runtime } from './runtime'

/** A request, as far as every route has the same of it. */
export interface Visit extends Runtime {
  now: number
  request: Request
  response: Response
}

export interface SignedIn extends Visit {
  userId: string
  sessionId: string
}

/** A request to one route: authenticated if the route asks for that, and parsed by its schemas. */
export type Call<Name extends RouteName> = (Routes[Name]['access'] extends 'guest' ? Visit : SignedIn) & {
  params: Params<Name>
  query: Query<Name>
  body: Body<Name>
}

/** The routes that put their replies together from pieces. */
interface Encoded {
  /** JSON. */
  findZones: string
  listBookings: string
  listHostBookings: string
  /** Gzipped JSON. */
  exportMe: Readable
  /** Gzipped CSV. */
  exportEarnings: Readable
  /** Pieces of base64. */
  readPhoto: string[]
}

type Answer<Name extends RouteName> = Name extends keyof Encoded ? Encoded[Name] : Reply<Name>

export type Handler<Name extends RouteName> = (call: Call<Name>) => Promise<Answer<Name>>
