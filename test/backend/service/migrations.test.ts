import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { migrateDatabase } from '@baylet/backend/src/migrate'
import { openDatabase } from '@baylet/backend/src/models/database'
import * as Earnings from '@baylet/backend/src/models/money/Earnings'
import { transaction } from '@baylet/backend/src/models/transaction'
import { dropDatabase, ensureDatabase } from '@baylet/dev/backend/localDatabase'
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

test('bookings and payments from before the export had its indexes are unchanged, and are exported', async () => {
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
  const { value: lines } = await transaction(db, (tx) => Earnings.readPayments(tx, scope).next())
  expect(lines).toMatchObject([
    { method: 'wallet', spotLabel: 'A1', plate: 'AB123CD', amount: 200 },
    { method: 'cash', spotLabel: 'A2', plate: 'AB123CD', amount: 200 },
  ])
})
