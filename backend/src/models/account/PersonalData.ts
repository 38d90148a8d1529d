import type { User } from '@baylet/types'
import { type Column, eq, getTableColumns, inArray, type SQL, sql, type Table } from 'drizzle-orm'
import { readInBatches } from '../batches'
import * as BookingList from '../booking/BookingList'
import type { Transaction } from '../database'
import { spotFields } from '../listing/Spot'
import { ownZoneFields } from '../listing/Zone'
import { selectList } from '../statement'
import { vehicles } from '../tables/accounts'
import { extensions } from '../tables/bookings'
import { blocks } from '../tables/claims'
import { reports, savedZones, spots, zones } from '../tables/listings'
import { notifications } from '../tables/notifications'
import { payments } from '../tables/payments'

type Fields = Record<string, Column | SQL>

/** Everything stored about a user, by subject, without secrets or other people's details. */
const subjectsOf = (userId: string): Record<string, SQL> => {
  const ownZones = sql`(select id from zones where owner_id = ${userId})`
  const ownBookings = sql`(select id from bookings where driver_id = ${userId})`
  const { providerRef: _theirs, ...received } = getTableColumns(payments)
  const { kind, bookingId, read, createdAt } = notifications
  const rows = (table: Table, where: SQL, fields: Fields = getTableColumns(table)): SQL =>
    sql`select ${selectList(fields)} from ${table} where ${where}`

  return {
    vehicles: rows(vehicles, eq(vehicles.userId, userId)),
    zones: rows(zones, eq(zones.ownerId, userId), ownZoneFields),
    spots: rows(spots, inArray(spots.zoneId, ownZones), spotFields),
    blocks: rows(blocks, inArray(blocks.zoneId, ownZones)),
    bookings: sql`${BookingList.SELECT} where driver_id = ${userId}`,
    extensions: rows(extensions, inArray(extensions.bookingId, ownBookings)),
    paymentsMade: rows(payments, inArray(payments.bookingId, ownBookings)),
    paymentsReceived: rows(payments, eq(payments.hostId, userId), received),
    notifications: rows(notifications, eq(notifications.userId, userId), { kind, bookingId, read, createdAt }),
    savedZones: rows(savedZones, eq(savedZones.userId, userId)),
    reports: rows(reports, eq(reports.reporterId, userId)),
  }
}

/** The export's JSON, piece by piece: a big host's rows would take 100 MB as objects. */
export const writeJson = async function* (tx: Transaction, user: User): AsyncGenerator<string> {
  yield `{"user":${JSON.stringify(user)}`
  for (const [subject, query] of Object.entries(subjectsOf(user.id))) {
    yield `,"${subject}":[`
    let comma = ''
    for await (const rows of readInBatches(tx, subject, query)) {
      yield comma + JSON.stringify(rows).slice(1, -1)
      comma = ','
    }
    yield ']'
  }
  yield '}'
}
