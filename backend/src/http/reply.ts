import { promisify } from 'node:util'
import { gzip, gzipSync } from 'node:zlib'
import type { Visit } from '../call'

/** A shorter reply fits in TCP's first flight, so compressing it would save no round trip. */
const WORTH_COMPRESSING = 14_000
/** Up to about a millisecond's work, it costs less to compress in place than to wake a thread for it. */
const WORTH_A_THREAD = 200_000
const FASTEST = { level: 1 }

const gzipAside = promisify(gzip)

export const sendText = async ({ request, response }: Visit, type: string, text: string | Buffer): Promise<void> => {
  response.setHeader('content-type', `${type}; charset=utf-8`)
  if (text.length < WORTH_COMPRESSING || !request.acceptsEncodings('gzip')) {
    response.end(text)
    return
  }
  const packed = text.length < WORTH_A_THREAD ? gzipSync(text, FASTEST) : await gzipAside(text, FASTEST)
  response.setHeader('content-encoding', 'gzip').vary('accept-encoding').end(packed)
}
