import { useLayoutEffect, useState, useSyncExternalStore } from 'react'
import { createListeners } from '@/services/listeners'

/** The levels of the open sheets. Everything under the highest is out of reach. */
let stack: number[] = []
let lastLevel = 0
const listeners = createListeners()

const setStack = (levels: number[]): void => {
  stack = levels
  listeners.notify()
}

export const useAnySheetOpen = (): boolean => useSyncExternalStore(listeners.subscribe, () => stack.length > 0)

/** Keeps a sheet on the stack while it is open. Its level is the order in which it was made, as is its portal's. */
export const useSheetStack = (open: boolean): { level: number; covered: boolean } => {
  const [level] = useState(() => ++lastLevel)
  // From a layout effect, this update brings the sheet's portal along into the same frame.
  useLayoutEffect(() => {
    if (open) {
      setStack([...stack, level])
      return () => setStack(stack.filter((each) => each !== level))
    }
  }, [level, open])
  const under = useSyncExternalStore(listeners.subscribe, () => stack.some((each) => each > level))
  return { level, covered: under || !open }
}
