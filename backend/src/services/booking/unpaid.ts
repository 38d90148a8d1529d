import { peakOverlap, type Range, rangeOf } from '@baylet/rules'
import type { PaymentMethod, PaymentStatus } from '@baylet/types'
import type { UnpaidTally } from '../../models/booking/Booking'
import { Refusal } from '../../refusal'
import type { Runtime } from '../../runtime'

/** The state in which a new charge starts. One for nothing needs no payment. */
export const chargeStatus = ({ wallet }: Runtime, method: PaymentMethod, price: number): PaymentStatus => {
  if (price === 0) {
    return 'paid'
  }
  if (method === 'wallet' && !wallet) {
    throw new Refusal('wallet_unavailable', { field: 'paymentMethod' })
  }
  return method === 'cash' ? 'cash_due' : 'pending'
}

export const checkUnpaidAtOnce = ({ settings }: Runtime, unpaid: UnpaidTally, stays: Range[]): void => {
  const held = unpaid.spans?.map(rangeOf) ?? []
  if (stays.some((stay) => peakOverlap(stay, held) >= settings.MAX_UNPAID_AT_ONCE)) {
    throw new Refusal('too_many_at_once', { values: { limit: settings.MAX_UNPAID_AT_ONCE } })
  }
}

export const checkUnpaid = (runtime: Runtime, unpaid: UnpaidTally, stays: Range[]): void => {
  const limit = runtime.settings.MAX_UNPAID_BOOKINGS
  if (unpaid.count + stays.length > limit) {
    throw new Refusal('too_many_unpaid', { values: { limit } })
  }
  checkUnpaidAtOnce(runtime, unpaid, stays)
}
