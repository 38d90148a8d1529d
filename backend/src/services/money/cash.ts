import { cashDueOf } from '@baylet/rules'
import type { Handler } from '../../call'
import * as Extension from '../../models/booking/Extension'
import * as Payment from '../../models/money/Payment'
import { Refusal } from '../../refusal'
import { changeBooking, lockOwnBooking } from '../booking/access'

export const markCash: Handler<'markCash'> = (call) =>
  changeBooking(call, async (tx) => {
    const before = await lockOwnBooking(tx, call, 'host')
    const amount = cashDueOf(before)
    if (amount === 0) {
      throw new Refusal(before.paymentMethod === 'cash' ? 'nothing_due' : 'not_cash')
    }
    if ((call.body.amount ?? amount) !== amount) {
      throw new Refusal('amount_changed')
    }
    await Extension.changeStatus(tx, { bookingIds: [before.id], from: 'cash_due', to: 'cash_received' })
    await Payment.insert(
      tx,
      { bookingId: before.id, method: 'cash', status: 'cash_received', amount, currency: before.currency },
      call.now,
      before,
    )
    return {
      before,
      booking: { ...before, cashReceived: before.totalPrice, paymentStatus: 'cash_received' },
      notices: [{ to: 'driver', kind: 'cash_received', amount }],
    }
  })
