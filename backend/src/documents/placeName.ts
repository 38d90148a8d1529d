import type { Booking, Language } from '@baylet/types'
import { translate } from '../lang/i18n'

export const placeName = (
  { zoneName, spotLabel }: Pick<Booking, 'zoneName' | 'spotLabel'>,
  language: Language,
): string =>
  zoneName && spotLabel
    ? translate(language, 'common.place', { zoneName, spotLabel })
    : translate(language, 'common.removedPlace')
