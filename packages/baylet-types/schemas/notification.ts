import * as z from '@baylet/zod'
import { UNITS } from './booking'
import { amount, id, instant, MAX_PAGE_SIZE, pageOf, pageQuery, queryNumber } from './fields'

export const NOTIFICATION_KINDS = [
  'start_reminder',
  'end_reminder',
  'extension_offer',
  'booking_confirmed',
  'cash_received',
  'completed_automatically',
  'booking_cancelled',
  'cancelled_after_access',
  'booking_moved',
  'spot_taken',
  'previous_car_present',
  'payment_refunded',
] as const
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number]

const notificationSchema = z.object({
  id,
  userId: id,
  bookingId: id,
  kind: z.enum(NOTIFICATION_KINDS),
  body: z.string(),
  read: z.boolean(),
  createdAt: instant,
  offer: z
    .object({ unit: z.enum(UNITS), price: amount, currency: z.string() })
    .nullable()
    .describe('Set while the booking can be extended by one unit.'),
})
export type Notification = z.output<typeof notificationSchema>

export const notificationsQuery = pageQuery.extend({
  utcOffset: queryNumber(z.int().min(-1440).max(1440))
    .optional()
    .describe("Minutes that the reader's clock is ahead of UTC. Times in such a zone are not labelled."),
})

export const unreadSchema = z.object({ unreadCount: z.int().describe('Counts to 100 at most.') })
export const notificationPageSchema = pageOf(notificationSchema).extend(unreadSchema.shape)
export const readNotificationsSchema = z.object({
  ids: z.array(id).max(MAX_PAGE_SIZE).optional().describe('All by default.'),
})
