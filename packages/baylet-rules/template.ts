import { memoize } from './memoize'

/** A function is called only if the text uses its placeholder. */
export type TemplateValues = Record<string, string | number | (() => string)>

/** Text and the names of placeholders, by turns. */
const piecesOf = memoize((template: string) => template.split(/%\{(\w+)\}/))

/** Fills `%{name}` in one pass, so that a placeholder inside what a user typed stays text. */
export const fillTemplate = (template: string, values: TemplateValues): string =>
  piecesOf(template).reduce((text, piece, at) => {
    const value = at % 2 ? values[piece] : piece
    return text + (typeof value === 'function' ? value() : value)
  })

/** "section.name" for every text of a language file. */
export type KeysOf<Texts> = {
  [Section in keyof Texts & string]: `${Section}.${keyof Texts[Section] & string}`
}[keyof Texts & string]
