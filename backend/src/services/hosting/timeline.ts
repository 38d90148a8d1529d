import { dayRange, localDate, occurrencesOf, spanOf } from '@baylet/rules'
import type { TimelineEntry } from '@baylet/types'
import type { Handler } from '../../call'
import * as Block from '../../models/hosting/Block'
import * as Timeline from '../../models/hosting/Timeline'
import * as Zone from '../../models/listing/Zone'
import { owned } from '../../refusal'

export const readTimeline: Handler<'readTimeline'> = async ({ db, userId, params, query, now }) => {
  const { id: zoneId, timeZone } = owned(await Zone.readOwner(db, params), userId)
  const day = dayRange(query.date ?? localDate(now, timeZone), timeZone)
  const page = await Timeline.listSpots(db, { zoneId }, query)
  const rows = new Map(page.items.map((spot) => [spot.spotId, { entries: [] as TimelineEntry[], ...spot }]))

  const scope = { zoneId, spotIds: [...rows.keys()], ...spanOf(day) }
  const [blocks, bookings] = await Promise.all([Block.listAround(db, scope), Timeline.listBookings(db, scope)])
  const blocked = blocks.flatMap((block) =>
    occurrencesOf(block, day).map(
      (occurrence) => ({ kind: 'block', id: block.id, spotId: block.spotId, ...spanOf(occurrence) }) as const,
    ),
  )
  for (const { spotId, ...entry } of [...blocked, ...bookings].sort((a, b) => (a.startAt < b.startAt ? -1 : 1))) {
    for (const id of spotId ? [spotId] : scope.spotIds) {
      rows.get(id)?.entries.push(entry)
    }
  }
  return { ...page, items: [...rows.values()] }
}
