import { sql } from 'drizzle-orm'
import { customType, doublePrecision, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { spherePoint } from '../sphere'
import { cube } from './columns'

/** The order in which a country writes the parts of an address. */
export type LabelStyle = 'english' | 'french' | 'continental'

/** A band of latitude is 111 m wide. */
export const BANDS_PER_DEGREE = sql.raw('1000')

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' })

const searchable = {
  city: text().notNull(),
  postcode: text().notNull(),
  style: text().$type<LabelStyle>().notNull(),
  words: tsvector().notNull(),
  houses: integer().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  point: cube().generatedAlwaysAs(spherePoint(sql`lat`, sql`lng`)),
}

/** A street has a row for each town and postcode that it runs through. */
export const streets = pgTable(
  'streets',
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    nameKey: text().notNull(),
    cityWords: tsvector().notNull(),
    postcodeWords: tsvector().notNull(),
    ...searchable,
  },
  (table) => [
    index('streets_by_word').using('gin', table.words).with({ fastupdate: false }),
    index('streets_by_place').using('gist', table.point),
    index('streets_without_city')
      .on(table.nameKey, table.lat)
      .where(sql`city = ''`),
  ],
)

/** Towns and postcodes, worked out from the streets by each import. */
export const localities = pgTable('localities', searchable, (table) => [
  index('localities_by_word').using('gin', table.words).with({ fastupdate: false }),
  index('localities_by_place').using('gist', table.point),
])

export const addresses = pgTable(
  'addresses',
  {
    // Only the import writes here, and a foreign key would cost it a look-up for each row.
    streetId: uuid().notNull(),
    /** Sorts a street's houses in numeric order. Empty for a point that has no number. */
    numberKey: text().notNull(),
    number: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.streetId, table.numberKey] }),
    // A B-tree is quicker to fill than a GiST index, and is enough for a short, fixed radius.
    index('addresses_by_place').on(sql`floor(lat * ${BANDS_PER_DEGREE})`, table.lng),
  ],
)

/** Leads from a mistyped word to the words of streets and towns that it may stand for. */
export const spellings = pgTable('spellings', { stem: text().notNull(), word: text().notNull() }, (table) => [
  primaryKey({ columns: [table.stem, table.word] }),
])
