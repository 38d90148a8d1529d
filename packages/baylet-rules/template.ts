/** A function is called only if the text uses its placeholder. */
export type TemplateValues = Record<string, string | number | (() => string)>

/** Fills `%{name}` in one pass, so that a placeholder inside what a user typed stays text. */
export const fillTemplate = (template: string, values: TemplateValues): string =>
  template.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => {
    const value = values[name]
    return typeof value === 'function' ? value() : String(value)
  })

/** "section.name" for every text of a language file. */
export type KeysOf<Texts> = {
  [Section in keyof Texts & string]: `${Section}.${keyof Texts[Section] & string}`
}[keyof Texts & string]
