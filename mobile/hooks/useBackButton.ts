import { useEffect, useRef } from 'react'
import { BackHandler, Platform } from 'react-native'

/** While active, Android's back button does this instead of leaving the screen. Whoever became active last gets it. */
export const useBackButton = (active: boolean, onBack: () => void): void => {
  // Not `useEffectEvent`, which React 19.2 leaves stale in a `memo`.
  const latest = useRef(onBack)
  useEffect(() => {
    latest.current = onBack
  })
  useEffect(() => {
    if (Platform.OS !== 'android' || !active) {
      return
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      latest.current()
      return true
    })
    return () => subscription.remove()
  }, [active])
}
