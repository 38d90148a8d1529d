import { toIso } from '@baylet/rules'
import type { Handler } from '../call'
import { identify } from '../http/caller'
import * as Report from '../models/listing/Report'
import * as SavedZone from '../models/listing/SavedZone'
import * as Zone from '../models/listing/Zone'
import { found } from '../refusal'

export const readZone: Handler<'readZone'> = async (call) =>
  found(await Zone.readFor(call.db, call.params.id, (await identify(call))?.userId))

export const listOwnZones: Handler<'listOwnZones'> = ({ db, userId, query }) => Zone.listOwn(db, userId, query)

export const listSavedZones: Handler<'listSavedZones'> = ({ db, userId, query }) => SavedZone.list(db, userId, query)

export const saveZone: Handler<'saveZone'> = async ({ db, userId, params }) => {
  const zone = found(await Zone.readFor(db, params.id, userId))
  await SavedZone.insert(db, { userId, zoneId: zone.id })
  return zone
}

export const unsaveZone: Handler<'unsaveZone'> = async ({ db, userId, params }) => {
  await SavedZone.remove(db, { userId, zoneId: params.id })
}

export const reportZone: Handler<'reportZone'> = async ({ db, userId, params, body, now }) => {
  const zone = found(await Zone.readFor(db, params.id))
  return Report.file(db, {
    zoneId: zone.id,
    reporterId: userId,
    reason: body.reason,
    details: body.details ?? null,
    createdAt: toIso(now),
  })
}
