import { allPages, at, expectRefusal, idsOf, setScene, WALLET } from '../../support/bookingScene'

const scene = setScene()

const qrOf = ({ id }) => scene.host.call('readQr', { id })

describe('scanning', () => {
  test('check-in opens 15 minutes before the start, and too early has its own sentence', async () => {
    const booking = await scene.book('10:00')
    const { content: code } = await qrOf(scene.spot)
    expect(code).toMatch(new RegExp(`^spot:${scene.spot.id}:\\w{32}$`))
    scene.jumpTo(at('09:44:59.999'))
    const { message } = await expectRefusal(scene.attempt('checkIn', booking, { code }), '409 too_early')
    expect(message).toContain('15 minutes')
    const parked = await scene.scan('checkIn', booking, at('09:45'))
    expect(parked).toMatchObject({ status: 'checked_in', checkedInAt: at('09:45') })
  })

  test('check-in closes at the end, even if no job has run', async () => {
    await expect(scene.scan('checkIn', await scene.book('10:00'), at('12:00'))).rejects.toThrow('409')
  })

  test("another spot's code, an old code and a link all get the same sentence", async () => {
    const booking = await scene.book('09:00')
    const old = await qrOf(scene.spot)
    const another = await qrOf(await scene.addSpot('A2'))
    const current = await scene.host.call('regenerateQr', { id: scene.spot.id })
    for (const route of ['checkIn', 'checkOut']) {
      for (const code of [old.content, old.shortCode, another.content, another.shortCode, 'https://example.com']) {
        const { message } = await expectRefusal(scene.attempt(route, booking, { code }), '422 qr_mismatch')
        expect(message).toBe('This QR belongs to another spot')
      }
      await scene.act(route, booking, { code: current.content })
    }
  })

  test('the short code ignores case, spaces and hyphens', async () => {
    const { shortCode } = await qrOf(scene.spot)
    expect(shortCode).toHaveLength(8)
    const code = ` ${shortCode.slice(0, 4)} - ${shortCode.slice(4)}`.toLowerCase()
    expect((await scene.act('checkIn', await scene.book('09:00'), { code })).status).toBe('checked_in')
  })

  test('ten wrong short codes stop short codes for ten minutes, but never the QR', async () => {
    const booking = await scene.book('09:00')
    const { shortCode: code } = await qrOf(scene.spot)
    const guess = async () => (await scene.attempt('checkIn', booking, { code: '00000000' })).status
    const statuses = await Promise.all(Array.from({ length: 12 }, guess))
    expect(statuses.sort()).toEqual([...Array(10).fill(422), 429, 429])
    expect((await scene.scan('checkIn', booking, at('09:09'))).status).toBe('checked_in')
    await expectRefusal(scene.attempt('checkOut', booking, { code }), '429 too_often')
    scene.jumpTo(at('09:10'))
    expect((await scene.act('checkOut', booking, { code })).status).toBe('completed')
  })

  test('the route decides between in and out', async () => {
    const booking = await scene.book('09:00')
    await expect(scene.scan('checkOut', booking)).rejects.toThrow('wrong_status')
    await Promise.allSettled([1, 2, 3, 4, 5].map(() => scene.scan('checkIn', booking)))
    expect((await scene.read(booking)).status).toBe('checked_in')
  })

  test('checking out early frees the rest of the time and refunds nothing', async () => {
    const booking = await scene.scan('checkIn', await scene.bookAndPay('09:00'))
    const done = await scene.scan('checkOut', booking, at('09:30'))
    expect(done).toMatchObject({ status: 'completed', checkedOutAt: at('09:30'), paymentStatus: 'paid' })
    expect(await scene.otherTries(at('09:30'))).toBe('201')
    await scene.runJobs()
    expect(await scene.keptFor(booking)).toBe(400)
  })
})

