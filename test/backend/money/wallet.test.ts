import { DAY, MINUTE } from '@baylet/rules'
import { at, expectRefusal, setScene, WALLET } from '../../support/bookingScene'

const scene = setScene({ LOG_LEVEL: 'silent' })

let hold

beforeEach(async () => {
  hold = await scene.book('10:00', WALLET)
})

const report = (providerRef) => scene.act('reportPayment', hold, { providerRef })
const tryToReport = (providerRef) => scene.attempt('reportPayment', hold, { providerRef })
const callsWith = (method, argument) => scene.provider[method].mock.calls.filter(([each]) => each === argument).length

describe('a reported payment', () => {
  test('confirms the hold, and counts once however often it is reported', async () => {
    expect(hold).toMatchObject({ status: 'pending_payment', paymentStatus: 'pending', walletDue: 400, cashDue: 0 })
    const providerRef = await scene.pay(hold)
    const replies = await Promise.all([1, 2, 3, 4].map(() => report(providerRef)))
    expect(replies).toMatchObject(Array(4).fill({ status: 'confirmed', paymentStatus: 'paid', walletDue: 0 }))
    await scene.runJobs()
    expect(await scene.keptFor(hold)).toBe(400)
    expect(await scene.kinds(scene.host)).toEqual(['booking_confirmed'])
  })

  test('that failed cancels the hold', async () => {
    expect(await scene.payAndReport(hold, 'failed')).toMatchObject({ status: 'cancelled', paymentStatus: 'failed' })
    expect(await scene.otherTries(at('10:00'))).toBe('201')
  })

  test('proves nothing unless the provider lists it for this booking', async () => {
    await expectRefusal(tryToReport('invented'), '422 payment_unknown')
    await expectRefusal(tryToReport(await scene.pay(await scene.book('14:00', WALLET))), '422 payment_unknown')
    expect(await scene.read(hold)).toEqual(hold)
  })

  test.each([{ amount: 399 }, { amount: 401 }, { currency: 'EUR' }])('with %j is refunded', async (wrong) => {
    const providerRef = await scene.pay(hold, wrong.amount)
    const [payment] = await scene.world.wallet.listPayments(hold.id)
    scene.provider.listPayments.mockResolvedValueOnce([{ ...payment, ...wrong }])
    await expectRefusal(tryToReport(providerRef), '422 payment_mismatch')
    await scene.runJobs()
    expect(await scene.keptFor(hold)).toBe(0)
    expect(await scene.payAndReport(hold)).toMatchObject({ status: 'confirmed', paymentStatus: 'paid' })
  })

  test('made twice is kept once', async () => {
    await Promise.all([await scene.pay(hold), await scene.pay(hold)].map(report))
    await scene.runJobs()
    expect(await scene.read(hold)).toMatchObject({ status: 'confirmed', paymentStatus: 'paid', refundedAmount: 400 })
    expect(await scene.keptFor(hold)).toBe(400)
  })

  test('that fails late undoes nothing', async () => {
    const paid = await scene.payAndReport(hold)
    expect(await scene.payAndReport(hold, 'failed')).toEqual(paid)
  })

  test('at 09:12, after another driver booked at 09:11, gets one refund', async () => {
    scene.jumpTo(at('09:11'))
    const winner = await scene.other.book(scene.spot, at('10:00'))
    scene.jumpTo(at('09:12'))
    const providerRef = await scene.pay(hold)
    await report(providerRef)
    await scene.runJobs()
    await report(providerRef)
    await scene.runJobs(at('09:20'))
    expect(await scene.read(hold)).toMatchObject({ status: 'cancelled', paymentStatus: 'refunded' })
    expect(callsWith('refund', providerRef)).toBe(1)
    expect((await scene.read(winner)).status).toBe('confirmed')
  })
})

