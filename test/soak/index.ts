import { setTimeout as sleep } from 'node:timers/promises'
import { parseArgs } from 'node:util'
import { DAY } from '@baylet/rules'
import { eventually } from '../support/instance'
import { openCluster } from './cluster'
import { findBreaches, findOverlaps } from './invariants'
import { prepareTraffic } from './traffic'

/** An unpaid hold lapses in two seconds. */
const CLOCK_SPEED = 300
const FAULT_MS = 1500

const { short } = parseArgs({ options: { short: { type: 'boolean' } } }).values
const rounds = short ? 2 : 30

const causeFaults = async (cluster) => {
  for (let round = 1; round <= rounds; round++) {
    console.log(`Round ${round} of ${rounds}: failing SMTP and the wallet, cutting connections, killing an instance`)
    for (const [wallet, smtpReply] of [
      ['up', 421],
      ['down', 421],
      ['deaf', 0],
      ['up', 0],
    ]) {
      cluster.change({ wallet })
      cluster.smtp.refuse.connection = smtpReply
      await sleep(FAULT_MS)
      await cluster.cutConnections()
    }
    await sleep(FAULT_MS)
    await cluster.killAndReplace(round % 2)
  }
}

/** Moves the clock on, and retries failed jobs without their back-off, until nothing is left to do. */
const windDown = (cluster) => {
  cluster.change({ speed: 1 }, 2 * DAY)
  return eventually(async () => {
    await cluster.query(
      'select from graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs where run_at > now()), run_at => now())',
    )
    const [{ next, jobs }] = await cluster.query(`
      select least((select min(due_at) from bookings), (select min(next_at) from payment_watches)) as next,
        exists (select from graphile_worker.jobs union all select from outbox) as jobs`)
    if (next > cluster.now()) {
      cluster.change({}, 2 * DAY)
    }
    return !next && !jobs
  })
}

const soak = async (cluster) => {
  await cluster.start()
  const traffic = await prepareTraffic(cluster)
  cluster.change({ speed: CLOCK_SPEED })

  let over = false
  let overlaps = []
  const watchOverlaps = async () => {
    while (!over && overlaps.length === 0) {
      await sleep(250)
      overlaps = await findOverlaps(cluster)
    }
  }
  await Promise.all([causeFaults(cluster).finally(() => (over = true)), traffic.run(() => over), watchOverlaps()])
  overlaps.push(...(await findOverlaps(cluster)))
  const unfinished = await windDown(cluster).then(
    () => [],
    () => ['Jobs, deadlines or payment checks are left'],
  )
  await cluster.stop()

  const [totals] = await cluster.query(`
    select (select count(*) from bookings)::int as bookings, (select count(*) from extensions)::int as extensions,
      count(*) filter (where status = 'paid')::int as "payments kept", count(*) filter (where status = 'refunded')::int as refunds,
      (select count(*) from notifications)::int as notifications from local_wallet.ledger`)
  totals.mails = cluster.smtp.inbox.length
  console.log(`Answers: ${JSON.stringify(traffic.answers)}\nTotals: ${JSON.stringify(totals)}`)

  return {
    'Every kind of work happened': Object.keys(totals).filter((kind) => totals[kind] === 0),
    'No instance crashed': cluster.crashes,
    'No request got 500': traffic.answers[500] ? [traffic.answers] : [],
    'All queued work was finished': unfinished,
    'No two live bookings overlapped': overlaps,
    ...(await findBreaches(cluster, traffic)),
  }
}

const main = async () => {
  const cluster = await openCluster()
  process.once('SIGINT', () => cluster.close().finally(() => process.exit(130)))
  const results = Object.entries(await soak(cluster).finally(cluster.close))
  for (const [rule, breaches] of results) {
    console.log(breaches.length === 0 ? `ok    ${rule}` : `FAIL  ${rule} (${breaches.length})`, ...breaches.slice(0, 3))
  }
  return results.every(([, breaches]) => breaches.length === 0)
}

void main()
  .catch(console.error)
  .then((passed) => process.exit(passed ? 0 : 1))
