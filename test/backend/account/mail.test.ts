import { DAY, HOUR, toIso } from '@baylet/rules'
import { mailedCode, runJobs } from '../../support/codes'
import { codeIn, startSmtp } from '../../support/smtp'
import { startWorld } from '../../support/world'

const [BOOKED, NEW, CANCELLED] = ['Your parking is booked', 'You have a new booking', 'A booking was cancelled']
const [STARTING, ENDING] = ['Your parking starts soon', 'Your parking ends soon']

let smtp, world, host, driver, spot

const confirmed = async (user) => {
  await user.call('confirmAddress', { body: { code: await mailedCode(world, user, 'confirm', smtp.inbox) } })
  smtp.inbox.length = 0
  return user
}
const book = (who = driver, where = spot) => who.book(where, world.runtime.clock() + HOUR)
const subjectsOf = (user) => smtp.mailTo(user).map(({ subject }) => subject)
const queue = async () => (await world.runtime.db.$client.query('select * from graphile_worker.jobs')).rows
const recover = () => {
  Object.assign(smtp.refuse, { connection: 0, sender: 0, recipient: 0, message: 0 })
  return runJobs(world)
}

beforeAll(async () => {
  smtp = await startSmtp()
  world = await startWorld({ SMTP_URL: smtp.url, MAIL_FROM: 'Baylet <parking@example.com>' })
})
beforeEach(async () => {
  await recover()
  host = await confirmed(await world.newHost())
  driver = await confirmed(await world.newDriver())
  spot = await host.addSpot(await host.addZone())
})
afterAll(() => world.stop().then(smtp.stop))

test('a driver gets the confirmation and both reminders, and the host the new booking, once each', async () => {
  const { id } = await book()
  for (const minutes of [0, 31, 5, 130, 5]) {
    await runJobs(world, minutes)
  }
  expect([subjectsOf(driver), subjectsOf(host)]).toEqual([[BOOKED, STARTING, ENDING], [NEW]])
  const [mail] = smtp.mailTo(driver)
  expect(mail.from).toEqual({ name: 'Baylet', address: 'parking@example.com' })
  expect(mail.text).toMatch(new RegExp(`Lake Street Garage[^]*20 W Lake St[^]*${id}`))
  expect(JSON.stringify(smtp.mailTo(host))).not.toContain(driver.email)
})

test('a cancellation is mailed to both sides', async () => {
  const booking = await book()
  await runJobs(world)
  await driver.call('cancel', booking)
  await runJobs(world, 200)
  expect([subjectsOf(driver), subjectsOf(host)]).toEqual([
    [BOOKED, CANCELLED],
    [NEW, CANCELLED],
  ])
})

describe('a series', () => {
  const bookSeries = async (values?) => {
    const starts = [1, 2, 3].map((days) => toIso(world.runtime.clock() + days * DAY))
    return (await driver.call('reserveSeries', driver.order(spot, starts[0], { starts, ...values }))).items
  }
  const datesPerMail = (user) =>
    smtp.mailTo(user).map(({ subject, text }) => [subject, text.match(/Lake Street Garage/g).length])

  test('is confirmed in one mail to each side, and its rest is cancelled in one', async () => {
    const bookings = await bookSeries()
    await book()
    await runJobs(world)
    await driver.call('cancelRest', bookings[1])
    await runJobs(world)
    expect(datesPerMail(driver).sort()).toEqual([
      [CANCELLED, 2],
      [BOOKED, 1],
      [BOOKED, 3],
    ])
    expect(datesPerMail(host).sort()).toEqual([
      [CANCELLED, 2],
      [NEW, 1],
      [NEW, 3],
    ])
  })

  test('that a wallet pays for is confirmed once no date awaits payment, without a date that has been cancelled since', async () => {
    const bookings = await bookSeries({ paymentMethod: 'wallet' })
    for (const { id, totalPrice } of bookings.slice(0, 2)) {
      const { providerRef } = await world.wallet.pay(id, totalPrice, 'paid')
      await driver.call('reportPayment', { id, body: { providerRef } })
      await runJobs(world)
    }
    await driver.call('cancel', bookings[0])
    await runJobs(world)
    expect(datesPerMail(driver)).toEqual([[CANCELLED, 1]])
    await runJobs(world, 11)
    expect(datesPerMail(driver).sort()).toEqual([
      [CANCELLED, 1],
      [BOOKED, 1],
    ])
    expect(datesPerMail(host).sort()).toEqual([
      [CANCELLED, 1],
      [NEW, 1],
    ])
  })
})

