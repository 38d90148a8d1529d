import type { TimelineEntry } from '@baylet/types'
import { sql } from 'drizzle-orm'
import { listByLabel } from '../listing/Spot'
import { selectList, statement } from '../statement'
import { users } from '../tables/accounts'
import { bookings } from '../tables/bookings'

const { id, spotId, startAt, status, plate } = bookings

export const listSpots = listByLabel<{ zoneId: string }, { spotId: string; label: string }>(
  (arg) => sql`select id as "spotId", label from spots where zone_id = ${arg.zoneId}`,
)

/** A stay that was checked out early ends then, as the rest of its time may have been booked again. */
export const listBookings = statement<
  { zoneId: string; spotIds: string[]; startAt: string; endAt: string },
  TimelineEntry & { spotId: string }
>(
  (arg) => sql`
    select 'booking' as kind, ${selectList({ id, spotId, startAt, status, plate, driverName: users.displayName })},
      greatest(start_at, least(end_at, checked_out_at)) as "endAt"
    from bookings join users on users.id = driver_id
    where zone_id = ${arg.zoneId} and end_at > ${arg.startAt} and start_at < ${arg.endAt}
      and least(end_at, checked_out_at) > ${arg.startAt} and status <> 'cancelled' and spot_id = any(${arg.spotIds})`,
)
