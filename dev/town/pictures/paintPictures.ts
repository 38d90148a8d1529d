import { fork } from 'node:child_process'
import type { Subject } from './spotPicture'

/** A JPEG of each, made in another process, since the backend switches sharp's SVG reader off in its own. */
export const paintPictures = (subjects: Subject[]): Promise<Buffer<ArrayBuffer>[]> =>
  new Promise((resolve, reject) => {
    fork(require.resolve('./painter.ts'), { cwd: __dirname, execArgv: ['--import', 'tsx'], serialization: 'advanced' })
      .once('message', resolve)
      .once('error', reject)
      .once('close', () => reject(new Error('The sample pictures were not drawn')))
      .send(subjects)
  })
