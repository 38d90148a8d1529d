import sharp from 'sharp'
import { expectRefusal, setScene } from '../booking/scene'

const scene = setScene()

const plain = (width, height, background = 'white') => sharp({ create: { width, height, channels: 3, background } })

const upload = (bytes) => {
  const body = new FormData()
  body.set('photo', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg')
  return scene.host.send('putPhoto', { id: scene.spot.id, body })
}

const download = ({ body }) => fetch(scene.world.url + body.photoUrl)

test('a photo comes back upright and without its position', async () => {
  // Black on the left as stored, which is the top once it is turned.
  const sideways = await plain(30, 20)
    .extend({ left: 30, background: 'black' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 26/1', GPSMapDatum: 'WGS-84' } })
    .jpeg()
    .toBuffer()
  expect(sideways.includes('WGS-84')).toBe(true)

  const served = Buffer.from(await (await download(await upload(sideways))).arrayBuffer())
  const { width, height, exif, xmp, orientation } = await sharp(served).metadata()
  expect({ width, height, exif, xmp, orientation }).toEqual({ width: 20, height: 60 })
  const pixels = await sharp(served).greyscale().raw().toBuffer()
  expect([pixels[0] < 30, pixels.at(-1) > 225]).toEqual([true, true])
})

test('a replaced or removed photo is gone', async () => {
  const first = await upload(await plain(8, 8).png().toBuffer())
  const second = await upload(await plain(8, 8).webp().toBuffer())
  expect([(await download(first)).status, (await download(second)).status]).toEqual([404, 200])
  await scene.host.call('removePhoto', { id: scene.spot.id })
  expect((await download(second)).status).toBe(404)
  expect((await scene.guest.call('readSpot', { id: scene.spot.id })).photoUrl).toBeNull()
})

test('over 10 MB or not an image is refused with the reason, and the photo stays', async () => {
  const jpeg = await plain(8, 8).jpeg().toBuffer()
  const padded = (extra) => Buffer.concat([jpeg], 10 * 1024 * 1024 + extra)
  const kept = await upload(padded(0))
  await expectRefusal(upload(padded(1)), '413 photo_too_large', 'photo')
  for (const bytes of [
    '',
    'text',
    '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>',
    jpeg.slice(0, 90),
  ]) {
    await expectRefusal(upload(bytes), '422 not_an_image', 'photo')
  }
  expect((await download(kept)).status).toBe(200)
})
