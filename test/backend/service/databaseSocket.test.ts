import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { pipeline } from 'node:stream'
import { setImmediate as nextTurn } from 'node:timers/promises'
import tls from 'node:tls'
import { openDatabase } from '@baylet/backend/src/models/database'
import { databaseUrlFor } from '@baylet/dev/backend/localDatabase'
import { openLineTo } from '../../support/databaseLine'

/** Around the socket's buffer of 64 kB, and far above it. */
const LENGTHS = [0, 1, 40_000, 40_000, 65_520, 65_525, 65_536, 3, 300_000, 70_000, 70_000, 2]
const texts = LENGTHS.map((length) => randomBytes(length).toString('hex').slice(0, length).replace('a', 'é'))

/** Sends every text there and back, as rows of one statement and then in statements that do not wait for each other. */
const echoThrough = async (join, config = {}) => {
  const line = await openLineTo(databaseUrlFor('postgres'), join)
  const pool = openDatabase(line.url, config).$client
  const client = await pool.connect()
  const echo = async (list) => (await client.query('select unnest($1::text[]) as text', [list])).rows
  try {
    return (await Promise.all([texts, ...texts.map((text) => [text])].map(echo))).flat().map(({ text }) => text)
  } finally {
    client.release()
    await pool.end()
    line.cut()
  }
}

test.each([[[1, 2, 3, 9000]], [[65_536]], [[4, 50_001]]])(
  'replies that arrive in pieces of %j are whole',
  async (sizes) => {
    let turn = 0
    const cutUp = async function* (chunks) {
      for await (let chunk of chunks) {
        while (chunk.length > 0) {
          const size = sizes[turn++ % sizes.length]
          yield chunk.subarray(0, size)
          chunk = chunk.subarray(size)
          await nextTurn()
        }
      }
    }
    const echoed = await echoThrough((near, far) => pipeline(near.setNoDelay(), far, cutUp, near, () => {}))
    expect(echoed).toEqual([...texts, ...texts])
  },
)

test('replies are whole over TLS', async () => {
  // A shared key needs no certificate.
  const psk = randomBytes(32)
  const secured = tls.createServer({ pskCallback: () => psk })
  const ssl = { pskCallback: () => ({ psk, identity: 'test' }), checkServerIdentity: () => {} }
  const endTls = async (near, far) => {
    await once(near, 'data')
    near.write('S')
    secured.emit('connection', near)
    const [clear] = await once(secured, 'secureConnection')
    pipeline(clear, far, clear, () => {})
  }
  expect(await echoThrough(endTls, { ssl })).toEqual([...texts, ...texts])
})
