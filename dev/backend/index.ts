import { runUntilStopped } from '@baylet/backend/src/server'
import { startDevBackend } from './devBackend'

void runUntilStopped(async () => {
  const backend = await startDevBackend(process.env)
  console.log(`Baylet's dev backend is at ${backend.url}`)
  return backend
})
