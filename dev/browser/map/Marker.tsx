import { latLng } from 'leaflet'
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react'
import { createPortal } from 'react-dom'
import type { MapMarker } from '@/types/map'
import type { PinLayer } from './pinLayer'

export const Marker = ({
  layer,
  lat,
  lng,
  view,
  label,
  raised,
  onPress,
}: Omit<MapMarker, 'key'> & { layer: PinLayer }): ReactElement => {
  const [element] = useState(() => Object.assign(document.createElement('div'), { className: 'map-marker' }))
  const [seen, setSeen] = useState(false)
  const tapped = useEffectEvent(() => onPress?.())

  useEffect(
    () => layer({ element, point: latLng(lat, lng), raised, onSeen: () => setSeen(true), onTap: () => tapped() }),
    [layer, element, lat, lng, raised],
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
    element,
  )
}
