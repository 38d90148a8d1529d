import { type ConnectOpts, type OnReadOpts, Socket, type SocketConstructorOpts } from 'node:net'

const BUFFER_BYTES = 65_536
/** A message of PostgreSQL's starts with a byte for its type, and four for the length of all but that byte. */
const HEADER_BYTES = 5

const endOfWholeMessages = (bytes: Buffer, filled: number): number => {
  let end = 0
  while (end + HEADER_BYTES <= filled) {
    const next = end + 1 + bytes.readUInt32BE(end + 1)
    if (next > filled) {
      break
    }
    end = next
  }
  return end
}

/**
 * Node makes a buffer for each read, and V8 lets 30 MB of them pile up while photos pass. This reads into the same one
 * again. The driver holds on to a piece of a message, but decodes a whole one at once, so it gets only whole ones.
 */
const inOneBuffer = (deliver: (messages: Buffer) => void): OnReadOpts => {
  const usual = Buffer.alloc(BUFFER_BYTES)
  let [bytes, filled] = [usual, 0]
  return {
    buffer: () => bytes.subarray(filled),
    callback: (count) => {
      filled += count
      const end = endOfWholeMessages(bytes, filled)
      if (end > 0) {
        deliver(bytes.subarray(0, end))
        const next = filled - end < BUFFER_BYTES ? usual : bytes
        filled = bytes.copy(next, 0, end, filled)
        bytes = next
      } else if (filled === bytes.length) {
        bytes = Buffer.concat([bytes], 2 * filled)
      }
      return true
    },
  }
}

/** The driver corks its socket around each statement. Staying corked until the tick ends makes one write of several. */
class GatheringSocket extends Socket {
  override uncork(): void {
    process.nextTick(() => super.uncork())
  }
}

/** For the driver's `stream` option. TLS does its own reading. Not for `COPY TO`, whose rows the driver does not decode. */
export const createDatabaseSocket = (connection?: { ssl: unknown }): Socket => {
  const options: SocketConstructorOpts & ConnectOpts = connection?.ssl
    ? {}
    : { onread: inOneBuffer((messages) => socket.emit('data', messages)) }
  const socket = new GatheringSocket(options)
  return socket
}
