import { type ReactNode, useState } from 'react'
import type { MapMarker } from '@/types/map'
import GoogleMarker, { levelOf } from './GoogleMarker'

const LEVELS = [0, 1, 2]

const useOrderOfArrival = (keys: string[]): string[] => {
  const [last, setLast] = useState(keys)
  const present = new Set(keys)
  const order = [...new Set([...last.filter((key) => present.has(key)), ...keys])]
  if (order.join() !== last.join()) {
    setLast(order)
  }
  return order
}

/**
 * Android's map forgets a marker when another is inserted in its place, so markers are only ever appended. React Native
 * sorts them by level first, so those above a new one are made again.
 */
const GoogleMarkers = ({ markers, dark }: { markers: MapMarker[]; dark: boolean }): ReactNode => {
  const below = LEVELS.map((level) => markers.flatMap((marker) => (levelOf(marker) < level ? marker.key : [])).join())
  const byKey = new Map(
    markers.map((marker) => [[marker.key, marker.raised, dark, below[levelOf(marker)]].join(), marker]),
  )
  return useOrderOfArrival([...byKey.keys()]).map((key) => <GoogleMarker key={key} marker={byKey.get(key)!} />)
}

export default GoogleMarkers
