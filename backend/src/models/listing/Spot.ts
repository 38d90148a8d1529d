import { labelKey, type OpeningHours } from '@baylet/rules'
import { fields, type OwnSpot, type Page, type PageQuery, type Query, type Spot } from '@baylet/types'
import { getTableColumns, type SQL, sql } from 'drizzle-orm'
import * as z from 'zod'
import type { Db, Transaction } from '../database'
import { LOWEST_ID, readCursor, toPage } from '../paging'
import {
  columnNames,
  givenRows,
  givenValues,
  lookup,
  type Placeholders,
  selectList,
  statement,
  wideLookup,
} from '../statement'
import { spots, zones } from '../tables/listings'

const { labelKey: _key, qrSecret, ...publicColumns } = getTableColumns(spots)
const { id: _id, label: _label, photoUrl: _photo, ...sharedColumns } = publicColumns

export const spotFields = publicColumns

/** What spots that are added together have in common. */
type Shared = Pick<Spot, keyof typeof sharedColumns>

const insertGiven = statement<{ json: string; labels: string[]; keys: string[]; secrets: string[] }, Spot>(
  (arg) => sql`
    insert into spots (label, label_key, qr_secret, ${columnNames(sharedColumns)})
    select own.*, ${givenValues(sharedColumns)}
    from ${givenRows(sharedColumns, arg.json)}, unnest(${arg.labels}::text[], ${arg.keys}::text[], ${arg.secrets}::text[]) own
    on conflict do nothing returning ${selectList(spotFields)}`,
)

/** A spot for each label, with the secret at the same place. Leaves out those whose label is taken. */
export const insert = (tx: Transaction, shared: Shared, labels: string[], secrets: string[]): Promise<Spot[]> =>
  insertGiven(tx, { json: JSON.stringify([shared]), labels, keys: labels.map(labelKey), secrets })

export const listByIds = statement<{ ids: string[] }, Spot>(
  (arg) => sql`select ${selectList(spotFields)} from spots where id = any(${arg.ids}) order by label_key`,
)

export const update = (tx: Transaction, ids: string[], values: Partial<typeof spots.$inferSelect>): Promise<Spot[]> =>
  tx
    .update(spots)
    .set({ ...values, labelKey: values.label && labelKey(values.label) })
    .where(sql`${spots.id} = any(${sql.param(ids)})`)
    .returning(spotFields)

export const remove = statement<{ id: string }>((arg) => sql`delete from spots where id = ${arg.id}`)

/** Whoever writes a claim, or changes a booking, holds its spot's lock. Spots are always locked in the order of their ids. */
const locking = (where: SQL): SQL =>
  sql`select id, owner_id as "ownerId" from spots where ${where} order by id for no key update`

type Locked = Pick<Spot, 'id' | 'ownerId'>

export const lock = statement<{ ids: (string | null)[] }, Locked>((arg) => locking(sql`id = any(${arg.ids})`))

/** Gives no ids, of which a garage has thousands. */
export const lockInZone = statement<{ zoneId: string | null }>(
  (arg) => sql`select count(*) from (${locking(sql`zone_id = ${arg.zoneId}`)}) locked`,
)

const lockAllIn = statement<{ zoneIds: (string | null)[] }, { ids: string[] }>(
  (arg) =>
    sql`select array_to_json(array(select id from (${locking(sql`zone_id = any(${arg.zoneIds})`)}) locked)) as ids`,
)

/** Gives the spots' ids. */
export const lockInZones = async (tx: Transaction, zoneIds: (string | null)[]): Promise<string[]> =>
  (await lockAllIn(tx, { zoneIds }))[0].ids

/** What booking or blocking a spot needs to know of it and its zone. */
export interface SpotTerms extends OpeningHours, Omit<Spot, 'photoUrl' | 'active' | 'createdAt' | 'updatedAt'> {
  zoneName: string
  address: string
  currency: string
  /** Active, in a zone that is not hidden. */
  listed: boolean
}

const { id, zoneId, ownerId, label, type, size, pricePerHour, pricePerDay } = spots
const { name: zoneName, address, openTime, closeTime, timeZone, currency } = zones

export const listed = sql`(spots.active and zones.hidden_by is null)`

const WITH_ZONE = sql`spots join zones on zones.id = spots.zone_id`

const ofZone = { zoneName, address, openTime, closeTime, timeZone, currency, listed }

export const termFields = { id, zoneId, ownerId, label, type, size, pricePerHour, pricePerDay, ...ofZone }

export const readTerms = wideLookup<{ id: string | null }, SpotTerms>(
  termFields,
  (arg) => sql`${WITH_ZONE} where spots.id = ${arg.id}`,
)

const labelCursor = z.tuple([fields.storable])

/** Pages a selection of one zone's spots in the natural order of their labels. */
export const listByLabel = <Args extends object, Row extends { label: string }>(
  select: (arg: Placeholders<Args>) => SQL,
): ((db: Db, args: Args, query: PageQuery) => Promise<Page<Row>>) => {
  const listAfter = statement<Args & { after: string; limit: number }, Row>(
    (arg) => sql`${select(arg)} and label_key > ${arg.after} order by label_key limit ${arg.limit} + 1`,
  )
  return async (db, args, { cursor, limit }) => {
    const [after] = readCursor(cursor, labelCursor, [''])
    return toPage(await listAfter(db, { after: labelKey(after), limit, ...args }), limit, (row) => [row.label])
  }
}

export interface SpotSecret extends Pick<SpotTerms, 'id' | 'ownerId' | 'label' | 'zoneName' | 'listed'> {
  qrSecret: string
}

const SECRETS = sql`select ${selectList({ id, ownerId, label, zoneName, listed, qrSecret })} from ${WITH_ZONE}`

export const readSecret = lookup<{ id: string | null }, SpotSecret>((arg) => sql`${SECRETS} where spots.id = ${arg.id}`)

export const listSecrets = listByLabel<{ zoneId: string }, SpotSecret>(
  (arg) => sql`${SECRETS} where zone_id = ${arg.zoneId}`,
)

/** Zone by zone, so that a page does not sort all of a host's spots. */
const listOwnAfter = statement<
  Omit<Query<'listOwnSpots'>, 'cursor'> & { userId: string; afterName: string; afterZone: string; afterKey: string },
  OwnSpot
>(
  (arg) => sql`
    select ${selectList({ ...spotFields, zoneName, currency })} from (
      select id, name, currency, lower(name) as sorted,
        (lower(name), id) = (lower(${arg.afterName}), ${arg.afterZone}) as begun from zones
      where owner_id = ${arg.userId} and id = coalesce(${arg.zoneId}, id)
        and (lower(name), id) >= (lower(${arg.afterName}), ${arg.afterZone})
      order by sorted, id
    ) zones, lateral (
      select * from spots where zone_id = zones.id and type = coalesce(${arg.type}, type)
        and label_key > case when begun then ${arg.afterKey} else '' end
      order by label_key limit ${arg.limit} + 1
    ) spots
    order by sorted, zones.id, label_key limit ${arg.limit} + 1`,
)

const ownCursor = z.tuple([fields.storable, fields.id, fields.storable])

export const listOwn = async (db: Db, userId: string, query: Query<'listOwnSpots'>): Promise<Page<OwnSpot>> => {
  const [afterName, afterZone, afterLabel] = readCursor(query.cursor, ownCursor, ['', LOWEST_ID, ''])
  const rows = await listOwnAfter(db, { ...query, userId, afterName, afterZone, afterKey: labelKey(afterLabel) })
  return toPage(rows, query.limit, (row) => [row.zoneName, row.zoneId, row.label])
}
