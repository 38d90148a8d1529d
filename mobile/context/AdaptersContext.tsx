import { createContext, use } from 'react'
import type { Adapters } from '@/types/adapters'

export const AdaptersContext = createContext<Adapters | null>(null)

export const useAdapters = (): Adapters => use(AdaptersContext) as Adapters
