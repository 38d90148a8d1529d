import type { HostFilter } from '@baylet/types'
import { useState } from 'react'
import { type Listing, useList } from '@/hooks/useRead'
import { useSettled } from '@/hooks/useSettled'
import type { ItemOf } from '@/services/queryClient'

export interface HostBookings {
  bookings: Listing<ItemOf<'listHostBookings'>>
  /** What is shown may be less than all. */
  narrowed: boolean
  text: string
  filter: HostFilter | undefined
  setText(text: string): void
  setFilter(filter: HostFilter | undefined): void
}

/** The bookings on the user's spots, with the search and the filter that narrow them. */
export const useHostBookings = (enabled: boolean, pollMs: number): HostBookings => {
  const [text, setText] = useState('')
  const [filter, setFilter] = useState<HostFilter>()
  const q = useSettled(text.trim())
  const bookings = useList('listHostBookings', { query: { q, filter } }, { enabled, pollMs, keepPrevious: true })
  return { bookings, narrowed: Boolean(q || filter || bookings.outdated), text, filter, setText, setFilter }
}
