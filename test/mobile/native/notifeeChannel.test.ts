import { HOUR, MINUTE } from '@baylet/rules'
import { EventType } from '@notifee/react-native'
import { Platform } from 'react-native'
import { createNotifeeChannel } from '../../../dev/phone/notifeeChannel'
import { notifications } from '../support/notifee'

const alarm = (id, fromNow, values?) => ({
  id,
  bookingId: 'booking',
  time: Date.now() + fromNow,
  title: 'Soon',
  body: 'A1',
  ...values,
})
const armedIds = () => [...notifications.armed.keys()]

const registered = async () => {
  const channel = createNotifeeChannel()
  await channel.register()
  return channel
}

beforeEach(() => void notifications.reset())

test('arms what was waiting once the user allows notifications', async () => {
  const channel = createNotifeeChannel()
  const start = alarm('start', HOUR)
  await channel.arm([start])
  expect(armedIds()).toEqual([])

  expect(await channel.register()).toMatch(/^notifee:.{36}$/)
  expect(notifications.armed.get('start')).toMatchObject({ timestamp: start.time, data: { bookingId: 'booking' } })
})

test('gives no token if the user says no', async () => {
  notifications.answer = 0
  await expect(createNotifeeChannel().register()).rejects.toThrow('not allowed')
})

test('moves an alarm whose time changed, and clears one that is gone, after a restart too', async () => {
  await (await registered()).arm([alarm('start', HOUR), alarm('end', 2 * HOUR)])
  const later = alarm('end', 3 * HOUR)
  await createNotifeeChannel().arm([later])

  expect([...notifications.armed.values()]).toMatchObject([{ id: 'end', timestamp: later.time }])
})

test('the last of several overlapping calls wins, even after one has failed', async () => {
  const channel = await registered()
  await expect(channel.arm([alarm('', HOUR)])).rejects.toThrow('notifee')
  await Promise.all([channel.arm([alarm('first', HOUR)]), channel.arm([alarm('second', HOUR)])])

  expect(armedIds()).toEqual(['second'])
})

test('skips times that have passed, and keeps the soonest 50', async () => {
  const ahead = Array.from({ length: 70 }, (_, index) => alarm(`in ${index + 1} h`, (index + 1) * HOUR))
  await (await registered()).arm([alarm('past', -MINUTE), ...ahead].reverse())

  expect(armedIds()).toEqual(ahead.slice(0, 50).map(({ id }) => id))
})

test("a zone's name stays text", async () => {
  await (await registered()).arm([alarm('start', HOUR, { body: '<b>B&B' })])
  expect(notifications.armed.get('start').body).toBe(Platform.select({ ios: '<b>B&B', android: '&lt;b>B&amp;B' }))
})

test('tells an arrival from a tap, until the handler is removed', () => {
  const handler = jest.fn()
  const remove = createNotifeeChannel().onReceive(handler)
  const notification = { data: { bookingId: 'booking' } }
  notifications.emit(EventType.DELIVERED, notification)
  notifications.emit(EventType.DISMISSED, notification)
  notifications.emit(EventType.PRESS, notification)
  remove()
  notifications.emit(EventType.DELIVERED, notification)

  expect(handler.mock.calls.flat()).toEqual([
    { bookingId: 'booking', opened: false },
    { bookingId: 'booking', opened: true },
  ])
})

test('keeps the tap that started the app for the first handler', async () => {
  notifications.launchedBy = { data: { bookingId: 'booking' } }
  const channel = await registered()
  if (Platform.OS === 'ios') {
    notifications.emit(EventType.PRESS, notifications.launchedBy)
  }
  const [first, second] = [jest.fn(), jest.fn()]
  channel.onReceive(first)
  channel.onReceive(second)

  expect(first.mock.calls).toEqual([[{ bookingId: 'booking', opened: true }]])
  expect(second).not.toHaveBeenCalled()
})
