import type * as z from '@baylet/zod'

/**
 * Who gets in. `guest` is anyone and `user` anyone signed in. The rest name the caller's tie to the thing at
 * `:id`: `host` owns the zone, spot or block, or hosts the booking; `driver` owns the booking or vehicle;
 * `party` is either side of a booking.
 */
export type Access = 'guest' | 'user' | 'host' | 'driver' | 'party'

export interface RouteDefinition {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete'
  /** `:id` is a UUID and `:date` a calendar date. */
  path: string
  access: Access
  summary: string
  /** 200 by default, or 204 where the route gives nothing. */
  status?: 201
  query?: z.ZodType
  body?: z.ZodType
  /** The body is JSON unless it is a browser's form, or a multipart upload in the field `photo`. */
  takes?: 'form' | 'photo'
  reply?: z.ZodType
  /** The media type of a reply that is not JSON. */
  gives?: 'text/html' | 'text/csv' | 'text/calendar' | 'image/jpeg'
  /** Honours `Idempotency-Key`. */
  idempotent?: true
}

export type RouteGroup = Record<string, RouteDefinition>
