import type { RoomToExtend } from '@baylet/rules'
import { sql } from 'drizzle-orm'
import { selectList, statement } from '../statement'
import { LIVE } from '../tables/bookings'
import { claimsOn } from './Claim'

/** Of the row in `bookings`, as JSON; null once it has ended. A hidden zone has no more time to give. */
export const roomToExtend = sql`(
  select json_build_object('openTime', open_time, 'closeTime', close_time, 'timeZone', zones.time_zone, 'freeUntil',
  case when hidden_by is not null then bookings.end_at else (
    select min(held.start_at) from ${claimsOn(sql`bookings.spot_id`, sql`bookings.zone_id`)} held
    where held.end_at > bookings.end_at and held.booking_id is distinct from bookings.id
  ) end)
  from zones where zones.id = bookings.zone_id and bookings.status in ${LIVE})`

/** Of the row in `bookings`: when another car that is still checked in at its spot is, or was, due to leave. */
export const otherCarUntil = sql`(
  select min(other.end_at) from bookings other
  where other.spot_id = bookings.spot_id and other.status = 'checked_in'
    and (other.driver_id, other.plate) <> (bookings.driver_id, bookings.plate))`

export interface Surroundings {
  id: string
  room: RoomToExtend | null
  otherCarUntil: string | null
}

export const list = statement<{ ids: string[] }, Surroundings>(
  (arg) =>
    sql`select id, ${selectList({ room: roomToExtend, otherCarUntil })} from bookings where id = any(${arg.ids})`,
)
