import { DAY, formatTime, HOUR, MINUTE, remindersAfter, toIso } from '@baylet/rules'
import type { Booking } from '@baylet/types'
import type { ReactElement } from 'react'
import { useNow } from '@/hooks/useNow'
import { call } from '@/services/apiClient'
import { serverNow } from '@/services/ClockService'
import { queryClient } from '@/services/queryClient'
import { callDevRoute } from '../../app/callDevRoute'
import { TOWN } from '../../town/town'
import { settings } from '../settings'
import { useDevAction } from './devRequests'
import { Section } from './Section'

const STEPS = { '+15 min': 15 * MINUTE, '+1 hour': HOUR, '+1 day': DAY }

const setClock = async (time: number): Promise<void> => {
  await callDevRoute(settings.apiUrl, 'clock', { now: toIso(time) })
  // The app takes its time from any reply.
  await call('health')
  await queryClient.invalidateQueries()
}

export const Clock = ({ booking }: { booking?: Booking }): ReactElement => {
  const now = useNow(1000)
  const { mutate: moveTo, error } = useDevAction(setClock)
  const start = booking?.status === 'confirmed' ? Date.parse(booking.startAt) : 0
  const reminder = booking && remindersAfter(booking, now).find(({ kind }) => kind === 'end_reminder')

  return (
    <Section title="Clock" note={`${formatTime(now, 'dateTime', TOWN.timeZone, 'en')} in Chicago`} error={error}>
      <div className="row">
        {Object.entries(STEPS).map(([label, step]) => (
          <button key={label} onClick={() => moveTo(serverNow() + step)}>
            {label}
          </button>
        ))}
        <button onClick={() => moveTo(Date.now())}>Reset</button>
      </div>
      {reminder && (
        <div className="row">
          {start > now && <button onClick={() => moveTo(start)}>To booking’s start</button>}
          <button onClick={() => moveTo(reminder.time)}>To end reminder</button>
        </div>
      )}
    </Section>
  )
}
