import { atLocal, DAY, HOUR, localDate, MINUTE, shiftDate, toIso } from '@baylet/rules'
import type { PaymentMethod, Spot, Unit } from '@baylet/types'
import type { DevBackend } from '../../backend/devBackend'
import { chanceOf } from '../chance'
import { readSign } from '../signs'
import { TOWN } from '../town'
import type { People, Person } from './people'

/** Each is a list of zones, as their spots. */
type Listings = Record<'hosted' | 'full' | 'others', Spot[][]>

interface Stay {
  id: string
  spot: Spot
  driver: Person
  paymentMethod: PaymentMethod
}

/** Days ago. Far enough apart that each round's stays are over before the next. */
const PAST_ROUNDS = [152, 137, 122, 107, 92, 77, 62, 47, 32, 17, 4]

/** Plays five months of business through, and leaves the clock at `now`. */
export const playBookings = async (
  backend: DevBackend,
  people: People,
  { hosted, full, others }: Listings,
  now: number,
): Promise<void> => {
  const { host, otherDrivers } = people
  const { between, pick } = chanceOf('bookings')
  const dayAt = (days: number, clock: string): number =>
    atLocal(shiftDate(localDate(now, TOWN.timeZone), days), clock, TOWN.timeZone)
  const [garage, hotel, courtyard, drive] = hosted
  let turn = 0

  const book = async (
    spot: Spot,
    start: number,
    quantity: number,
    unit: Unit,
    driver = otherDrivers[turn % otherDrivers.length],
  ): Promise<Stay> => {
    const paymentMethod = turn++ % 5 < 2 ? 'cash' : 'wallet'
    const [vehicle] = (await driver.call('listVehicles')).items
    const { id, walletDue } = await driver.call('reserve', {
      body: { spotId: spot.id, vehicleId: vehicle.id, startAt: toIso(start), quantity, unit, paymentMethod },
    })
    if (paymentMethod === 'wallet') {
      await driver.call('reportPayment', { id, body: await backend.wallet.pay(id, walletDue, 'paid') })
    }
    return { id, spot, driver, paymentMethod }
  }

  const scan = async (action: 'checkIn' | 'checkOut', stay: Stay): Promise<Stay> => {
    const { content } = await readSign(backend.runtime, stay.spot.id)
    await stay.driver.call(action, { id: stay.id, body: { code: content } })
    return stay
  }

  const park: typeof book = async (...order) => scan('checkIn', await book(...order))

  const leaveAt = async (time: number, stays: Stay[]): Promise<void> => {
    await backend.setClock(time - between(4, 12) * MINUTE)
    await Promise.all(stays.map((stay) => scan('checkOut', stay)))
    await Promise.all(
      stays.filter((stay) => stay.paymentMethod === 'cash').map(({ id }) => host.call('markCash', { id })),
    )
  }

  const arriveAt = async (time: number): Promise<void> => {
    await backend.setClock(time)
    // Sessions run out as the months go by.
    await Promise.all(people.everyone.map((person) => person.signIn()))
  }

  for (const [round, daysAgo] of PAST_ROUNDS.entries()) {
    const start = dayAt(-daysAgo, pick(['08:00', '09:30', '13:00']))
    const [hours, days] = [between(2, 5), Math.min(between(8, 11), daysAgo - 1)]
    const regulars = [garage[1], hotel[1], courtyard[1], garage[2], drive[1], garage[7], hotel[2]]
    await arriveAt(start)
    const short = await Promise.all(
      hosted.map(([spot], index) => park(spot, start, hours, 'hour', index === round % 8 ? people.driver : undefined)),
    )
    const long = await Promise.all(regulars.slice(0, 2 + round / 2).map((spot) => park(spot, start, days, 'day')))
    const { id, driver } = await book(garage[3], start + DAY, hours, 'hour')
    await driver.call('cancel', { id })
    await leaveAt(start + hours * HOUR, short)
    await leaveAt(start + days * DAY, long)
  }

  const earlier = now - (now % (15 * MINUTE)) - 30 * MINUTE
  await arriveAt(earlier)
  await Promise.all(people.everyone.map((person) => person.call('readNotifications', { body: {} })))
  await Promise.all([
    ...[garage[1], garage[4], garage[9], hotel[1], courtyard[2]].map((spot) =>
      park(spot, earlier, between(3, 8), 'hour'),
    ),
    ...[garage[7], ...full.flat()].map((spot) => park(spot, earlier, 30, 'day')),
    ...others
      .flatMap((spots) => spots.slice(2, between(3, 4)).filter(({ type }) => type === 'car'))
      .map((spot) => park(spot, earlier, between(2, 20), 'day')),
  ])
  await backend.setClock(now)
  await Promise.all([
    ...[garage[2], garage[5], hotel[2], courtyard[3]].map((spot, index) =>
      book(spot, earlier + (2 + index) * HOUR, between(2, 4), 'hour'),
    ),
    book(garage[3], dayAt(1, '09:00'), 8, 'hour'),
    book(hotel[0], dayAt(2, '18:00'), 4, 'hour', people.driver),
    host.call('blockSpot', {
      id: drive[1].id,
      body: { startAt: toIso(dayAt(1, '09:00')), endAt: toIso(dayAt(1, '17:00')), weekdays: [0, 6] },
    }),
  ])
}
