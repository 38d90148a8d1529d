import type { Handler } from '../../call'
import * as User from '../../models/account/User'
import * as Vehicle from '../../models/account/Vehicle'
import { found } from '../../refusal'
import { changeBooking, lockOwnBooking } from './access'
import { transition } from './changes'

export const changeVehicle: Handler<'changeVehicle'> = (call) =>
  changeBooking(call, async (tx) => {
    // Keeps the vehicle from being deleted meanwhile.
    await User.lock(tx, { id: call.userId })
    const booking = await lockOwnBooking(tx, call, 'driver')
    const { id, plate } = found(await Vehicle.readOwn(tx, { id: call.body.vehicleId, userId: call.userId }))
    return transition(booking, 'change_vehicle', call.now, { vehicleId: id, plate })
  })
