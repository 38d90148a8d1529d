import type { Environment } from '@baylet/backend/src/config/settings.config'
import { type DevBackend, startDevBackend } from '../backend/devBackend'
import { mountPreviewRoutes } from './previewRoutes'
import { hasTown, seedTown } from './seedTown'

/** The dev backend, on a database that is created, migrated and given the sample town where need be. */
export const startTown = async (environment: Environment): Promise<DevBackend> => {
  const backend = await startDevBackend(environment)
  mountPreviewRoutes(backend)
  try {
    if (!(await hasTown(backend))) {
      console.log('Building the sample town…')
      await seedTown(backend)
    }
    return backend
  } catch (error) {
    await backend.stop()
    throw error
  }
}
