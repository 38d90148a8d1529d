import { latLng } from 'leaflet'
import { memo, type ReactElement, useEffect, useState } from 'react'
import { createPortal } from 'react-dom'
import type { MapMarker } from '@/types/map'
import type { PinLayer } from './pinLayer'

export const Marker = memo(function Marker({ layer, marker }: { layer: PinLayer; marker: MapMarker }): ReactElement {
  const { lat, lng, view, label, raised, onPress } = marker
  const [element] = useState(() => Object.assign(document.createElement('div'), { className: 'map-marker' }))
  const [seen, setSeen] = useState(raised)

  useEffect(
    () => layer({ element, point: latLng(lat, lng), raised, onSeen: () => setSeen(true) }),
    [layer, element, lat, lng, raised],
  )

  return createPortal(
    onPress ? (
      <button
        type="button"
        aria-label={label}
        aria-current={raised}
        onClick={(event) => {
          event.stopPropagation()
          onPress()
        }}
      >
        {seen && view}
      </button>
    ) : (
      <div role="img" aria-label={label}>
        {seen && view}
      </div>
    ),
    element,
  )
})
