import { randomUUID } from 'node:crypto'
import { mkdir, readdir, rm } from 'node:fs/promises'
import { request } from 'node:http'
import os from 'node:os'
import path from 'node:path'
import { transaction } from '@baylet/backend/src/models/transaction'
import { storePhoto } from '@baylet/backend/src/services/listing/photos'
import sharp from 'sharp'
import { expectRefusal, setScene } from '../../support/bookingScene'
import { eventually } from '../../support/instance'

const scene = setScene()

const uploads = path.join(os.tmpdir(), randomUUID())
jest.spyOn(os, 'tmpdir').mockReturnValue(uploads)

beforeEach(() => mkdir(uploads, { recursive: true }))
afterEach(async () => expect(await readdir(uploads)).toEqual([]))
afterAll(() => rm(uploads, { recursive: true }))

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

test('only a JPEG that can be shrunk as it is read may have over 16 megapixels', async () => {
  const send = async (height, format, options) => upload(await plain(4000, height).toFormat(format, options).toBuffer())
  expect((await send(4000, 'jpeg', { progressive: true })).status).toBe(200)
  expect((await send(16_000, 'jpeg')).status).toBe(200)
  for (const [limit, ...image] of [
    [64, 16_001, 'jpeg'],
    [16, 4001, 'jpeg', { progressive: true }],
    [16, 4001, 'png'],
    [16, 4001, 'webp', { effort: 0 }],
  ]) {
    const refused = send(...image)
    await expectRefusal(refused, '413 too_many_pixels', 'photo')
    expect((await refused).body.message).toContain(`up to ${limit} megapixels`)
  }
})

test('a photo that the server cannot write is not blamed on its sender', async () => {
  const file = path.join(uploads, 'photo')
  await plain(8, 8).jpeg().toFile(file)
  await mkdir(`${file}.jpg`)
  await expect(storePhoto({}, file)).rejects.toMatchObject({ message: expect.stringMatching(/unable to .*write/) })
  await Promise.all([rm(file), rm(`${file}.jpg`, { recursive: true })])
})

const noisy = () =>
  sharp({ create: { width: 1280, height: 960, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 40 } } })
    .jpeg()
    .toBuffer()

test('a photo of many pieces is stored and served whole', async () => {
  const served = Buffer.from(await (await download(await upload(await noisy()))).arrayBuffer())
  const [{ jpeg }] = await scene.sql('select jpeg from photos where spot_id = $1', scene.spot.id)
  expect(served.length).toBeGreaterThan(100_000)
  expect(served.equals(jpeg)).toBe(true)
  expect(await sharp(served).raw().toBuffer()).toHaveLength(1280 * 960 * 3)
})

const waitingFor = (event) =>
  scene.sql('select pid from pg_stat_activity where datname = current_database() and wait_event = $1', event)

const startUpload = () => {
  const stalled = request(`${scene.world.url}/spots/${scene.spot.id}/photo`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${scene.host.accessToken}`, 'content-type': 'multipart/form-data; boundary=b' },
  })
  stalled.on('error', () => {})
  stalled.write('--b\r\ncontent-disposition: form-data; name="photo"; filename="photo.jpg"\r\n\r\nthe first bytes')
  return stalled
}

test('an upload that stalls holds up no other, and leaves no file once it is cut off', async () => {
  const stalled = startUpload()
  await eventually(async () => (await readdir(uploads, { recursive: true })).length === 2)

  expect((await upload(await plain(8, 8).png().toBuffer())).status).toBe(200)
  stalled.destroy()
  await eventually(async () => (await readdir(uploads)).length === 0)
})

test('an upload that is cut off before it is read leaves no file', async () => {
  const logged = jest.spyOn(scene.world.runtime.logger, 'log')
  await transaction(scene.world.runtime.db, async (tx) => {
    await tx.$client.query('lock table rate_limits')
    const stalled = startUpload()
    await eventually(async () => (await waitingFor('relation')).length > 0)
    stalled.destroy()
    await eventually(() => logged.mock.calls.some(([entry]) => entry.status === 'abandoned'))
  })
  expect((await upload(await plain(8, 8).png().toBuffer())).status).toBe(200)
  await eventually(async () => (await readdir(uploads)).length === 0)
})

test('losing the database in the middle of a photo gives 503, keeps the old one, and the next goes through', async () => {
  const jpeg = await noisy()
  const kept = await upload(jpeg)
  await scene.sql(`create function stall() returns trigger language plpgsql as 'begin perform pg_sleep(60); end'`)
  await scene.sql('create trigger stall before insert on photos execute function stall()')
  const cut = upload(jpeg)
  const { pid } = await eventually(async () => (await waitingFor('PgSleep'))[0])
  jest.spyOn(scene.world.runtime.logger, 'error').mockReturnValueOnce()
  await scene.sql('select pg_terminate_backend($1)', pid)
  await expectRefusal(cut, '503 busy')

  await scene.sql('drop function stall cascade')
  expect((await download(kept)).status).toBe(200)
  expect((await upload(jpeg)).status).toBe(200)
})
