import * as z from '@baylet/zod'
import { problem } from '../problems'
import { UNITS } from './booking'
import { amount, instant, latitude, line, longitude, pageQuery, queryFlag, queryNumber } from './fields'
import { SPOT_SIZES, SPOT_TYPES, spotSchema } from './spot'

/** Metres. */
export const DEFAULT_RADIUS = 5000
export const MAX_RADIUS = 100_000

const stayFields = { from: instant.optional(), to: instant.optional(), unit: z.enum(UNITS).default('hour') }

const spotFilterFields = {
  type: z.enum(SPOT_TYPES).optional(),
  size: z.enum(SPOT_SIZES).optional(),
  maxPrice: queryNumber(amount).optional().describe('For the whole stay or, without one, per hour.'),
}

const requireBoth =
  (first: string, second: string) =>
  (query: Record<string, unknown>, context: z.RefinementCtx): void => {
    const missing = [first, second].filter((field) => query[field] === undefined)
    if (missing.length === 1) {
      context.addIssue({ code: 'custom', path: missing, ...problem('required') })
    }
  }

const checkRange = (query: { from?: string; to?: string }, context: z.RefinementCtx): void => {
  requireBoth('from', 'to')(query, context)
  if (query.from && query.to && query.to <= query.from) {
    context.addIssue({ code: 'custom', path: ['to'], ...problem('endBeforeStart') })
  }
}

export const nearbyQuery = pageQuery
  .extend({
    lat: queryNumber(latitude),
    lng: queryNumber(longitude),
    radius: queryNumber(z.number().min(1).max(MAX_RADIUS)).default(DEFAULT_RADIUS),
    covered: queryFlag.optional(),
    stepFree: queryFlag.optional(),
    ...stayFields,
    ...spotFilterFields,
  })
  .superRefine(checkRange)

export const zoneSpotsQuery = pageQuery.extend({ ...stayFields, ...spotFilterFields }).superRefine(checkRange)
export const bestSpotQuery = z.object({ ...stayFields, ...spotFilterFields }).superRefine(checkRange)
export const rangeQuery = z.object({ from: instant, to: instant }).superRefine(checkRange)
export const alternativesQuery = z.object({ ...stayFields, from: instant, to: instant }).superRefine(checkRange)

export const addressQuery = z
  .object({
    q: line(0, 200).optional(),
    lat: queryNumber(latitude).optional(),
    lng: queryNumber(longitude).optional(),
    limit: pageQuery.shape.limit.unwrap().default(8),
  })
  .superRefine(requireBoth('lat', 'lng'))
  .refine((query) => query.q !== undefined || query.lat !== undefined, { ...problem('required'), path: ['q'] })

export const placeSchema = z.object({ label: z.string(), lat: latitude, lng: longitude })
export type Place = z.output<typeof placeSchema>

export const availabilitySchema = z.object({ taken: z.array(z.object({ startAt: instant, endAt: instant })) })

export const alternativesSchema = z.object({
  likeSpot: spotSchema.nullable().describe('The cheapest free spot of the zone, same type, at least the same size.'),
  nextStartAt: instant.nullable().describe('The next start at which this spot can be booked for as long.'),
})
