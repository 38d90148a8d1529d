import { LIFECYCLE } from '@baylet/rules'
import { and, eq, ne, sql } from 'drizzle-orm'
import type { Transaction } from '../database'
import { statement } from '../statement'
import { bookings, LIVE } from '../tables/bookings'
import { searchNameOf } from './Booking'

export const followDriverName = async (tx: Transaction, userId: string): Promise<void> => {
  const driverSearchName = searchNameOf(userId)
  await tx
    .update(bookings)
    .set({ driverSearchName })
    .where(and(eq(bookings.driverId, userId), ne(bookings.driverSearchName, driverSearchName)))
}

/** Live bookings follow their place and car. Those that have ended keep what they had. */
export const followLabel = statement<{ id: string; label: string }>(
  (arg) => sql`update bookings set spot_label = ${arg.label} where spot_id = ${arg.id} and status in ${LIVE}`,
)

export const followZone = statement<{ id: string }>(
  (arg) => sql`
    update bookings set zone_name = name, address = zones.address from zones
    where zones.id = ${arg.id} and host_id = owner_id and zone_id = zones.id and status in ${LIVE}
      and (zone_name, bookings.address) <> (name, zones.address)`,
)

/** `LIVE` adds nothing to the lifecycle's statuses, but lets the planner use the index of live bookings. */
export const followPlate = statement<{ id: string; userId: string; plate: string }>(
  (arg) => sql`
    update bookings set plate = ${arg.plate}
    where driver_id = ${arg.userId} and vehicle_id = ${arg.id} and plate <> ${arg.plate}
      and status in ${LIVE} and status in ${LIFECYCLE.change_vehicle.from}`,
)
