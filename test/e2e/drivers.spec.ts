import { LOOP } from '../support/world'
import { slide } from './support/fingers'
import { expect, test } from './support/fixtures'
import {
  at,
  button,
  choose,
  comeBack,
  field,
  fill,
  openTab,
  pick,
  repeatThisWeek,
  sees,
  smallTown,
  tap,
  text,
} from './support/steps'

const listedZones = async (page) =>
  (await button(page, /^View spots: /).evaluateAll((all) => all.map((each) => each.ariaLabel))).map((label) =>
    label.slice(12),
  )

test('search by when and what shows totals, closed zones and price order, and carries into the form', async ({
  world,
  device,
  page,
}) => {
  const { host, driver, bookings } = await smallTown(world)
  const daytime = await host.addZone({
    name: 'Daytime lot',
    lat: LOOP.lat + 0.008,
    openTime: '08:00',
    closeTime: '18:00',
  })
  const covered = await host.addZone({ name: 'Covered deck', lat: LOOP.lat - 0.009, covered: true })
  await host.addSpot(daytime)
  await host.addSpot(covered, { label: 'E1', type: 'ev', pricePerHour: 150 })
  await host.addSpot(covered, { label: 'C1', pricePerHour: 500 })
  await device.open()
  await expect.poll(() => listedZones(page)).toEqual(['Lake Street Garage', 'Daytime lot', 'Covered deck'])

  await tap(page, 'Now', 'Longer', 'Longer')
  await choose(page, 'Later')
  await pick(page, 'Start time', '19:00')
  await tap(page, 'Show zones')
  await expect(button(page, 'Lake Street Garage, $6, 1 free')).toBeVisible()
  await sees(page, 'for 3 hours', 'Closed then')
  await tap(page, 'Nearest')
  await expect.poll(() => listedZones(page)).toEqual(['Covered deck', 'Lake Street Garage', 'Daytime lot'])

  await tap(page, 'Filters')
  await choose(page, 'EV charging')
  await fill(page, { 'Top price for the stay (USD)': '5' })
  await page.getByRole('switch', { name: 'Covered' }).click()
  await tap(page, 'Show zones')
  await expect.poll(() => listedZones(page)).toEqual(['Covered deck'])

  await tap(page, /^View spots/, 'Book the best free spot')
  await fill(page, { Email: driver.email, Password: driver.password })
  await tap(page, 'Sign in')
  await sees(page, 'Total $4.50')
  await tap(page, 'Confirm')
  await expect.poll(bookings).toMatchObject([{ spotLabel: 'E1', startAt: at('19:00'), quantity: 3 }])
})

test('the filters open as they apply now, without what was left unapplied', async ({ world, device, page }) => {
  await smallTown(world)
  await device.open()
  await tap(page, 'Filters')
  await fill(page, { 'Top price per hour (USD)': '3' })
  await tap(page, 'Show zones', /^Filters/)
  await choose(page, 'EV charging')
  await tap(page, 'Close', /^Filters/)
  await expect(page.getByRole('radio', { name: 'EV charging' })).not.toBeChecked()

  await tap(page, 'Close', 'Now', 'Longer', 'Show zones', /^Filters/)
  await expect(field(page, 'Top price for the stay (USD)')).toHaveValue('6.00')
})

test('an open sheet keeps what was typed when address suggestions come late', async ({ world, device, page }) => {
  await smallTown(world)
  await device.open()
  const asked = new Promise((resolve) => void page.route(/\/addresses\?/, resolve))
  await fill(page, { 'Search an address': 'nowhere' })
  await tap(page, 'Filters')
  await fill(page, { 'Top price per hour (USD)': '3' })

  await (await asked).continue()
  await sees(page, /^No address matches/)
  await expect(field(page, 'Top price per hour (USD)')).toHaveValue('3')
})

test('a question stays on top of its sheet after another screen has covered them', async ({ world, device, page }) => {
  const { driver } = await smallTown(world)
  await device.open({ path: '/profile', user: driver })
  await tap(page, 'My Vehicles', 'Back', 'Edit name')
  await fill(page, { Name: 'Someone else' })
  await tap(page, 'Close')
  await expect(button(page, 'Discard')).toBeVisible()

  await page.goForward()
  await expect(field(page, 'Name')).toBeHidden()
  await page.goBack()
  await expect(page.locator('[role=dialog]:visible')).toHaveCount(2)
  await tap(page, 'Discard')
  await expect(page.locator('[role=dialog]')).toHaveCount(0)
})

