import { useId, useLayoutEffect, useSyncExternalStore } from 'react'
import { createListeners } from '@/services/listeners'

/** The ids of the open sheets, the top one last. Everything under that one is out of reach. */
let stack: string[] = []
const listeners = createListeners()

const setStack = (ids: string[]): void => {
  stack = ids
  listeners.notify()
}

export const useAnySheetOpen = (): boolean => useSyncExternalStore(listeners.subscribe, () => stack.length > 0)

/** Keeps a sheet on the stack while it is open, and says whether a later one covers it. */
export const useSheetStack = (open: boolean): boolean => {
  const id = useId()
  // From a layout effect, this update brings the sheet's portal along into the same frame.
  useLayoutEffect(() => {
    if (open) {
      setStack([...stack, id])
      return () => setStack(stack.filter((each) => each !== id))
    }
  }, [id, open])
  return useSyncExternalStore(listeners.subscribe, () => stack.slice(0, -1).includes(id))
}
