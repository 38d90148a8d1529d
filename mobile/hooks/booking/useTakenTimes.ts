import { type Range, rangeOf, toIso } from '@baylet/rules'
import { useOnline } from '@/hooks/useOnline'
import { type Loadable, useRead } from '@/hooks/useRead'

/** When a spot is booked or kept by its host, unless that may have changed. */
export const useTakenTimes = (spotId: string, day: Range): Loadable<Range[]> => {
  const query = { from: toIso(day.start), to: toIso(day.end) }
  const source = useRead('readAvailability', { id: spotId, query }, { live: true })
  const known = useOnline() && !source.doubt
  return { ...source, data: known ? source.data?.taken.map(rangeOf) : undefined }
}
