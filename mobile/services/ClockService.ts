/** A smaller difference is the network's delay, not a different clock. */
const TOLERANCE_MS = 2000

let offset = 0
const listeners = new Set<() => void>()

export const toServerTime = (phoneTime: number): number => phoneTime + offset

/** The phone's own clock may be wrong, so "now" is always taken from here. */
export const serverNow = (): number => toServerTime(Date.now())

export const sync = (serverTime: string): void => {
  const measured = Date.parse(serverTime) - Date.now()
  if (Math.abs(measured - offset) > TOLERANCE_MS) {
    offset = measured
    listeners.forEach((listener) => listener())
  }
}

export const onJump = (listener: () => void): (() => void) => {
  listeners.add(listener)
  return () => listeners.delete(listener)
}
