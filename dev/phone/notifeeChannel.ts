import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native'
import { randomUUID } from 'expo-crypto'
import { Platform } from 'react-native'
import type { PushChannel, PushMessage } from '@/types/push'

export interface Alarm {
  /** An alarm replaces an earlier one with the same id. */
  id: string
  bookingId: string
  /** By the phone's clock. */
  time: number
  title: string
  body: string
}

export interface NotifeeChannel extends PushChannel {
  /** Leaves these armed, and no others. */
  arm(alarms: Alarm[]): Promise<void>
}

const CHANNEL = { id: 'reminders', name: 'Baylet', importance: AndroidImportance.HIGH, sound: 'default' }
/** Android keeps 50 and iOS 64. */
const MAX_ALARMS = 50
/** notifee throws on a time that has passed. In milliseconds. */
const MIN_NOTICE = 1000

/** Android reads a notification's words as HTML. */
const asText = (words: string): string =>
  Platform.OS === 'android' ? words.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : words

const replaceAlarms = async (alarms: Alarm[]): Promise<void> => {
  const [{ authorizationStatus }, armed] = await Promise.all([
    notifee.getNotificationSettings(),
    notifee.getTriggerNotificationIds(),
    notifee.createChannel(CHANNEL),
  ])
  const wanted = (authorizationStatus >= AuthorizationStatus.AUTHORIZED ? alarms : [])
    .filter(({ time }) => time > Date.now() + MIN_NOTICE)
    .sort((one, other) => one.time - other.time)
    .slice(0, MAX_ALARMS)

  await Promise.all([
    ...armed
      .filter((id) => !wanted.some((alarm) => alarm.id === id))
      .map((id) => notifee.cancelTriggerNotification(id)),
    ...wanted.map(({ id, bookingId, time, title, body }) =>
      notifee.createTriggerNotification(
        {
          id,
          title: asText(title),
          body: asText(body),
          data: { bookingId },
          android: { channelId: CHANNEL.id, pressAction: { id: 'default' } },
          ios: { sound: 'default' },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: time,
          alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
        },
      ),
    ),
  ])
}

/** Make it before the root component is registered, as notifee asks of its background handler. */
export const createNotifeeChannel = (): NotifeeChannel => {
  const handlers = new Set<(message: PushMessage) => void>()
  let unheardTap: PushMessage | undefined
  let alarms: Alarm[] = []
  let arming: Promise<unknown> = Promise.resolve()

  const deliver = (notification: Notification | undefined, opened: boolean): void => {
    const bookingId = notification?.data?.bookingId
    if (typeof bookingId !== 'string') {
      return
    }
    if (opened && handlers.size === 0) {
      unheardTap = { bookingId, opened }
    }
    handlers.forEach((handler) => handler({ bookingId, opened }))
  }

  const onEvent = async ({ type, detail }: Event): Promise<void> => {
    if (type === EventType.PRESS || type === EventType.DELIVERED) {
      deliver(detail.notification, type === EventType.PRESS)
    }
  }

  notifee.onForegroundEvent(onEvent)
  notifee.onBackgroundEvent(onEvent)
  // iOS reports the tap that started the app as an event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then((initial) => deliver(initial?.notification, true))
  }

  const arm = (latest: Alarm[]): Promise<void> => {
    alarms = latest
    // One at a time, or an earlier call could restore what a later one cleared.
    const done = arming.then(() => replaceAlarms(alarms))
    arming = Promise.allSettled([done])
    return done
  }

  return {
    arm,
    register: async () => {
      const { authorizationStatus } = await notifee.requestPermission()
      if (authorizationStatus < AuthorizationStatus.AUTHORIZED) {
        throw new Error('Notifications are not allowed')
      }
      await arm(alarms)
      return `notifee:${randomUUID()}`
    },
    onReceive: (handler) => {
      handlers.add(handler)
      if (unheardTap) {
        handler(unheardTap)
        unheardTap = undefined
      }
      return () => void handlers.delete(handler)
    },
  }
}
