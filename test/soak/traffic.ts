import { randomInt, randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { clientOf } from '@baylet/dev/backend/client'
import { allows, HOLD_LENGTH, MINUTE } from '@baylet/rules'
import { eventually } from '../support/instance'
import { codeIn } from '../support/smtp'
import { peopleOf } from '../support/world'

const DRIVERS = 12
const SPOTS = 60
/** Between one driver's actions, which bounds the load. */
const PAUSE_MS = 100

const pick = (items) => items[randomInt(items.length || 1)]

export const prepareTraffic = async (cluster) => {
  const people = peopleOf(cluster.urls()[0])
  const host = await people.newHost()
  const zone = await host.addZone()
  const spots = await Promise.all(
    Array.from({ length: SPOTS }, (_, index) => host.addSpot(zone, { label: `A${index}` })),
  )
  const signs = (await host.call('listZoneQrs', { id: zone.id, query: { limit: SPOTS } })).items
  const drivers = await Promise.all(Array.from({ length: DRIVERS }, () => people.newDriver()))
  for (const driver of drivers.slice(0, 3)) {
    await driver.call('requestEmailCode')
    const code = codeIn(await eventually(() => cluster.smtp.mailTo(driver)[0]))
    await driver.call('confirmAddress', { body: { code } })
  }

  /** The bookings as last acknowledged, by id. */
  const acknowledged = new Map()
  const extensionCounts = new Map()
  const answers = {}
  const latePayments = []

  /** As a patient user does: the same request again, to either instance, until there is a definite answer. */
  const insist = async (user, name, request) => {
    const headers = { 'idempotency-key': randomUUID() }
    const { status, body } = await eventually(async () => {
      const reply = await clientOf(pick(cluster.urls()), user.accessToken)
        .send(name, { ...request, headers })
        .catch(() => ({ status: 'lost' }))
      answers[reply.status] = (answers[reply.status] ?? 0) + 1
      return reply.status < 500 && reply
    })
    if (status >= 400) {
      return null
    }
    acknowledged.set(body.id, body)
    return body
  }

  const pay = (driver, { id, walletDue }) => {
    const send = (outcome = 'paid', amount = walletDue) => cluster.wallet.pay(id, amount, outcome)
    const report = (body) => insist(driver, 'reportPayment', { id, body })
    const inFull = () => send().then(report)
    const lapse = cluster.now() + HOLD_LENGTH
    return pick([
      ...Array(4).fill(inFull),
      () => send().then((payment) => Promise.all([report(payment), report(payment)])),
      () => send().then(inFull),
      () => send('failed').then(report),
      () => send('paid', walletDue - 1).then(report),
      () => latePayments.push(eventually(() => cluster.now() > lapse).then(() => pick([inFull, send])())),
      send,
      () => {},
    ])()
  }

  const book = async (driver, spot, startAt) => {
    const values = { quantity: 1, paymentMethod: pick(['wallet', 'wallet', 'cash']) }
    const booking = await insist(driver, 'reserve', driver.order(spot, startAt, values))
    return booking?.walletDue && pay(driver, booking)
  }

  const race = (driver) => {
    const [spot, startAt] = [pick(spots), cluster.now() + randomInt(5, 120) * MINUTE]
    return Promise.all([book(driver, spot, startAt), book(pick(drivers), spot, startAt + 10 * MINUTE)])
  }

  const extend = async (driver, { id }) => {
    const booking = await insist(driver, 'extend', { id, body: { quantity: 1 } })
    extensionCounts.set(id, (extensionCounts.get(id) ?? 0) + (booking ? 1 : 0))
    return booking?.walletDue && pay(driver, booking)
  }

  const scan =
    (name) =>
    (driver, { id, spotId }) =>
      insist(driver, name, { id, body: { code: signs.find((sign) => sign.spotId === spotId).content } })

  const onBooking = (event, act) => (driver) => {
    const now = cluster.now()
    const fits = (booking) =>
      booking.driverId === driver.id && Date.parse(booking.endAt) > now && allows(booking, event, now)
    const booking = pick([...acknowledged.values()].filter(fits))
    return booking && act(driver, booking)
  }

  const weighted = [
    [12, race],
    [4, onBooking('check_in', scan('checkIn'))],
    [1, onBooking('check_out', scan('checkOut'))],
    [2, onBooking('extend', extend)],
    [1, onBooking('cancel', (driver, { id }) => insist(driver, 'cancel', { id }))],
    [
      1,
      onBooking('host_cancel', (_driver, { id }) => insist(host, 'cancelAsHost', { id, body: { reason: 'Closed' } })),
    ],
    [1, onBooking('check_out', (_driver, { id }) => insist(host, 'markCash', { id }))],
  ]
  const actions = weighted.flatMap(([weight, act]) => Array(weight).fill(act))

  const drive = async (driver, isOver) => {
    while (!isOver()) {
      await pick(actions)(driver)
      await sleep(PAUSE_MS)
    }
  }

  const run = async (isOver) => {
    await Promise.all(drivers.map((driver) => drive(driver, isOver)))
    await Promise.all(latePayments)
  }
  return { run, acknowledged, extensionCounts, answers }
}
