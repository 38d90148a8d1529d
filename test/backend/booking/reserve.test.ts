import { DAY, MINUTE } from '@baylet/rules'
import { allPages, at, expectRefusal, idsOf, outcomeOf, setScene, WALLET } from '../../support/bookingScene'

const scene = setScene({ MAX_UNPAID_BOOKINGS: '8' })

describe('price', () => {
  test('3 hours at 200 cost 600, and cash is confirmed at once', async () => {
    const booking = await scene.book('10:00', { quantity: 3, totalPrice: 1 })
    expect(booking).toMatchObject({ totalPrice: 600, cashDue: 600, endAt: at('13:00') })
    expect(booking).toMatchObject({ status: 'confirmed', paymentStatus: 'cash_due' })
    expect(idsOf(await allPages(scene.host, 'listHostBookings'))).toEqual([booking.id])
  })

  test('a price that changed while the form was open is asked about again', async () => {
    await scene.editSpot({ pricePerHour: 250 })
    expect(await scene.otherTries(at('10:00'), { expectedPrice: 200 })).toBe('409 price_changed')
    expect(await scene.otherTries(at('10:00'), { expectedPrice: 250 })).toBe('201')
  })

  test.each(['wallet', 'cash'])('a free %s booking and its extension need no payment', async (paymentMethod) => {
    await scene.editSpot({ pricePerHour: 0 })
    const extended = await scene.act('extend', await scene.book('10:00', { paymentMethod }), { quantity: 1 })
    expect(extended).toMatchObject({ status: 'confirmed', endAt: at('13:00'), walletDue: 0, cashDue: 0 })
  })

  test('changing hours or prices leaves a booking as it is', async () => {
    const booking = await scene.book('10:00')
    await scene.editSpot({ pricePerHour: 900 })
    await scene.editZone({ openTime: '14:00', closeTime: '15:00' })
    expect(await scene.read(booking)).toEqual(booking)
    expect((await scene.scan('checkIn', booking, at('10:00'))).status).toBe('checked_in')
  })
})

describe('the reply is the booking as it is read afterwards', () => {
  test.each(['cash', 'wallet'])('paid by %s, with notes, a make and a car still in the spot', async (paymentMethod) => {
    await scene.editZone({ accessNotes: 'Gate 1234', noSignal: true })
    const vehicle = await scene.driver.call('addVehicle', { body: { plate: 'NEW1', make: 'Fiat', colour: 'Red' } })
    await scene.scan('checkIn', await scene.other.book(scene.spot, at('09:00'), { quantity: 1 }))
    scene.jumpTo(at('10:05'))
    const booking = await scene.book('10:05', { paymentMethod, vehicleId: vehicle.id })
    expect(booking).toMatchObject({ vehicleMake: 'Fiat', previousCarPresent: paymentMethod === 'cash' })
    expect(await scene.read(booking)).toStrictEqual(booking)
  })

  test('when booking it has ended the stay of the car before', async () => {
    await scene.scan('checkIn', await scene.other.book(scene.spot, at('09:00'), { quantity: 1 }))
    scene.jumpTo(at('10:31'))
    const booking = await scene.book('10:31')
    expect(booking.previousCarPresent).toBe(false)
    expect(await scene.read(booking)).toStrictEqual(booking)
  })
})

describe('limits', () => {
  test.each([
    ['hour', 24],
    ['day', 30],
  ])('a stay by the %s takes 1 to %i', async (unit, most) => {
    for (const quantity of [0, 1.5, most + 1]) {
      const reply = scene.driver.tryToBook(scene.spot, at('10:00'), { unit, quantity })
      await expectRefusal(reply, '422 invalid_input', 'quantity')
    }
    expect(await scene.otherTries(at('10:00'), { unit, quantity: most })).toBe('201')
  })

  test('the start is at most 5 minutes past and 60 days ahead', async () => {
    expect(await scene.otherTries(scene.clock() - 5 * MINUTE - 1)).toBe('422 start_in_past')
    expect(await scene.otherTries(scene.clock() - 5 * MINUTE)).toBe('201')
    expect(await scene.otherTries(scene.clock() + 60 * DAY + 1)).toBe('422 start_too_far')
    expect(await scene.otherTries(scene.clock() + 60 * DAY)).toBe('201')
  })

  test('nobody books their own spot, or with the vehicle of another', async () => {
    const vehicle = await scene.host.call('addVehicle', { body: { plate: 'HOST1' } })
    const order = scene.driver.order(scene.spot, at('10:00'), { vehicleId: vehicle.id })
    await expectRefusal(scene.host.send('reserve', order), '403 own_spot')
    await expectRefusal(scene.driver.send('reserve', order), '404 not_found', 'vehicleId')
  })
})

