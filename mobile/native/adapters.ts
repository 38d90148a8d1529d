import type { Adapters } from '@/types/adapters'
import DatePicker from './DatePicker'
import GoogleMap from './GoogleMap'
import { loadLocale } from './intl'
import { locator } from './locator'
import { outlets } from './outlets'
import { secureStore } from './secureStore'
import { toFormPart } from './toFormPart'

export const phoneAdapters = {
  MapView: GoogleMap,
  DatePicker,
  secureStore,
  locator,
  outlets,
  toFormPart,
  loadLocale,
} satisfies Omit<Adapters, 'apiUrl'>
