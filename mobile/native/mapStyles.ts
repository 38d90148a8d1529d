import type { MapStyleElement } from 'react-native-maps'
import { PALETTES } from '@/config/theme.config'

const { page, card, border, muted } = PALETTES.dark

const paint = (featureType: string, elementType: string, color: string): MapStyleElement => ({
  featureType,
  elementType,
  stylers: [{ color }],
})

/** Shops' own pins would compete with the zones'. */
export const LIGHT_MAP: MapStyleElement[] = [{ featureType: 'poi.business', stylers: [{ visibility: 'off' }] }]

export const DARK_MAP: MapStyleElement[] = [
  paint('all', 'geometry', card),
  paint('all', 'labels.text.fill', muted),
  paint('all', 'labels.text.stroke', page),
  paint('landscape.man_made', 'geometry.stroke', border),
  paint('poi.park', 'geometry', '#1D2B1F'),
  paint('road', 'geometry', border),
  paint('road.highway', 'geometry', '#574E47'),
  paint('transit.line', 'geometry', border),
  paint('water', 'geometry', '#10222F'),
  { elementType: 'labels.icon', stylers: [{ saturation: -60 }, { lightness: -30 }] },
  ...LIGHT_MAP,
]
