import { latLng } from 'leaflet'
import { memo, type ReactElement, useEffect, useRef, useState } from 'react'
import type { MapMarker } from '@/types/map'
import type { PinLayer } from './pinLayer'

export const Marker = memo(function Marker({ layer, marker }: { layer: PinLayer; marker: MapMarker }): ReactElement {
  const { lat, lng, view, label, raised, flat, onPress } = marker
  const element = useRef<HTMLDivElement>(null)
  const [seen, setSeen] = useState(raised ?? flat)

  useEffect(
    () => layer({ element: element.current!, point: latLng(lat, lng), raised, onSeen: () => setSeen(true) }),
    [layer, lat, lng, raised],
  )

  const content = onPress ? (
    <button
      type="button"
      aria-label={label}
      aria-current={raised}
      onClick={(event) => {
        event.stopPropagation()
        onPress()
      }}
    >
      {view}
    </button>
  ) : (
    <div role="img" aria-label={label}>
      {view}
    </div>
  )
  return (
    <div ref={element} hidden className={flat ? 'map-marker flat' : 'map-marker'}>
      {seen && content}
    </div>
  )
})
