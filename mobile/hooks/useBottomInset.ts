import { useSyncExternalStore } from 'react'
import { Keyboard } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

const subscribe = (listener: () => void): (() => void) => {
  const subscriptions = (['keyboardDidShow', 'keyboardDidHide'] as const).map((event) =>
    Keyboard.addListener(event, listener),
  )
  return () => subscriptions.forEach((subscription) => subscription.remove())
}

/** The room to leave for the home bar, which the keyboard covers while it is up. */
export const useBottomInset = (): number => {
  const { bottom } = useSafeAreaInsets()
  return useSyncExternalStore(subscribe, () => Keyboard.isVisible()) ? 0 : bottom
}
