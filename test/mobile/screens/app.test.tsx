import { createLocalWallet } from '@baylet/dev/app/localWallet'
import { HOUR, MINUTE } from '@baylet/rules'
import { EventType } from '@notifee/react-native'
import NetInfo from '@react-native-community/netinfo'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { CameraView } from 'expo-camera'
import { printAsync } from 'expo-print'
import { AccessibilityInfo, Linking, Platform, RefreshControl } from 'react-native'
import { t } from '@/lang/i18n'
import { createNotifeeChannel } from '../../../dev/phone/notifeeChannel'
import { ReminderFeed } from '../../../dev/phone/ReminderFeed'
import { device, goTo, openApp, press, pressAndroidBack, world } from '../support/app'
import { layOutMap, loadMap } from '../support/googleMap'
import { notifications } from '../support/notifee'

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }))

let host,
  zone,
  spot,
  spots = 0

const newSpot = () => host.addSpot(zone, { label: `A${++spots}` })
const seen = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen()

const scan = async (data) => {
  const camera = await waitFor(() => screen.UNSAFE_getByType(CameraView))
  act(() => [1, 2, 3].forEach(() => camera.props.onBarcodeScanned({ type: 'qr', data })))
}

beforeAll(async () => {
  host = await world.newHost()
  zone = await host.addZone()
  spot = await newSpot()
})

describe('a guest', () => {
  test('sees their position and a pin, and reaches the booking form by way of the sign-in prompt', async () => {
    const driver = await world.newDriver()
    await openApp()
    await seen(zone.name)
    layOutMap()
    loadMap()
    expect(screen.getByLabelText(t('map.you'))).toBeOnTheScreen()
    expect(screen.getByLabelText(new RegExp(`^${zone.name}, \\$2,`)).props.coordinate).toEqual({
      latitude: expect.closeTo(zone.lat, 5),
      longitude: expect.closeTo(zone.lng, 5),
    })

    fireEvent.press(screen.getByText(t('map.viewSpots')))
    await press(t('zone.bookBest'))
    fireEvent.changeText(await screen.findByLabelText(t('auth.email')), driver.email)
    fireEvent.changeText(screen.getByLabelText(t('auth.password')), driver.password)
    await press(t('auth.signIn'))

    await seen(t('reserve.title'))
    expect([...device.keychain.values()]).toEqual([expect.stringContaining(driver.id)])
  })

  test('narrows the map with the filters', async () => {
    await openApp()
    await seen(zone.name)
    await press(t('filter.title'))
    await press(t('zone.covered'), 'switch')
    await press(t('filter.apply'))
    await seen(t('map.none'))
  })

  test("pulls a spot's page down, and its status and its hours are both read again", async () => {
    const own = await newSpot()
    await openApp()
    goTo('Spot', { id: own.id })
    await seen(t('spot.free'))
    await seen(/^Free: now/)
    await (await world.newDriver()).book(own, Date.now())

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh')
    await seen(t('spot.bookedNow'))
    await seen(/^Taken: now/)
  })

  test("opens a zone from a link, in the phone's language and formats", async () => {
    device.locale = { languageCode: 'fr', regionCode: 'CA' }
    await openApp({ link: `baylet://zones/${zone.id}` })

    await seen(zone.address)
    await seen(/2,00\s\$/)
  })

  test('who has blocked their position is led to the settings', async () => {
    device.location = { granted: false, canAskAgain: false }
    await openApp()
    await seen(t('noPosition.blocked'))
    await press(t('common.openSettings'))

    expect(Linking.openSettings).toHaveBeenCalledTimes(1)
  })

  test('stays offline while the server does not answer, whatever the phone thinks of its network', async () => {
    await openApp({ apiUrl: `${world.url}/nowhere` })
    await seen(new RegExp(t('offline.title')))
    jest.spyOn(globalThis, 'fetch').mockReturnValueOnce(new Promise(() => {}))
    await act(NetInfo.refresh)

    expect(screen.getByText(new RegExp(t('offline.title')))).toBeOnTheScreen()
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([[t('offline.title')]])
  })
})

