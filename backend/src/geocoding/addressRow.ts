import type { Position } from './Geocoder'

export const ADDRESS_FIELDS = ['number', 'street', 'city', 'postcode', 'lat', 'lng'] as const
export type AddressField = (typeof ADDRESS_FIELDS)[number]

type Cell = string | number | null | undefined

export type AddressRow = Partial<Record<AddressField, Cell>> & {
  /** Where the row is in its file. */
  line?: number
  /** Why the file's reader wants it skipped. */
  fault?: string
}

export type CleanRow = Position & Record<'number' | 'street' | 'city' | 'postcode', string>

/** With its separators, a label then fits a zone's address. */
const MAX_LENGTH = 190
const MAX_NUMBER_LENGTH = 40
const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i
const HAS_WORD = /[\p{L}\p{N}]/u
const NO_VALUE = /^(null|#?n\/a|nan|\\N)$/i

const textOf = (cell: Cell): string => {
  const text = String(cell ?? '')
    .replace(/[\s\p{Cc}\p{Cs}\u200B]+/gu, ' ')
    .trim()
  return HAS_WORD.test(text) && !NO_VALUE.test(text) ? text : ''
}

/** Spreadsheets and data frames write 24 as 24.0. */
const codeOf = (cell: Cell): string => textOf(cell).replace(/^(\d+)\.00?$/, '$1')

/** They also write 98000 as 98,000. */
const postcodeOf = (cell: Cell): string => codeOf(cell).replace(/^(\d\d?)[., ](\d{3})$/, '$1$2')

/** Degrees never reach a thousand, so a comma can only be the decimal mark. */
const degreesOf = (text: string): number => {
  const plain = text.replace(',', '.').replace('−', '-')
  return DECIMAL.test(plain) ? Number(plain) : NaN
}

/** The row tidied, or the reason to skip it. */
export const cleanRow = (row: AddressRow): CleanRow | string => {
  const [number, street, city, postcode] = [
    codeOf(row.number),
    textOf(row.street),
    textOf(row.city),
    postcodeOf(row.postcode),
  ]
  const [latText, lngText] = [textOf(row.lat), textOf(row.lng)]
  const [lat, lng] = [degreesOf(latText), degreesOf(lngText)]
  if (!street) {
    return 'no street'
  }
  if (!latText || !lngText || (lat === 0 && lng === 0)) {
    return 'no coordinates'
  }
  if (Number.isNaN(lat + lng)) {
    return 'coordinates that are not decimal numbers'
  }
  if (Math.abs(lat) > 90 || Math.abs(lng) > 180) {
    return 'coordinates out of range (they must be WGS 84 degrees)'
  }
  if (number.length > MAX_NUMBER_LENGTH || number.length + street.length + city.length + postcode.length > MAX_LENGTH) {
    return 'too long for an address'
  }
  return { number, street, city, postcode, lat, lng }
}
