import { at, expectRefusal, setScene } from '../../support/bookingScene'

const scene = setScene()

/** The other driver is parked until 11:00, when this booking starts. */
const bookBehindParkedCar = async () => {
  await scene.scan('checkIn', await scene.other.book(scene.spot, at('09:00')))
  return scene.bookAndPay('11:00')
}

const reportAt = (booking, clock) => {
  scene.jumpTo(at(clock))
  return scene.act('reportSpotTaken', booking)
}

test('the arriving driver is told if the previous car is still there when check-in opens', async () => {
  const booking = await bookBehindParkedCar()
  expect(booking.previousCarPresent).toBe(false)
  await scene.runJobs(at('10:45'))
  expect(await scene.kinds(scene.driver)).toEqual(['booking_confirmed', 'start_reminder', 'previous_car_present'])
  expect((await scene.read(booking)).previousCarPresent).toBe(true)
})

test('moves once, in the check-in window, to the cheapest free spot of the same type that is large enough', async () => {
  await scene.addSpot('Small', { size: 'small', pricePerHour: 10 })
  await scene.addSpot('Charger', { type: 'ev', pricePerHour: 10 })
  await scene.addSpot('Inactive', { active: false, pricePerHour: 10 })
  await scene.other.book(await scene.addSpot('Booked later', { pricePerHour: 10 }), at('11:30'))
  await scene.addSpot('Alike')
  const large = await scene.addSpot('Large', { size: 'large', pricePerHour: 150 })
  const booking = await scene.book('10:00')
  await expectRefusal(scene.attempt('reportSpotTaken', booking), '409 too_early')

  const moved = await reportAt(booking, '10:00')
  expect(moved).toMatchObject({ spotId: large.id, spotLabel: 'Large', totalPrice: 400, takenOutcome: 'moved' })
  await expectRefusal(scene.attempt('reportSpotTaken', booking), '409 already_moved')
  await expectRefusal(scene.other.tryToBook(large, at('11:00')), '409 spot_unavailable')
  await expect(scene.scan('checkIn', booking)).rejects.toThrow('qr_mismatch')
  expect((await scene.scan('checkIn', moved)).status).toBe('checked_in')
})

test('the old bay is blocked for an hour, and notifications say which bay was taken', async () => {
  await scene.addSpot('B7')
  await reportAt(await bookBehindParkedCar(), '11:00:37')
  expect(await scene.otherTries(at('11:59'))).toBe('409 spot_unavailable')
  expect(await scene.otherTries(at('12:00'))).toBe('201')
  const bodyOf = async (user, kind) => (await scene.inbox(user)).find((each) => each.kind === kind).body
  expect(await bodyOf(scene.host, 'booking_moved')).toMatch(/A1.*B7/)
  expect(await bodyOf(scene.driver, 'previous_car_present')).toContain('A1')
})

test('a dearer spot is given only once the previous car is overdue, at no extra cost', async () => {
  const dearer = await scene.addSpot('A2', { pricePerHour: 900 })
  const booking = await bookBehindParkedCar()
  expect(await reportAt(booking, '10:50')).toMatchObject({ spotId: scene.spot.id, takenOutcome: 'no_spot' })
  expect(await reportAt(booking, '11:01')).toMatchObject({ spotId: dearer.id, totalPrice: 400, walletDue: 0 })
})

test('a spot is not dearer just because all prices have risen since booking', async () => {
  const booking = await scene.book('10:00')
  await scene.editSpot({ pricePerHour: 250 })
  const alike = await scene.addSpot('A2', { pricePerHour: 250 })
  expect(await reportAt(booking, '10:00')).toMatchObject({ spotId: alike.id, totalPrice: 400 })
})

test('a bay with an overdue car in it is not free to move to', async () => {
  await scene.scan('checkIn', await scene.other.book(await scene.addSpot('A2'), at('09:00')))
  expect((await reportAt(await scene.book('11:00'), '11:05')).takenOutcome).toBe('no_spot')
})

test("with none free the host is told once, and the driver's word alone earns no refund", async () => {
  const booking = await scene.bookAndPay('09:00')
  await reportAt(booking, '09:01')
  await reportAt(booking, '09:02')
  expect(await scene.kinds(scene.host)).toEqual(['booking_confirmed', 'spot_taken'])
  await expectRefusal(scene.attempt('acceptTakenRefund', booking), '409 refund_not_offered')
})

test('with none free and the previous car overdue, a full refund is offered', async () => {
  const booking = await bookBehindParkedCar()
  expect((await reportAt(booking, '11:05')).takenOutcome).toBe('refund_offered')
  await scene.act('acceptTakenRefund', booking)
  await scene.runJobs()
  expect(await scene.read(booking)).toMatchObject({ status: 'cancelled', refundedAmount: 400 })
})

test('the offer of a refund closes 90 minutes into the stay', async () => {
  const booking = await bookBehindParkedCar()
  expect((await reportAt(booking, '11:05')).takenOutcome).toBe('refund_offered')
  scene.jumpTo(at('12:30'))
  await expectRefusal(scene.attempt('acceptTakenRefund', booking), '409 too_late')
})

test('the best free spot is not one with an overdue car in it, unless the stay is for later', async () => {
  await scene.addSpot('Dearer', { pricePerHour: 900 })
  await scene.scan('checkIn', await scene.other.book(scene.spot, at('09:00')))
  scene.jumpTo(at('11:05'))
  const bestFrom = async (clock) =>
    (await scene.guest.call('findBestSpot', { id: scene.zone.id, query: { from: at(clock), to: at('14:00') } })).spot
      .label
  expect([await bestFrom('11:05'), await bestFrom('13:00')]).toEqual(['Dearer', 'A1'])
})
