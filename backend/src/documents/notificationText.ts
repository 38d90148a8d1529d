import {
  addedStay,
  cityOf,
  extensionRefusal,
  formatMoney,
  formatRange,
  formatTime,
  memoize,
  MINUTE,
  offsetAt,
  rangeOf,
} from '@baylet/rules'
import type { Language, Notification } from '@baylet/types'
import { type TextKey, translate, type Voice } from '../lang/i18n'
import type { NotificationFacts } from '../models/inbox/Notification'
import { placeName } from './placeName'

const zoneNote = memoize((language: Language, timeZone: string) =>
  translate(language, 'common.zoneTime', { city: cityOf(timeZone) }),
)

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

/**
 * Made on reading, so that it follows the reader's language and forgets whoever has left. Times name their zone unless
 * the reader's clock, `readerOffset` minutes ahead of UTC, is known to show the same.
 */
export const wordNotification = (
  facts: NotificationFacts,
  { language, locale }: Voice,
  now: number,
  readerOffset?: number,
): Pick<Notification, 'body' | 'offer'> => {
  const { timeZone, currency, unit, rate, room } = facts
  const zoned = (time: string): string =>
    readerOffset !== undefined && readerOffset * MINUTE === offsetAt(now, timeZone)
      ? time
      : `${time} ${zoneNote(language, timeZone)}`
  const values = {
    driver: facts.driverName,
    plate: facts.plate,
    reason: facts.cancelReason ?? '',
    place: () => placeName(facts, language),
    taken: () => placeName({ ...facts, spotLabel: facts.movedFrom ?? facts.spotLabel }, language),
    when: () => zoned(formatRange(rangeOf(facts), timeZone, locale)),
    start: () => zoned(formatTime(facts.startAt, 'time', timeZone, locale)),
    end: () => zoned(formatTime(facts.endAt, 'time', timeZone, locale)),
    amount: () => formatMoney(facts.amount ?? rate, currency, locale),
  }
  // Some locales end a time with a full stop of its own.
  const body = translate(language, keyOf(facts), values).replace(/\bm\.\.$/, 'm.')
  if (!room) {
    return { body, offer: null }
  }
  const refusal = extensionRefusal(room, unit, addedStay(facts, 1), now)
  return {
    body: `${body} ${translate(language, `extension.${refusal ?? unit}`, values)}`,
    offer: refusal ? null : { unit, price: rate, currency },
  }
}
