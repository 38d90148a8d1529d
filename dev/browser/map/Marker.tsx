import { divIcon, type LeafletMouseEvent, type Map, marker } from 'leaflet'
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react'
import { createPortal } from 'react-dom'
import type { MapMarker } from '@/types/map'

const RAISED = 10_000

export const Marker = ({
  map,
  lat,
  lng,
  view,
  label,
  raised,
  onPress,
}: Omit<MapMarker, 'key'> & { map: Map }): ReactElement => {
  const [html] = useState(() => document.createElement('div'))
  const [pin] = useState(() =>
    marker([lat, lng], { icon: divIcon({ html, className: 'map-marker', iconSize: [0, 0] }), keyboard: false }),
  )
  // Leaflet tells a pointer's click from the end of a drag. A keyboard's click, whose detail is 0, goes to the button.
  const clicked = useEffectEvent(({ originalEvent }: LeafletMouseEvent) => originalEvent.detail > 0 && onPress?.())

  useEffect(() => {
    pin.addTo(map).on('click', (event) => clicked(event))
    return () => void pin.off('click').remove()
  }, [map, pin])

  useEffect(() => void pin.setLatLng([lat, lng]).setZIndexOffset(raised ? RAISED : 0), [pin, lat, lng, raised])

  return createPortal(
    onPress ? (
      <button type="button" aria-label={label} onClick={({ detail }) => detail === 0 && onPress()}>
        {view}
      </button>
    ) : (
      <div role="img" aria-label={label}>
        {view}
      </div>
    ),
    html,
  )
}
