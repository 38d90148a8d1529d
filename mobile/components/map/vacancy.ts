import type { NearbyZone } from '@baylet/types'
import type { Tone } from '@/config/theme.config'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'

export const vacancyOf = (
  { totalSpots, freeSpots, closed }: NearbyZone,
  forStay: boolean,
): { tone: Tone; label: string } => {
  const free = t('map.free', { count: freeSpots })
  if (totalSpots === 0) {
    return { tone: 'expired', label: t('map.noSpots') }
  }
  if (closed) {
    // Free spots in a closed zone can still be booked by the day, or for later.
    return { tone: 'expired', label: format.facts(t(forStay ? 'map.closed' : 'map.closedNow'), freeSpots > 0 && free) }
  }
  return freeSpots > 0 ? { tone: 'free', label: free } : { tone: 'expired', label: t('map.full') }
}
