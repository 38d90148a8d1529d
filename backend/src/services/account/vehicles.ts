import { toIso } from '@baylet/rules'
import type { Handler } from '../../call'
import * as User from '../../models/account/User'
import * as Vehicle from '../../models/account/Vehicle'
import * as Booking from '../../models/booking/Booking'
import * as CopiedFacts from '../../models/booking/CopiedFacts'
import { transaction } from '../../models/transaction'
import { found } from '../../refusal'
import { clearForRemoval } from '../booking/cancel'
import { liveOnSpots } from '../booking/settle'
import { atMostOnce } from '../idempotency'

export const addVehicle: Handler<'addVehicle'> = (call) => {
  const { userId, body, now } = call
  return atMostOnce(
    call,
    async (tx) => ({ resultIds: [await Vehicle.insert(tx, { ...body, userId, createdAt: toIso(now) })] }),
    async (db, [id]) => found(await Vehicle.readOwn(db, { id, userId })),
  )
}

export const editVehicle: Handler<'editVehicle'> = ({ db, userId, params: { id }, body }) =>
  transaction(db, async (tx) => {
    await User.lock(tx, { id: userId })
    const vehicle = found(await Vehicle.updateOwn(tx, id, userId, body))
    if (body.plate) {
      await CopiedFacts.followPlate(tx, vehicle)
    }
    return vehicle
  })

export const removeVehicle: Handler<'removeVehicle'> = ({ db, userId, params: { id }, now }) =>
  transaction(db, async (tx) => {
    await User.lock(tx, { id: userId })
    found(await Vehicle.readOwn(tx, { id, userId }))
    const withIt = (booking: Booking.BookingKeys): boolean => booking.vehicleId === id
    const spotIds = (await Booking.listLiveOf(tx, { driverId: userId })).filter(withIt).map((booking) => booking.spotId)
    await clearForRemoval(tx, (await liveOnSpots(tx, spotIds, now)).filter(withIt), 'vehicle', now)
    await Vehicle.remove(tx, id)
  })
