import type { Handler } from '../call'
import { wordNotification } from '../documents/notificationText'
import { voiceOf } from '../http/caller'
import * as Notification from '../models/inbox/Notification'

export const listNotifications: Handler<'listNotifications'> = async ({ db, userId, query, request, now }) => {
  const voice = voiceOf(request)
  const page = await Notification.list(db, userId, query)
  const items = page.items.map((facts) => {
    const { id, bookingId, kind, read, createdAt } = facts
    const { body, offer } = wordNotification(facts, voice, now, query.utcOffset)
    return { id, userId, bookingId, kind, body, read, createdAt, offer }
  })
  return { ...page, items }
}

export const readNotifications: Handler<'readNotifications'> = async ({ db, userId, body }) => {
  await Notification.markRead(db, { userId, ids: body.ids ?? null })
  return (await Notification.countUnread(db, { userId }))[0]
}
