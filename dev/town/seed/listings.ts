import type { Spot, SpotSize, SpotType } from '@baylet/types'
import { paintPictures } from '../pictures/paintPictures'
import type { Person } from './people'
import { findHouse, type Stretch } from './streets'
import type { ZonePlan } from './zones'

const BY_TYPE: Record<SpotType, number> = { car: 1, motorbike: 0.75, ev: 1.3, disabled: 0.85, truck: 1.6 }
const BY_SIZE: Record<SpotSize, number> = { small: 0.85, medium: 1, large: 1.2 }
const PAID_HOURS_A_DAY = 6

const roundTo = (step: number, cents: number): number => Math.round(cents / step) * step

/** Gives each zone's spots. */
export const listZones = async (host: Person, plans: ZonePlan[], streets: Stretch[]): Promise<Spot[][]> => {
  const subjects = plans.flatMap(({ name, scene, rows }) => rows.map(([, type]) => ({ seed: name, scene, type })))
  const pictures = await paintPictures(subjects)

  const listZone = async ({ name, address, description, facts, rate, rows }: ZonePlan): Promise<Spot[]> => {
    const { lat, lng } = findHouse(streets, address)
    const zone = await host.call('addZone', {
      body: {
        name,
        address: `${address}, Chicago`,
        lat,
        lng,
        description,
        openTime: '00:00',
        closeTime: '00:00',
        ...facts,
      },
    })
    const spots: Spot[] = []
    for (const [labels, type, size] of rows) {
      const pricePerHour = roundTo(25, rate * BY_TYPE[type] * BY_SIZE[size])
      const values = {
        zoneId: zone.id,
        type,
        size,
        pricePerHour,
        pricePerDay: roundTo(100, pricePerHour * PAID_HOURS_A_DAY),
      }
      const [firstLabel, lastLabel] = labels.split('-')
      const row = lastLabel
        ? (await host.call('addSpots', { body: { ...values, firstLabel, lastLabel } })).items
        : [await host.call('addSpot', { body: { ...values, label: firstLabel } })]
      const body = new FormData()
      const picture = pictures[subjects.findIndex((subject) => subject.seed === name && subject.type === type)]
      body.set('photo', new File([picture], 'spot.jpg', { type: 'image/jpeg' }))
      spots.push(...(await Promise.all(row.map(({ id }) => host.call('putPhoto', { id, body })))))
    }
    return spots
  }

  return Promise.all(plans.map(listZone))
}
