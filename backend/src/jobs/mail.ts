import { bookingLink, localeFor } from '@baylet/rules'
import { wordNotification } from '../documents/notificationText'
import { type TextKey, translate } from '../lang/i18n'
import * as Notification from '../models/inbox/Notification'
import * as Outbox from '../models/inbox/Outbox'
import type { Runtime } from '../runtime'

const BATCH = 1000

/** True if there may be more. */
export const queueMail = async ({ db }: Runtime): Promise<boolean> =>
  (await Outbox.queueMail(db, { limit: BATCH }))[0].taken === BATCH

/** Null for news that has gone stale while the mail waited. */
const subjectOf = (facts: Notification.NotificationFacts, now: number): TextKey | null => {
  switch (facts.kind) {
    case 'booking_confirmed':
      if (facts.status === 'cancelled') {
        return null
      }
      return facts.userId === facts.driverId ? 'mail.confirmed' : 'mail.newBooking'
    case 'start_reminder':
      return facts.status === 'confirmed' && now < Date.parse(facts.startAt) ? 'mail.starting' : null
    case 'end_reminder':
      return facts.room && now < Date.parse(facts.endAt) ? 'mail.ending' : null
    default:
      return 'mail.cancelled'
  }
}

/** Several notifications are of one kind and for one reader, and make a line each. */
export const mailNotification = async ({ db, mailer, clock }: Runtime, serials: number | number[]): Promise<void> => {
  const now = clock()
  const news = (await Notification.listForMail(db, { serials: [serials].flat() })).flatMap((facts) => {
    const subject = subjectOf(facts, now)
    return subject ? [{ subject, ...facts }] : []
  })
  if (news.length > 0) {
    const { subject, language, email, address, bookingId } = news[0]
    const lines = news.map((facts) => wordNotification(facts, { language, locale: localeFor(language) }, now).body)
    const footer = translate(language, 'mail.footer', { link: bookingLink(bookingId) })
    await mailer.send({
      to: email,
      subject: translate(language, subject),
      text: [lines.join('\n'), address, footer].filter(Boolean).join('\n\n'),
    })
  }
}
