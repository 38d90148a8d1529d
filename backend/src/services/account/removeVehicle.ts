import type { Handler } from '../../call'
import * as User from '../../models/account/User'
import * as Vehicle from '../../models/account/Vehicle'
import * as Booking from '../../models/booking/Booking'
import { transaction } from '../../models/database'
import { found } from '../../refusal'
import { clearForRemoval } from '../booking/cancel'
import { liveOnSpots } from '../booking/settle'

export const removeVehicle: Handler<'removeVehicle'> = ({ db, userId, params: { id }, now }) =>
  transaction(db, async (tx) => {
    await User.lock(tx, { id: userId })
    found(await Vehicle.readOwn(tx, { id, userId }))
    const withIt = (booking: Booking.BookingKeys): boolean => booking.vehicleId === id
    const spotIds = (await Booking.listLiveOf(tx, { driverId: userId })).filter(withIt).map((booking) => booking.spotId)
    await clearForRemoval(tx, (await liveOnSpots(tx, spotIds, now)).filter(withIt), 'vehicle_has_bookings', now)
    await Vehicle.remove(tx, id)
  })