test('the filters keep what was typed while another screen covers them', async ({ world, device, page }) => {
  await smallTown(world)
  await device.open()
  await tap(page, /^View spots/, 'Back', 'Filters')
  await fill(page, { 'Top price per hour (USD)': '3' })

  await page.goForward()
  await expect(page.getByRole('dialog')).toBeHidden()
  await tap(page, 'Back')
  await expect(field(page, 'Top price per hour (USD)')).toHaveValue('3')
})

test('crowded pins cluster and open up, and a pan offers to search there', async ({ world, device, page }) => {
  const { host } = await smallTown(world)
  await host.addSpot(await host.addZone({ name: 'Next door', lng: LOOP.lng + 0.002 }))
  await host.addSpot(await host.addZone({ name: 'Far west', lng: LOOP.lng - 0.07 }))
  await device.open()
  await sees(page, '2 zones nearby')

  await tap(page, '2 zones. Zoom in')
  await expect(button(page, /^Next door, /)).toBeVisible()
  await tap(page, 'Go to my position')
  await expect(button(page, '2 zones. Zoom in')).toBeVisible()

  await page.mouse.move(30, 260)
  await page.mouse.down()
  await page.mouse.move(330, 260, { steps: 15 })
  await page.mouse.up()
  await tap(page, 'Search this area')
  await expect.poll(() => listedZones(page)).toContain('Far west')
})

test('a pin follows a drag and a zoom, and only a tap on it brings its zone to the top', async ({
  world,
  device,
  page,
}) => {
  const { host } = await smallTown(world)
  await host.addSpot(await host.addZone({ name: 'East lot', lng: LOOP.lng + 0.012 }))
  await device.open()
  const pins = [/^Lake Street Garage, /, /^East lot, /].map((name) => button(page, name))
  const [west, east] = await Promise.all(pins.map((pin) => pin.boundingBox()))
  const apart = async () => (await pins[1].boundingBox()).x - (await pins[0].boundingBox()).x

  await pins[1].hover()
  await page.mouse.down()
  await page.mouse.move(east.x + east.width / 2 - 30, east.y + east.height / 2, { steps: 5 })
  await expect.poll(async () => (await pins[1].boundingBox()).x).toBeCloseTo(east.x - 30, -0.5)
  await page.mouse.up()
  await page.keyboard.press('End')
  await page.mouse.wheel(0, -100)
  await expect.poll(apart).toBeCloseTo(2 * (east.x - west.x), -1)
  expect(await listedZones(page)).toEqual(['Lake Street Garage', 'East lot'])

  await pins[1].click()
  await expect.poll(() => listedZones(page)).toEqual(['East lot', 'Lake Street Garage'])

  await pins[0].press('Enter')
  await expect.poll(() => listedZones(page)).toEqual(['Lake Street Garage', 'East lot'])
  await expect(pins[0]).toBeFocused()
})

test('a finger drags and pinches the map, which stays there while another screen covers it', async ({
  world,
  newDevice,
}) => {
  const { host } = await smallTown(world)
  await host.addSpot(await host.addZone({ name: 'West lot', lng: LOOP.lng - 0.012 }))
  await host.addSpot(await host.addZone({ name: 'Far west', lng: LOOP.lng - 0.065 }))
  const { page, open } = await newDevice({ hasTouch: true })
  await open()
  const pins = [/^West lot, /, /^Lake Street Garage, /].map((name) => button(page, name))
  const places = () => Promise.all(pins.map(async (pin) => (await pin.boundingBox()).x))
  const [west, east] = await places()

  await slide(page, 420, [60, 180])
  await tap(page, 'Search this area')
  await expect.poll(() => listedZones(page)).toContain('Far west')
  const dragged = await places()
  // The first 15 points only tell a drag from a tap.
  expect(dragged).toEqual([west, east].map((x) => expect.closeTo(x + 105, -1)))
  await tap(page, 'View spots: West lot', 'Back')
  await expect.poll(places).toEqual(dragged)

  await slide(page, 350, [240, 200], [320, 360])
  await expect.poll(() => places().then(([left, right]) => right - left)).toBeCloseTo(2 * (east - west), -1)
  await pins[1].tap()
  await expect.poll(async () => (await listedZones(page))[0]).toBe('Lake Street Garage')
})

