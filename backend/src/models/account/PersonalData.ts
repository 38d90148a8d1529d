import { eq, getTableColumns, inArray } from 'drizzle-orm'
import { bookingFields } from '../booking/BookingList'
import type { Db } from '../database'
import { spotFields } from '../listing/Spot'
import { ownZoneFields } from '../listing/Zone'
import { users, vehicles } from '../tables/accounts'
import { bookings, extensions, notifications } from '../tables/bookings'
import { blocks } from '../tables/claims'
import { reports, savedZones, spots, zones } from '../tables/listings'
import { payments } from '../tables/payments'

/** Everything stored about a user, by subject, without secrets or other people's details. */
export const collect = async (db: Db, userId: string): Promise<Record<string, unknown[]>> => {
  const ownZones = db.select({ id: zones.id }).from(zones).where(eq(zones.ownerId, userId))
  const ownBookings = db.select({ id: bookings.id }).from(bookings).where(eq(bookings.driverId, userId))
  const { providerRef: _theirs, ...received } = getTableColumns(payments)
  const { kind, bookingId, read, createdAt } = notifications

  const queries = {
    vehicles: db.select().from(vehicles).where(eq(vehicles.userId, userId)),
    zones: db.select(ownZoneFields).from(zones).where(eq(zones.ownerId, userId)),
    spots: db.select(spotFields).from(spots).where(inArray(spots.zoneId, ownZones)),
    blocks: db.select().from(blocks).where(inArray(blocks.zoneId, ownZones)),
    bookings: db
      .select(bookingFields)
      .from(bookings)
      .innerJoin(users, eq(users.id, bookings.driverId))
      .where(eq(bookings.driverId, userId)),
    extensions: db.select().from(extensions).where(inArray(extensions.bookingId, ownBookings)),
    paymentsMade: db.select().from(payments).where(inArray(payments.bookingId, ownBookings)),
    paymentsReceived: db.select(received).from(payments).where(eq(payments.hostId, userId)),
    notifications: db
      .select({ kind, bookingId, read, createdAt })
      .from(notifications)
      .where(eq(notifications.userId, userId)),
    savedZones: db.select().from(savedZones).where(eq(savedZones.userId, userId)),
    reports: db.select().from(reports).where(eq(reports.reporterId, userId)),
  }

  const data: Record<string, unknown[]> = {}
  for (const [subject, query] of Object.entries(queries)) {
    data[subject] = await query
  }
  return data
}
