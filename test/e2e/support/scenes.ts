import { clientOf } from '@baylet/dev/backend/client'
import { seedTown } from '@baylet/dev/town/seedTown'
import { LOGINS } from '@baylet/dev/town/town'
import { at, choose, fill, MORNING, openTab, tap } from './steps'

export const LONGEST_NAME = 'Grand Riverside Conference Hotel, Underground Garage Level 2'

/** The sample town on a Monday morning, with a zone of the longest name, and a booking in each state worth seeing. */
export const setStage = async (world) => {
  await world.setClock(MORNING)
  await seedTown(world)
  const signIn = async (login) => {
    const { accessToken } = await world.guest.call('signIn', { body: login })
    return { accessToken, ...clientOf(world.url, accessToken) }
  }
  const [driver, host] = await Promise.all([signIn(LOGINS.driver), signIn(LOGINS.host)])
  const [zone] = (await host.call('listOwnZones')).items.sort((a, b) => b.spotCount - a.spotCount)
  const spots = (await host.call('listZoneSpots', zone)).items

  const [hotelier, visitor, newcomer] = await Promise.all([world.newHost(), world.newDriver(), world.signUp()])
  const hotel = await hotelier.addZone({
    name: LONGEST_NAME,
    lat: 41.8925,
    openTime: '07:00',
    closeTime: '22:00',
    accessNotes: 'Take the second ramp. The gate code is 4821.',
    noSignal: true,
  })
  const bay = await hotelier.addSpot(hotel, { label: 'B12', pricePerHour: 650, pricePerDay: 4200 })
  await hotelier.addSpot(hotel, {
    label: 'Loading bay, rear 20',
    size: 'large',
    pricePerHour: 12_000,
    pricePerDay: 150_000,
  })
  await hotelier.call('blockSpot', { id: bay.id, body: { startAt: at('18:00'), endAt: at('21:00'), weekdays: [1, 4] } })
  await hotelier.call('blockZone', { id: hotel.id, body: { startAt: at('08:00', 5), endAt: at('17:00', 5) } })
  const arriving = await visitor.book(bay, at('10:05'))
  const unpaid = await visitor.book(bay, at('09:00', 1), { paymentMethod: 'wallet' })
  const dropped = await visitor.book(bay, at('09:00', 2))
  await hotelier.call('cancelAsHost', { id: dropped.id, body: { reason: 'The ramp is being repainted.' } })

  const spot = spots.find(({ status }) => status === 'booked') ?? spots[0]
  const free = spots.find(({ status }) => status === 'free')
  const [next] = (await driver.call('listBookings', { query: { tab: 'upcoming' } })).items
  return { driver, host, hotelier, visitor, newcomer, zone, spot, free, next, hotel, bay, arriving, unpaid, dropped }
}

/**
 * Every screen and sheet. `as` names who is signed in, and `:name` in a path a thing on the stage. A scene that
 * `loads` has a loading, a failed and an offline state; one that is a `list`, an empty state too.
 */
