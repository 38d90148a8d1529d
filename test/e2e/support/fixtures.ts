/* eslint-disable no-empty-pattern -- Playwright reads what a fixture needs from its first parameter's pattern. */
import { mountPreviewRoutes } from '@baylet/dev/town/previewRoutes'
import { test as base, expect } from '@playwright/test'
import { startWorld } from '../../support/world'
import { createCamera } from './camera'
import { launchOptionsWith } from './chromium'
import { deviceOf } from './device'
import { watchForFaults } from './faults'
import { servePreview } from './previewBuild'

export { expect }

export const test = base.extend({
  preview: [
    async ({}, provide) => {
      const preview = await servePreview()
      await provide(preview)
      preview.stop()
    },
    { scope: 'worker' },
  ],

  /** One for all of a test's devices. */
  camera: [
    async ({}, provide) => {
      const camera = await createCamera()
      await provide(camera)
      await camera.remove()
    },
    { scope: 'worker' },
  ],

  launchOptions: [({ camera }, provide) => provide(launchOptionsWith(camera.args)), { scope: 'worker' }],

  /** The backend's, as in `test.use({ settings: { CURRENCY: 'JPY' } })`. */
  settings: [{}, { option: true }],

  world: async ({ preview, settings }, provide) => {
    const world = await startWorld({ CORS_ORIGINS: preview.url, DATABASE_POOL_SIZE: '4', ...settings })
    mountPreviewRoutes(world)
    await provide(world)
    await world.stop()
  },

  /** Takes a browser context's options, such as `locale`, `colorScheme` or `viewport`. */
  newDevice: async ({ browser, camera, preview, world }, provide) => {
    const urls = { apiUrl: world.url, previewUrl: preview.url }
    const opened = []
    await camera.clear()
    await provide(async (options) => {
      const context = await browser.newContext(options)
      opened.push({ context, faults: watchForFaults(context, urls) })
      return deviceOf(await context.newPage(), urls)
    })
    await Promise.all(opened.map(({ context }) => context.close()))
    expect(opened.flatMap(({ faults }) => faults)).toEqual([])
  },

  device: async ({ newDevice }, provide) => provide(await newDevice()),

  page: ({ device }, provide) => provide(device.page),

  context: ({ page }, provide) => provide(page.context()),
})