test('mail for an account that is deleted first leaves the outbox unsent', async () => {
  smtp.refuse.connection = 421
  await driver.call('cancel', await book())
  await driver.call('removeMe')
  // A try that began before the deletion has to meet the outage.
  await runJobs(world)
  await recover()
  expect(subjectsOf(driver)).toEqual([])
  expect((await world.runtime.db.$client.query('select * from outbox')).rows).toEqual([])
})

test("what a host types stays plain text, in a mail in the reader's language", async () => {
  const reason = '<b>Fermé</b>\n.\nBcc: other@example.com'
  const { id } = await book()
  await runJobs(world)
  await driver.call('editMe', { body: { language: 'fr' } })
  await host.call('cancelAsHost', { id, body: { reason } })
  await runJobs(world)
  const { subject, text, html, bcc } = smtp.mailTo(driver).at(-1)
  expect({ subject, text, html, bcc }).toEqual({
    subject: expect.stringContaining('annulée'),
    text: expect.stringContaining(reason),
  })
})

test('someone whose address is not confirmed can book, and gets no mail', async () => {
  const unconfirmed = await world.newDriver()
  expect((await book(unconfirmed)).status).toBe('confirmed')
  await runJobs(world, 31)
  expect([subjectsOf(unconfirmed), subjectsOf(host)]).toEqual([[], [NEW]])
})

test('the switch stops booking mail, also what is waiting, but not codes', async () => {
  smtp.refuse.connection = 421
  await book()
  await runJobs(world)
  await driver.call('editMe', { body: { mailEnabled: false } })
  await recover()
  await runJobs(world, 31)
  await mailedCode(world, driver, 'reset', smtp.inbox)
  expect(subjectsOf(driver)).toEqual(['Reset your Baylet password'])
})

test.each([
  ['connection', 421],
  ['sender', 550],
  ['recipient', 530],
  ['recipient', 450],
  ['message', 451],
])('while the %s gets %i, no request fails and no mail is lost', async (step, reply) => {
  smtp.refuse[step] = reply
  await book()
  await host.call('requestEmailCode')
  await runJobs(world, 20)
  expect(smtp.inbox).toEqual([])
  expect(JSON.stringify(await queue())).not.toContain('@')

  await recover()
  expect([subjectsOf(driver), subjectsOf(host).sort()]).toEqual([[BOOKED], ['Confirm your Baylet email', NEW]])
  const code = codeIn(smtp.mailTo(host).find(({ subject }) => subject !== NEW))
  expect((await host.send('confirmAddress', { body: { code } })).status).toBe(200)
})

test.each([
  ['recipient', 550],
  ['message', 554],
])('mail whose %s gets %i is not tried again', async (step, reply) => {
  smtp.refuse[step] = reply
  await book()
  await runJobs(world)
  expect(await queue()).toEqual([])
})

test.each([
  ['recipient', 450, []],
  ['connection', 421, [BOOKED]],
])('after 25 tries at which the %s got %i, the driver gets %j', async (step, reply, subjects) => {
  smtp.refuse[step] = reply
  await book()
  await runJobs(world)
  await world.runtime.db.$client.query(
    'select from graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), attempts => 24)',
  )
  await runJobs(world)
  await recover()
  expect(subjectsOf(driver)).toEqual(subjects)
})

test.each([
  ['start reminder that still holds', 31, () => {}, [STARTING]],
  ['start reminder after the start', 31, () => runJobs(world, 30), []],
  ['start reminder after a cancellation', 31, (booking) => driver.call('cancel', booking), []],
  ['end reminder that still holds', 166, () => {}, [ENDING]],
  ['end reminder after the end', 166, () => runJobs(world, 15), []],
  ['end reminder after an extension', 166, ({ id }) => driver.call('extend', { id, body: { quantity: 1 } }), []],
  [
    'end reminder after a cancellation',
    166,
    ({ id }) => host.call('cancelAsHost', { id, body: { reason: 'Shut' } }),
    [],
  ],
])('a delayed %s', async (_case, minutes, meanwhile, reminders) => {
  const booking = await book()
  smtp.refuse.connection = 421
  await runJobs(world, minutes)
  await meanwhile(booking)
  await recover()
  expect(subjectsOf(driver).filter((subject) => [STARTING, ENDING].includes(subject))).toEqual(reminders)
})
