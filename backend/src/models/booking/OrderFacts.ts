import { sql } from 'drizzle-orm'
import { type SpotTerms, termFields } from '../listing/Spot'
import { asJson, lookup, selectList } from '../statement'
import { unpaidOf, type UnpaidScope, type UnpaidTally } from './Booking'
import { type Setting, settingFields } from './BookingDetail'

/** All that it takes to check an order and to answer it. */
interface OrderFacts {
  spot: SpotTerms
  /** Null unless the vehicle is the driver's. */
  plate: string | null
  unpaid: UnpaidTally
  setting: Setting
}

/** Undefined without the spot. `bookings` stands for the booking that the order would make. */
export const read = lookup<UnpaidScope & { spotId: string; vehicleId: string }, OrderFacts>(
  (arg) => sql`
    select ${asJson(sql`select ${selectList(termFields)}`)} as spot, vehicles.plate,
      ${asJson(unpaidOf(arg))} as unpaid, ${asJson(sql`select ${selectList(settingFields)}`)} as setting
    from spots
    join zones on zones.id = zone_id
    join users on users.id = ${arg.driverId}
    left join vehicles on vehicles.id = ${arg.vehicleId} and user_id = users.id
    cross join lateral (select spots.id as spot_id, spots.owner_id as host_id, users.id as driver_id, plate) bookings
    where spots.id = ${arg.spotId}`,
)
