import { ADDRESS_FIELDS, type AddressField, type AddressRow } from '../addressRow'

/** The columns that the operator named. Several, with commas between them, are joined into one field. */
export type ColumnNames = Partial<Record<AddressField, string>>

/** Where in a row each field is; -1 for a named column that is not there. */
export type Layout = Record<AddressField, number[]>

const USUAL_NAMES: Record<AddressField, string[]> = {
  number: ['number', 'housenumber', 'addrhousenumber'],
  street: ['street', 'streetname', 'addrstreet'],
  city: ['city', 'town', 'addrcity'],
  postcode: ['postcode', 'postalcode', 'zip', 'zipcode', 'addrpostcode'],
  lat: ['lat', 'latitude'],
  lng: ['lon', 'lng', 'long', 'longitude'],
}

const plain = (name: string): string => name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '')

export const layoutOf = (header: string[], names: ColumnNames): Layout => {
  const columns = header.map(plain)
  const placeOf = (name: string): number => columns.indexOf(plain(name))
  const placesOf = (field: AddressField): number[] =>
    names[field]?.split(',').filter(Boolean).map(placeOf) ??
    USUAL_NAMES[field]
      .filter((name) => columns.includes(name))
      .slice(0, 1)
      .map(placeOf)
  return Object.fromEntries(ADDRESS_FIELDS.map((field) => [field, placesOf(field)])) as Layout
}

export const rowOf = (cells: unknown[], layout: Layout, line: number): AddressRow => {
  const row: AddressRow = { line }
  for (const field of ADDRESS_FIELDS) {
    row[field] = layout[field].map((place) => cells[place]).join(' ')
  }
  return row
}

export const listFields = (fields: AddressField[], names: ColumnNames): string =>
  fields.map((field) => (names[field] ? `${field} ("${names[field]}")` : field)).join(', ')
