import { runUntilStopped } from '@baylet/backend/src/server'
import { startDevBackend } from './devBackend'
import { devDatabaseUrl } from './localDatabase'
import { refuseRealDatabase } from './realDatabase'

void runUntilStopped(async () => {
  await refuseRealDatabase(devDatabaseUrl(process.env))
  const backend = await startDevBackend(process.env)
  console.log(`Baylet's dev backend is at ${backend.url}`)
  return backend
})
