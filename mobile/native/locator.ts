import * as Location from 'expo-location'
import type { Locator } from '@/types/adapters'
import type { Position } from '@/types/map'

/** An older fix may be from another town. In milliseconds. */
const MAX_AGE = 15 * 60_000

const toPosition = ({ coords }: Location.LocationObject): Position => ({ lat: coords.latitude, lng: coords.longitude })

export const locator: Locator = {
  requestPermission: async () => {
    const { granted, canAskAgain } = await Location.requestForegroundPermissionsAsync()
    if (granted) {
      return 'granted'
    }
    return canAskAgain ? 'denied' : 'blocked'
  },
  current: async (mayAsk) =>
    toPosition(
      await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: mayAsk,
      }),
    ),
  lastKnown: async () => {
    const fix = await Location.getLastKnownPositionAsync({ maxAge: MAX_AGE })
    return fix && toPosition(fix)
  },
}
