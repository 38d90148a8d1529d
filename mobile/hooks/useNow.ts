import { useEffect, useState } from 'react'
import * as ClockService from '@/services/ClockService'

/** The server's time, drawn again every so often. */
export const useNow = (everyMs = 10_000): number => {
  const [now, setNow] = useState(ClockService.serverNow)
  useEffect(() => {
    const tick = (): void => setNow(ClockService.serverNow())
    const timer = setInterval(tick, everyMs)
    const unsubscribe = ClockService.onJump(tick)
    return () => {
      clearInterval(timer)
      unsubscribe()
    }
  }, [everyMs])
  return now
}
