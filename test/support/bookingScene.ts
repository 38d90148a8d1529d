import { startWorld } from './world'

export const LONDON = { lat: 51.5074, lng: -0.1278 }

/** In UTC, which is London's time until 28 March. The default date is a Monday. */
export const at = (clock, date = '2027-03-01') => new Date(`${date}T${clock}Z`).toISOString()

export const WALLET = { paymentMethod: 'wallet' }

/** "201", or for a refusal "409 spot_unavailable". */
export const outcomeOf = ({ status, body }) => (status < 400 ? String(status) : `${status} ${body.code}`)

export const expectRefusal = async (reply, outcome, field?) => {
  const { status, body } = await reply
  expect(outcomeOf({ status, body })).toBe(outcome)
  if (field) {
    expect(Object.keys(body.fields)).toEqual([field])
  }
  return body
}

export const idsOf = (things) => things.map(({ id }) => id)

export const allPages = async (user, route, { id, query } = {}) => {
  const { items, nextCursor: cursor } = await user.call(route, { id, query })
  return cursor ? [...items, ...(await allPages(user, route, { id, query: { ...query, cursor } }))] : items
}

/**
 * One server for the file, whose clock stands still and whose jobs run only when told to. Each test starts at 09:00
 * with a new `host`, their always-open London `zone` and its `spot` at 200 an hour, a `driver` and an `other` driver.
 */
export const setScene = (settings = {}) => {
  let now = Date.parse(at('09:00'))
  const scene = {
    clock: () => now,
    provider: { listPayments: jest.fn(), refund: jest.fn() },
    sql: async (text, ...values) => (await scene.world.runtime.db.$client.query(text, values)).rows,
    jumpTo: (time) => {
      now = new Date(time).getTime()
    },
    /** Jobs that have failed are tried again too. */
    runJobs: async (time = now) => {
      scene.jumpTo(time)
      await scene.sql('select from graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())')
      await scene.world.catchUp()
    },
    addZone: (values?) => scene.host.addZone({ ...LONDON, ...values }),
    addSpot: (label, values?) => scene.host.addSpot(scene.zone, { label, ...values }),
    editZone: (body) => scene.host.call('editZone', { id: scene.zone.id, body }),
    editSpot: (body) => scene.host.call('editSpot', { id: scene.spot.id, body }),
    /** Two hours for cash, unless `values` differ. */
    book: (clock, values?) => scene.driver.book(scene.spot, at(clock), values),
    bookAndPay: async (clock, values?) => scene.payAndReport(await scene.book(clock, { ...WALLET, ...values })),
    otherTries: async (startAt, values?) =>
      outcomeOf(await scene.other.tryToBook(scene.spot, startAt, { quantity: 1, ...values })),
    driverOf: ({ driverId }) => (driverId === scene.other.id ? scene.other : scene.driver),
    act: (route, booking, body?) => scene.driverOf(booking).call(route, { id: booking.id, body }),
    attempt: (route, booking, body?) => scene.driverOf(booking).send(route, { id: booking.id, body }),
    read: (booking) => scene.act('readBooking', booking),
    pay: async (booking, amount = booking.walletDue, outcome = 'paid') =>
      (await scene.world.wallet.pay(booking.id, amount, outcome)).providerRef,
    payAndReport: async (booking, outcome?) =>
      scene.act('reportPayment', booking, { providerRef: await scene.pay(booking, booking.walletDue, outcome) }),
    /** What the wallet has been paid for a booking and has not given back. */
    keptFor: async ({ id }) =>
      (await scene.world.wallet.listPayments(id))
        .filter(({ status }) => status === 'paid')
        .reduce((sum, { amount }) => sum + amount, 0),
    scan: async (route, booking, time = now) => {
      scene.jumpTo(time)
      return scene.act(route, booking, { code: (await scene.host.call('readQr', { id: booking.spotId })).content })
    },
    inbox: (user) => allPages(user, 'listNotifications'),
    /** Oldest first. */
    kinds: async (user) => (await scene.inbox(user)).map(({ kind }) => kind).reverse(),
  }

  beforeAll(async () => {
    const options = { clock: scene.clock, wallet: scene.provider, jobs: false }
    scene.world = await startWorld({ SESSION_DAYS: '365', DATABASE_POOL_SIZE: '6', ...settings }, options)
    scene.guest = scene.world.guest
  })

  beforeEach(async () => {
    const { world, provider } = scene
    scene.jumpTo(at('09:00'))
    provider.listPayments.mockReset().mockImplementation(world.wallet.listPayments)
    provider.refund.mockReset().mockImplementation(world.wallet.refund)
    scene.host = await world.newHost()
    scene.driver = await world.newDriver()
    scene.other = await world.newDriver('Other driver', 'XY987ZW')
    scene.zone = await scene.addZone()
    scene.spot = await scene.addSpot('A1')
  })

  afterAll(() => scene.world.stop())

  return scene
}
