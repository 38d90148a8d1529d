import { fields, type Page } from '@baylet/types'
import * as z from 'zod'
import { invalidField } from '../refusal'

export const LOWEST_ID = '00000000-0000-0000-0000-000000000000'

export const timeCursor = z.tuple([fields.instant, fields.id])

/** A cursor is the sort key of the last row given. Without one, a list starts after `first`. */
export const readCursor = <Key>(cursor: string | undefined, schema: z.ZodType<Key>, first: NoInfer<Key>): Key => {
  try {
    return cursor ? schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString())) : first
  } catch {
    throw invalidField('cursor', 'invalid')
  }
}

/** `rows` was asked for with one row more than the limit, which tells whether there is another page. */
export const toPage = <Row>(rows: Row[], limit: number, keyOf: (row: Row) => unknown): Page<Row> => ({
  items: rows.slice(0, limit),
  nextCursor: rows.length > limit ? Buffer.from(JSON.stringify(keyOf(rows[limit - 1]))).toString('base64url') : null,
})

export const onlyPage = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null })

/** As JSON, which its items are already. */
export const encodePage = ({ items, nextCursor }: Page<string>): string =>
  `{"items":[${items.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`
