import { DeviceEventEmitter, NativeModules } from 'react-native'

/** The native half of notifee. Its JavaScript half, which checks every notification and trigger, is the real one. */
export const notifications = {
  /** -1 is not asked yet, 0 refused and 1 allowed. */
  status: -1,
  answer: 1,
  armed: new Map(),
  launchedBy: null,
  reset: () => Object.assign(notifications, { status: -1, answer: 1, armed: new Map(), launchedBy: null }),
  emit: (type, notification) =>
    DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail: { notification } }),
}

NativeModules.NotifeeApiModule = {
  ANDROID_API_LEVEL: 35,
  addListener: () => {},
  removeListeners: () => {},
  createChannel: async () => {},
  requestPermission: async () => ({ authorizationStatus: (notifications.status = notifications.answer) }),
  getNotificationSettings: async () => ({ authorizationStatus: notifications.status }),
  getInitialNotification: async () => notifications.launchedBy && { notification: notifications.launchedBy },
  getTriggerNotificationIds: async () => [...notifications.armed.keys()],
  createTriggerNotification: async (notification, { timestamp }) =>
    notifications.armed.set(notification.id, { ...notification, timestamp }),
  cancelTriggerNotification: async (id) => notifications.armed.delete(id),
  cancelAllNotificationsWithIds: async (ids) => ids.forEach((id) => notifications.armed.delete(id)),
}
