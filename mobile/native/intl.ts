/* eslint-disable @typescript-eslint/no-require-imports -- A locale's data is slow to parse, so it waits until it is needed. */
// Hermes' own Intl has no time zone offsets, plural rules or units, and differs between iOS and Android.
import '@formatjs/intl-locale/polyfill-force.js'
import '@formatjs/intl-pluralrules/polyfill-force.js'
import '@formatjs/intl-pluralrules/locale-data/en.js'
import '@formatjs/intl-pluralrules/locale-data/es.js'
import '@formatjs/intl-pluralrules/locale-data/fr.js'
import '@formatjs/intl-numberformat/polyfill-force.js'
import '@formatjs/intl-datetimeformat/polyfill-force.js'
import '@formatjs/intl-datetimeformat/locale-data/en.js'
import '@formatjs/intl-datetimeformat/add-all-tz.js'
import type { Locale } from '@baylet/rules'

const LOADERS: Record<Locale, () => void> = {
  en: () => require('@formatjs/intl-numberformat/locale-data/en.js'),
  'en-AU': () => require('@formatjs/intl-numberformat/locale-data/en-AU.js'),
  'en-CA': () => require('@formatjs/intl-numberformat/locale-data/en-CA.js'),
  'en-GB': () => require('@formatjs/intl-numberformat/locale-data/en-GB.js'),
  fr: () => require('@formatjs/intl-numberformat/locale-data/fr.js'),
  'fr-CA': () => require('@formatjs/intl-numberformat/locale-data/fr-CA.js'),
  es: () => require('@formatjs/intl-numberformat/locale-data/es.js'),
  'es-419': () => require('@formatjs/intl-numberformat/locale-data/es-419.js'),
}

export const loadLocale = (locale: Locale): void => LOADERS[locale]()

// Time zone offsets are read in English, whatever the user's language.
loadLocale('en')
