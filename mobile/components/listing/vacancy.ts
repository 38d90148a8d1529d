import type { ListedSpot, NearbyZone } from '@baylet/types'
import type { Tone } from '@/config/theme.config'
import type { Doubt } from '@/hooks/useDoubt'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'

interface Vacancy {
  tone: Tone
  label: string
}

const inDoubt = (doubt: Doubt): Vacancy => ({ tone: 'expired', label: t(`doubt.${doubt}`) })

export const vacancyOfSpot = (
  status: ListedSpot['status'] | undefined,
  takenLabel: string,
  doubt: Doubt | null,
): Vacancy => {
  if (doubt || !status) {
    return inDoubt(doubt ?? 'unknown')
  }
  return status === 'free' ? { tone: 'free', label: t('spot.free') } : { tone: 'expired', label: takenLabel }
}

export const hasRoom = ({ closed, freeSpots }: NearbyZone): boolean => !closed && freeSpots > 0

export const vacancyOfZone = (
  { totalSpots, freeSpots, closed }: NearbyZone,
  forStay: boolean,
  doubt: Doubt | null,
): Vacancy => {
  if (doubt) {
    return inDoubt(doubt)
  }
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
