import { qrContent, shortCodeOf } from '@baylet/rules'
import type { SpotQr } from '@baylet/types'
import type { Handler } from '../call'
import { withUpload } from '../http/body'
import * as Photo from '../models/listing/Photo'
import * as Spot from '../models/listing/Spot'
import * as Zone from '../models/listing/Zone'
import { found, owned } from '../refusal'
import { storePhoto } from '../services/listing/photos'
import { randomQrSecret, withOwnSpot } from '../services/listing/spots'

export const listOwnSpots: Handler<'listOwnSpots'> = ({ db, userId, query }) => Spot.listOwn(db, userId, query)

export const readPhoto: Handler<'readPhoto'> = async ({ db, params, query, response }) => {
  const jpeg = found(await Photo.readBase64(db, { spotId: params.id, version: query.v }))
  // Private, so that no shared cache outlives a deletion.
  response.setHeader('cache-control', 'private, max-age=604800, immutable')
  return jpeg
}

export const putPhoto: Handler<'putPhoto'> = async (call) => {
  owned(await Spot.readTerms(call.db, call.params), call.userId)
  await call.limits.spend('uploads', call.userId)
  return withUpload(call, (file) => storePhoto(call, file))
}

const toQr = ({ id, label, zoneName, qrSecret }: Spot.SpotSecret): SpotQr => ({
  spotId: id,
  label,
  zoneName,
  content: qrContent(id, qrSecret),
  shortCode: shortCodeOf(qrSecret),
})

export const readQr: Handler<'readQr'> = async ({ db, userId, params }) =>
  toQr(owned(await Spot.readSecret(db, params), userId))

export const regenerateQr: Handler<'regenerateQr'> = (call) =>
  withOwnSpot(call, async (tx, spot) => {
    const qrSecret = randomQrSecret()
    await Spot.update(tx, [spot.id], { qrSecret })
    return toQr({ ...spot, qrSecret })
  })

export const listZoneQrs: Handler<'listZoneQrs'> = async ({ db, userId, params, query }) => {
  const zone = owned(await Zone.readOwner(db, params), userId)
  const page = await Spot.listSecrets(db, { zoneId: zone.id }, query)
  return { ...page, items: page.items.map(toQr) }
}