test('a driver may cancel until the start, which frees the time', async () => {
  const [first, second] = [await scene.book('10:00'), await scene.book('12:00')]
  scene.jumpTo(at('09:59:59.999'))
  expect(await scene.act('cancel', first)).toMatchObject({ status: 'cancelled', cashDue: 0 })
  expect(await scene.otherTries(at('10:00'))).toBe('201')
  scene.jumpTo(at('12:00'))
  await expectRefusal(scene.attempt('cancel', second), '409 too_late')
})

test('the vehicle can be changed until check-in', async () => {
  const booking = await scene.book('09:00')
  const van = await scene.driver.call('addVehicle', { body: { plate: 'van 1' } })
  await expectRefusal(scene.attempt('changeVehicle', booking, { vehicleId: scene.other.vehicle.id }), '404 not_found')
  expect((await scene.act('changeVehicle', booking, { vehicleId: van.id })).plate).toBe('VAN1')
  await scene.scan('checkIn', booking)
  await expectRefusal(scene.attempt('changeVehicle', booking, { vehicleId: booking.vehicleId }), '409 wrong_status')
})

test('each booking is in one tab, for its driver and its host', async () => {
  const book = async (label, clock, values?) => scene.driver.book(await scene.addSpot(label), at(clock), values)
  const tabs = {
    upcoming: [await book('B1', '08:58', WALLET), await book('B2', '09:01')],
    active: [await book('B3', '09:00'), await scene.scan('checkIn', await book('B4', '09:10'))],
    past: [
      await scene.act('cancel', await book('B5', '15:00')),
      await scene.scan('checkOut', await scene.scan('checkIn', await book('B6', '09:00'))),
    ],
  }
  for (const [tab, bookings] of Object.entries(tabs)) {
    const query = { tab, limit: 1 }
    expect(idsOf(await allPages(scene.driver, 'listBookings', { query }))).toEqual(idsOf(bookings))
    expect(idsOf(await allPages(scene.host, 'listHostBookings', { query }))).toEqual(idsOf(bookings))
  }
})

test('each side sees the name of the other, and no e-mail address', async () => {
  const booking = await scene.book('10:00')
  const hosted = await scene.host.call('readBooking', { id: booking.id })
  expect(booking.hostName).toBe('Test host')
  expect(hosted).toMatchObject({ driverName: 'Test driver', plate: 'AB123CD' })
  expect(JSON.stringify([booking, hosted])).not.toContain('@')
})

describe('the calendar file', () => {
  const linesOf = async (booking) =>
    (await scene.act('readCalendarFile', booking)).replaceAll('\r\n ', '').split('\r\n')

  test('has the stay, keeps names as text and leaves out the access notes', async () => {
    await scene.editZone({ name: 'Yard; north, \\ side', accessNotes: 'Gate code' })
    const lines = await linesOf(await scene.book('09:00'))
    expect(lines).toEqual(expect.arrayContaining(['DTSTART:20270301T090000Z', 'DTEND:20270301T110000Z']))
    expect(lines).toContain('SUMMARY:Parking: Yard\\; north\\, \\\\ side\\, spot A1')
    expect(lines).toContain('LOCATION:20 W Lake St')
    expect(lines.join()).not.toContain('Gate code')
  })

  test('replaces its older copy after paying, extending, moving and cancelling', async () => {
    await scene.addSpot('A2')
    const booking = await scene.book('09:10', WALLET)
    const sequence = async () => Number(/SEQUENCE:(\d+)/.exec((await linesOf(booking)).join())[1])
    expect(await linesOf(booking)).toContain('STATUS:TENTATIVE')
    for (const change of [
      () => scene.payAndReport(booking),
      async () => scene.payAndReport(await scene.act('extend', booking, { quantity: 1 })),
      () => scene.act('reportSpotTaken', booking),
      () => scene.act('cancel', booking),
    ]) {
      const before = await sequence()
      await change()
      expect(await sequence()).toBeGreaterThan(before)
    }
    expect(await linesOf(booking)).toContain('STATUS:CANCELLED')
  })
})
