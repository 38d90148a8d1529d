import { useCallback, useEffect, useRef, useState } from 'react'
import { AppState } from 'react-native'
import { useAdapters } from '@/context/AdaptersContext'
import * as PositionService from '@/services/PositionService'
import * as RegionService from '@/services/RegionService'
import type { Position, Region } from '@/types/map'
import { lastCentre, type Nearby, useNearby } from './useNearby'

const VIEW_METRES = 2300
/** How far the user or the map must move for a new search to be worth it. */
export const PAN_METRES = 500

export interface MapView {
  nearby: Nearby
  /** Where the zones are searched from. */
  centre: Position | null
  /** The user's own. */
  position: Position | null
  /** True while it is being found, and afterwards why it was not. */
  locating: boolean | PositionService.NoPosition
  /** What the map was last told to show. */
  focus: Region
  setFocus(region: Region): void
  searchAt(position: Position, move: boolean): void
  recentre(): void
}

/** Where the Map looks: first where it last did, then at the user, then wherever they take it. */
export const useMapView = (): MapView => {
  const { locator } = useAdapters()
  const [centre, setCentre] = useState(lastCentre)
  const [focus, setFocus] = useState(
    centre ? RegionService.regionAround(centre, VIEW_METRES) : RegionService.WHOLE_WORLD,
  )
  const [position, setPosition] = useState<Position | null>(null)
  const [locating, setLocating] = useState<MapView['locating']>(true)
  const nearby = useNearby(centre)
  /** A new position must not pull the map away from a place that the user has chosen. */
  const following = useRef(true)

  // Once a new place's zones are in, the view widens if need be to take in the nearest.
  const [framed, setFramed] = useState(false)
  if (!framed && centre && nearby.data && !nearby.outdated) {
    setFramed(true)
    const needed = 2.6 * (nearby.data[0]?.distance ?? 0)
    if (needed > VIEW_METRES) {
      setFocus(RegionService.regionAround(centre, needed))
    }
  }

  const centreOn = useCallback(({ lat, lng }: Position, move: boolean) => {
    setLocating(false)
    setCentre({ lat: Number(lat.toFixed(4)), lng: Number(lng.toFixed(4)) })
    setFramed(!move)
    if (move) {
      setFocus(RegionService.regionAround({ lat, lng }, VIEW_METRES))
    }
  }, [])

  const searchAt = (place: Position, move: boolean): void => {
    following.current = false
    centreOn(place, move)
  }

  const locate = useCallback(
    () =>
      PositionService.locate(locator).then((found) => {
        setLocating(typeof found === 'string' && following.current && found)
        if (typeof found !== 'string') {
          setPosition(found)
          return following.current && centreOn(found, true)
        }
      }),
    [locator, centreOn],
  )
  useEffect(() => void locate(), [locate])

  // Someone who comes back to the app from elsewhere, or from allowing location in Settings, wants the zones around them.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', async (state) => {
      const found = state === 'active' && locating !== true && (await PositionService.current(locator))
      if (found) {
        setPosition(found)
        const moved = !position || !centre || RegionService.isBeyond(PAN_METRES, centre, found)
        return following.current && moved && centreOn(found, true)
      }
    })
    return () => subscription.remove()
  }, [locator, locating, position, centre, centreOn])

  const recentre = (): void => {
    following.current = true
    setLocating(true)
    void locate()
    if (centre) {
      void nearby.reload()
    }
  }

  return { nearby, centre, position, locating, focus, setFocus, searchAt, recentre }
}