test('a spot shows its free, taken and closed hours, and the form says when a day costs less', async ({
  world,
  device,
  page,
}) => {
  const { driver, spot } = await smallTown(world, { openTime: '07:00', closeTime: '22:00' })
  await (await world.newDriver('Someone else', 'XY987')).book(spot, at('13:00', 1))
  await device.open({ path: `/spots/${spot.id}`, user: driver })
  await sees(page, /^Free: now/)

  await tap(page, 'Next day')
  await sees(
    page,
    /^Free: 7:00\sAM – 1:00\sPM, 3:00\sPM – 10:00\sPM$/,
    /^Taken: 1:00\sPM – 3:00\sPM$/,
    /^Closed: .*10:00\sPM – midnight$/,
  )
  await expect(page.locator('body')).not.toContainText(/Someone else|XY987/)

  await tap(page, 'Book', ...Array(7).fill('Longer'))
  await sees(page, 'A whole day costs $1.00 less than these hours.')
  await tap(page, 'Book 1 day instead')
  await sees(page, '1 day', 'Total $15.00')
})

for (const [offer, booked] of [
  ['Switch to spot A3 · $2.50', { spotLabel: 'A3' }],
  [/^Next free: Today, 12:00\sPM/, { spotLabel: 'A1', startAt: at('12:00') }],
]) {
  test(`a refused driver takes the offer of ${booked.startAt ? 'the next free time' : 'a like spot'}`, async ({
    world,
    device,
    page,
  }) => {
    const { host, driver, zone, spot, bookings } = await smallTown(world)
    await host.addSpot(zone, { label: 'A2', size: 'small', pricePerHour: 100 })
    await host.addSpot(zone, { label: 'A3', size: 'large', pricePerHour: 250 })
    await (await world.newDriver()).book(spot, at('10:00'))
    await device.open({ path: `/spots/${spot.id}/book?paymentMethod=cash`, user: driver })
    await sees(page, 'AB123CD')

    await tap(page, 'Confirm', offer, 'Confirm')
    await sees(page, 'Confirmed')
    expect(await bookings()).toMatchObject([booked])
  })
}

const overstayedSpot = async (world) => {
  const town = await smallTown(world)
  const late = await world.newDriver('Late driver', 'LATE1')
  await town.checkIn(late, await late.book(town.spot, at('10:00')))
  const booking = await town.bookAndPay(at('12:00'))
  await world.setClock(at('12:02'))
  return { ...town, booking }
}

test('a driver is told that the previous car is still there, and is moved at no cost', async ({
  world,
  device,
  page,
}) => {
  const { host, driver, zone, bookings } = await overstayedSpot(world)
  await host.addSpot(zone, { label: 'A2', pricePerHour: 900 })
  await device.open({ path: '/notifications', user: driver })

  await tap(page, /^The previous car has not checked out/, 'My spot is taken', 'Move me')

  await sees(page, 'You have been moved to spot A2, at no extra cost.', 'Spot A2')
  await expect(button(page, 'My spot is taken')).toBeHidden()
  expect(await bookings()).toMatchObject([{ spotLabel: 'A2', totalPrice: 400 }])
  expect((await host.call('listNotifications')).items[0].kind).toBe('booking_moved')
})

test('with no other spot free, an overdue car earns the driver a full refund', async ({ world, device, page }) => {
  const { driver, booking } = await overstayedSpot(world)
  await device.open({ path: `/bookings/${booking.id}`, user: driver })

  await tap(page, 'It is still there', 'Move me')
  await sees(page, /You can cancel until: .*1:30\sPM/)
  await tap(page, 'Cancel with a full refund')

  await sees(page, 'The spot was taken by another car.')
  await expect.poll(() => world.wallet.listPayments(booking.id)).toMatchObject([{ status: 'refunded' }])
})

test('a returning driver gets from the Map to a confirmed cash booking in four taps, and three the next time', async ({
  world,
  device,
  page,
}) => {
  const { host, driver, zone, bookings } = await smallTown(world)
  await host.addSpot(zone, { label: 'A2' })
  await device.open({ user: driver })

  await tap(page, /^View spots/, 'Book the best free spot')
  await choose(page, /^Pay the host in cash/)
  await tap(page, 'Confirm')
  await sees(page, 'Confirmed', 'Cash due')

  await tap(page, 'Back')
  await sees(page, /^(1 h|5[89] min) left$/)
  await tap(page, /^View spots/)
  await sees(page, /^Spot A2 · /)
  await tap(page, 'Book the best free spot', 'Confirm')
  await sees(page, 'Spot A2', 'Confirmed')
  expect(await bookings()).toMatchObject([{ paymentStatus: 'cash_due' }, { paymentStatus: 'cash_due' }])
})

