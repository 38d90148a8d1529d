import type { ReactElement } from 'react'

export interface Position {
  lat: number
  lng: number
}

/** A centre, and the degrees from edge to edge. */
export interface Region extends Position {
  latDelta: number
  lngDelta: number
}

export interface MapMarker extends Position {
  /** This or `raised` changes whenever `view` would look different, so that a map may draw each look once. */
  key: string
  /** Its bottom centre stands on the position. */
  view: ReactElement
  label: string
  /** Drawn over the others. */
  raised?: boolean
  /** It lies on the ground instead, centred on the position, and leaves taps to the pins. */
  flat?: boolean
  onPress?(): void
}

/** Fills its parent. */
export interface MapViewProps {
  /** The map starts here, and moves here each time that it gets a new object. */
  focus: Region
  markers: MapMarker[]
  label: string
  dark: boolean
  /** What the app draws over the map. The map's centre and credits keep clear of it. */
  insets?: { top: number; bottom: number }
  /** Once a move has ended. */
  onRegionChange?(region: Region): void
  onPress?(position: Position): void
}
