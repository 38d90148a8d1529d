import { defineConfig } from '@playwright/test'
import journeys from '../e2e/playwright.config'

export default defineConfig({ ...journeys, globalSetup: '../e2e/support/globalSetup.ts', workers: 3, reporter: 'dot' })
