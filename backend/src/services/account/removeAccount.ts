import { LIVE_STATUSES } from '@baylet/rules'
import type { RefusalCode } from '@baylet/types'
import type { Visit } from '../../call'
import * as User from '../../models/account/User'
import * as Booking from '../../models/booking/Booking'
import * as Spot from '../../models/listing/Spot'
import * as Zone from '../../models/listing/Zone'
import * as Payment from '../../models/money/Payment'
import { transaction } from '../../models/transaction'
import { Refusal } from '../../refusal'
import { liveOnSpots } from '../booking/settle'

const refuseAny = (code: RefusalCode, live: Booking.BookingRow[]): void => {
  if (live.length > 0) {
    const counts = LIVE_STATUSES.map((status) => [status, live.filter((booking) => booking.status === status).length])
    throw new Refusal(code, { values: Object.fromEntries(counts) })
  }
}

export const removeAccount = ({ db, now }: Visit, userId: string): Promise<void> =>
  transaction(db, async (tx) => {
    await User.lock(tx, { id: userId })
    const zoneIds = (await Zone.lockAllOf(tx, { ownerId: userId })).map((zone) => zone.id)
    const ownSpots = await Spot.lockInZones(tx, zoneIds)
    const booked = await Booking.listLiveOf(tx, { driverId: userId })
    const live = await liveOnSpots(tx, [...ownSpots, ...booked.map((each) => each.spotId)], now)
    refuseAny(
      'account_has_bookings',
      live.filter((booking) => booking.driverId === userId),
    )
    refuseAny(
      'account_hosts_bookings',
      live.filter((booking) => booking.hostId === userId),
    )

    await Payment.forgetDriver(tx, await Booking.removeAllOf(tx, userId))
    await Booking.forgetHost(tx, userId)
    await Payment.forgetHost(tx, userId)
    await Zone.remove(tx, zoneIds)
    await User.remove(tx, userId)
  })
