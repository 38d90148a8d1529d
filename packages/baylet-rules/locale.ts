import type { Language } from '@baylet/types'

/** The locales whose date and number formats the app carries. */
export const LOCALES = ['en', 'en-AU', 'en-CA', 'en-GB', 'fr', 'fr-CA', 'es', 'es-419'] as const
export type Locale = (typeof LOCALES)[number]

const REGIONAL: Record<Language, { regions: RegExp; locale: Locale }[]> = {
  en: [
    { regions: /^(US|PH)$/, locale: 'en' },
    { regions: /^(AU|NZ|IN)$/, locale: 'en-AU' },
    { regions: /^CA$/, locale: 'en-CA' },
    { regions: /./, locale: 'en-GB' },
  ],
  fr: [{ regions: /^CA$/, locale: 'fr-CA' }],
  es: [{ regions: /^(419|US|MX|PR|DO|GT|HN|NI|PA|PE|SV)$/, locale: 'es-419' }],
}

/** The closest of them for a language as it is written in a region. */
export const localeFor = (language: Language, region = ''): Locale =>
  REGIONAL[language].find(({ regions }) => regions.test(region.toUpperCase()))?.locale ?? language
