import { loadAddresses } from '@baylet/backend/src/geocoding/loadAddresses'
import { isLive } from '@baylet/rules'
import { MAX_PAGE_SIZE } from '@baylet/types'
import type { DevBackend } from '../backend/devBackend'
import { playBookings } from './seed/bookings'
import { listZones } from './seed/listings'
import { type People, peopleAt, signUpPeople } from './seed/people'
import { findHouse, housesOn, readStreets } from './seed/streets'
import { FULL_ZONE, HOSTED_ZONES, OTHER_ZONES } from './seed/zones'
import { readSign } from './signs'

/** An empty schema, made last, marks a database whose town is complete. */
const MARK = 'sample_town'

export const hasTown = async ({ runtime }: DevBackend): Promise<boolean> =>
  (await runtime.db.$client.query('select from pg_namespace where nspname = $1', [MARK])).rowCount === 1

/** Deletes the sample accounts that an interrupted run left, and with them all that they made. */
const clearLeftovers = async ({ runtime }: DevBackend, { everyone }: People): Promise<void> => {
  const exists = await Promise.all(everyone.map((person) => person.signIn()))
  const leftovers = everyone.filter((_person, index) => exists[index])
  const query = { limit: String(MAX_PAGE_SIZE) }
  for (const { call } of leftovers) {
    for (const { id, status, spotId } of (await call('listBookings', { query })).items) {
      if (status === 'checked_in' && spotId) {
        await call('checkOut', { id, body: { code: (await readSign(runtime, spotId)).content } })
      }
    }
    for (const { id } of (await call('listHostBookings', { query })).items.filter(isLive)) {
      await call('cancelAsHost', { id, body: { reason: 'The sample town is being built again.' } })
    }
  }
  for (const { call } of leftovers) {
    await call('removeMe')
  }
}

/** Fills a running dev backend with the sample town, as of its clock. */
export const seedTown = async (backend: DevBackend): Promise<void> => {
  const { runtime, outbox } = backend
  const offset = runtime.clock() - Date.now()
  const people = peopleAt(backend.url)
  await backend.catchUp()
  await clearLeftovers(backend, people)
  await signUpPeople(people)

  const streets = readStreets()
  const zoneHouses = [...HOSTED_ZONES, FULL_ZONE, ...OTHER_ZONES].map(({ address }) => findHouse(streets, address))
  const [hosted, [full, ...others]] = await Promise.all([
    listZones(people.host, HOSTED_ZONES, streets),
    listZones(people.otherHost, [FULL_ZONE, ...OTHER_ZONES], streets),
    loadAddresses(runtime.settings.DATABASE_URL, [...zoneHouses, ...housesOn(streets)]),
  ])
  await Promise.all([hosted[0], others[0]].map(([{ zoneId }]) => people.driver.call('saveZone', { id: zoneId })))
  await playBookings(backend, people, { hosted, full: [full], others }, runtime.clock())

  await backend.setClock(Date.now() + offset)
  outbox.length = 0
  await runtime.db.$client.query(`create schema ${MARK}`)
}
