import { allPages, at, expectRefusal, idsOf, setScene, WALLET } from '../../support/bookingScene'
import { LOOP } from '../../support/world'

const scene = setScene()

const listed = (query?) => allPages(scene.guest, 'listZoneSpots', { id: scene.zone.id, query })
const labelsOf = (spots) => spots.map(({ label }) => label)

test('labels are unique in a zone ignoring case, and sort naturally across pages', async () => {
  await Promise.all(['B10', 'b2', 'B1', 'Ä1'].map((label) => scene.addSpot(label)))
  await expect(scene.addSpot('ä1')).rejects.toThrow('label_taken')
  await expect(scene.editSpot({ label: 'B2' })).rejects.toThrow('label_taken')
  expect(labelsOf(await listed({ limit: 2 }))).toEqual(['A1', 'B1', 'b2', 'B10', 'Ä1'])
})

test('own spots are filtered by zone and by type', async () => {
  const annex = await scene.addZone({ name: 'Annex' })
  await scene.addSpot('A2', { type: 'ev' })
  await scene.host.addSpot(annex, { label: 'X1' })
  await scene.host.addSpot(annex, { label: 'X2', type: 'ev' })
  const own = async (query) => labelsOf(await allPages(scene.host, 'listOwnSpots', { query }))
  expect(await own({ limit: 1 })).toEqual(['X1', 'X2', 'A1', 'A2'])
  expect(await own({ zoneId: annex.id })).toEqual(['X1', 'X2'])
  expect(await own({ type: 'ev' })).toEqual(['X2', 'A2'])
  expect(await own({ zoneId: annex.id, type: 'ev' })).toEqual(['X2'])
})

test('own spots page through zones of the same name, one zone after the other', async () => {
  const twin = await scene.addZone({ name: scene.zone.name.toUpperCase() })
  await Promise.all(['A2', 'A3'].map((label) => scene.addSpot(label)))
  await Promise.all(['A1', 'A2', 'A3'].map((label) => scene.host.addSpot(twin, { label })))
  const spots = await allPages(scene.host, 'listOwnSpots', { query: { limit: 2 } })
  expect(labelsOf(spots)).toEqual(['A1', 'A2', 'A3', 'A1', 'A2', 'A3'])
  expect(new Set(idsOf(spots)).size).toBe(6)
})

test('a spot is booked now while a claim covers now or a car is checked in; a stay depends on claims alone', async () => {
  const statusAt = async (clock, query?) => {
    scene.jumpTo(at(clock))
    return (await listed(query))[0].status
  }
  const booking = await scene.book('10:00')
  await scene.book('15:00')
  expect(await statusAt('09:45')).toBe('free')
  await scene.scan('checkIn', booking)
  expect(await statusAt('09:45')).toBe('booked')
  expect(await statusAt('12:10')).toBe('booked')
  expect(await statusAt('12:10', { from: at('12:10'), to: at('13:10') })).toBe('free')
  await scene.scan('checkOut', booking)
  expect(await statusAt('12:10')).toBe('free')
  expect(await statusAt('15:00')).toBe('booked')
})

test('an inactive spot is hidden from others, takes no new booking and honours those it has', async () => {
  const booking = await scene.book('09:00')
  await scene.editSpot({ active: false })
  expect(await listed()).toEqual([])
  await expectRefusal(scene.other.send('readSpot', { id: scene.spot.id }), '404 not_found')
  expect((await scene.host.call('readSpot', { id: scene.spot.id })).active).toBe(false)
  expect(await scene.otherTries(at('15:00'))).toBe('409 spot_inactive')
  expect((await scene.scan('checkIn', booking)).status).toBe('checked_in')
})

test('a zone or spot moves only without live bookings, and the time zone follows the place', async () => {
  const hold = await scene.book('10:00', WALLET)
  await expect(scene.editZone(LOOP)).rejects.toThrow('cannot_move_booked')
  await expect(scene.editSpot({ zoneId: (await scene.addZone()).id })).rejects.toThrow('cannot_move_booked')
  expect((await scene.editZone({ ...scene.zone, name: 'Renamed' })).timeZone).toBe('Europe/London')
  await scene.act('cancel', hold)
  expect((await scene.editZone(LOOP)).timeZone).toBe('America/Chicago')
})

describe('many spots at once', () => {
  const addRow = (firstLabel, lastLabel) =>
    scene.host.send('addSpots', { body: { ...scene.spot, firstLabel, lastLabel } })

  test('are up to 500, each with its own code', async () => {
    await expectRefusal(addRow('B1', 'B501'), '422 invalid_input', 'lastLabel')
    await expectRefusal(addRow('B1', 'C80'), '422 invalid_input', 'lastLabel')
    expect((await addRow('B1', 'B500')).body.items).toHaveLength(500)
    const signs = await allPages(scene.host, 'listZoneQrs', { id: scene.zone.id, query: { limit: 200 } })
    expect(labelsOf(signs)).toEqual(['A1', ...Array.from({ length: 500 }, (_, n) => `B${n + 1}`)])
    expect(new Set(signs.map(({ shortCode }) => shortCode)).size).toBe(501)
  })

  test('are made all or none', async () => {
    await scene.addSpot('b40')
    expect((await expectRefusal(addRow('B1', 'B80'), '409 label_taken', 'firstLabel')).message).toContain('B40')
    expect(labelsOf(await listed())).toEqual(['A1', 'b40'])
  })

  test('are changed all or none', async () => {
    const ids = idsOf((await addRow('B1', 'B2')).body.items)
    const stranger = await scene.world.newHost()
    const foreign = await stranger.addSpot(await stranger.addZone())
    await scene.host.call('editSpots', { body: { ids, pricePerHour: 300 } })
    const body = { ids: [...ids, foreign.id], active: false }
    await expectRefusal(scene.host.send('editSpots', { body }), '404 not_found')
    expect((await listed()).map(({ pricePerHour }) => pricePerHour)).toEqual([200, 300, 300])
  })
})

test('a zone is saved once, until it is forgotten', async () => {
  const { id } = scene.zone
  await Promise.all([1, 2].map(() => scene.driver.call('saveZone', { id })))
  expect(idsOf(await allPages(scene.driver, 'listSavedZones'))).toEqual([id])
  await scene.driver.call('unsaveZone', { id })
  expect(await allPages(scene.driver, 'listSavedZones')).toEqual([])
})

test('plates are stored in upper case without punctuation, have 2 to 10 characters, and need not be unique', async () => {
  const add = (plate) => scene.driver.send('addVehicle', { body: { plate } })
  const replies = await Promise.all(
    ['a1', 'LRO-AB-123 E', 'mü-ab 123', '京A·12345', scene.other.vehicle.plate].map(add),
  )
  expect(replies.map(({ body }) => body.plate)).toEqual(['A1', 'LROAB123E', 'MÜAB123', '京A12345', 'XY987ZW'])
  for (const plate of ['A', '- A -', 'ABCDEFGHIJK']) {
    await expectRefusal(add(plate), '422 invalid_input', 'plate')
  }
})
