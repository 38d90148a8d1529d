import path from 'node:path'

/** Holds files named ZOOM-X-Y.mvt. */
export const TILE_FOLDER = path.join(require.resolve('@mapbox/mvt-fixtures/package.json'), '../real-world/chicago')
