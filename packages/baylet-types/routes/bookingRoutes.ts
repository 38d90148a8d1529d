import {
  bookingDetailSchema,
  bookingInputSchema,
  bookingSchema,
  bookingsQuery,
  cashReceivedSchema,
  extensionInputSchema,
  hostBookingsQuery,
  hostCancelSchema,
  paymentReportSchema,
  scanSchema,
  seriesInputSchema,
  seriesPreviewInputSchema,
  seriesPreviewSchema,
  vehicleChangeSchema,
} from '../schemas/booking'
import { pageOf } from '../schemas/fields'
import type { RouteGroup } from './definition'

const driverAction = { method: 'post', access: 'driver', reply: bookingDetailSchema } as const
const hostAction = { ...driverAction, access: 'host' } as const

export const bookingRoutes = {
  listBookings: {
    method: 'get',
    path: '/me/bookings',
    access: 'user',
    summary: 'My bookings as a driver',
    query: bookingsQuery,
    reply: pageOf(bookingSchema),
  },
  listHostBookings: {
    method: 'get',
    path: '/me/host-bookings',
    access: 'user',
    summary: 'Bookings on my spots',
    query: hostBookingsQuery,
    reply: pageOf(bookingSchema),
  },
  reserve: {
    method: 'post',
    path: '/bookings',
    access: 'user',
    summary: 'Book a spot',
    status: 201,
    idempotent: true,
    body: bookingInputSchema,
    reply: bookingDetailSchema,
  },
  previewSeries: {
    method: 'post',
    path: '/bookings/series/preview',
    access: 'user',
    summary: 'The clashes and total of a repeated stay',
    body: seriesPreviewInputSchema,
    reply: seriesPreviewSchema,
  },
  reserveSeries: {
    method: 'post',
    path: '/bookings/series',
    access: 'user',
    summary: 'Book a spot on several dates, all or none',
    status: 201,
    idempotent: true,
    body: seriesInputSchema,
    reply: pageOf(bookingSchema),
  },
  readBooking: {
    method: 'get',
    path: '/bookings/:id',
    access: 'party',
    summary: 'A booking',
    reply: bookingDetailSchema,
  },
  readCalendarFile: {
    method: 'get',
    path: '/bookings/:id/calendar',
    access: 'party',
    summary: 'A booking as an iCalendar file',
    gives: 'text/calendar',
  },

  changeVehicle: {
    ...driverAction,
    method: 'patch',
    path: '/bookings/:id',
    summary: 'Change the vehicle, until check-in',
    body: vehicleChangeSchema,
  },
  reportPayment: {
    ...driverAction,
    path: '/bookings/:id/payments',
    summary: 'Have a wallet payment checked, for the booking or its pending extension',
    body: paymentReportSchema,
  },
  checkIn: {
    ...driverAction,
    path: '/bookings/:id/checkin',
    summary: 'Check in with the QR or the short code',
    body: scanSchema,
  },
  checkOut: {
    ...driverAction,
    path: '/bookings/:id/checkout',
    summary: 'Check out with the QR or the short code',
    body: scanSchema,
  },
  extend: {
    ...driverAction,
    path: '/bookings/:id/extend',
    summary: 'Add hours or days',
    idempotent: true,
    body: extensionInputSchema,
  },
  dropExtension: {
    ...driverAction,
    path: '/bookings/:id/extend/cancel',
    summary: 'Give up the extension that awaits payment',
  },
  cancel: {
    ...driverAction,
    path: '/bookings/:id/cancel',
    summary: 'Cancel before the start, or give up an unpaid hold',
  },
  cancelRest: {
    ...driverAction,
    path: '/bookings/:id/cancel-rest',
    summary: 'Cancel this booking and the later ones of its series',
    reply: pageOf(bookingSchema),
  },
  reportSpotTaken: {
    ...driverAction,
    path: '/bookings/:id/spot-taken',
    summary: 'Say that the spot is taken, and move if another is free',
  },
  acceptTakenRefund: {
    ...driverAction,
    path: '/bookings/:id/spot-taken/refund',
    summary: 'Take the full refund offered for a taken spot',
  },

  markCash: {
    ...hostAction,
    path: '/bookings/:id/cash-received',
    summary: 'Mark the cash due as received',
    body: cashReceivedSchema,
  },
  cancelAsHost: {
    ...hostAction,
    path: '/bookings/:id/host-cancel',
    summary: 'Cancel before check-in, with a reason and a full refund',
    body: hostCancelSchema,
  },
} as const satisfies RouteGroup
