import { buffer } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'
import { promisify } from 'node:util'
import { createGzip, gunzip, gzip, gzipSync } from 'node:zlib'
import { type RouteDefinition, successStatus } from '@baylet/types'
import type { Visit } from '../call'

/** A shorter reply fits in TCP's first flight, so compressing it would save no round trip. */
const WORTH_COMPRESSING = 14_000
/** Up to about a millisecond's work, it costs less to compress in place than to wake a thread for it. */
const WORTH_A_THREAD = 200_000
const FASTEST = { level: 1 }

const gzipAside = promisify(gzip)
const gunzipAside = promisify(gunzip)

/** For a text of many megabytes, which is then never in memory as a whole. */
export const gzipPieces = (pieces: AsyncIterable<string>): Promise<Buffer> =>
  pipeline(pieces, createGzip(FASTEST), buffer)

const sendGzipped = async ({ request, response }: Visit, packed: Buffer): Promise<void> => {
  if (request.acceptsEncodings('gzip')) {
    response.setHeader('content-encoding', 'gzip').vary('accept-encoding').end(packed)
  } else {
    response.end(await gunzipAside(packed))
  }
}

const sendText = async (visit: Visit, text: string): Promise<void> => {
  if (text.length < WORTH_COMPRESSING || !visit.request.acceptsEncodings('gzip')) {
    visit.response.end(text)
  } else {
    await sendGzipped(visit, text.length < WORTH_A_THREAD ? gzipSync(text, FASTEST) : await gzipAside(text, FASTEST))
  }
}

/** The socket decodes the pieces, and frees their bytes as soon as they are sent. */
const sendBase64 = ({ response }: Visit, pieces: string[]): void => {
  response.setHeader(
    'content-length',
    pieces.reduce((bytes, piece) => bytes + Buffer.byteLength(piece, 'base64'), 0),
  )
  pieces.forEach((piece) => response.write(piece, 'base64'))
  response.end()
}

/** Takes what a `Handler` gives. */
export const sendReply = async (visit: Visit, route: RouteDefinition, reply: unknown): Promise<void> => {
  const { response } = visit
  response.statusCode = successStatus(route)
  if (route.gives === 'image/jpeg') {
    response.type(route.gives)
    sendBase64(visit, reply as string[])
  } else if (route.gives || route.reply) {
    response.setHeader('content-type', `${route.gives ?? 'application/json'}; charset=utf-8`)
    await (Buffer.isBuffer(reply)
      ? sendGzipped(visit, reply)
      : sendText(visit, typeof reply === 'string' ? reply : JSON.stringify(reply)))
  } else {
    response.end()
  }
}
