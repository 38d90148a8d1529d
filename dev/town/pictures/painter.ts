import sharp from 'sharp'
import { drawSpot, type Subject } from './spotPicture'

const paint = (subject: Subject): Promise<Buffer> =>
  sharp(Buffer.from(drawSpot(subject)))
    .jpeg({ quality: 95, optimiseCoding: false })
    .toBuffer()

process.once('message', async (subjects: Subject[]) => process.send?.(await Promise.all(subjects.map(paint))))
