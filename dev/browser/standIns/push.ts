import { type ReminderKind, remindersAfter } from '@baylet/rules'
import { useEffect, useEffectEvent, useState } from 'react'
import { useLiveBookings } from '@/hooks/booking/useLiveBookings'
import { serverNow } from '@/services/ClockService'
import type { PushChannel, PushMessage } from '@/types/push'

export interface PushedReminder {
  bookingId: string
  text: string
}

const PUSHED: Partial<Record<ReminderKind, string>> = { start_reminder: 'starts soon', end_reminder: 'ends soon' }

const handlers = new Set<(message: PushMessage) => void>()

export const deliver = (message: PushMessage): void => handlers.forEach((handler) => handler(message))

export const push: PushChannel = {
  register: async () => `browser-${crypto.randomUUID()}`,
  onReceive: (handler) => {
    handlers.add(handler)
    return () => void handlers.delete(handler)
  },
}

/** Delivers each reminder as the server's clock passes it. Gives the latest, while its booking is live. */
export const usePushedReminder = (): PushedReminder | undefined => {
  const bookings = useLiveBookings()
  const [latest, setLatest] = useState<PushedReminder>()

  const deliverDue = useEffectEvent((since: number, now: number) => {
    for (const booking of bookings) {
      const due = remindersAfter(booking, since).findLast(({ kind, time }) => kind in PUSHED && time <= now)
      if (due) {
        deliver({ bookingId: booking.id, opened: false })
        setLatest({ bookingId: booking.id, text: `Parking at ${booking.zoneName} ${PUSHED[due.kind]}` })
      }
    }
  })

  useEffect(() => {
    let since = serverNow()
    const timer = setInterval(() => {
      const now = serverNow()
      deliverDue(since, now)
      since = now
    }, 1000)
    return () => clearInterval(timer)
  }, [])

  return bookings.some(({ id }) => id === latest?.bookingId) ? latest : undefined
}
