import { localeFor } from '@baylet/rules'
import { wordNotification } from '../documents/notificationText'
import { type TextKey, translate } from '../lang/i18n'
import * as Notification from '../models/booking/Notification'
import type { Runtime } from '../runtime'

const BATCH = 1000

/** True if there may be more. */
export const queueMail = async ({ db }: Runtime): Promise<boolean> =>
  (await Notification.queueMail(db, { limit: BATCH })).length === BATCH

/** Null for a reminder that has gone stale while the mail waited. */
const subjectOf = (facts: Notification.NotificationFacts, now: number): TextKey | null => {
  switch (facts.kind) {
    case 'booking_confirmed':
      return facts.userId === facts.driverId ? 'mail.confirmed' : 'mail.newBooking'
    case 'start_reminder':
      return facts.status === 'confirmed' && now < Date.parse(facts.startAt) ? 'mail.starting' : null
    case 'end_reminder':
      return facts.room && now < Date.parse(facts.endAt) ? 'mail.ending' : null
    default:
      return 'mail.cancelled'
  }
}

export const mailNotification = async ({ db, mailer, clock }: Runtime, serial: number): Promise<void> => {
  const facts = await Notification.readForMail(db, { serial })
  const subject = facts && subjectOf(facts, clock())
  if (subject) {
    const { language, email, address, bookingId } = facts
    const { body } = wordNotification(facts, { language, locale: localeFor(language) }, clock())
    const footer = translate(language, 'mail.footer', { link: `baylet://bookings/${bookingId}` })
    await mailer.send({
      to: email,
      subject: translate(language, subject),
      text: [body, address, footer].filter(Boolean).join('\n\n'),
    })
  }
}