describe('a driver', () => {
  test('books for cash, then scans in and out', async () => {
    const { id } = await newSpot()
    const { content } = await host.call('readQr', { id })
    await openApp({ user: await world.newDriver() })
    goTo('Spot', { id })
    await press(t('spot.book'))
    await seen(/AB123CD/)
    await press(t('common.confirm'))

    await press(t('booking.checkIn'))
    await scan(content)
    await seen(t('status.checked_in'))
    await press(t('booking.checkOut'))
    await seen(t('booking.earlyTitle'))
    await seen(/and \$2\.00 is still due/)
    await press(t('booking.checkOut'))
    await scan(content)
    await seen(t('status.completed'))
  })

  test('hears the new length and total of a longer stay', async () => {
    await openApp({ user: await world.newDriver() })
    goTo('BookingForm', { spotId: spot.id, unit: 'hour', quantity: 1 })
    await press(t('stepUp.length'))

    const heard = () => AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text)
    await waitFor(() => expect(heard()).toEqual([expect.stringMatching(/^2\s/), expect.stringContaining('$4')]))
  })

  test('who has blocked the camera types the code, in a booking opened from a link', async () => {
    const [driver, own] = [await world.newDriver(), await newSpot()]
    const booking = await driver.book(own, Date.now())
    device.camera = { granted: false, canAskAgain: false }
    await openApp({ user: driver, link: `baylet://bookings/${booking.id}` })
    await press(t('booking.checkIn'))
    await press(t('common.openSettings'))
    expect(Linking.openSettings).toHaveBeenCalledTimes(1)

    fireEvent.changeText(screen.getByLabelText(t('scan.code')), (await host.call('readQr', own)).shortCode)
    await press(t('booking.checkIn'))
    await seen(t('status.checked_in'))
  })

  test('has reminders that come with payment, open the booking, follow an extension and go at sign-out', async () => {
    const driver = await world.newDriver()
    const { id, startAt } = await driver.book(await newSpot(), Date.now() + 3 * HOUR, { paymentMethod: 'wallet' })
    const armed = () => [...notifications.armed.values()]
    const expectMinutesFromStart = (minutes) =>
      waitFor(() =>
        expect(armed().map(({ timestamp }) => Math.round((timestamp - Date.parse(startAt)) / MINUTE))).toEqual(minutes),
      )
    const push = createNotifeeChannel()
    await openApp({
      user: driver,
      push,
      wallet: createLocalWallet(world.url, () => 'paid'),
      children: <ReminderFeed channel={push} />,
    })

    goTo('Booking', { id, open: 'payment' })
    await screen.findByText(t('pay.release'))
    await press(t('pay.amount', { price: '$4.00' }))
    await expectMinutesFromStart([-30, 105])
    expect((await driver.call('readMe')).pushToken).toMatch(/^notifee:/)

    await press(t('common.back'))
    act(() => notifications.emit(EventType.PRESS, armed()[1]))
    await press(t('extend.action'))
    await press(t('extend.by', { length: t('time.hours', { count: 1 }) }))
    await press(t('pay.amount', { price: '$2.00' }))
    await expectMinutesFromStart([-30, 165])

    await press(t('common.back'))
    await press(t('tabs.Profile'), 'tab')
    await press(t('account.signOut'))
    await expectMinutesFromStart([])
  })
})

describe('a host', () => {
  test("prints a spot's sign", async () => {
    await openApp({ user: host })
    goTo('SpotQr', { id: spot.id })
    await screen.findByLabelText(t('qr.of', spot))
    await press(t('signs.print'))

    await waitFor(() =>
      expect(printAsync).toHaveBeenCalledWith(expect.objectContaining({ html: expect.stringMatching(/A1.*<svg/s) })),
    )
  })

  test('opens each of the other screens', async () => {
    await (await world.newDriver('Test driver', 'HOSTED1')).book(spot, Date.now() + HOUR)
    await openApp({ user: host })

    for (const [name, params, text] of [
      ['ZoneForm', { id: zone.id }, t('zoneForm.hours')],
      ['SpotForm', { id: spot.id }, t('spotForm.addPhoto')],
      ['Blocks', { zoneId: zone.id }, t('blocks.none')],
      ['BlockForm', { zoneId: zone.id }, t('blocks.weekly')],
      ['HostBookings', undefined, /HOSTED1/],
      ['Earnings', undefined, t('earnings.occupancy')],
      ['Notifications', undefined, /A1/],
      ['MyBookings', undefined, t('bookings.none')],
      ['Vehicles', undefined, t('vehicle.none')],
      ['SavedZones', undefined, t('saved.none')],
    ]) {
      goTo(name, params)
      await seen(text)
      await press(t('common.back'))
    }
    for (const [tab, text] of Object.entries({ Zones: t('zones.addSpots'), Spots: /A1/, Profile: host.email })) {
      await press(t(`tabs.${tab}`), 'tab')
      await seen(text)
    }
  })

  test("keeps the Spots tab's zone while looking at another tab", async () => {
    await openApp({ user: host })
    goTo('Tabs', { screen: 'Spots', params: { zoneId: zone.id } })
    await seen(/A1/)
    await press(t('tabs.Profile'), 'tab')
    await seen(host.email)
    await press(t('tabs.Spots'), 'tab')

    await seen(/A1/)
    expect(screen.queryByText(t('zones.all'))).toBeNull()
  })

  test('is asked about a changed form only while that form is in sight', async () => {
    await openApp({ user: host })
    goTo('ZoneForm', {})
    fireEvent.changeText(await screen.findByLabelText(t('zoneForm.name')), 'Rear yard')
    await press(t('common.back'))
    await seen(t('leave.title'))
    goTo('Vehicles')

    await waitFor(() => expect(screen.queryByText(t('leave.title'))).toBeNull())
    await seen(t('vehicle.none'))
    await press(t('common.back'))
    await press(t('leave.keep'))
    expect(await screen.findByDisplayValue('Rear yard')).toBeOnTheScreen()
  })

  if (Platform.OS === 'android') {
    test('stops selecting spots with the back button, and stays in the tab', async () => {
      await openApp({ user: host })
      await press(t('tabs.Spots'), 'tab')
      await press(t('spots.select'))
      await screen.findByRole('button', { name: t('spots.stopSelecting') })

      pressAndroidBack()
      expect(await screen.findByRole('button', { name: t('spots.select') })).toBeOnTheScreen()
    })

    test('is asked before the back button drops a changed form, and a second press closes only the question', async () => {
      await openApp({ user: host })
      goTo('ZoneForm', {})
      fireEvent.changeText(await screen.findByLabelText(t('zoneForm.name')), 'Rear yard')

      pressAndroidBack()
      await seen(t('leave.title'))
      pressAndroidBack()
      expect(await screen.findByDisplayValue('Rear yard')).toBeOnTheScreen()
      expect(screen.queryByText(t('leave.title'))).toBeNull()
    })
  }
})
