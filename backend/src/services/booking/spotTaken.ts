import { HOUR, rateOf, startOfMinute, subtractRanges, toIso } from '@baylet/rules'
import type { Handler } from '../../call'
import * as User from '../../models/account/User'
import * as Booking from '../../models/booking/Booking'
import * as Claim from '../../models/booking/Claim'
import * as Surroundings from '../../models/booking/Surroundings'
import * as Search from '../../models/listing/Search'
import * as Spot from '../../models/listing/Spot'
import { found, Refusal } from '../../refusal'
import { blockOnce } from '../hosting/blockClaims'
import { likeSpot } from '../search/wanted'
import { changeBooking, findOwnBooking, lockOwnBooking } from './access'
import { withdrawalNotices } from './cancel'
import { requireEvent, saveChanges, toBoth, transition } from './changes'
import { settleZone } from './settle'

export const reportSpotTaken: Handler<'reportSpotTaken'> = (call) =>
  changeBooking(call, async (tx) => {
    const { now } = call
    // Whoever goes through this driver's bookings by their spots must not lose one to a move.
    const [, keys] = await Promise.all([User.lock(tx, { id: call.userId }), findOwnBooking(tx, call, 'driver')])
    await settleZone(tx, keys.zoneId, now)
    const booking = found(await Booking.lock(tx, keys))
    requireEvent(booking, 'report_taken', now)
    if (booking.movedAt) {
      throw new Refusal('already_moved')
    }

    const [taken, [{ otherCarUntil }]] = await Promise.all([
      Spot.readTerms(tx, { id: booking.spotId }).then(found),
      Surroundings.list(tx, { ids: [booking.id] }),
    ])
    // The driver's word alone earns neither a dearer spot nor a refund.
    const overdue = otherCarUntil !== null && Date.parse(otherCarUntil) <= now
    const rest = {
      start: Math.max(now, Date.parse(booking.startAt)),
      end: Date.parse(booking.extensionEndAt ?? booking.endAt),
    }
    const free = await Search.cheapestFree(tx, {
      ...likeSpot(taken, booking.unit, rest, now),
      maxRate: overdue ? null : Math.max(booking.rate, rateOf(taken, booking.unit)),
    })

    if (!free) {
      const takenOutcome = overdue ? 'refund_offered' : (booking.takenOutcome ?? 'no_spot')
      return transition(
        booking,
        'report_taken',
        now,
        { takenOutcome },
        booking.takenOutcome ? [] : [{ to: 'host', kind: 'spot_taken' }],
      )
    }

    const moved = {
      spotId: free.id,
      spotLabel: free.label,
      movedAt: toIso(now),
      movedFrom: taken.label,
      takenOutcome: 'moved',
    } as const
    await saveChanges(tx, [transition(booking, 'report_taken', now, moved, toBoth('booking_moved'))], now)
    // To a whole minute, since no screen shows seconds.
    const nextHour = { start: now, end: startOfMinute(now) + HOUR }
    for (const gap of subtractRanges(nextHour, await Claim.takenRanges(tx, taken, nextHour))) {
      await blockOnce(tx, taken, gap, now)
    }
    return null
  })

export const acceptTakenRefund: Handler<'acceptTakenRefund'> = (call) =>
  changeBooking(call, async (tx) => {
    const booking = await lockOwnBooking(tx, call, 'driver')
    if (booking.takenOutcome !== 'refund_offered') {
      throw new Refusal('refund_not_offered')
    }
    return transition(
      booking,
      'refund_taken',
      call.now,
      { cancelCause: 'spot_taken' },
      await withdrawalNotices(tx, booking, call.now),
    )
  })
