import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import sharp from 'sharp'

const SIDE = 480
const MARGIN = 40

/** A grey video of one frame: a byte of brightness per pixel, then the two neutral colour planes. */
const videoOf = (pixels) =>
  Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${SIDE} H${SIDE} F10:1 Ip A1:1 C420jpeg\nFRAME\n`),
    pixels,
    Buffer.alloc(SIDE ** 2 / 2, 128),
  ])

/** Chromium plays a file as its camera and reads it again for each frame, so writing over it changes what is seen. */
export const createCamera = async () => {
  const folder = await mkdtemp(path.join(tmpdir(), 'baylet-camera-'))
  const file = path.join(folder, 'view.y4m')
  const nothing = Buffer.alloc(SIDE ** 2, 60)
  const play = (pixels) => writeFile(file, videoOf(pixels), { flag: 'r+' })
  await writeFile(file, videoOf(nothing))

  return {
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${file}`],
    /** Takes a locator or a picture's bytes. It stays in view until the next `show` or `clear`. */
    show: async (subject) =>
      play(
        await sharp(Buffer.isBuffer(subject) ? subject : await subject.screenshot())
          .resize(SIDE - 2 * MARGIN, SIDE - 2 * MARGIN, { fit: 'contain', background: 'white' })
          .extend({ top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN, background: 'white' })
          .greyscale()
          .raw()
          .toBuffer(),
      ),
    clear: () => play(nothing),
    remove: () => rm(folder, { recursive: true }),
  }
}
