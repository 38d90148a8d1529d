import { dayRange, localDate, occurrencesOf, spanOf, toIso } from '@baylet/rules'
import type { TimelineEntry } from '@baylet/types'
import type { Handler } from '../call'
import { earningsCsv } from '../documents/earningsCsv'
import { voiceOf } from '../http/caller'
import * as Block from '../models/hosting/Block'
import * as Timeline from '../models/hosting/Timeline'
import * as Zone from '../models/listing/Zone'
import * as Earnings from '../models/money/Earnings'
import { owned } from '../refusal'
import { exportFile } from '../services/exportFile'
import { scopeOf } from '../services/money/earnings'

export const listBlocks: Handler<'listBlocks'> = async ({ db, userId, params, query, now }) =>
  Block.listCurrent(db, owned(await Zone.readOwner(db, params), userId).id, query, toIso(now))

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

export const exportEarnings: Handler<'exportEarnings'> = async (call) => {
  await call.limits.spend('exports', call.userId)
  const scope = await scopeOf(call)
  const { language } = voiceOf(call.request)
  const csv = await exportFile(call.db, (tx) => earningsCsv(Earnings.readPayments(tx, scope), language))
  call.response.attachment(`baylet-earnings-${scope.month}.csv`)
  return csv
}
