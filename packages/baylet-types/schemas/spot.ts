import * as z from '@baylet/zod'
import { id, instant, line, pageQuery, price } from './fields'
import { zoneSchema } from './zone'

export const SPOT_TYPES = ['car', 'motorbike', 'ev', 'disabled', 'truck'] as const
export type SpotType = (typeof SPOT_TYPES)[number]

/** Smallest first. */
export const SPOT_SIZES = ['small', 'medium', 'large'] as const
export type SpotSize = (typeof SPOT_SIZES)[number]

export const MAX_SPOTS_AT_ONCE = 500
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024

/** Pixels. */
export const MAX_PHOTO_SIDE = 1280

const label = line(1, 20)

export const spotInputSchema = z.object({
  zoneId: id,
  label,
  type: z.enum(SPOT_TYPES),
  size: z.enum(SPOT_SIZES),
  pricePerHour: price,
  pricePerDay: price,
  active: z.boolean().optional(),
})

export const spotBatchSchema = spotInputSchema.omit({ label: true }).extend({ firstLabel: label, lastLabel: label })

export const spotBatchEditSchema = spotInputSchema
  .pick({ pricePerHour: true, pricePerDay: true, active: true })
  .partial()
  .extend({ ids: z.array(id).min(1).max(MAX_SPOTS_AT_ONCE) })

export const photoQuery = z.object({ v: line(1, 40).describe('As in photoUrl.') })

export const ownSpotsQuery = pageQuery.extend({ zoneId: id.optional(), type: z.enum(SPOT_TYPES).optional() })

export const spotSchema = z.object({
  id,
  zoneId: id,
  ownerId: id,
  label: z.string(),
  type: z.enum(SPOT_TYPES),
  size: z.enum(SPOT_SIZES),
  pricePerHour: price,
  pricePerDay: price,
  photoUrl: z.string().nullable().describe('A path on this server. It changes with the photo.'),
  active: z.boolean(),
  createdAt: instant,
  updatedAt: instant,
})
export type Spot = z.output<typeof spotSchema>

export const listedSpotSchema = spotSchema.extend({
  status: z.enum(['free', 'booked']).describe('For a stay, `booked` also covers hours in which the zone is closed.'),
})
export type ListedSpot = z.output<typeof listedSpotSchema>

export const spotDetailSchema = listedSpotSchema.extend({ zone: zoneSchema })
export type SpotDetail = z.output<typeof spotDetailSchema>

export const ownSpotSchema = spotSchema.extend({ zoneName: z.string(), currency: z.string() })
export type OwnSpot = z.output<typeof ownSpotSchema>

export const qrSchema = z.object({
  spotId: id,
  label: z.string(),
  zoneName: z.string(),
  content: z.string(),
  shortCode: z.string(),
})
export type SpotQr = z.output<typeof qrSchema>
