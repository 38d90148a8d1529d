import { useEffect } from 'react'
import { BackHandler, Platform } from 'react-native'

/** While active, Android's back button does this instead of leaving the screen. */
export const useBackButton = (active: boolean, onBack: () => void): void => {
  useEffect(() => {
    if (Platform.OS !== 'android' || !active) {
      return
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack()
      return true
    })
    return () => subscription.remove()
  }, [active, onBack])
}
