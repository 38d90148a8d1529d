import { at, setScene } from '../../support/bookingScene'

const scene = setScene()

const placeOf = async (booking) => {
  const { zoneName, address, spotLabel } = await scene.read(booking)
  return [zoneName, address, spotLabel]
}

test('a live booking follows a new label, name and address, and a past one keeps the old', async () => {
  const [past, live] = [await scene.book('09:00'), await scene.book('14:00')]
  const neighbour = await scene.driver.book(await scene.addSpot('A2'), at('14:00'))
  const elsewhere = await scene.driver.book(
    await scene.host.addSpot(await scene.addZone({ name: 'Elsewhere' })),
    at('14:00'),
  )
  await scene.runJobs(at('12:00'))

  await scene.editSpot({ label: 'C1' })
  await scene.editZone({ name: 'Lakeside', address: '22 W Lake St' })
  await scene.runJobs()

  expect(await Promise.all([past, live, neighbour, elsewhere].map(placeOf))).toEqual([
    ['Lake Street Garage', '20 W Lake St', 'A1'],
    ['Lakeside', '22 W Lake St', 'C1'],
    ['Lakeside', '22 W Lake St', 'A2'],
    ['Elsewhere', '20 W Lake St', 'A1'],
  ])
})

test('a corrected plate reaches the host, for the bookings that are not checked in', async () => {
  const [parked, later] = [await scene.book('09:00'), await scene.book('14:00')]
  await scene.scan('checkIn', parked)

  await scene.driver.call('editVehicle', { id: scene.driver.vehicle.id, body: { plate: 'ab 132 cd' } })

  expect((await scene.read(parked)).plate).toBe('AB123CD')
  expect((await scene.host.call('listHostBookings', { query: { q: 'AB132' } })).items).toMatchObject([{ id: later.id }])
})
