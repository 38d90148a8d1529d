import { findChromium } from './chromium'
import { buildPreview } from './previewBuild'

export default () => {
  findChromium()
  buildPreview()
}
