import * as z from '@baylet/zod'
import { problem } from '../problems'

export const LANGUAGES = ['en', 'fr', 'es'] as const
export type Language = (typeof LANGUAGES)[number]

export const MAX_PAGE_SIZE = 200
/** In minor units. */
export const MAX_PRICE = 100_000_000

// PostgreSQL cannot store NUL, and half a surrogate pair would be stored as another character.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u
const LINE_BREAK_OR_CONTROL = /[\u0001-\u001F\u007F-\u009F\u2028\u2029]/
// No script piles up this many marks, and the time to normalize a pile grows with its square.
const PILE_OF_MARKS = /[\p{M}\uFF9E\uFF9F]{31}/u

export const storable = z
  .string()
  .refine((value) => !UNSTORABLE.test(value) && !PILE_OF_MARKS.test(value), { ...problem('characters'), abort: true })

/** Free text that may span lines. */
export const paragraph = (min: number, max: number): z.ZodString => storable.trim().normalize('NFC').min(min).max(max)

/** One line of text, with runs of white space folded into one space. */
export const line = (min: number, max: number): z.ZodString =>
  storable
    .overwrite((value) => value.normalize('NFC').replace(/\s+/g, ' ').trim())
    .min(min)
    .max(max)
    .refine((value) => !LINE_BREAK_OR_CONTROL.test(value), problem('characters'))

/** Absent leaves a value as it is; null or blank clears it. */
export const clearable = (text: z.ZodString): z.ZodOptional<z.ZodType<string | null, string | null>> =>
  text
    .nullable()
    .transform((value) => value || null)
    .optional()

export const id = z.guid().toLowerCase()

const inOurEra = (value: string): boolean => value >= '2000' && value < '2200'

/** Any offset comes in; UTC comes out. */
export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .refine(inOurEra, { ...problem('date'), abort: true })
  .overwrite((value) => new Date(value).toISOString())

export const calendarDate = z.iso.date().refine(inOurEra, problem('date'))
export const month = z.string().refine((value) => /^2[01]\d\d-(0[1-9]|1[0-2])$/.test(value), problem('month'))

export const clockTime = z
  .string()
  .trim()
  .overwrite((value) => value.replace(/^\d:/, '0$&'))
  .refine((value) => /^([01]\d|2[0-3]):[0-5]\d$/.test(value), problem('clockTime'))

export const latitude = z.number().min(-90).max(90)
export const longitude = z.number().min(-180).max(180)
export const price = z.int().min(0).max(MAX_PRICE)
export const amount = z.int().min(0)
/** 0 is Sunday. */
export const weekday = z.int().min(0).max(6)

/** A number in a query string. Unlike `z.coerce`, it does not read an empty value as 0. */
export const queryNumber = (schema: z.ZodNumber): z.ZodType<number, number> =>
  z.preprocess((value: number) => (String(value).trim() === '' ? value : Number(value)), schema)

export const queryFlag: z.ZodType<boolean, boolean> = z.preprocess((value: boolean) => String(value), z.stringbool())

export const pageQuery = z.object({
  limit: queryNumber(z.int().min(1).max(MAX_PAGE_SIZE)).default(50),
  cursor: storable.max(1000).optional(),
})
export type PageQuery = z.output<typeof pageQuery>

export interface Page<Item> {
  items: Item[]
  nextCursor: string | null
}

export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() })
