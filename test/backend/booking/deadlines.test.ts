import { setTimeout as sleep } from 'node:timers/promises'
import { startServer } from '@baylet/backend/src/server'
import { at, setScene, WALLET } from '../../support/bookingScene'

const scene = setScene({ MAX_UNPAID_AT_ONCE: '100' })

const STAY = ['booking_confirmed', 'start_reminder', 'end_reminder']

const kindsAt = async (clock) => {
  await scene.runJobs(at(clock))
  return scene.kinds(scene.driver)
}

const readAt = async (booking, clock) => {
  await scene.runJobs(at(clock))
  return scene.read(booking)
}

describe('deadlines', () => {
  test('an unpaid hold lapses after 10 minutes', async () => {
    const hold = await scene.book('10:00', WALLET)
    expect(await readAt(hold, '09:09:59.999')).toMatchObject({ status: 'pending_payment', holdExpiresAt: at('09:10') })
    expect(await readAt(hold, '09:10')).toMatchObject({ status: 'cancelled', cancelCause: 'hold_lapsed' })
  })

  test('with jobs off, another driver gets the slot of a hold that is 11 minutes old', async () => {
    const hold = await scene.book('10:00', WALLET)
    expect(await scene.otherTries(at('10:00'))).toBe('409 spot_unavailable')
    scene.jumpTo(at('09:11'))
    expect(await scene.otherTries(at('10:00'))).toBe('201')
    expect((await scene.read(hold)).status).toBe('cancelled')
  })

  test('a no-show expires at the end', async () => {
    const booking = await scene.book('10:00')
    expect((await readAt(booking, '11:59:59.999')).status).toBe('confirmed')
    expect((await readAt(booking, '12:00')).status).toBe('expired')
  })

  test('an overstay completes 30 minutes after the end, without a check-out time, and the host is told', async () => {
    const booking = await scene.scan('checkIn', await scene.book('09:00'))
    expect((await readAt(booking, '11:29:59.999')).status).toBe('checked_in')
    expect(await readAt(booking, '11:30')).toMatchObject({ status: 'completed', checkedOutAt: null })
    expect(await scene.kinds(scene.host)).toEqual(['booking_confirmed', 'completed_automatically'])
  })
})

describe('reminders', () => {
  test('come 30 minutes before the start, 15 before the end, and at the end to a parked driver', async () => {
    const booking = await scene.book('10:00')
    expect(await kindsAt('09:29:59.999')).toEqual(STAY.slice(0, 1))
    expect(await kindsAt('09:30')).toEqual(STAY.slice(0, 2))
    await scene.scan('checkIn', booking, at('10:00'))
    expect(await kindsAt('11:44:59.999')).toEqual(STAY.slice(0, 2))
    expect(await kindsAt('11:45')).toEqual(STAY)
    expect(await kindsAt('12:00')).toEqual([...STAY, 'extension_offer'])
  })

  test.each([
    ['hour', at('09:45'), 200],
    ['day', at('08:45', '2027-03-02'), 1500],
  ])('the end reminder offers one more %s', async (unit, time, price) => {
    const booking = await scene.book('09:00', { unit, quantity: 1 })
    await scene.runJobs(time)
    const [reminder] = await scene.inbox(scene.driver)
    expect(reminder).toMatchObject({ kind: 'end_reminder', bookingId: booking.id, offer: { unit, price } })
    expect(reminder.body).toContain(`Extend +1 ${unit}`)
  })

  test.each([
    ['the spot is taken', () => scene.otherTries(at('11:30'))],
    ['the zone closes', () => scene.editZone({ openTime: '08:00', closeTime: '11:30' })],
  ])('it says so if %s, and no offer follows', async (reason, obstruct) => {
    await scene.scan('checkIn', await scene.book('09:00'))
    await obstruct()
    await scene.runJobs(at('11:00'))
    const [latest] = await scene.inbox(scene.driver)
    expect(latest).toMatchObject({ kind: 'end_reminder', offer: null, body: expect.stringContaining(reason) })
  })

  test('one whose time had passed at booking is skipped, and an extension re-arms the end reminder', async () => {
    const booking = await scene.book('09:20')
    expect(await kindsAt('11:05')).toEqual(['booking_confirmed', 'end_reminder'])
    await scene.act('extend', booking, { quantity: 1 })
    expect(await kindsAt('12:04')).toHaveLength(2)
    expect(await kindsAt('12:05')).toEqual(['booking_confirmed', 'end_reminder', 'end_reminder'])
    expect((await scene.inbox(scene.driver)).map(({ offer }) => offer !== null)).toEqual([true, false, false])
  })

  test('cancelling at 13:00 leaves nothing for 13:30', async () => {
    const booking = await scene.book('14:00')
    scene.jumpTo(at('13:00'))
    await scene.act('cancel', booking)
    expect(await kindsAt('13:30')).toEqual(['booking_confirmed', 'booking_cancelled'])
  })

  test('checking out ends them', async () => {
    await scene.scan('checkOut', await scene.scan('checkIn', await scene.book('09:00')))
    expect(await kindsAt('12:00')).toEqual(['booking_confirmed'])
  })
})

