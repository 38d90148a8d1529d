import { sql } from 'drizzle-orm'
import * as Job from '../Job'
import { statement } from '../statement'
import { LIVE } from '../tables/bookings'

/** A wallet pays for a series date by date, and its confirmation waits for the last. */
const SERIES_IS_BEING_PAID = sql`
  kind = 'booking_confirmed' and series_id is not null and (
    select bool_or(status = 'pending_payment' and series_id = bookings.series_id)
    from bookings live where driver_id = bookings.driver_id and status in ${LIVE})`

/** Moves notifications to the mail queue, and counts them. The same news about several dates of a series is one mail. */
export const queueMail = statement<{ limit: number }, { taken: number }>(
  (arg) => sql`
    with ready as (
      select serial, news.* from outbox left join lateral (
        select user_id, kind, coalesce(series_id, notifications.id) as subject, ${SERIES_IS_BEING_PAID} as waits
        from notifications join bookings on bookings.id = booking_id where notifications.serial = outbox.serial limit 1
      ) news on true
      where waits is not true order by serial limit ${arg.limit} for update of outbox
    ), removed as (
      delete from outbox where serial = any(array(select serial from ready))
    ), mails as (
      select array_agg(serial) as id from ready group by user_id, kind, subject
    )
    select (select count(*) from ready) as taken, count(*) as queued from ${Job.queued('mail_notification', sql`mails`)}`,
)
