import * as z from '@baylet/zod'
import { amount, id, instant, line, pageQuery, paragraph, storable } from './fields'

export const UNITS = ['hour', 'day'] as const
export type Unit = (typeof UNITS)[number]

export const PAYMENT_METHODS = ['wallet', 'cash'] as const
export type PaymentMethod = (typeof PAYMENT_METHODS)[number]

export const PAYMENT_STATUSES = ['pending', 'paid', 'failed', 'refunded', 'cash_due', 'cash_received'] as const
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number]

export const BOOKING_STATUSES = [
  'pending_payment',
  'confirmed',
  'checked_in',
  'completed',
  'cancelled',
  'expired',
] as const
export type BookingStatus = (typeof BOOKING_STATUSES)[number]

export const CANCEL_CAUSES = [
  'driver',
  'host',
  'payment_failed',
  'hold_lapsed',
  'spot_taken',
  'removed',
  'operator',
] as const
export type CancelCause = (typeof CANCEL_CAUSES)[number]

export const TAKEN_OUTCOMES = ['moved', 'no_spot', 'refund_offered'] as const
export type TakenOutcome = (typeof TAKEN_OUTCOMES)[number]

export const BOOKING_TABS = ['upcoming', 'active', 'past'] as const
export type BookingTab = (typeof BOOKING_TABS)[number]

export const HOST_FILTERS = ['arriving', 'parked', 'overdue', 'cash_due'] as const
export type HostFilter = (typeof HOST_FILTERS)[number]

export const MAX_QUANTITY: Record<Unit, number> = { hour: 24, day: 30 }

const stayFields = { spotId: id, unit: z.enum(UNITS), quantity: z.int().min(1) }
const orderFields = { vehicleId: id, paymentMethod: z.enum(PAYMENT_METHODS), expectedPrice: amount.optional() }
const starts = z.array(instant).min(1).max(61)

const checkQuantity = ({ unit, quantity }: { unit: Unit; quantity: number }, context: z.RefinementCtx): void => {
  if (quantity > MAX_QUANTITY[unit]) {
    context.addIssue({ code: 'too_big', origin: 'number', maximum: MAX_QUANTITY[unit], path: ['quantity'] })
  }
}

export const bookingInputSchema = z
  .object({ ...stayFields, ...orderFields, startAt: instant })
  .superRefine(checkQuantity)
export const seriesPreviewInputSchema = z.object({ ...stayFields, starts }).superRefine(checkQuantity)
export const seriesInputSchema = z.object({ ...stayFields, ...orderFields, starts }).superRefine(checkQuantity)

export const extensionInputSchema = z.object({ quantity: z.int().min(1).max(MAX_QUANTITY.day) })
export const paymentReportSchema = z.object({ providerRef: storable.trim().min(1).max(200) })
export const scanSchema = z.object({ code: storable.trim().min(1).max(4096) })
export const cashReceivedSchema = z.object({ amount: amount.optional() })
export const hostCancelSchema = z.object({ reason: paragraph(1, 500) })
export const vehicleChangeSchema = z.object({ vehicleId: id })

export const bookingsQuery = pageQuery.extend({ tab: z.enum(BOOKING_TABS).optional() })

export const hostBookingsQuery = bookingsQuery.extend({
  q: line(0, 60).optional().describe("Part of a plate or of a driver's name."),
  filter: z.enum(HOST_FILTERS).optional(),
  zoneId: id.optional(),
})

const extensionSchema = z.object({
  id,
  bookingId: id,
  addedQuantity: z.int(),
  price: amount,
  paymentStatus: z.enum(PAYMENT_STATUSES),
  createdAt: instant,
})

export const bookingSchema = z.object({
  id,
  spotId: id.nullable(),
  zoneId: id.nullable(),
  driverId: id,
  hostId: id.nullable(),
  vehicleId: id.nullable(),
  seriesId: id.nullable(),
  unit: z.enum(UNITS),
  quantity: z.int().describe('With the extensions that have taken effect, like endAt and totalPrice.'),
  rate: amount,
  startAt: instant,
  endAt: instant,
  totalPrice: amount,
  currency: z.string(),
  paymentMethod: z.enum(PAYMENT_METHODS),
  paymentStatus: z.enum(PAYMENT_STATUSES),
  status: z.enum(BOOKING_STATUSES),
  cashDue: amount,
  cashReceived: amount.describe('What the host has marked. After a cancellation the host owes it back.'),
  checkedInAt: instant.nullable(),
  checkedOutAt: instant.nullable(),
  createdAt: instant,
  timeZone: z.string(),
  zoneName: z.string().nullable().describe('Null, like the rest of the place, once the host has left.'),
  address: z.string().nullable(),
  spotLabel: z.string().nullable(),
  plate: z.string(),
  driverName: z.string(),
})
export type Booking = z.output<typeof bookingSchema>

export const bookingDetailSchema = bookingSchema.extend({
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  hostName: z.string().nullable(),
  vehicleMake: z.string().nullable(),
  vehicleColour: z.string().nullable(),
  noSignal: z.boolean(),
  spotListed: z.boolean().describe('The spot still takes bookings.'),
  accessNotes: z.string().optional().describe('Only to the driver of a live booking, from 30 minutes before it.'),
  hasAccessNotes: z.boolean(),
  extensions: z.array(extensionSchema),
  walletDue: amount.describe('What to pay now, for the booking or its pending extension.'),
  holdExpiresAt: instant.nullable().describe('When the unpaid booking or extension lapses.'),
  refundedAmount: amount,
  refundPending: amount,
  cancelCause: z.enum(CANCEL_CAUSES).nullable(),
  cancelReason: z.string().nullable(),
  previousCarPresent: z.boolean().describe('Check-in is open and another car has not checked out of the spot.'),
  takenOutcome: z.enum(TAKEN_OUTCOMES).nullable().describe('What came of the last "My spot is taken".'),
})
export type BookingDetail = z.output<typeof bookingDetailSchema>

export const SERIES_CLASHES = ['taken', 'closed', 'out_of_range'] as const
export type SeriesClash = (typeof SERIES_CLASHES)[number]

export const seriesPreviewSchema = z.object({
  dates: z.array(
    z.object({ startAt: instant, endAt: instant, price: amount, clash: z.enum(SERIES_CLASHES).nullable() }),
  ),
  totalPrice: amount.describe('Of the dates without a clash.'),
  currency: z.string(),
})
export type SeriesPreview = z.output<typeof seriesPreviewSchema>
