import { useEffect, useState, useSyncExternalStore } from 'react'
import * as ClockService from '@/services/ClockService'

/** The server's time, drawn again every so often. */
export const useNow = (everyMs = 10_000): number => {
  const [phoneTime, setPhoneTime] = useState(Date.now)
  useEffect(() => {
    const tick = (): void => setPhoneTime(Date.now())
    const timer = setInterval(tick, everyMs)
    // It may be the phone's clock that has jumped.
    const unsubscribe = ClockService.onJump(tick)
    return () => {
      clearInterval(timer)
      unsubscribe()
    }
  }, [everyMs])
  // Unlike the effect, this also sees a jump that comes between drawing and subscribing.
  return useSyncExternalStore(ClockService.onJump, () => ClockService.toServerTime(phoneTime))
}
