import { randomBytes } from 'node:crypto'
import { gunzipSync } from 'node:zlib'
import { gzip } from '@baylet/backend/src/http/gzip'

test('texts that are compressed at once each come out whole, and with nothing of another', async () => {
  const texts = Array.from({ length: 60 }, (_slot, at) => `${at} é😀 ${randomBytes(at ** 3).toString('base64')}`)
  const packed = await Promise.all(texts.map(gzip))
  expect(packed.map((bytes, at) => String(gunzipSync(bytes)) === texts[at])).toEqual(texts.map(() => true))
})
