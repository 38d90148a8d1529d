import { routes } from '@baylet/types'
import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { AccessibilityInfo, AppState } from 'react-native'
import { t } from '@/lang/i18n'

export const recheck = (): void => void NetInfo.refresh()

onlineManager.subscribe((online) => online || AccessibilityInfo.announceForAccessibility(t('offline.title')))

const inForeground = (): boolean => AppState.currentState !== 'background'

/** Offline means that our server does not answer, whatever the phone thinks of its network. */
export const watch = (apiUrl: string): void => {
  NetInfo.configure({
    reachabilityUrl: apiUrl + routes.health.path,
    reachabilityMethod: 'GET',
    // Only this brings the app online: Android also reports "reachable" on its own account.
    reachabilityTest: async (response) => {
      // A reply that is left unread keeps its request open.
      await response.text()
      onlineManager.setOnline(response.ok)
      return response.ok
    },
    reachabilityShortTimeout: 3000,
    reachabilityLongTimeout: 30_000,
    reachabilityRequestTimeout: 8000,
    reachabilityShouldRun: inForeground,
    useNativeReachability: false,
  })
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(
      ({ isInternetReachable }) => isInternetReachable === false && inForeground() && setOnline(false),
    ),
  )
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state === 'active')
      if (state === 'active') {
        recheck()
      }
    })
    return () => subscription.remove()
  })
}
