import { randomUUID } from 'node:crypto'
import { DAY, HOUR, localDate, MINUTE, toIso } from '@baylet/rules'
import { routes } from '@baylet/types'
import sharp from 'sharp'
import { mailedCode } from '../../support/codes'
import { LOOP } from '../../support/world'

export const photoForm = (bytes) => {
  const form = new FormData()
  form.set('photo', new Blob([bytes]), 'spot.jpg')
  return form
}

export const smallJpeg = () =>
  sharp({ create: { width: 8, height: 8, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer()

/** A host's spot, a driver whose check-in there is open, and a stranger to both. */
export const setScene = async (world) => {
  const [host, driver, stranger] = await Promise.all([
    world.newHost(),
    world.newDriver(),
    world.newDriver('Test stranger', 'ZZ999'),
  ])
  const zone = await host.addZone({ accessNotes: `Gate ${randomUUID()}` })
  const spot = await host.addSpot(zone)
  const start = world.runtime.clock() + 10 * MINUTE
  const [qr, booking] = await Promise.all([host.call('readQr', spot), driver.book(spot, start)])
  return { world, guest: world.guest, host, driver, stranger, zone, spot, qr, booking, start, daysUsed: 0 }
}

const freeTime = (scene) => {
  const start = scene.start + ++scene.daysUsed * DAY
  return { startAt: toIso(start), endAt: toIso(start + HOUR) }
}
const range = ({ start }) => ({ query: { from: toIso(start), to: toIso(start + HOUR) } })
const order = (scene, caller) => (caller.order ?? scene.driver.order)(scene.spot, freeTime(scene).startAt)
const series = (scene, caller) => ({ body: { ...order(scene, caller).body, starts: [freeTime(scene).startAt] } })
const block = (scene) => ({ body: freeTime(scene) })
const scan = ({ qr }) => ({ body: { code: qr.content } })
const spotValues = ({ id }) => ({ zoneId: id, type: 'car', size: 'small', pricePerHour: 100, pricePerDay: 900 })
const upload = async () => ({ body: photoForm(await smallJpeg()) })
const unbooked = async ({ driver, booking }) => void (await driver.send('cancel', booking))

const weeklyBlock = async (scene) => {
  const body = { ...freeTime(scene), weekdays: [0, 1, 2, 3, 4, 5, 6] }
  const { id } = await scene.host.call('blockSpot', { id: scene.spot.id, body })
  return { id, date: localDate(Date.parse(body.startAt) + 2 * DAY, scene.zone.timeZone) }
}

const byCode = async (world, purpose) => {
  const user = await world.signUp()
  return { email: user.email, code: await mailedCode(world, user, purpose) }
}

const SAMPLES = {
  signUp: () => ({ body: { email: `${randomUUID()}@example.com`, password: randomUUID() } }),
  signIn: async ({ world }) => {
    const { email, password } = await world.signUp()
    return { body: { email, password } }
  },
  requestPasswordCode: ({ host }) => ({ body: { email: host.email } }),
  recoverPassword: async ({ world }) => ({ body: { ...(await byCode(world, 'reset')), password: randomUUID() } }),
  requestDeletionCode: () => ({ body: new URLSearchParams({ email: `${randomUUID()}@example.com` }) }),
  deleteAccountByCode: async ({ world }) => ({ body: new URLSearchParams(await byCode(world, 'delete')) }),
  editMe: () => ({ body: { displayName: 'Test name' } }),
  replacePassword: (_scene, { password }) => ({ body: { currentPassword: password, newPassword: password } }),
  confirmAddress: async ({ world }, caller) => ({
    body: { code: caller.email && (await mailedCode(world, caller, 'confirm')) },
  }),
  addVehicle: () => ({ body: { plate: 'XY987' } }),
  removeVehicle: unbooked,
  editVehicle: () => ({ body: { colour: 'Blue' } }),

  findZones: (scene) => ({ query: { ...LOOP, ...range(scene).query, limit: 200 } }),
  findAddresses: () => ({ query: { q: 'Lake', ...LOOP } }),
  addZone: () => ({
    body: { name: 'Test yard', address: '1 Lake St', ...LOOP, openTime: '08:00', closeTime: '18:00' },
  }),
  editZone: () => ({ body: { name: 'Test court' } }),
  removeZone: unbooked,
  reportZone: () => ({ body: { reason: 'other' } }),
  listZoneSpots: range,
  findBestSpot: (scene) => range({ start: scene.start + DAY }),
  readAvailability: range,
  findAlternatives: range,
  addSpot: ({ zone }) => ({ body: { ...spotValues(zone), label: randomUUID().slice(0, 8) } }),
  addSpots: ({ zone }) => ({ body: { ...spotValues(zone), firstLabel: 'B1', lastLabel: 'B3' } }),
  editSpots: ({ spot }) => ({ body: { ids: [spot.id], pricePerHour: 300 } }),
  editSpot: () => ({ body: { pricePerDay: 2000 } }),
  removeSpot: unbooked,
  putPhoto: upload,
  readPhoto: async ({ host, spot }) => {
    const { photoUrl } = await host.call('putPhoto', { id: spot.id, ...(await upload()) })
    return { query: { v: photoUrl.split('v=')[1] } }
  },
  blockSpot: block,
  blockZone: block,
  listBlocks: async (scene) => void (await weeklyBlock(scene)),
  removeBlock: weeklyBlock,
  removeBlockDate: weeklyBlock,

  reserve: order,
  previewSeries: series,
  reserveSeries: series,
  changeVehicle: ({ driver }) => ({ body: { vehicleId: driver.vehicle.id } }),
  reportPayment: async (scene) => {
    const { id, totalPrice } = await scene.driver.book(scene.spot, freeTime(scene).startAt, { paymentMethod: 'wallet' })
    return { id, body: await scene.world.wallet.pay(id, totalPrice, 'paid') }
  },
  checkIn: scan,
  checkOut: async (scene) => {
    await scene.driver.send('checkIn', { id: scene.booking.id, ...scan(scene) })
    return scan(scene)
  },
  extend: () => ({ body: { quantity: 1 } }),
  cancelAsHost: () => ({ body: { reason: 'Flooded' } }),
  acceptTakenRefund: async ({ world, host, driver }) => {
    const spot = await host.addSpot(await host.addZone())
    const overstayer = await world.newDriver()
    const stay = await overstayer.book(spot, world.runtime.clock(), { quantity: 1 })
    await overstayer.call('checkIn', { id: stay.id, ...scan({ qr: await host.call('readQr', spot) }) })
    const { id } = await driver.book(spot, stay.endAt)
    await world.setClock(Date.parse(stay.endAt) + MINUTE)
    await driver.call('reportSpotTaken', { id })
    return { id }
  },
}

/** A request that succeeds for whoever is entitled to it. A route that needs more than an id needs a sample above. */
export const sampleRequest = async (name, scene, caller) => {
  const { zone, spot, booking, driver } = scene
  const things = { zones: zone, 'saved-zones': zone, spots: spot, bookings: booking, vehicles: driver.vehicle }
  return { id: things[/([\w-]+)\/:id/.exec(routes[name].path)?.[1]]?.id, ...(await SAMPLES[name]?.(scene, caller)) }
}

const ADMITTED = {
  guest: ['guest', 'stranger', 'driver', 'host'],
  user: ['stranger', 'driver', 'host'],
  party: ['driver', 'host'],
  driver: ['driver'],
  host: ['host'],
}

/** Routes for any user, whose sample names a thing in its body or is forbidden by the scene. */
const ONLY = {
  addSpot: ['host'],
  addSpots: ['host'],
  editSpots: ['host'],
  reserve: ['stranger', 'driver'],
  reserveSeries: ['stranger', 'driver'],
  removeMe: ['stranger'],
}

export const entitledTo = (name) => ONLY[name] ?? ADMITTED[routes[name].access]