test('the vehicle changes before check-in; the booking gives a receipt and a calendar file, and is booked again', async ({
  world,
  device,
  page,
}) => {
  const { driver, bookAndPay, bookings } = await smallTown(world, {
    name: 'Bay & <Dock>',
    accessNotes: 'Gate code 4821',
  })
  const { id } = await bookAndPay(at('15:00'))
  await device.open({ path: `/bookings/${id}`, user: driver })
  await sees(page, /^The host’s access notes appear here 30 minutes before/)
  await expect(text(page, 'Gate code 4821')).toBeHidden()

  await tap(page, 'Change vehicle', 'Add vehicle')
  await fill(page, { Plate: 'mü-ab 123' })
  await tap(page, 'Save vehicle', 'Save')
  await expect(page.getByRole('dialog')).toBeHidden()
  await sees(page, 'MÜAB123')

  const receipt = await device.printed(() => tap(page, 'Receipt (PDF)'))
  expect(receipt).toMatch(/MÜAB123.*Bay &amp; &lt;Dock&gt;.*Paid.*2 hours × \$2\.00.*\$4\.00/s)
  const calendar = await device.downloaded(() => tap(page, 'Calendar file (.ics)'))
  expect(calendar.text).toMatch(/DTSTART:20310303T210000Z.*DTEND:20310303T230000Z/s)

  await tap(page, 'Book again')
  await sees(page, '2 hours')
  await tap(page, 'Confirm')
  await expect.poll(bookings).toMatchObject([{ id }, { plate: 'MÜAB123', quantity: 2 }])
})

test('a zone is saved, shared and reported', async ({ world, device, page }) => {
  const { driver, zone } = await smallTown(world)
  await device.open({ path: `/zones/${zone.id}`, user: driver })
  await tap(page, 'Save this zone', 'Report this listing')
  await choose(page, 'It is unsafe')
  await tap(page, 'Send report', /^Thank you/, 'Share')
  await expect(device.notice).toContainText(`baylet://zones/${zone.id}`)
  expect((await world.runtime.db.$client.query('select reason from reports')).rows).toEqual([{ reason: 'unsafe' }])

  await device.open({ path: '/profile', user: driver })
  await tap(page, 'Saved zones', /^Lake Street Garage/, 'Remove from saved zones')
  await expect(button(page, 'Save this zone')).toBeVisible()
  await tap(page, 'Back')
  await sees(page, 'No saved zones yet')
})

test('a repeated booking shows clashes and the total, is paid after one confirmation, and its rest is cancelled', async ({
  world,
  device,
  page,
}) => {
  const town = await smallTown(world)
  await (await world.newDriver()).book(town.spot, at('11:00', 2))
  await repeatThisWeek(device, town)
  await sees(page, /^1 date will be left out:\s+Wed, Mar 5 · taken/, 'Total $8.00', '4 bookings')

  await tap(page, 'Confirm')
  await sees(page, '4 of 4 booked')

  // The refunds are done before the reply arrives, so their news comes right behind the confirmation.
  await page.route('**/cancel-rest', async (route) => {
    const response = await route.fetch()
    await expect
      .poll(async () => (await town.bookings()).filter(({ paymentStatus }) => paymentStatus === 'refunded'))
      .toHaveLength(2)
    await route.fulfill({ response })
  })
  await tap(page, 'Done', /Thu, Mar 6/, 'Cancel the rest of the series', 'Yes, cancel')

  await sees(page, '2 bookings cancelled', 'Refunded', '$2.00 for Lake Street Garage, spot A1 has been refunded.')
  expect((await town.bookings()).map(({ status }) => status)).toEqual([
    'cancelled',
    'cancelled',
    'confirmed',
    'confirmed',
  ])
  await expect(button(page, 'Cancel the rest of the series')).toBeHidden()
})

