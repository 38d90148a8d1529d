import { constants, createGzip, type Gzip, type ZlibReset } from 'node:zlib'
import { Semaphore } from 'async-mutex'

type Compressor = (text: string) => Promise<Buffer>

/** Each write gives a whole gzip file. Making a stream for each would cost the main thread more than the write does. */
const createCompressor = (): Compressor => {
  const pieces: Buffer[] = []
  const stream = createGzip({ level: constants.Z_BEST_SPEED, flush: constants.Z_FINISH, chunkSize: 65_536 }) as Gzip &
    ZlibReset
  stream.on('data', (piece) => pieces.push(piece))
  return (text) =>
    new Promise((resolve, reject) =>
      stream.once('error', reject).write(text, (error) => {
        if (!error) {
          stream.off('error', reject).reset()
          resolve(Buffer.concat(pieces.splice(0)))
        }
      }),
    )
}

/** Two keep up with the main thread. */
const turns = new Semaphore(2)
const idle: Compressor[] = []

/** Off the main thread. */
export const gzip = (text: string): Promise<Buffer> =>
  turns.runExclusive(async () => {
    const compress = idle.pop() ?? createCompressor()
    const packed = await compress(text)
    idle.push(compress)
    return packed
  })
