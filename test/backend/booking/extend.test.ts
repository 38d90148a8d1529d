import { DAY } from '@baylet/rules'
import { at, expectRefusal, setScene, WALLET } from '../../support/bookingScene'

const scene = setScene()

const extend = (booking, quantity = 1) => scene.act('extend', booking, { quantity })
const tryToExtend = (booking, quantity = 1) => scene.attempt('extend', booking, { quantity })

test('cash applies at once, from the old end and at the booked rate', async () => {
  const booking = await scene.book('10:00')
  await scene.host.call('markCash', { id: booking.id })
  await scene.editSpot({ pricePerHour: 900 })
  scene.jumpTo(at('11:45'))
  expect(await extend(booking)).toMatchObject({
    endAt: at('13:00'),
    totalPrice: 600,
    cashDue: 200,
    paymentStatus: 'cash_due',
    extensions: [{ addedQuantity: 1, price: 200, paymentStatus: 'cash_due', createdAt: at('11:45') }],
  })
  expect(await scene.otherTries(at('12:00'))).toBe('409 spot_unavailable')
})

test('tapping again after a lost reply makes one extension', async () => {
  const { id } = await scene.book('10:00')
  const tap = (quantity) => scene.driver.send('extend', { id, body: { quantity }, headers: { 'idempotency-key': 'k' } })
  await Promise.all([tap(1), tap(1)])
  expect((await tap(1)).body).toMatchObject({ endAt: at('13:00'), extensions: [{ price: 200 }] })
  await expectRefusal(tap(2), '422 idempotency_mismatch')
})

describe('is refused', () => {
  test('over the next booking, but not up to it', async () => {
    const booking = await scene.book('10:00')
    await scene.other.book(scene.spot, at('13:00'))
    await expectRefusal(tryToExtend(booking, 2), '409 spot_unavailable')
    expect((await extend(booking)).endAt).toBe(at('13:00'))
  })

  test('past closing time, even if it would end in the next opening', async () => {
    await scene.editZone({ openTime: '08:00', closeTime: '13:00' })
    const booking = await extend(await scene.book('10:00'))
    await expectRefusal(tryToExtend(booking), '422 outside_hours')
    await expectRefusal(tryToExtend(booking, 21), '422 outside_hours')
  })

  test('over 24 hours at a time, but not in all', async () => {
    const booking = await scene.book('10:00', { quantity: 24 })
    await expectRefusal(tryToExtend(booking, 25), '422 invalid_input', 'quantity')
    expect((await extend(booking, 24)).endAt).toBe(at('10:00', '2027-03-03'))
  })

  test('over 30 days at a time, or over 90 days ahead', async () => {
    const booking = await scene.driver.book(scene.spot, scene.clock() + 59 * DAY, { unit: 'day', quantity: 1 })
    await expectRefusal(tryToExtend(booking, 31), '422 invalid_input', 'quantity')
    await extend(booking, 30)
    await expectRefusal(tryToExtend(booking), '422 end_too_far')
  })

  test('for a hold, and for a no-show even if no job has run', async () => {
    await expectRefusal(tryToExtend(await scene.book('15:00', WALLET)), '409 wrong_status')
    const booking = await scene.book('10:00')
    scene.jumpTo(at('12:00'))
    await expectRefusal(tryToExtend(booking), '409 wrong_status')
  })
})

describe('by wallet', () => {
  test('claims the time, one extension at a time, and moves the end once paid', async () => {
    const pending = await extend(await scene.bookAndPay('10:00'))
    expect(pending).toMatchObject({ endAt: at('12:00'), walletDue: 200, holdExpiresAt: at('09:10') })
    expect(await scene.otherTries(at('12:00'))).toBe('409 spot_unavailable')
    await expectRefusal(tryToExtend(pending), '409 extension_pending')
    const paid = await scene.payAndReport(pending)
    expect(paid).toMatchObject({ endAt: at('13:00'), totalPrice: 600, extensions: [{ paymentStatus: 'paid' }] })
  })

  test.each([
    ['fails', (pending) => scene.payAndReport(pending, 'failed')],
    ['is dropped', (pending) => scene.act('dropExtension', pending)],
    ['lapses', () => scene.jumpTo(at('09:10'))],
  ])('one that %s leaves the booking as it was, and late money goes back', async (_how, end) => {
    const booking = await scene.bookAndPay('10:00')
    const pending = await extend(booking)
    await end(pending)
    expect(await scene.otherTries(at('12:00'))).toBe('201')
    expect(await scene.read(booking)).toMatchObject({ ...booking, extensions: [{ paymentStatus: 'failed' }] })
    await scene.pay(pending)
    await scene.runJobs(at('09:20'))
    expect(await scene.read(booking)).toMatchObject({ endAt: at('12:00'), paymentStatus: 'paid', refundedAmount: 200 })
  })

  test('one that was paid but never reported takes effect', async () => {
    const pending = await extend(await scene.bookAndPay('10:00'))
    await scene.pay(pending)
    await scene.runJobs(at('09:10'))
    expect((await scene.read(pending)).endAt).toBe(at('13:00'))
  })

  test("the booking's own reference does not pay for it", async () => {
    const hold = await scene.book('10:00', WALLET)
    const providerRef = await scene.pay(hold)
    await extend(await scene.act('reportPayment', hold, { providerRef }), 2)
    expect(await scene.act('reportPayment', hold, { providerRef })).toMatchObject({
      endAt: at('12:00'),
      walletDue: 400,
    })
  })

  test("a late failure of the booking's payment does not undo it", async () => {
    const hold = await scene.book('10:00', WALLET)
    const providerRef = await scene.pay(hold, 400, 'failed')
    const pending = await extend(await scene.payAndReport(hold))
    expect(await scene.act('reportPayment', hold, { providerRef })).toEqual(pending)
  })
})
