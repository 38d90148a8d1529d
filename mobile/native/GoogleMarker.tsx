import { memo, type ReactElement, useEffect, useState } from 'react'
import { View } from 'react-native'
import { Marker } from 'react-native-maps'
import type { MapMarker } from '@/types/map'

/** Milliseconds from a view's layout until it has surely been painted. */
const PAINT_TIME = 500
const CENTRE = { x: 0.5, y: 0.5 }
const BOTTOM_CENTRE = { x: 0.5, y: 1 }

export const levelOf = ({ flat, raised }: MapMarker): number => (flat ? 0 : raised ? 2 : 1)

/** The map copies a tracked view to a bitmap on every frame, so a marker is tracked only until it is painted. */
const GoogleMarker = ({ marker }: { marker: MapMarker }): ReactElement => {
  const [layouts, setLayouts] = useState(0)
  const [painted, setPainted] = useState<number>()

  useEffect(() => {
    const timer = setTimeout(() => setPainted(layouts), PAINT_TIME)
    return () => clearTimeout(timer)
  }, [layouts])

  return (
    <Marker
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      anchor={marker.flat ? CENTRE : BOTTOM_CENTRE}
      zIndex={levelOf(marker)}
      tracksViewChanges={painted !== layouts}
      accessibilityLabel={marker.label}
      stopPropagation
      onPress={() => marker.onPress?.()}
    >
      {/* Android sizes the bitmap by the first child, which therefore must not be flattened away. */}
      <View collapsable={false} onLayout={() => setLayouts((count) => count + 1)}>
        {marker.view}
      </View>
    </Marker>
  )
}

export default memo(GoogleMarker)