export const SCENES = {
  map: { path: '/', loads: true, list: true },
  'map-pass': { path: '/', as: 'visitor' },
  'map-list': { path: '/', act: (page) => tap(page, 'Show the whole list') },
  'map-denied': { path: '/', position: 'denied' },
  'map-search': { path: '/', act: (page) => fill(page, { 'Search an address': '200 madis' }) },
  'map-when': { path: '/', act: (page) => tap(page, 'Now').then(() => choose(page, 'Later')) },
  'map-filters': { path: '/', act: (page) => tap(page, 'Filters') },
  zone: { path: '/zones/:zone', as: 'driver', loads: true },
  'zone-long': { path: '/zones/:hotel' },
  'zone-report': { path: '/zones/:zone', as: 'driver', act: (page) => tap(page, 'Report this listing') },
  spot: { path: '/spots/:spot', loads: true },
  'spot-long': { path: '/spots/:bay' },
  'sign-in': { path: '/sign-in' },
  'sign-up': { path: '/sign-in', act: (page) => openTab(page, 'Sign up').then(() => tap(page, 'Create account')) },
  'password-reset': { path: '/sign-in', act: (page) => tap(page, 'Forgot your password?') },
  'booking-form': { path: '/spots/:free/book', as: 'driver', loads: true },
  'booking-repeat': { path: '/spots/:bay/book', as: 'driver', act: (page) => page.getByRole('switch').click() },
  'booking-refused': { path: '/spots/:bay/book', as: 'driver', act: (page) => tap(page, 'Confirm') },
  booking: { path: '/bookings/:next', as: 'driver', loads: true },
  'booking-arriving': { path: '/bookings/:arriving', as: 'visitor' },
  'booking-cancelled': { path: '/bookings/:dropped', as: 'visitor' },
  'booking-for-host': { path: '/bookings/:arriving', as: 'hotelier' },
  payment: { path: '/bookings/:unpaid?open=payment', as: 'visitor' },
  extension: { path: '/bookings/:arriving?open=extension', as: 'visitor' },
  scanner: { path: '/bookings/:arriving/checkIn', as: 'visitor' },
  'scanner-denied': { path: '/bookings/:arriving/checkIn', as: 'visitor', camera: 'denied' },
  'my-bookings': { path: '/bookings?tab=past', as: 'driver', loads: true, list: true },
  vehicles: { path: '/vehicles', as: 'driver', loads: true, list: true },
  'vehicle-form': { path: '/vehicles', as: 'driver', act: (page) => tap(page, 'Add vehicle') },
  'saved-zones': { path: '/saved', as: 'driver', loads: true, list: true },
  notifications: { path: '/notifications', as: 'driver', loads: true, list: true },
  profile: { path: '/profile', as: 'driver' },
  'profile-guest': { path: '/profile' },
  'account-deletion': { path: '/profile', as: 'driver', act: (page) => tap(page, 'Delete account') },
  zones: { path: '/my-zones', as: 'host', loads: true, list: true },
  'zones-guest': { path: '/my-zones' },
  'zones-menu': { path: '/my-zones', as: 'hotelier', act: (page) => tap(page, /^Options for/) },
  'zone-form': { path: '/zone-form/:zone', as: 'host', loads: true },
  spots: { path: '/my-spots', as: 'host', loads: true, list: true },
  'spots-change': {
    path: '/my-spots',
    as: 'hotelier',
    act: (page) => tap(page, 'Select several', 'Select all', 'Change 2 spots'),
  },
  'spot-form': { path: '/spot-form/:spot', as: 'host', loads: true },
  'spot-form-many': { path: '/spot-form', as: 'hotelier', act: (page) => choose(page, 'Many spots') },
  'spot-qr': { path: '/spots/:spot/qr', as: 'host', loads: true },
  blocks: { path: '/zones/:hotel/blocks', as: 'hotelier', loads: true },
  'block-form': { path: '/zones/:hotel/blocks/new', as: 'hotelier', loads: true },
  'block-weekly': { path: '/zones/:hotel/blocks/new', as: 'hotelier', act: (page) => choose(page, 'Every week') },
  'host-bookings': { path: '/host-bookings', as: 'host', loads: true, list: true },
  timeline: { path: '/host-bookings', as: 'host', act: (page) => openTab(page, 'Timeline') },
  earnings: { path: '/earnings', as: 'host', loads: true, list: true },
}

/** What `device.open` takes to show a scene. */
export const openingOf = ({ path, as, position, camera }, stage) => ({
  path: path.replace(/:(\w+)/, (_match, name) => stage[name].id),
  user: stage[as],
  position,
  camera,
})

/** Waits until the app has drawn, and nothing has changed or been loading for a moment. */
export const atRest = async (page, { loading = false } = {}) => {
  await page.locator('main').first().waitFor({ state: 'attached' })
  await page.waitForFunction(
    (mayLoad) => {
      const before = window.lastLook
      window.lastLook = document.body.innerText
      const spinning = [...document.querySelectorAll('[role=progressbar]')].some(
        (each) => each.checkVisibility() && each.getBoundingClientRect().top < innerHeight,
      )
      return before === window.lastLook && (mayLoad || !spinning)
    },
    loading,
    { polling: 500 },
  )
}

export const showScene = async (device, scene, stage) => {
  await device.open(openingOf(scene, stage))
  await atRest(device.page)
  if (scene.act) {
    await scene.act(device.page)
    await atRest(device.page)
  }
}
