import { fillTemplate, type KeysOf, type Locale, memoize, type TemplateValues } from '@baylet/rules'
import type { Language } from '@baylet/types'
import { I18n } from 'i18n-js'
import { en } from './en'
import { es } from './es'
import { fr } from './fr'

export type TextKey = KeysOf<typeof en>

export interface Voice {
  language: Language
  locale: Locale
}

const i18n = new I18n({ en, fr, es })
i18n.interpolate = (_i18n, template) => template

const templateOf = memoize((locale: Language, key: TextKey): string => i18n.t(key, { locale }))

export const translate = (language: Language, key: TextKey, values: TemplateValues = {}): string =>
  fillTemplate(templateOf(language, key), values)
