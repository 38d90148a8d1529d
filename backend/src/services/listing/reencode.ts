import { memoize } from '@baylet/rules'
import { MAX_PHOTO_SIDE } from '@baylet/types'
import { Mutex } from 'async-mutex'
import { Refusal } from '../../refusal'

/** A plain JPEG is shrunk as it is read. Any other image may have to be held whole, at up to 8 bytes a pixel. */
const MAX_MEGAPIXELS = { plainJpeg: 64, other: 16 }

/** Only an instance that gets a photo takes the memory. */
const loadSharp = memoize(async () => {
  const { default: sharp } = await import('sharp')
  // Each upload is read once, and only the decoders of photo formats should ever see one.
  sharp.cache(false)
  sharp.block({ operation: ['VipsForeignLoad'] })
  sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] })
  return sharp
})

// A full disk is not the sender's fault. Only the message tells, since sharp's errors have no code.
const blame = (error: unknown): never => {
  throw /unable to (open for )?write/.test(String(error)) ? error : new Refusal('not_an_image', { field: 'photo' })
}

/** One photo at a time: each takes megabytes, and a thread that password hashing needs too. */
const encoder = new Mutex()

/** Upright, at most `MAX_PHOTO_SIDE` across, and without metadata, which sharp drops unless asked to keep it. */
export const reencode = (upload: string, output: string): Promise<void> =>
  encoder.runExclusive(async () => {
    const image = (await loadSharp())(upload, { autoOrient: true, limitInputPixels: false, failOn: 'error' })
    const { format, isProgressive, width, height } = await image.metadata().catch(blame)
    const megapixels = MAX_MEGAPIXELS[format === 'jpeg' && !isProgressive ? 'plainJpeg' : 'other']
    if (width * height > megapixels * 1e6) {
      throw new Refusal('too_many_pixels', { field: 'photo', values: { megapixels } })
    }
    await image
      .resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: '#fff' })
      // Optimal coding saves 3% of the bytes, and holds the whole image in memory for it.
      .jpeg({ quality: 80, optimiseCoding: false })
      .toFile(output)
      .catch(blame)
  })
