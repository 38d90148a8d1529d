import { LOCALES } from '@baylet/rules'
import { loadLocale } from '../../../mobile/native/intl'
// The tests of the rules read a wall clock in Swedish, which writes it as ISO 8601 does.
import '@formatjs/intl-datetimeformat/locale-data/sv.js'

LOCALES.forEach(loadLocale)
