import type { SpotSize, SpotType } from '@baylet/types'
import { createContext, type ReactNode, startTransition, use, useMemo, useState } from 'react'
import { NEXT_HOUR } from '@/services/StayService'
import type { Stay } from '@/types/stay'

/** What the driver is looking for. It carries from the Map through to the Booking Form. */
export interface Search {
  /** Null shows what is free now, at hourly prices. */
  stay: Stay | null
  spot: { type?: SpotType; size?: SpotSize; maxPrice?: number }
  zone: { covered?: true; stepFree?: true }
}

const ANYTHING_NOW: Search = { stay: null, spot: {}, zone: {} }

export const withoutFilters = ({ stay }: Search): Search => ({ ...ANYTHING_NOW, stay })

export const filterCount = ({ spot, zone }: Search): number =>
  Object.values({ ...spot, ...zone }).filter((value) => value !== undefined).length

/** The top price is for the whole stay, so it follows the stay's length, and is dropped if the unit changes. */
export const withStay = (search: Search, stay: Stay | null): Search => {
  const [before, after] = [search.stay ?? NEXT_HOUR, stay ?? NEXT_HOUR]
  const top = before.unit === after.unit ? search.spot.maxPrice : undefined
  return {
    ...search,
    stay,
    spot: { ...search.spot, maxPrice: top && Math.round((top * after.quantity) / before.quantity) },
  }
}

type SearchValue = [Search, (search: Search) => void]

const SearchContext = createContext<SearchValue | null>(null)

export const useSearch = (): SearchValue => use(SearchContext) as SearchValue

export const SearchProvider = ({ children }: { children: ReactNode }): ReactNode => {
  const [search, setSearch] = useState(ANYTHING_NOW)
  // The sheet that changes it closes without waiting for the map to be drawn again.
  const value = useMemo((): SearchValue => [search, (wanted) => startTransition(() => setSearch(wanted))], [search])
  return <SearchContext value={value}>{children}</SearchContext>
}
