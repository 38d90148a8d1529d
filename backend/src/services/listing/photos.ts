import { memoize, toIso } from '@baylet/rules'
import { fillPath, MAX_PHOTO_SIDE, routes, type Spot as SpotReply } from '@baylet/types'
import { Mutex } from 'async-mutex'
import { nanoid } from 'nanoid'
import type { Call, Handler } from '../../call'
import * as Photo from '../../models/listing/Photo'
import * as Spot from '../../models/listing/Spot'
import { transaction } from '../../models/transaction'
import { owned, Refusal } from '../../refusal'
import { withOwnSpot } from './spots'

const MAX_PIXELS = 64_000_000

/** Only an instance that gets a photo takes the memory. */
const loadSharp = memoize(async () => {
  const { default: sharp } = await import('sharp')
  // Each upload is read once, and only the decoders of photo formats should ever see one.
  sharp.cache(false)
  sharp.block({ operation: ['VipsForeignLoad'] })
  sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] })
  return sharp
})

/** Upright, at most `MAX_PHOTO_SIDE` across, and without metadata, which sharp drops unless asked to keep it. */
const reencode = async (upload: string, output: string): Promise<void> => {
  const sharp = await loadSharp()
  try {
    await sharp(upload, { autoOrient: true, limitInputPixels: MAX_PIXELS, failOn: 'error' })
      .resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: '#fff' })
      // Optimal coding saves 3% of the bytes, and holds the whole image in memory for it.
      .jpeg({ quality: 80, optimiseCoding: false })
      .toFile(output)
  } catch (error) {
    // A full disk is not the sender's fault. Only the message tells, since sharp's errors have no code.
    throw /unable to (open for )?write/.test(String(error)) ? error : new Refusal('not_an_image', { field: 'photo' })
  }
}

/** One photo at a time: each takes megabytes, and a thread that password hashing needs too. */
const encoder = new Mutex()

/** `upload` is a file in a temporary folder. */
export const storePhoto = async (call: Call<'putPhoto'>, upload: string): Promise<SpotReply> => {
  // A buffer of sharp's would swell the memory of one of its threads, which the allocator does not give back.
  const output = `${upload}.jpg`
  await encoder.runExclusive(() => reencode(upload, output))
  // Not `withOwnSpot`, which sends its statements together: this connection is not pipelined.
  return transaction(call.copyDb, async (tx) => {
    await Spot.lock(tx, { ids: [call.params.id] })
    const { id } = owned(await Spot.readTerms(tx, call.params), call.userId)
    const version = nanoid()
    await Photo.put(tx, { spotId: id, version }, output)
    const photoUrl = `${fillPath(routes.readPhoto.path, { id })}?v=${version}`
    return (await Spot.update(tx, [id], { photoUrl, updatedAt: toIso(call.now) }))[0]
  })
}

export const removePhoto: Handler<'removePhoto'> = (call) =>
  withOwnSpot(call, async (tx, { id }) => {
    await Photo.remove(tx, id)
    await Spot.update(tx, [id], { photoUrl: null, updatedAt: toIso(call.now) })
  })
