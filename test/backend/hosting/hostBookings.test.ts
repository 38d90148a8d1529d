import { allPages, at, expectRefusal, idsOf, setScene, WALLET } from '../../support/bookingScene'

const scene = setScene()

describe('cancelling as the host', () => {
  const cancel = ({ id }, reason) => scene.host.send('cancelAsHost', { id, body: { reason } })

  test('sends the reason as it was typed and refunds in full, also after the start', async () => {
    const booking = await scene.bookAndPay('09:00')
    await scene.payAndReport(await scene.act('extend', booking, { quantity: 1 }))
    await expectRefusal(cancel(booking, ' '), '422 invalid_input', 'reason')
    await cancel(booking, 'Flooded: %{plate} $& <b>')
    await scene.runJobs()
    expect(await scene.read(booking)).toMatchObject({ status: 'cancelled', refundedAmount: 600 })
    expect(await scene.inbox(scene.driver)).toContainEqual(
      expect.objectContaining({ body: expect.stringContaining('Flooded: %{plate} $& <b>') }),
    )
  })

  test('is refused after check-in', async () => {
    await expectRefusal(cancel(await scene.scan('checkIn', await scene.book('09:00')), 'Flooded'), '409 wrong_status')
  })
})

describe('access notes', () => {
  const accessNotes = 'Gate code, second ramp'

  beforeEach(() => scene.editZone({ accessNotes }))

  test('reach the driver from 30 minutes before the start until the booking ends', async () => {
    const booking = await scene.book('10:00')
    scene.jumpTo(at('09:29:59.999'))
    expect((await scene.read(booking)).accessNotes).toBeUndefined()
    scene.jumpTo(at('09:30'))
    expect((await scene.read(booking)).accessNotes).toBe(accessNotes)
    expect((await scene.scan('checkIn', booking, at('10:00'))).accessNotes).toBe(accessNotes)
    expect((await scene.scan('checkOut', booking)).accessNotes).toBeUndefined()
  })

  test('are on that booking alone, and not on an unpaid one', async () => {
    await scene.book('09:00')
    const replies = await Promise.all([
      scene.driver.book(await scene.addSpot('A2'), at('09:00'), WALLET),
      scene.driver.call('readZone', { id: scene.zone.id }),
      scene.driver.call('readSpot', { id: scene.spot.id }),
      scene.driver.call('listBookings'),
      scene.inbox(scene.driver),
    ])
    expect(JSON.stringify(replies)).not.toContain(accessNotes)
  })

  test.each([
    ['09:31', 'booking_cancelled'],
    ['09:30', 'cancelled_after_access'],
  ])('cancelling at 09:00 a booking for %s tells the host %s', async (start, kind) => {
    await scene.act('cancel', await scene.book(start))
    expect(await scene.kinds(scene.host)).toEqual(['booking_confirmed', kind])
  })
})

describe('the day at a glance', () => {
  let day

  beforeEach(async () => {
    const [b10, b2] = [await scene.addSpot('B10'), await scene.addSpot('B2')]
    const accented = await scene.world.newDriver('Tést Gäst', 'mü-ab 77')
    day = {
      overdue: await scene.scan('checkIn', await scene.book('09:00', { quantity: 1 })),
      parked: await scene.scan('checkIn', await scene.other.book(b2, at('09:05'))),
      arriving: await accented.book(b10, at('23:00')),
      nextWeek: await scene.payAndReport(await scene.driver.book(b2, at('10:00', '2027-03-08'), WALLET)),
      cancelled: await scene.act('cancel', await scene.other.book(b2, at('15:00'))),
    }
    await scene.host.call('markCash', { id: day.parked.id })
    scene.jumpTo(at('10:10'))
  })

  test('bookings are found by part of a plate or name, and by filter', async () => {
    for (const [query, names] of [
      [{ q: 'ü-ab 7' }, ['arriving']],
      [{ q: 'GAST' }, ['arriving']],
      [{ q: '987' }, ['cancelled', 'parked']],
      [{ q: '%' }, []],
      [{ filter: 'arriving' }, ['arriving']],
      [{ filter: 'parked' }, ['overdue', 'parked']],
      [{ filter: 'parked', q: 'other' }, ['parked']],
      [{ filter: 'overdue' }, ['overdue']],
      [{ filter: 'cash_due' }, ['arriving', 'overdue']],
      [{ zoneId: (await scene.addZone()).id }, []],
    ]) {
      const found = await allPages(scene.host, 'listHostBookings', { query: { ...query, limit: 1 } })
      expect([query, idsOf(found)]).toEqual([query, names.map((name) => day[name].id)])
    }
  })

  test('the timeline has a row per spot, with its bookings and blocks', async () => {
    const body = { startAt: at('18:00'), endAt: at('19:00'), weekdays: [1] }
    const block = await scene.host.call('blockZone', { id: scene.zone.id, body })
    const rowsOf = async (query) =>
      (await allPages(scene.host, 'readTimeline', { id: scene.zone.id, query })).map(({ label, entries }) => [
        label,
        ...idsOf(entries),
      ])
    expect(await rowsOf({ limit: 2 })).toEqual([
      ['A1', day.overdue.id, block.id],
      ['B2', day.parked.id, block.id],
      ['B10', block.id, day.arriving.id],
    ])
    expect(await rowsOf({ date: '2027-03-02' })).toEqual([['A1'], ['B2'], ['B10', day.arriving.id]])
  })
})

test('a driver who has changed their name is found by the new one alone', async () => {
  const booking = await scene.book('10:00')
  await scene.driver.call('editMe', { body: { displayName: 'Renommé driver' } })
  await scene.runJobs()
  const find = async (q) => idsOf(await allPages(scene.host, 'listHostBookings', { query: { q } }))
  expect([await find('renomme'), await find('test driver')]).toEqual([[booking.id], []])
})

test('a stay that was checked out early is not on the timeline of its later days', async () => {
  const stay = await scene.book('09:00', { unit: 'day', quantity: 3 })
  await scene.scan('checkIn', stay)
  await scene.scan('checkOut', stay)
  const request = { id: scene.zone.id, query: { date: '2027-03-02' } }
  expect((await scene.host.call('readTimeline', request)).items).toMatchObject([{ entries: [] }])
})
