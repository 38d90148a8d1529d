import { availableParallelism } from 'node:os'
import path from 'node:path'
import { defineConfig } from '@playwright/test'
import { PHONE } from './support/chromium'
import { OUTPUT } from './support/previewBuild'

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/globalSetup.ts',
  outputDir: path.join(OUTPUT, 'results'),
  workers: Math.min(3, availableParallelism()),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...PHONE, actionTimeout: 20_000, screenshot: 'only-on-failure' },
})
