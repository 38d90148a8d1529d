import { toIso } from '@baylet/rules'
import { fillPath, MAX_PHOTO_SIDE, routes, type Spot as SpotReply } from '@baylet/types'
import { nanoid } from 'nanoid'
import sharp from 'sharp'
import type { Call, Handler } from '../../call'
import * as Photo from '../../models/listing/Photo'
import * as Spot from '../../models/listing/Spot'
import { Refusal } from '../../refusal'
import { withOwnSpot } from './spots'

const MAX_PIXELS = 64_000_000

// Each upload is read once, and only the decoders of photo formats should ever see one.
sharp.cache(false)
sharp.block({ operation: ['VipsForeignLoad'] })
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] })

/** Upright, at most `MAX_PHOTO_SIDE` across, and without metadata, which sharp drops unless asked to keep it. */
const reencode = async (upload: Buffer): Promise<Buffer> => {
  try {
    return await sharp(upload, { autoOrient: true, limitInputPixels: MAX_PIXELS, failOn: 'error' })
      .resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: '#fff' })
      // Optimal coding saves 3% of the bytes, and holds the whole image in memory for it.
      .jpeg({ quality: 80, optimiseCoding: false })
      .toBuffer()
  } catch {
    throw new Refusal('not_an_image', { field: 'photo' })
  }
}

let lastInLine: Promise<unknown> = Promise.resolve()

/** One photo at a time: each takes megabytes, and a thread that password hashing needs too. */
const reencodeInTurn = (upload: Buffer): Promise<Buffer> => {
  const jpeg = lastInLine.then(() => reencode(upload))
  lastInLine = Promise.allSettled([jpeg])
  return jpeg
}

export const storePhoto = async (call: Call<'putPhoto'>, upload: Buffer): Promise<SpotReply> => {
  const jpeg = await reencodeInTurn(upload)
  return withOwnSpot(call, async (tx, { id }) => {
    const version = nanoid()
    await Photo.put(tx, { spotId: id, version, jpeg })
    const photoUrl = `${fillPath(routes.readPhoto.path, { id })}?v=${version}`
    return (await Spot.update(tx, [id], { photoUrl, updatedAt: toIso(call.now) }))[0]
  })
}

export const removePhoto: Handler<'removePhoto'> = (call) =>
  withOwnSpot(call, async (tx, { id }) => {
    await Photo.remove(tx, id)
    await Spot.update(tx, [id], { photoUrl: null, updatedAt: toIso(call.now) })
  })
