import AsyncStorage from '@react-native-async-storage/async-storage'
import { createListeners } from './listeners'

const KEY = 'baylet.clock'
/** Instances of the server may differ by this much without the app minding. */
const TOLERANCE_MS = 1000

let offset = 0
const listeners = createListeners()

export const toServerTime = (phoneTime: number): number => phoneTime + offset

/** The phone's own clock may be wrong, so "now" is always taken from here. */
export const serverNow = (): number => toServerTime(Date.now())

/** For a start without a connection. */
export const restore = async (): Promise<void> => {
  offset = Number(await AsyncStorage.getItem(KEY).catch(() => null))
}

/** The server read its clock some time between `sentAt` and now, so a slow reply alone moves nothing. */
export const sync = (serverTime: string, sentAt: number): void => {
  const read = Date.parse(serverTime)
  if (read < toServerTime(sentAt) - TOLERANCE_MS || read > serverNow() + TOLERANCE_MS) {
    offset = Math.round(read - (sentAt + Date.now()) / 2)
    void AsyncStorage.setItem(KEY, String(offset))
    listeners.notify()
  }
}

export const onJump = listeners.subscribe
