import { divIcon, type LeafletMouseEvent, marker } from 'leaflet'
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react'
import { createPortal } from 'react-dom'
import type { MapMarker } from '@/types/map'
import type { PinLayer } from './pinLayer'

const RAISED = 10_000

export const Marker = ({
  layer,
  lat,
  lng,
  view,
  label,
  raised,
  onPress,
}: Omit<MapMarker, 'key'> & { layer: PinLayer }): ReactElement => {
  const [html] = useState(() => document.createElement('div'))
  const [pin] = useState(() =>
    marker([lat, lng], { icon: divIcon({ html, className: 'map-marker', iconSize: [0, 0] }), keyboard: false }),
  )
  const [seen, setSeen] = useState(false)
  // Leaflet tells a pointer's click from the end of a drag. A keyboard's click, whose detail is 0, goes to the button.
  const clicked = useEffectEvent(({ originalEvent }: LeafletMouseEvent) => originalEvent.detail > 0 && onPress?.())

  useEffect(() => {
    pin.on('click', (event) => clicked(event)).once('add', () => setSeen(true))
    return () => layer.remove(pin.off('click'))
  }, [layer, pin])

  useEffect(
    () => layer.place(pin.setLatLng([lat, lng]).setZIndexOffset(raised ? RAISED : 0)),
    [layer, pin, lat, lng, raised],
  )

  return createPortal(
    onPress ? (
      <button type="button" aria-label={label} onClick={({ detail }) => detail === 0 && onPress()}>
        {seen && view}
      </button>
    ) : (
      <div role="img" aria-label={label}>
        {seen && view}
      </div>
    ),
    html,
  )
}
