import { mountPreviewRoutes } from '@baylet/dev/town/previewRoutes'
import { startWorld } from '../../support/world'
import { test as base } from './fixtures'
import { setStage } from './scenes'
import { at } from './steps'

/** For tests that only look: all those of a worker share one world, with the stage set. */
export const test = base.extend({
  stage: [
    async ({ preview }, provide) => {
      const world = await startWorld({ CORS_ORIGINS: preview.url })
      mountPreviewRoutes(world)
      await provide({ world, ...(await setStage(world)) })
      await world.stop()
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  world: async ({ stage }, provide) => {
    await stage.world.setClock(at('10:01'))
    await provide(stage.world)
  },
})
