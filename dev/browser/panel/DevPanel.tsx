import { formatTime } from '@baylet/rules'
import type { Booking } from '@baylet/types'
import { type ReactElement, useState } from 'react'
import { useLiveBookings } from '@/hooks/booking/useLiveBookings'
import { restartWith, settings } from '../settings'
import { PANEL_ID, PanelPortal } from '../stage/PanelPortal'
import { deliver, usePushedReminder } from '../standIns/push'
import { setNextPayment, useNextPayment } from '../standIns/wallet'
import { Accounts } from './Accounts'
import { Choice } from './Choice'
import { Clock } from './Clock'
import { Outbox } from './Outbox'
import { Section } from './Section'
import { SpotSign } from './SpotSign'
import './panel.css'

const nameOf = ({ spotLabel, zoneName, startAt, timeZone }: Booking): string =>
  `${spotLabel}, ${zoneName} · ${formatTime(startAt, 'dateTime', timeZone, 'en')}`

export const DevPanel = (): ReactElement => {
  const bookings = useLiveBookings().toSorted((a, b) => b.createdAt.localeCompare(a.createdAt))
  const newestId = bookings.at(0)?.id
  // A pick holds until the next booking is made.
  const [pick, setPick] = useState<{ id: string; newestId?: string }>()
  const booking = bookings.find(({ id }) => id === pick?.id && newestId === pick.newestId) ?? bookings.at(0)
  const reminder = usePushedReminder()
  const nextPayment = useNextPayment()

  return (
    <PanelPortal>
      <div className="panel">
        <section>
          <div className="heading">
            <h2>Try Baylet</h2>
            <button className="close" popoverTarget={PANEL_ID}>
              Close
            </button>
          </div>
          <ol>
            <li>Sign in as the sample driver.</li>
            <li>Pick a zone and a spot, book it and pay.</li>
            <li>Tap Check-in, and type the code shown here.</li>
            <li>Tap Check-out, and type it again.</li>
          </ol>
        </section>
        <Accounts />
        <Section title="Sign at the booked spot" note={booking ? undefined : 'Shows once you book'}>
          {booking?.spotId && (
            <>
              <select
                aria-label="Booking"
                value={booking.id}
                onChange={({ target }) => setPick({ id: target.value, newestId })}
              >
                {bookings.map((each) => (
                  <option key={each.id} value={each.id}>
                    {nameOf(each)}
                  </option>
                ))}
              </select>
              <SpotSign spotId={booking.spotId} />
            </>
          )}
        </Section>
        <Clock booking={booking} />
        {reminder && (
          <Section title="Push notification" note="Tap to open">
            <button popoverTarget={PANEL_ID} onClick={() => deliver({ bookingId: reminder.bookingId, opened: true })}>
              {reminder.text}
            </button>
          </Section>
        )}
        <Choice
          title="Next payment"
          labels={{ paid: 'Succeeds', failed: 'Fails' }}
          value={nextPayment}
          onChange={setNextPayment}
        />
        <Choice
          title="Position"
          labels={{ town: 'Sample town', browser: 'Browser', denied: 'Denied' }}
          value={settings.location}
          onChange={(location) => restartWith({ location })}
        />
        <Outbox />
      </div>
    </PanelPortal>
  )
}
