import * as z from '@baylet/zod'
import { clashSchema } from './schemas/hosting'

/** Every reason the server gives for saying no, with its HTTP status. */
export const REFUSAL_STATUS = {
  unauthenticated: 401,
  wrong_credentials: 401,

  forbidden: 403,
  account_suspended: 403,
  own_spot: 403,

  not_found: 404,

  email_taken: 409,
  account_has_bookings: 409,
  account_hosts_bookings: 409,

  label_taken: 409,
  zone_has_bookings: 409,
  spot_has_bookings: 409,
  vehicle_has_bookings: 409,
  cannot_move_booked: 409,
  block_clash: 409,

  spot_unavailable: 409,
  spot_inactive: 409,
  price_changed: 409,
  too_many_unpaid: 409,
  too_many_at_once: 409,
  wrong_status: 409,
  too_early: 409,
  too_late: 409,
  extension_pending: 409,
  not_cash: 409,
  nothing_due: 409,
  amount_changed: 409,
  already_moved: 409,
  refund_not_offered: 409,

  body_too_large: 413,
  photo_too_large: 413,
  too_many_pixels: 413,

  invalid_input: 422,
  idempotency_mismatch: 422,
  start_in_past: 422,
  start_too_far: 422,
  end_too_far: 422,
  outside_hours: 422,
  wallet_unavailable: 422,
  payment_unknown: 422,
  payment_mismatch: 422,
  qr_mismatch: 422,
  not_an_image: 422,
  wrong_code: 422,
  wrong_password: 422,

  too_often: 429,

  server_error: 500,
  busy: 503,
  wallet_down: 503,
} as const

export type RefusalCode = keyof typeof REFUSAL_STATUS

export const refusalSchema = z.object({
  code: z.enum(Object.keys(REFUSAL_STATUS) as RefusalCode[]),
  message: z.string().describe('For people, in the language of Accept-Language.'),
  fields: z.record(z.string(), z.string()).optional().describe('What is wrong with each field.'),
  clashes: z.array(clashSchema).optional().describe('With block_clash: the bookings in the way.'),
})
export type RefusalBody = z.output<typeof refusalSchema>
