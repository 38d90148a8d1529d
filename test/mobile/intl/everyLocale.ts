import { LOCALES } from '@baylet/rules'
import { loadLocale } from '../../../mobile/native/intl'

LOCALES.forEach(loadLocale)
