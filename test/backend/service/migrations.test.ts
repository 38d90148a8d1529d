import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { migrateDatabase } from '@baylet/backend/src/migrate'
import * as Claim from '@baylet/backend/src/models/booking/Claim'
import { openDatabase } from '@baylet/backend/src/models/database'
import * as Earnings from '@baylet/backend/src/models/money/Earnings'
import { transaction } from '@baylet/backend/src/models/transaction'
import { dropDatabase, ensureDatabase } from '@baylet/dev/backend/localDatabase'
import { rangeOf, spanOf } from '@baylet/rules'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import { ROOT } from '../../support/instance'
import { freshDatabaseUrl } from '../../support/world'

let url, db
beforeEach(async () => {
  url = freshDatabaseUrl()
  await ensureDatabase(url)
  db = openDatabase(url)
})
afterEach(() => db.$client.end().then(() => dropDatabase(url)))

const query = async (text) => (await db.$client.query(text)).rows

const migrateUpTo = async (tag) => {
  const migrationsFolder = await mkdtemp(path.join(tmpdir(), 'baylet-'))
  await cp(path.join(ROOT, 'backend/migrations'), migrationsFolder, { recursive: true })
  const journal = path.join(migrationsFolder, 'meta/_journal.json')
  const { entries } = JSON.parse(await readFile(journal, 'utf8'))
  await writeFile(journal, JSON.stringify({ entries: entries.filter((entry) => entry.tag <= tag) }))
  await migrate(db, { migrationsFolder }).finally(() => rm(migrationsFolder, { recursive: true }))
}

const PAID_BOOKINGS = `
  with driver as (
    insert into users (email, password_hash, display_name, search_name, language, created_at)
    values ('driver@example.com', '', 'Test driver', 'test driver', 'en', now()) returning id
  ), booked as (
    insert into bookings (id, zone_id, host_id, driver_id, unit, quantity, rate, start_at, end_at, total_price, currency,
      payment_method, payment_status, status, cash_due, cash_received, created_at, time_zone, zone_name, spot_label, plate,
      driver_search_name, reminded_until)
    select gen_random_uuid(), gen_random_uuid(), id, id, 'hour', 1, 200, start_at, start_at + '1 hour', 200, 'USD',
      method, paid, 'completed', 0, cash, start_at, 'UTC', 'Yard', label, 'AB123CD', 'test driver', start_at
    from driver, (values
      ('A1', 'wallet', 'paid', 0, timestamptz '2027-03-01'), ('A2', 'cash', 'cash_received', 200, '2027-03-02')
    ) stays (label, method, paid, cash, start_at)
    returning *
  )
  insert into payments (booking_id, method, status, amount, currency, host_id, zone_id, zone_name, local_date, created_at)
  select id, payment_method, payment_status, total_price, currency, host_id, zone_id, zone_name, start_at::date, start_at
  from booked returning host_id as "hostId"`

test('bookings and payments from before earnings had their indexes are unchanged, added up and exported', async () => {
  await migrateUpTo('0002_constraints')
  const [{ hostId }] = await query(PAID_BOOKINGS)
  const stored = () => Promise.all(['bookings', 'payments'].map((table) => query(`table ${table} order by id`)))
  const before = await stored()

  await migrateDatabase(url)
  expect(
    await query("select from pg_indexes where indexname in ('bookings_with_payments', 'payments_by_host')"),
  ).toHaveLength(2)
  expect(await query("select indexdef from pg_indexes where indexname = 'payments_by_host'")).toEqual([
    { indexdef: expect.stringContaining('booking_id') },
  ])
  expect(await stored()).toEqual(before)
  const scope = { hostId, zoneId: null, month: '2027-03' }
  expect(await Earnings.listByMonth(db, { ...scope, months: [scope.month] })).toMatchObject([
    { wallet: 200, cashReceived: 200 },
  ])
  const { value: lines } = await transaction(db, (tx) => Earnings.readPayments(tx, scope).next())
  expect(lines).toMatchObject([
    { method: 'wallet', spotLabel: 'A1', plate: 'AB123CD', amount: 200 },
    { method: 'cash', spotLabel: 'A2', plate: 'AB123CD', amount: 200 },
  ])
})

const MONDAY_BLOCKS = `
  with yard as (
    insert into zones (owner_id, name, address, lat, lng, open_time, close_time, time_zone, currency, created_at, updated_at)
    select id, 'Yard', '1 Sample Street', 0, 0, '00:00', '00:00', 'UTC', 'USD', now(), now() from users returning id
  ), blocked as (
    insert into blocks (zone_id, start_at, end_at, weekdays, skipped_dates, time_zone, claimed_until, created_at)
    select id, start_at, start_at + '2 hours', '{1}', '{}', 'UTC', '2027-03-20', now()
    from yard, unnest('{2027-03-01 10:00, 2027-03-01 11:00}'::timestamptz[]) start_at returning *
  )
  insert into claims (block_id, zone_id, start_at, end_at)
  select id, zone_id, start_at + later, end_at + later from blocked, unnest('{0, 7 days, 14 days}'::interval[]) later`

test('blocks from when each occurrence was a claim hold the same times, and no others', async () => {
  await migrateUpTo('0003_export_indexes')
  await query(PAID_BOOKINGS)
  await query(MONDAY_BLOCKS)
  const claimHour = (label, start) =>
    query(`
      insert into claims (booking_id, zone_id, start_at, end_at)
      select bookings.id, zones.id, '${start}', timestamptz '${start}' + '1 hour' from bookings, zones where spot_label = '${label}'`)
  await claimHour('A1', '2027-03-02 10:00')
  const before = await query('select start_at as "startAt", end_at as "endAt" from claims order by start_at')

  await migrateDatabase(url)
  const [zone] = await query('select null as id, id as "zoneId" from zones')
  const taken = await Claim.takenRanges(db, zone, rangeOf({ startAt: '2027-01-01', endAt: '2028-01-01' }))
  expect(taken.sort((a, b) => a.start - b.start).map(spanOf)).toEqual(before)
  expect(await query('table claims')).toHaveLength(3)
  await expect(claimHour('A2', '2027-03-08 12:30')).rejects.toMatchObject({ constraint: 'no_overlap' })
  await claimHour('A2', '2027-03-08 13:00')
})
