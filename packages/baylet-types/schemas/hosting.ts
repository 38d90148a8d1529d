import * as z from '@baylet/zod'
import { problem } from '../problems'
import { BOOKING_STATUSES } from './booking'
import { amount, calendarDate, id, instant, month, pageQuery, weekday } from './fields'

export const blockInputSchema = z
  .object({
    startAt: instant,
    endAt: instant,
    weekdays: z
      .array(weekday)
      .max(7)
      .optional()
      .describe('Repeat weekly from startAt, at its local time. 0 is Sunday.'),
    skipClashes: z.boolean().optional().describe('Of a weekly block, leave out the dates that have bookings.'),
  })
  .refine(({ startAt, endAt }) => endAt > startAt, { ...problem('endBeforeStart'), path: ['endAt'] })

export const blockSchema = z.object({
  id,
  zoneId: id,
  spotId: id.nullable().describe('Null for the whole zone.'),
  spotLabel: z.string().nullable(),
  startAt: instant,
  endAt: instant,
  weekdays: z.array(weekday).describe('Empty for a block that happens once.'),
  skippedDates: z.array(calendarDate),
  timeZone: z.string(),
  createdAt: instant,
})
export type Block = z.output<typeof blockSchema>

export const clashSchema = z.object({
  bookingId: id,
  spotLabel: z.string(),
  driverName: z.string(),
  startAt: instant,
  endAt: instant,
})
export type Clash = z.output<typeof clashSchema>

export const timelineQuery = pageQuery.extend({
  date: calendarDate.optional().describe("The zone's today by default."),
})

const timelineEntrySchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('booking'),
    id,
    startAt: instant,
    endAt: instant,
    status: z.enum(BOOKING_STATUSES),
    plate: z.string(),
    driverName: z.string(),
  }),
  z.object({ kind: z.literal('block'), id, startAt: instant, endAt: instant }),
])
export type TimelineEntry = z.output<typeof timelineEntrySchema>

export const timelineRowSchema = z.object({ spotId: id, label: z.string(), entries: z.array(timelineEntrySchema) })
export type TimelineRow = z.output<typeof timelineRowSchema>

export const earningsQuery = z.object({
  month: month.optional().describe('YYYY-MM; this month by default.'),
  zoneId: id.optional(),
})

const takingsSchema = z.object({
  wallet: amount.describe('Wallet payments kept, so without the refunded ones.'),
  cashReceived: amount,
  cashDue: amount,
  refunded: amount,
})
export type Takings = z.output<typeof takingsSchema>

const occupancy = z.number().nullable().describe('The share of all hours of the month for which the spots are booked.')

export const earningsSchema = z.object({
  currency: z.string(),
  month,
  total: takingsSchema.extend({ occupancy }),
  zones: z.array(takingsSchema.extend({ zoneId: id.nullable(), zoneName: z.string(), occupancy })),
  months: z.array(takingsSchema.extend({ month })).describe('The six months up to `month`, oldest first.'),
})
export type Earnings = z.output<typeof earningsSchema>
