import { extensionRefusal, formatMoney, formatRange, formatTime, rangeOf, stayOf } from '@baylet/rules'
import type { Booking, Language, Notification } from '@baylet/types'
import { type TextKey, translate, type Voice } from '../lang/i18n'
import type { NotificationFacts } from '../models/booking/Notification'

export const placeName = (
  { zoneName, spotLabel }: Pick<Booking, 'zoneName' | 'spotLabel'>,
  language: Language,
): string =>
  zoneName && spotLabel
    ? translate(language, 'common.place', { zoneName, spotLabel })
    : translate(language, 'common.removedPlace')

const keyOf = ({ kind, userId, driverId, cancelCause, cancelReason }: NotificationFacts): TextKey => {
  const toDriver = userId === driverId
  switch (kind) {
    case 'booking_cancelled':
      if (toDriver && cancelCause === 'host' && cancelReason) {
        return 'driver.cancelled_by_host'
      }
      return `${toDriver ? 'driver' : 'host'}.${kind}`
    case 'booking_confirmed':
    case 'booking_moved':
    case 'completed_automatically':
      return `${toDriver ? 'driver' : 'host'}.${kind}`
    case 'cancelled_after_access':
    case 'spot_taken':
      return `host.${kind}`
    default:
      return `driver.${kind}`
  }
}

/** Made on reading, so that it follows the reader's language and forgets whoever has left. */
export const wordNotification = (
  facts: NotificationFacts,
  { language, locale }: Voice,
  now: number,
): Pick<Notification, 'body' | 'offer'> => {
  const { timeZone, currency, unit, rate, room } = facts
  const values = {
    driver: facts.driverName,
    plate: facts.plate,
    reason: facts.cancelReason ?? '',
    place: () => placeName(facts, language),
    taken: () => placeName({ ...facts, spotLabel: facts.movedFrom ?? facts.spotLabel }, language),
    when: () => formatRange(rangeOf(facts), timeZone, locale),
    start: () => formatTime(facts.startAt, 'time', timeZone, locale),
    end: () => formatTime(facts.endAt, 'time', timeZone, locale),
    amount: () => formatMoney(facts.amount ?? rate, currency, locale),
  }
  const body = translate(language, keyOf(facts), values)
  if (!room) {
    return { body, offer: null }
  }
  const refusal = extensionRefusal(room, unit, stayOf(Date.parse(facts.endAt), unit, 1), now)
  return {
    body: `${body} ${translate(language, `extension.${refusal ?? unit}`, values)}`,
    offer: refusal ? null : { unit, price: rate, currency },
  }
}
