import { type Range, rangeOf, toIso } from '@baylet/rules'
import { type Loadable, useRead } from '@/hooks/useRead'

/** When a spot is booked or kept by its host. Nothing is asked until the day is known. */
export const useTakenTimes = (spotId: string, day: Range | undefined): Loadable<Range[]> => {
  const query = day && { from: toIso(day.start), to: toIso(day.end) }
  const source = useRead('readAvailability', { id: spotId, query }, { enabled: Boolean(day) })
  return { ...source, data: source.data?.taken.map(rangeOf) }
}
