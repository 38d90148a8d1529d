import { buildPreview } from './support/previewBuild'

// `npm test` runs this beside Jest, whose workers leave a core idle.
buildPreview()
