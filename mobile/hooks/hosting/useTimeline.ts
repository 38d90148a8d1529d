import { localDate, shiftDate } from '@baylet/rules'
import { MAX_PAGE_SIZE, type OwnZone, type TimelineRow } from '@baylet/types'
import { useState } from 'react'
import { useNow } from '@/hooks/useNow'
import { type Listing, useList } from '@/hooks/useRead'

export interface TimelineState {
  zone: OwnZone
  date: string
  now: number
  rows: Listing<TimelineRow>
  chooseZone(id: string): void
  stepDay(step: number): void
}

/** A day in one of the host's zones, at first today in the largest. Null without a zone. */
export const useTimeline = (zones: OwnZone[] = [], enabled: boolean, pollMs: number): TimelineState | null => {
  const now = useNow()
  const [chosenId, chooseZone] = useState<string>()
  const [daysAhead, setDaysAhead] = useState(0)
  const zone = zones.find(({ id }) => id === chosenId) ?? [...zones].sort((a, b) => b.spotCount - a.spotCount).at(0)
  const date = shiftDate(localDate(now, zone?.timeZone ?? 'UTC'), daysAhead)
  const rows = useList(
    'readTimeline',
    { id: zone?.id ?? '', query: { date, limit: MAX_PAGE_SIZE } },
    { enabled: enabled && zone !== undefined, pollMs },
  )
  return zone ? { zone, date, now, rows, chooseZone, stepDay: (step) => setDaysAhead(daysAhead + step) } : null
}
