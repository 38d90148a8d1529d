import { at, expectRefusal, setScene, WALLET } from '../../support/bookingScene'

const scene = setScene()

describe.each([
  ['zone', () => scene.host.send('removeZone', { id: scene.zone.id })],
  ['spot', () => scene.host.send('removeSpot', { id: scene.spot.id })],
  ['vehicle', () => scene.driver.send('removeVehicle', { id: scene.driver.vehicle.id })],
])('deleting a %s', (thing, remove) => {
  test('is refused while a booking is confirmed or checked in, and leaves its history', async () => {
    const booking = await scene.book('09:00')
    await expectRefusal(remove(), `409 ${thing}_has_bookings`)
    await scene.scan('checkIn', booking)
    expect((await expectRefusal(remove(), `409 ${thing}_has_bookings`)).message).toContain('checked-in')
    await scene.scan('checkOut', booking)
    expect((await remove()).status).toBe(204)
    expect(await scene.host.call('markCash', { id: booking.id })).toMatchObject({
      zoneName: 'Lake Street Garage',
      address: '20 W Lake St',
      spotLabel: 'A1',
      rate: 200,
      plate: 'AB123CD',
    })
  })

  test('cancels unpaid holds, whose late money goes back', async () => {
    const hold = await scene.book('10:00', WALLET)
    expect((await remove()).status).toBe(204)
    expect(await scene.payAndReport(hold)).toMatchObject({ status: 'cancelled', refundPending: 400 })
    await expectRefusal(scene.driver.tryToBook(scene.spot, at('10:00')), '404 not_found')
  })

  test('is not held up by a booking that has run out, even if no job has run', async () => {
    await scene.book('09:00')
    scene.jumpTo(at('11:00'))
    expect((await remove()).status).toBe(204)
  })
})
