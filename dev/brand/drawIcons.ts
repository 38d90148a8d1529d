import path from 'node:path'
import sharp from 'sharp'
import { BAY, CAR, LINE_WIDTH } from '../../mobile/assets/brand'
import { PALETTES } from '../../mobile/config/theme.config'

const { brand, onBrand } = PALETTES.light

/** `share` is the mark's height over the picture's. */
const draw = async (file: string, share: number, ground?: string): Promise<void> => {
  const side = 100 / share
  const corner = 50 - side / 2
  const picture = sharp(
    Buffer.from(`
      <svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${corner} ${corner} ${side} ${side}">
        <path d="${CAR}" fill="${onBrand}" fill-rule="evenodd"/>
        <path d="${BAY}" fill="none" stroke="${onBrand}" stroke-width="${LINE_WIDTH}" stroke-linecap="round" stroke-linejoin="round"/>
      </svg>`),
  )
  await picture
    .flatten(ground ? { background: ground } : false)
    .png({ compressionLevel: 9 })
    .toFile(path.join(__dirname, '../../mobile/assets', file))
}

void Promise.all([
  draw('icon.png', 0.64, brand),
  // A launcher may crop all but a circle 61% as wide, and Android's splash screen all but a circle.
  draw('adaptive-icon.png', 0.48),
  draw('splash.png', 0.8),
])
