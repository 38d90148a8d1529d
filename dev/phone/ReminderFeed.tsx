import { rangeOf, type ReminderKind, remindersAfter } from '@baylet/rules'
import type { Booking, Language } from '@baylet/types'
import { useEffect } from 'react'
import { usePreferences } from '@/context/PreferencesContext'
import { useLiveBookings } from '@/hooks/booking/useLiveBookings'
import * as format from '@/lang/format'
import { voice } from '@/lang/i18n'
import * as ClockService from '@/services/ClockService'
import type { Alarm, NotifeeChannel } from './notifeeChannel'

const TITLES: Partial<Record<ReminderKind, Record<Language, string>>> = {
  start_reminder: {
    en: 'Your parking starts soon',
    fr: 'Votre stationnement commence bientôt',
    es: 'Tu reserva empieza pronto',
  },
  end_reminder: {
    en: 'Your parking ends soon',
    fr: 'Votre stationnement se termine bientôt',
    es: 'Tu reserva termina pronto',
  },
}

const alarmsOf = (booking: Booking): Alarm[] => {
  const { id, zoneName, spotLabel, timeZone } = booking
  const serverLead = ClockService.toServerTime(0)
  const body = format.facts(zoneName, spotLabel, format.clockRange(rangeOf(booking), timeZone))
  return remindersAfter(booking, ClockService.serverNow()).flatMap(({ kind, time }) => {
    const title = TITLES[kind]?.[voice.language]
    return title ? { id: `${kind}:${id}`, bookingId: id, time: time - serverLead, title, body } : []
  })
}

/** Keeps the channel's alarms in step with the driver's bookings, their language and the server's clock. */
export const ReminderFeed = ({ channel }: { channel: NotifeeChannel }): null => {
  const bookings = useLiveBookings()
  const { language } = usePreferences()

  useEffect(() => {
    const arm = (): void => void channel.arm(bookings.flatMap(alarmsOf))
    arm()
    return ClockService.onJump(arm)
  }, [bookings, channel, language])

  return null
}