describe('unpaid bookings', () => {
  const holdFive = (values?) =>
    Promise.all([1, 2, 3, 4, 5].map(async (n) => scene.other.book(await scene.addSpot(`B${n}`), at('12:00'), values)))

  test('are limited in all, until one is paid', async () => {
    const book = (day) => scene.other.book(scene.spot, scene.clock() + day * DAY)
    const [first] = await Promise.all([1, 2, 3, 4, 5, 6, 7, 8].map(book))
    expect(await scene.otherTries(at('10:00'))).toBe('409 too_many_unpaid')
    await scene.host.call('markCash', { id: first.id })
    expect(await scene.otherTries(at('10:00'))).toBe('201')
  })

  test('are at most 5 for one moment, also by extending', async () => {
    await holdFive()
    expect(await scene.otherTries(at('13:00'))).toBe('409 too_many_at_once')
    const before = await scene.other.book(scene.spot, at('10:00'))
    await expectRefusal(scene.attempt('extend', before, { quantity: 1 }), '409 too_many_at_once')
  })

  test('stop counting once their holds have run out, even if no job has run', async () => {
    await holdFive(WALLET)
    expect(await scene.otherTries(at('13:00'))).toBe('409 too_many_at_once')
    scene.jumpTo(at('09:10'))
    expect(await scene.otherTries(at('13:00'))).toBe('201')
  })
})

describe('opening hours', () => {
  test.each([
    ['08:00', '18:00', at('07:00', '2027-03-29'), 1, '201'],
    ['08:00', '18:00', at('17:00', '2027-03-29'), 1, '422 outside_hours'],
    ['08:00', '18:00', at('17:00'), 1, '201'],
    ['22:00', '06:00', at('23:30'), 2, '201'],
    ['22:00', '06:00', at('05:30', '2027-03-02'), 1, '422 outside_hours'],
    ['08:00', '20:00', at('19:00'), 14, '422 outside_hours'],
    ['00:00', '23:59', at('23:00'), 24, '201'],
    ['07:00', '07:00', at('23:00'), 24, '201'],
  ])('%s–%s: %s for %i h gives %s', async (openTime, closeTime, startAt, quantity, outcome) => {
    await scene.editZone({ openTime, closeTime })
    expect(await scene.otherTries(startAt, { quantity })).toBe(outcome)
  })

  test('a day ignores them, and is 24 hours across a clock change', async () => {
    await scene.editZone({ openTime: '14:00', closeTime: '15:00' })
    const booking = await scene.driver.book(scene.spot, at('10:00', '2027-03-27'), { unit: 'day', quantity: 1 })
    expect(booking).toMatchObject({ endAt: new Date('2027-03-28T11:00+01:00').toISOString(), totalPrice: 1500 })
  })
})

describe('beside a booking from 12:00 to 15:00', () => {
  test.each([
    ['the same time', '12:00', 3, '409 spot_unavailable'],
    ['over its start', '11:00', 2, '409 spot_unavailable'],
    ['over its end', '14:00', 2, '409 spot_unavailable'],
    ['inside it', '13:00', 1, '409 spot_unavailable'],
    ['around it', '11:00', 5, '409 spot_unavailable'],
    ['its first millisecond', '11:00:00.001', 1, '409 spot_unavailable'],
    ['its last millisecond', '14:59:59.999', 1, '409 spot_unavailable'],
    ['up to its start', '10:00', 2, '201'],
    ['from its end', '15:00', 2, '201'],
  ])('%s (%s for %i h) gives %s', async (_shape, clock, quantity, outcome) => {
    await scene.book('12:00', { quantity: 3 })
    expect(await scene.otherTries(at(clock), { quantity })).toBe(outcome)
  })
})

describe('Idempotency-Key', () => {
  const send = (driver, clock) =>
    driver.send('reserve', { ...driver.order(scene.spot, at(clock)), headers: { 'idempotency-key': 'one' } })

  test('gives the same booking, as it is now', async () => {
    const replies = await Promise.all([1, 2, 3, 4, 5].map(() => send(scene.driver, '10:00')))
    const [booking, ...more] = await allPages(scene.driver, 'listBookings')
    expect(more).toEqual([])
    expect(replies.map(({ body }) => body.id)).toEqual(Array(5).fill(booking.id))
    await scene.act('cancel', booking)
    scene.jumpTo(at('15:00'))
    expect((await send(scene.driver, '10:00')).body).toMatchObject({ id: booking.id, status: 'cancelled' })
  })

  test('refuses a changed body, and belongs to one user', async () => {
    await send(scene.driver, '10:00')
    await expectRefusal(send(scene.driver, '14:00'), '422 idempotency_mismatch')
    expect(outcomeOf(await send(scene.other, '14:00'))).toBe('201')
  })
})