test('when one payment of a repeated booking fails, the paid dates are kept and the rest released', async ({
  world,
  device,
  page,
}) => {
  const town = await smallTown(world)
  let payments = 0
  await page.route('**/dev/wallet/payments', (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), outcome: ++payments === 3 ? 'failed' : 'paid' } }),
  )
  await repeatThisWeek(device, town)
  await sees(page, '5 bookings')
  await tap(page, 'Confirm')

  await sees(page, '2 of 5 booked')
  await expect(page.getByRole('dialog').getByText(/^(Booked|Released)$/)).toHaveText([
    'Booked',
    'Booked',
    'Released',
    'Released',
    'Released',
  ])
  expect(payments).toBe(3)
  await tap(page, 'Done')
  await openTab(page, 'Upcoming')
  await expect(button(page, /^Lake Street Garage .*Paid/)).toHaveCount(2)
})

test.describe('in yen', () => {
  test.use({ settings: { CURRENCY: 'JPY' } })

  test('the screen shows ¥1,500, the provider gets 1500, and times are labelled for a phone elsewhere', async ({
    world,
    newDevice,
  }) => {
    const { host, driver, spot, bookings } = await smallTown(world)
    await host.call('editSpot', { id: spot.id, body: { pricePerHour: 500, pricePerDay: 4000 } })
    const { page, open } = await newDevice({ timezoneId: 'Asia/Tokyo' })
    await open({ path: `/spots/${spot.id}/book`, user: driver })
    await sees(page, 'AB123CD')

    await tap(page, 'Longer', 'Longer')
    await sees(page, /^Ends: Today, 1:0\d\sPM\s+Chicago time$/)
    await tap(page, 'Confirm')
    await tap(page.getByRole('dialog'), 'Pay ¥1,500')

    await sees(page, 'Paid')
    expect(await world.wallet.listPayments((await bookings())[0].id)).toMatchObject([{ amount: 1500, currency: 'JPY' }])
  })
})

test('coming back to the app somewhere else shows the zones there', async ({ world, device, page }) => {
  const { host } = await smallTown(world)
  await host.addZone({ name: 'Uptown lot', lat: LOOP.lat + 0.07 })
  await device.open()
  await expect.poll(() => listedZones(page)).toEqual(['Lake Street Garage'])

  await page.context().setGeolocation({ latitude: LOOP.lat + 0.07, longitude: LOOP.lng })
  await comeBack(page)
  await expect.poll(() => listedZones(page)).toEqual(['Uptown lot'])
})

test('a stay from now may end in the minute at which the zone closes', async ({ world, device, page }) => {
  const { driver, spot, bookings } = await smallTown(world, { openTime: '08:00', closeTime: '20:00' })
  await world.setClock(Date.parse(at('19:00')) + 5000)
  await device.open({ path: `/spots/${spot.id}/book?paymentMethod=cash`, user: driver })
  await sees(page, 'AB123CD', /^Ends: Today, 8:00\sPM/)

  await tap(page, 'Confirm')
  await expect.poll(bookings).toMatchObject([{ startAt: at('19:00'), endAt: at('20:00') }])
})

test('the form opens with the vehicle that was booked last, not the one booked furthest ahead', async ({
  world,
  device,
  page,
}) => {
  const { driver, spot } = await smallTown(world)
  await driver.book(spot, at('10:00', 3))
  await driver.call('addVehicle', { body: { plate: 'SECOND2' } })
  const form = { path: `/spots/${spot.id}/book?paymentMethod=cash`, user: driver }
  await device.open(form)
  await choose(page, 'SECOND2')
  await tap(page, 'Confirm')
  await sees(page, 'Confirmed')

  await device.open(form)
  await expect(page.getByRole('radio', { name: 'SECOND2' })).toBeChecked()
})

test('a cheap zone that is closed comes after the open ones', async ({ world, device, page }) => {
  const { host } = await smallTown(world)
  const nights = await host.addZone({ name: 'Night lot', lat: LOOP.lat + 0.006, openTime: '20:00', closeTime: '06:00' })
  const cheap = await host.addZone({ name: 'South lot', lat: LOOP.lat - 0.01 })
  await Promise.all([host.addSpot(nights, { pricePerHour: 50 }), host.addSpot(cheap, { pricePerHour: 100 })])
  await device.open()

  await tap(page, 'Nearest')
  await expect.poll(() => listedZones(page)).toEqual(['South lot', 'Lake Street Garage', 'Night lot'])
})
