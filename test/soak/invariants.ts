const LIVE = "('pending_payment', 'confirmed', 'checked_in')"

/** Asked all through the run, since a booking that has ended overlaps nothing. */
export const findOverlaps = (cluster) =>
  cluster.query(`
    select a.id, b.id as other from bookings a join bookings b on a.spot_id = b.spot_id and a.id < b.id
    where a.status in ${LIVE} and b.status in ${LIVE} and a.start_at < b.end_at and b.start_at < a.end_at`)

const WAS_CONFIRMED = `(payment_method = 'cash' or exists (select from payments where booking_id = b.id and host_id is not null))`

/** Bookings of which `reader` has not been told exactly as often as `expected` says. */
const told = (kind, reader, expected, among = 'true') => `
  select * from (
    select id, status, '${kind} to ${reader}' as kind, (${expected})::int as expected, (
      select count(*)::int from notifications n where booking_id = b.id and kind = '${kind}' and user_id = ${reader}_id
        and (kind <> 'end_reminder' or n.end_at = b.end_at)
    ) as found from bookings b where ${among}
  ) counts where found <> expected`

/** Each query gives the rows that break its rule. */
const RULES = {
  'Every booking has ended and let go of its spot': [
    `select id from bookings where status in ${LIVE} union select booking_id from claims`,
  ],
  'Every payment is applied or refunded, exactly once': [
    `select ref, l.status as at_wallet, p.status from (select * from local_wallet.ledger where status <> 'failed') l
     full join (select * from payments where method = 'wallet' and status <> 'failed') p on provider_ref = ref
     where (l.status, l.amount, l.booking_id) is distinct from (p.status, p.amount, p.booking_id)`,
    `select id, status, total_price from bookings b where payment_method = 'wallet'
     and total_price * (status <> 'cancelled')::int <>
       (select coalesce(sum(amount), 0) from local_wallet.ledger where booking_id = b.id and status = 'paid')`,
    `select id, cash_received from bookings b where cash_received > total_price or cash_received <>
       (select coalesce(sum(amount), 0) from payments where booking_id = b.id and method = 'cash')`,
  ],
  'No notification is doubled': [
    `select booking_id, kind, count(*) from notifications where kind not in ('payment_refunded', 'cash_received')
     group by booking_id, user_id, kind, end_at having count(*) > 1`,
  ],
  'No notification is missing or uncalled for': [
    told('booking_confirmed', 'driver', WAS_CONFIRMED),
    told('booking_confirmed', 'host', WAS_CONFIRMED),
    told('booking_cancelled', 'driver', "status = 'cancelled'", WAS_CONFIRMED),
    told(
      'start_reminder',
      'driver',
      "created_at < start_at - interval '30 minutes'",
      "payment_method = 'cash' and status <> 'cancelled'",
    ),
    told('end_reminder', 'driver', '1', "status <> 'cancelled' and checked_out_at is null"),
    told('completed_automatically', 'host', "status = 'completed' and checked_out_at is null"),
    told(
      'payment_refunded',
      'driver',
      "select count(*) from local_wallet.ledger where booking_id = b.id and status = 'refunded'",
    ),
  ],
}

const findUnacknowledged = async (cluster, { acknowledged, extensionCounts }) => {
  const rows = await cluster.query(
    'select id, (select count(*)::int from extensions where booking_id = b.id) from bookings b',
  )
  const stored = new Map(rows.map(({ id, count }) => [id, count]))
  return [...new Set([...stored.keys(), ...acknowledged.keys()])]
    .map((id) => ({
      id,
      storedExtensions: stored.get(id),
      acknowledgedExtensions: acknowledged.get(id) && (extensionCounts.get(id) ?? 0),
    }))
    .filter((booking) => booking.storedExtensions !== booking.acknowledgedExtensions)
}

const SUBJECTS = { booking_confirmed: /booked/, booking_cancelled: /cancelled/ }

/** A confirmation that its cancellation has overtaken is rightly dropped. */
const findLostMail = async ({ query, smtp }) => {
  const due = await query(
    `select email, kind, booking_id as id
     from notifications join users on users.id = user_id join bookings on bookings.id = booking_id
     where email_confirmed and kind = any($1) and (kind, status) <> ('booking_confirmed', 'cancelled')`,
    Object.keys(SUBJECTS),
  )
  return due.filter(
    (row) => !smtp.mailTo(row).some(({ subject, text }) => SUBJECTS[row.kind].test(subject) && text.includes(row.id)),
  )
}

/** For each rule, what breaks it. */
export const findBreaches = async (cluster, traffic) => {
  const breaches = {
    'The bookings and extensions stored are those acknowledged': await findUnacknowledged(cluster, traffic),
    'No confirmation or cancellation mail is lost': await findLostMail(cluster),
  }
  for (const [rule, queries] of Object.entries(RULES)) {
    breaches[rule] = (await Promise.all(queries.map((text) => cluster.query(text)))).flat()
  }
  return breaches
}