describe('a payment that is never reported', () => {
  test('confirms the hold instead of letting it lapse', async () => {
    await scene.pay(hold)
    await scene.runJobs(at('09:10'))
    expect(await scene.read(hold)).toMatchObject({ status: 'confirmed', paymentStatus: 'paid' })
  })

  test.each([
    ['lapsed', () => scene.runJobs(at('09:10'))],
    ['was given up', () => scene.act('cancel', hold)],
    ['failed', () => scene.payAndReport(hold, 'failed')],
    ['went with its zone', () => scene.host.call('removeZone', { id: scene.zone.id })],
  ])('is refunded if it comes 23 hours after the hold %s', async (_how, end) => {
    await end()
    await scene.runJobs(at('08:00', '2027-03-02'))
    await scene.pay(hold)
    await scene.runJobs(at('09:10', '2027-03-02'))
    expect(await scene.read(hold)).toMatchObject({ status: 'cancelled', refundedAmount: 400 })
  })

  test('is refunded if it was still under way when another one paid', async () => {
    const providerRef = await scene.pay(hold)
    await scene.pay(hold)
    const listed = await scene.world.wallet.listPayments(hold.id)
    scene.provider.listPayments.mockResolvedValueOnce(
      listed.map((payment) => (payment.providerRef === providerRef ? payment : { ...payment, status: 'pending' })),
    )
    await report(providerRef)
    await scene.runJobs(at('09:20'))
    expect(await scene.read(hold)).toMatchObject({ status: 'confirmed', paymentStatus: 'paid', refundedAmount: 400 })
  })

  test('is looked for at growing intervals, for a day', async () => {
    await scene.act('cancel', hold)
    const asksAfter = async (wait) => {
      const before = callsWith('listPayments', hold.id)
      await scene.runJobs(scene.clock() + wait)
      return callsWith('listPayments', hold.id) - before
    }
    const asks = []
    for (const wait of [...Array(7).fill(MINUTE), DAY, DAY]) {
      asks.push(await asksAfter(wait))
    }
    expect(asks).toEqual([1, 0, 1, 0, 0, 0, 1, 1, 0])
  })

  test('is refunded after the provider has been away for days', async () => {
    await scene.pay(hold)
    scene.provider.listPayments.mockRejectedValue(new Error('No answer'))
    await scene.runJobs(at('09:10'))
    await scene.runJobs(at('09:00', '2027-03-04'))
    expect((await scene.read(hold)).status).toBe('cancelled')
    scene.provider.listPayments.mockImplementation(scene.world.wallet.listPayments)
    await scene.runJobs(at('09:05', '2027-03-04'))
    expect(await scene.keptFor(hold)).toBe(0)
  })
})

describe('a refund', () => {
  test('includes paid extensions, is retried until accepted, and shows only then', async () => {
    await scene.payAndReport(await scene.act('extend', await scene.payAndReport(hold), { quantity: 1 }))
    scene.provider.refund.mockRejectedValue(new Error('Not now'))
    await scene.act('cancel', hold)
    await scene.runJobs()
    await scene.runJobs()
    expect(await scene.read(hold)).toMatchObject({ paymentStatus: 'paid', refundPending: 600, refundedAmount: 0 })

    scene.provider.refund.mockImplementation(scene.world.wallet.refund)
    await scene.runJobs()
    expect(await scene.read(hold)).toMatchObject({
      paymentStatus: 'refunded',
      refundPending: 0,
      refundedAmount: 600,
      extensions: [{ paymentStatus: 'refunded' }],
    })
    expect(await scene.keptFor(hold)).toBe(0)
  })

  test('is not due for a no-show', async () => {
    await scene.payAndReport(hold)
    await scene.runJobs(at('12:00'))
    expect(await scene.read(hold)).toMatchObject({ status: 'expired', paymentStatus: 'paid', refundedAmount: 0 })
  })
})

test('a second payment, made as the job confirms an unreported first, is refunded without a report', async () => {
  await scene.pay(hold)
  await scene.runJobs(at('09:10'))
  await scene.pay(hold)
  await scene.runJobs(at('09:12'))
  expect([(await scene.read(hold)).status, await scene.keptFor(hold)]).toEqual(['confirmed', 400])
})

test('a second payment that is reported while the wallet is down is refunded later', async () => {
  await scene.payAndReport(hold)
  scene.provider.listPayments.mockRejectedValueOnce(new Error('Down'))
  await expectRefusal(tryToReport(await scene.pay(hold)), '503 wallet_down')
  await scene.runJobs(at('09:02'))
  expect(await scene.keptFor(hold)).toBe(400)
})