describe('the inbox', () => {
  test("is worded on reading, in the reader's language and the zone's time", async () => {
    await scene.driver.book(scene.spot, at('13:00', '2027-03-29'))
    const bodyIn = async (language) =>
      (await scene.driver.call('listNotifications', { headers: { 'accept-language': language } })).items[0].body
    const bodies = await Promise.all(['en-GB', 'fr', 'es'].map(bodyIn))
    expect(new Set(bodies).size).toBe(3)
    expect(bodies).toEqual(Array(3).fill(expect.stringMatching(/Lake Street Garage.*A1.*14:00 – 16:00/)))
  })

  test("counts what is unread, and marks only the reader's own", async () => {
    await Promise.all(['10:00', '12:00', '14:00'].map((clock) => scene.book(clock)))
    const body = { ids: [(await scene.inbox(scene.host))[0].id] }
    await scene.driver.call('readNotifications', { body })
    expect((await scene.host.call('listNotifications')).unreadCount).toBe(3)
    expect(await scene.host.call('readNotifications', { body })).toEqual({ unreadCount: 2 })
    expect(await scene.host.call('readNotifications')).toEqual({ unreadCount: 0 })
  })

  test('has nothing unread of what the driver did, but has a confirmation that came later', async () => {
    const unread = async () => (await scene.driver.call('listNotifications')).items.filter(({ read }) => !read)
    await scene.driver.call('cancel', await scene.book('10:00'))
    await scene.bookAndPay('12:00')
    expect(await unread()).toEqual([])

    const unreported = await scene.book('14:00', WALLET)
    await scene.pay(unreported)
    await scene.runJobs(at('09:11'))
    expect(await unread()).toMatchObject([{ kind: 'booking_confirmed', bookingId: unreported.id }])
  })

  test('ends with one full stop where a time brings its own', async () => {
    await scene.book('10:00')
    const request = { query: { utcOffset: 0 }, headers: { 'accept-language': 'en-CA' } }
    expect((await scene.driver.call('listNotifications', request)).items[0].body).toMatch(/12:00\sp\.m\.$/)
  })
})

describe('two instances on one database', () => {
  const STAYS = 12

  const withInstances = async (jobs, work) => {
    const { settings, mailer, wallet, clock } = scene.world.runtime
    const instances = await Promise.all([1, 2].map(() => startServer({ settings, mailer, wallet, clock, jobs })))
    await work(instances).finally(() => Promise.all(instances.map((instance) => instance.stop())))
  }

  const bookAll = (clock) =>
    Promise.all(
      Array.from({ length: STAYS }, async (_, n) => scene.driver.book(await scene.addSpot(`B${n}`), at(clock))),
    )

  const expectOnceEach = async (user, kinds) =>
    expect((await scene.kinds(user)).sort()).toEqual(kinds.flatMap((kind) => Array(STAYS).fill(kind)).sort())

  test('write each notification once', async () => {
    const bookings = await bookAll('10:00')
    await withInstances(false, async (instances) => {
      for (const clock of ['09:30', '11:45', '12:00', '12:30']) {
        scene.jumpTo(at(clock))
        await Promise.all(instances.map((instance) => instance.catchUp()))
        if (clock === '09:30') {
          await Promise.all(bookings.map((booking) => scene.scan('checkIn', booking, at('10:00'))))
        }
      }
    })
    await expectOnceEach(scene.driver, [...STAY, 'extension_offer', 'completed_automatically'])
    await expectOnceEach(scene.host, ['booking_confirmed', 'completed_automatically'])
  })

  test('catch up by themselves after downtime', async () => {
    await bookAll('10:00')
    const hold = await scene.other.book(scene.spot, at('10:00'), WALLET)
    await scene.pay(hold)
    scene.jumpTo(at('18:00'))
    const caughtUp = async () =>
      (await scene.read(hold)).refundedAmount > 0 &&
      (await scene.host.call('listHostBookings', { query: { tab: 'past' } })).items.length > STAYS
    await withInstances(true, async () => {
      while (!(await caughtUp())) {
        await sleep(50)
      }
    })
    await expectOnceEach(scene.driver, STAY)
    expect(await scene.kinds(scene.other)).toEqual(['payment_refunded'])
    expect(await scene.read(hold)).toMatchObject({ status: 'cancelled', refundedAmount: 400 })
  })
})

test("a notification names the zone's time unless the reader's clock shows the same", async () => {
  await scene.book('10:00')
  const bodyAt = async (utcOffset) =>
    (await scene.driver.call('listNotifications', { query: { utcOffset } })).items[0].body
  expect(await bodyAt(60)).toMatch(/12:00\sPM \(London time\)\.$/)
  expect(await bodyAt(0)).toMatch(/12:00\sPM\.$/)
})
