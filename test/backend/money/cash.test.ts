import { startServer } from '@baylet/backend/src/server'
import { clientOf } from '@baylet/dev/backend/client'
import { at, expectRefusal, outcomeOf, setScene, WALLET } from '../../support/bookingScene'

const scene = setScene()

const mark = ({ id }, amount?) => scene.host.send('markCash', { id, body: { amount } })
const rowsOf = ({ id }) => scene.sql('select method, amount from payments where booking_id = $1 order by amount', id)

test('only the host marks cash, also after completion, and once', async () => {
  const booking = await scene.scan('checkOut', await scene.scan('checkIn', await scene.book('09:00')), at('10:00'))
  await expectRefusal(scene.attempt('markCash', booking), '403 forbidden')
  const replies = await Promise.all([mark(booking, 400), mark(booking, 400)])
  expect(replies.map(outcomeOf).sort()).toEqual(['200', '409 nothing_due'])
  expect(await scene.read(booking)).toMatchObject({ paymentStatus: 'cash_received', cashDue: 0 })
  expect(await rowsOf(booking)).toEqual([{ method: 'cash', amount: 400 }])
  const [latest] = await scene.inbox(scene.driver)
  expect(latest).toMatchObject({ kind: 'cash_received', body: expect.stringContaining('$4.00') })
})

test('a server without a wallet takes cash only', async () => {
  const { settings, mailer, clock } = scene.world.runtime
  const server = await startServer({ settings, mailer, clock, jobs: false })
  const client = clientOf(`http://127.0.0.1:${server.port}`, scene.driver.accessToken)
  const book = (values) => client.send('reserve', scene.driver.order(scene.spot, at('10:00'), values))
  const replies = await Promise.all([book(WALLET), book({})]).finally(server.stop)
  expect(replies.map(outcomeOf)).toEqual(['422 wallet_unavailable', '201'])
})

test('never on a wallet or cancelled booking', async () => {
  await expectRefusal(mark(await scene.bookAndPay('10:00')), '409 not_cash')
  await expectRefusal(mark(await scene.act('cancel', await scene.book('14:00'))), '409 nothing_due')
})

test('an amount that has changed is refused, and each marking is a payment of its own', async () => {
  const booking = await scene.act('extend', await scene.book('10:00'), { quantity: 1 })
  await expectRefusal(mark(booking, 400), '409 amount_changed')
  await mark(booking, 600)
  await mark(await scene.act('extend', booking, { quantity: 1 }))
  expect(await rowsOf(booking)).toMatchObject([{ amount: 200 }, { amount: 600 }])
})

test('a cancelled booking says what the host owes back', async () => {
  const booking = await scene.book('10:00')
  await mark(booking)
  expect(await scene.act('cancel', booking)).toMatchObject({ cashDue: 0, cashReceived: 400, refundPending: 0 })
})
