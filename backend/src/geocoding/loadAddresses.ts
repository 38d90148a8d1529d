import { createHash } from 'node:crypto'
import { LRUCache } from 'lru-cache'
import * as Import from '../models/address/Import'
import { openDatabase } from '../models/database'
import { transaction } from '../models/transaction'
import { SetupError } from '../setupError'
import { type AddressRow, type CleanRow, cleanRow } from './addressRow'
import { labelStyleOf, readable } from './labels'
import { formsOf, numberKeyOf, wordsOf } from './matching/words'
import { describeSkipped, type ImportReport, type Tally } from './report'
import { loadTimeZones, type TimeZones } from './timeZones'

/** A CSV file's rows come several at a time, since awaiting each one costs as much as tidying it. */
type Rows = Iterable<AddressRow> | AsyncIterable<AddressRow | AddressRow[]>

const PATCHES_PER_DEGREE = 20

const keyOf = (text: string): string => wordsOf(text).join('')

const searchWords = (text: string): string => formsOf(text).flat().join(' ')

/** Without a postcode, a patch of the map about 5 km across tells one Main Street from the next. */
const areaOf = ({ postcode, lat, lng }: CleanRow): string =>
  postcode || `${Math.floor((lat + 90) * PATCHES_PER_DEGREE)}x${Math.floor((lng + 180) * PATCHES_PER_DEGREE)}`

const streetOf = (row: CleanRow, timeZones: TimeZones): Import.Street => {
  const [name, city] = [readable(row.street.normalize()), readable(row.city.normalize())]
  return {
    // The same in every import, which is how a rerun finds what is already there.
    id: createHash('sha256')
      .update([name, city, areaOf(row)].map(keyOf).join())
      .digest('hex')
      .slice(0, 32),
    name,
    nameKey: keyOf(name),
    city,
    postcode: row.postcode.toUpperCase(),
    style: labelStyleOf(timeZones.at(row)),
    nameWords: searchWords(name),
    cityWords: searchWords(city),
    postcodeWords: searchWords(row.postcode),
  }
}

const housesOf = async function* (rows: Rows, tally: Tally): AsyncGenerator<Import.StagedHouse[]> {
  const timeZones = await loadTimeZones()
  const streetIds = new LRUCache<string, string>({ max: 100_000 })
  const houseOf = (given: AddressRow): Import.StagedHouse | null => {
    tally.read++
    const row = given.fault ?? cleanRow(given)
    if (typeof row === 'string') {
      tally.skipped[row] ??= { count: 0, firstLine: given.line ?? tally.read }
      tally.skipped[row].count++
      return null
    }
    tally.usable++
    const { number, lat, lng } = row
    const spelling = [row.street, row.city, areaOf(row)].join('\n')
    let streetId = streetIds.get(spelling)
    let street: Import.Street | undefined
    if (!streetId) {
      street = streetOf(row, timeZones)
      streetId = street.id
      streetIds.set(spelling, streetId)
    }
    return { streetId, street, number, numberKey: numberKeyOf(number), lat, lng }
  }
  for await (const some of rows) {
    const houses = [some]
      .flat()
      .map(houseOf)
      .filter((house) => house !== null)
    if (houses.length > 0) {
      yield houses
    }
  }
  if (tally.usable === 0) {
    throw new SetupError(['No row holds an address.', ...describeSkipped(tally)].join('\n'))
  }
}

/** Adds the rows to the address tables of a migrated database: all that are usable or, on an error, none. */
export const loadAddresses = async (
  databaseUrl: string,
  rows: Rows,
  { replace = false } = {},
): Promise<ImportReport> => {
  const db = openDatabase(databaseUrl, { pipeline: false, max: 1 })
  return transaction(db, async (tx) => {
    const tally: Tally = { read: 0, usable: 0, skipped: {} }
    const merged = await Import.merge(tx, housesOf(rows, tally), replace)
    return { ...tally, ...merged }
  }).finally(() => db.$client.end())
}
