import type { NearbyZone } from '@baylet/types'
import { memo, type ReactNode, useMemo } from 'react'
import { useWindowDimensions } from 'react-native'
import Supercluster from 'supercluster'
import { hasRoom, vacancyOfZone } from '@/components/listing/vacancy'
import { useAdapters } from '@/context/AdaptersContext'
import { useIsDark } from '@/context/PaletteContext'
import type { Doubt } from '@/hooks/useDoubt'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import type { MapMarker, MapViewProps, Position, Region } from '@/types/map'
import { Pin, PositionDot } from './Pins'

interface ZoneMapProps extends Pick<MapViewProps, 'focus' | 'insets' | 'onRegionChange'> {
  zones: NearbyZone[]
  forStay: boolean
  doubt: Doubt | null
  /** Of what the map shows now. */
  zoom: number
  position: Position | null
  selectedId: string | null
  onSelect(id: string | null): void
  onFocus(region: Region): void
}

const TILE = 256
/** Pins that would be closer than this many points become one. */
const CROWDED = 54

export const zoomOf = ({ lngDelta }: Region, width: number): number =>
  Math.round(Math.log2((360 * width) / TILE / lngDelta))

const priceOf = (zones: NearbyZone[]): string | undefined => {
  const free = zones.filter(hasRoom)
  const prices = (free.length > 0 ? free : zones).flatMap((zone) => zone.lowestPrice ?? [])
  return prices.length > 0 ? format.moneyBriefly(Math.min(...prices), zones[0].currency) : undefined
}

const ZoneMap = ({
  zones,
  forStay,
  doubt,
  zoom,
  position,
  selectedId,
  onSelect,
  onFocus,
  ...map
}: ZoneMapProps): ReactNode => {
  const { MapView } = useAdapters()
  const tilesAcross = useWindowDimensions().width / TILE

  const index = useMemo(
    () =>
      new Supercluster<{ zone: NearbyZone }>({ radius: CROWDED, extent: TILE, maxZoom: 16 }).load(
        zones.map((zone) => ({
          type: 'Feature',
          properties: { zone },
          geometry: { type: 'Point', coordinates: [zone.lng, zone.lat] },
        })),
      ),
    [zones],
  )

  const pins = useMemo(
    () =>
      index
        .getClusters([-180, -90, 180, 90], zoom)
        .map(({ geometry, properties }): MapMarker & { zoneId?: string; text?: string } => {
          const [lng, lat] = geometry.coordinates
          const members =
            'cluster' in properties
              ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.zone)
              : [properties.zone]
          const text = priceOf(members)
          // They keep their colour for the moment of a check, or the whole map would blink.
          const full = doubt === 'unknown' || !members.some(hasRoom)
          const base = { lat, lng, key: [members[0].id, members.length, text, full].join() }
          if ('cluster' in properties) {
            const delta = (360 * tilesAcross) / 2 ** index.getClusterExpansionZoom(properties.cluster_id)
            return {
              ...base,
              label: t('map.cluster', { zones: members.length }),
              view: <Pin text={text && `${text}+`} count={members.length} full={full} />,
              onPress: () => onFocus({ lat, lng, latDelta: delta / 4, lngDelta: delta }),
            }
          }
          const [zone] = members
          const label = [zone.name, text, vacancyOfZone(zone, forStay, doubt).label].filter(Boolean).join(', ')
          return {
            ...base,
            label,
            text,
            zoneId: zone.id,
            view: <Pin text={text} full={full} />,
            onPress: () => onSelect(zone.id),
          }
        }),
    [index, zoom, tilesAcross, forStay, doubt, onFocus, onSelect],
  )

  const markers = useMemo(
    (): MapMarker[] => [
      ...pins.map((pin) =>
        pin.zoneId === selectedId ? { ...pin, raised: true, view: <Pin selected text={pin.text} /> } : pin,
      ),
      ...(position ? [{ ...position, key: 'position', flat: true, label: t('map.you'), view: <PositionDot /> }] : []),
    ],
    [pins, selectedId, position],
  )

  return <MapView {...map} markers={markers} label={t('map.label')} dark={useIsDark()} onPress={() => onSelect(null)} />
}

export default memo(ZoneMap)
