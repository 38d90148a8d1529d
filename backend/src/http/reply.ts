import { pipeline, Readable } from 'node:stream'
import { createGunzip } from 'node:zlib'
import { type RouteDefinition, successStatus } from '@baylet/types'
import type { Response } from 'express'
import type { Visit } from '../call'
import { gzip } from './gzip'

/** A shorter reply fits in TCP's first flight, so compressing it would save no round trip. */
const WORTH_COMPRESSING = 14_000

const markGzipped = (response: Response): Response =>
  response.setHeader('content-encoding', 'gzip').vary('accept-encoding')

/** Does not wait for the reader. A failure closes the connection, which is all that can be done by then. */
const sendGzipped = ({ request, response }: Visit, packed: Readable): void => {
  pipeline(
    request.acceptsEncodings('gzip') ? [packed, markGzipped(response)] : [packed, createGunzip(), response],
    () => {},
  )
}

const sendText = async ({ request, response }: Visit, text: string): Promise<void> => {
  if (text.length < WORTH_COMPRESSING || !request.acceptsEncodings('gzip')) {
    response.end(text)
    return
  }
  const packed = await gzip(text)
  markGzipped(response).end(packed)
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
    await (reply instanceof Readable
      ? sendGzipped(visit, reply)
      : sendText(visit, typeof reply === 'string' ? reply : JSON.stringify(reply)))
  } else {
    response.end()
  }
}
