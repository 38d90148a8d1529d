import { fillTemplate, type KeysOf, type Locale, localeFor, memoize, type TemplateValues } from '@baylet/rules'
import { type Language, LANGUAGES } from '@baylet/types'
import { getLocales } from 'expo-localization'
import { I18n } from 'i18n-js'
import { en } from './en'
import { es } from './es'
import { fr } from './fr'

export type TextKey = KeysOf<typeof en>

const i18n = new I18n({ en, fr, es })
i18n.interpolate = (_i18n, template) => template
i18n.pluralization.register('fr', (_i18n, count) => [count < 2 ? 'one' : 'other'])

/** How the app speaks at present. */
export const voice: { language: Language; locale: Locale; miles: boolean } = {
  language: 'en',
  locale: 'en',
  miles: false,
}

let loadLocale: ((locale: Locale) => void) | undefined

export const onLocale = (listener: typeof loadLocale): void => {
  loadLocale = listener
}

/** Without a choice, the first of the phone's languages that Baylet has. Formats follow the phone's region. */
export const speak = (choice?: Language): void => {
  const phone = getLocales()
  const region = phone[0].regionCode ?? ''
  const [known = 'en'] = phone.flatMap(({ languageCode }) => LANGUAGES.filter((language) => language === languageCode))
  const language = choice ?? known
  Object.assign(voice, { language, locale: localeFor(language, region), miles: ['US', 'GB'].includes(region) })
  loadLocale?.(voice.locale)
}

const templateOf = memoize((locale: Language, key: TextKey, count: number): string => i18n.t(key, { locale, count }))

/** A `count` picks the singular or the plural, which in these languages is the same from 2 on. */
export const t = (key: TextKey, values: TemplateValues = {}): string =>
  fillTemplate(templateOf(voice.language, key, Math.min(2, Number(values.count ?? 0))), values)
