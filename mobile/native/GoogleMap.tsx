import { type ReactElement, useEffect, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import MapView, { type LatLng, PROVIDER_GOOGLE, type Region as GoogleRegion } from 'react-native-maps'
import type { MapViewProps, Region } from '@/types/map'
import GoogleMarkers from './GoogleMarkers'
import { DARK_MAP, LIGHT_MAP } from './mapStyles'

/** In milliseconds. */
const MOVE_TIME = 350

const toGoogle = ({ lat, lng, latDelta, lngDelta }: Region): GoogleRegion => ({
  latitude: lat,
  longitude: lng,
  latitudeDelta: latDelta,
  longitudeDelta: lngDelta,
})

const fromGoogle = ({ latitude, longitude, latitudeDelta, longitudeDelta }: GoogleRegion): Region => ({
  lat: latitude,
  lng: longitude,
  latDelta: latitudeDelta,
  // Across the 180th meridian Android gives east minus west, which is negative.
  lngDelta: longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta,
})

const GoogleMap = ({ focus, markers, label, dark, insets, onRegionChange, onPress }: MapViewProps): ReactElement => {
  const map = useRef<MapView>(null)
  const [loaded, setLoaded] = useState(false)
  const [sized, setSized] = useState(false)
  // Before both, Android drops a move or throws, and throws on padding.
  const ready = loaded && sized

  useEffect(() => {
    if (ready) {
      map.current?.animateToRegion(toGoogle(focus), MOVE_TIME)
    }
  }, [focus, ready])

  const press = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void =>
    onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={label}
      initialRegion={toGoogle(focus)}
      {...(ready && { mapPadding: { top: 0, right: 0, bottom: 0, left: 0, ...insets } })}
      // Android reads this only once, so the style alone follows the theme.
      userInterfaceStyle="light"
      customMapStyle={dark ? DARK_MAP : LIGHT_MAP}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      moveOnMarkerPress={false}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && layout.height > 0 && setSized(true)}
      onMapReady={() => setLoaded(true)}
      onRegionChangeComplete={(region) => ready && onRegionChange?.(fromGoogle(region))}
      onPress={press}
      // A landmark takes the press for itself.
      onPoiClick={press}
    >
      <GoogleMarkers markers={markers} dark={dark} />
    </MapView>
  )
}

export default GoogleMap
