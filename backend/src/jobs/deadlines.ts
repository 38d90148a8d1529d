import { toIso } from '@baylet/rules'
import * as Booking from '../models/booking/Booking'
import * as Spot from '../models/listing/Spot'
import * as Payment from '../models/money/Payment'
import * as PaymentWatch from '../models/money/PaymentWatch'
import { transaction } from '../models/transaction'
import type { Runtime } from '../runtime'
import { settle } from '../services/booking/settle'
import { checkProvider } from '../services/money/checkProvider'

/** Small, so that a batch is done with before the garbage collector moves its rows to the old heap. */
const BATCH = 100
/** Batches that are settled side by side, each on a connection of its own. */
const LANES = 4
/** Each of these is a call to the provider. */
const PROVIDER_BATCH = 25

/** Looks again under the locks, since another instance may have settled them meanwhile. */
const settleAll = async ({ db }: Runtime, due: Booking.Due[], now: number): Promise<number> => {
  if (due.length > 0) {
    const ids = due.map((booking) => booking.spotId)
    await transaction(db, (tx) => Promise.all([Spot.lock(tx, { ids }), settle(tx, due, now)]))
  }
  return due.length
}

/** Reminders, no-shows and overstays. These never wait for the wallet. */
export const settleDeadlines = async (runtime: Runtime): Promise<number> => {
  const now = runtime.clock()
  const due = await Booking.listDue(runtime.db, { now: toIso(now), holding: false, limit: BATCH * LANES })
  await Promise.all(
    Array.from({ length: LANES }, (_slot, lane) =>
      settleAll(runtime, due.slice(lane * BATCH, (lane + 1) * BATCH), now),
    ),
  )
  return due.length
}

/** Asks the provider before a hold lapses, in case it was paid and the app died before it could say so. */
export const settleHolds = async (runtime: Runtime): Promise<number> => {
  const now = runtime.clock()
  const due = await Booking.listDue(runtime.db, { now: toIso(now), holding: true, limit: PROVIDER_BATCH })
  await Promise.all(due.map(({ id }) => checkProvider(runtime, id)))
  return settleAll(runtime, due, now)
}

export const watchPayments = async (runtime: Runtime): Promise<number> => {
  const now = runtime.clock()
  const due = await PaymentWatch.listDue(runtime.db, now, PROVIDER_BATCH)
  await Promise.all(
    due.map(async (watch) => {
      const answered = await checkProvider(runtime, watch.bookingId)
      await transaction(runtime.db, async (tx) => {
        await Booking.lock(tx, { id: watch.bookingId })
        await PaymentWatch.advance(tx, watch, answered, now)
        await Payment.forgetDriver(tx, [watch.bookingId])
      })
    }),
  )
  return due.length
}
