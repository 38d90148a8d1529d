import * as z from '@baylet/zod'
import { amount, clearable, clockTime, id, instant, latitude, line, longitude, paragraph } from './fields'

export const REPORT_REASONS = ['not_real', 'wrong_details', 'unsafe', 'offensive', 'other'] as const
export type ReportReason = (typeof REPORT_REASONS)[number]

export const zoneInputSchema = z.object({
  name: line(3, 60),
  address: line(1, 200),
  lat: latitude,
  lng: longitude,
  description: clearable(paragraph(0, 1000)),
  openTime: clockTime,
  closeTime: clockTime,
  accessNotes: clearable(paragraph(0, 1000)),
  covered: z.boolean().optional(),
  stepFree: z.boolean().optional(),
  noSignal: z.boolean().optional(),
  heightLimitCm: z.int().min(100).max(1000).nullish(),
})

export const zoneSchema = z.object({
  id,
  ownerId: id,
  name: z.string(),
  address: z.string(),
  lat: latitude,
  lng: longitude,
  description: z.string().nullable(),
  openTime: z.string(),
  closeTime: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  covered: z.boolean(),
  stepFree: z.boolean(),
  noSignal: z.boolean(),
  heightLimitCm: z.int().nullable(),
  accessNotes: z.string().nullable().optional().describe('Only in replies to the owner.'),
  hidden: z.boolean().optional().describe('Only in replies to the owner: the operator has hidden the zone.'),
  createdAt: instant,
  updatedAt: instant,
})
export type Zone = z.output<typeof zoneSchema>

export const ownZoneSchema = zoneSchema.extend({ spotCount: z.int() })
export type OwnZone = z.output<typeof ownZoneSchema>

export const nearbyZoneSchema = zoneSchema.omit({ accessNotes: true, hidden: true }).extend({
  distance: z.number().describe('Metres.'),
  totalSpots: z.int().describe('Active spots that match the filters.'),
  freeSpots: z.int().describe('Of those, the ones that can be booked for the stay or, without a stay, are free now.'),
  closed: z.boolean().describe('The hourly stay does not fit the opening hours or, without a stay, closed now.'),
  lowestPrice: amount
    .nullable()
    .describe('The total for the stay or, without one, per hour: of the cheapest free spot, else of the cheapest.'),
})
export type NearbyZone = z.output<typeof nearbyZoneSchema>

export const reportInputSchema = z.object({ reason: z.enum(REPORT_REASONS), details: clearable(paragraph(0, 1000)) })
export const reportSchema = z.object({ id, zoneId: id, reason: z.enum(REPORT_REASONS), createdAt: instant })
