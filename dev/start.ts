import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { createServer } from 'node:net'
import path from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { runUntilStopped } from '@baylet/backend/src/server'
import { SetupError } from '@baylet/backend/src/setupError'
import { expoCommand } from './expoCommand'
import { startTown } from './town/startTown'
import { LOGINS } from './town/town'

const SETTINGS_FILE = path.join(__dirname, '.env')

const freePreviewPort = async (): Promise<number> => {
  const port = Number(process.env.PREVIEW_PORT || 8081)
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new SetupError('PREVIEW_PORT must be a whole number from 1 to 65535.')
  }
  const probe = createServer().listen(port, 'localhost')
  await once(probe, 'listening').catch(({ code }) => {
    throw new SetupError(`Cannot listen on localhost:${port} (${code}). Stop what is there, or set PREVIEW_PORT.`)
  })
  await once(probe.close(), 'close')
  return port
}

/** Asks for the page's script as a browser would, so that the first visit does not wait for the app to be built. */
const waitForBundle = async (url: string, signal: AbortSignal): Promise<void> => {
  const page = await fetch(url, { signal, headers: { accept: 'text/html' } }).catch(() => null)
  if (!page) {
    await sleep(250, null, { signal })
    return waitForBundle(url, signal)
  }
  for (const [, script] of (await page.text()).matchAll(/<script src="([^"]+)"/g)) {
    await (await fetch(new URL(script, url), { signal })).arrayBuffer()
  }
}

void runUntilStopped(async () => {
  if (existsSync(SETTINGS_FILE)) {
    process.loadEnvFile(SETTINGS_FILE)
  }
  const port = await freePreviewPort()
  const url = `http://localhost:${port}`
  const town = await startTown({ ...process.env, CORS_ORIGINS: `${url},http://127.0.0.1:${port}` })

  console.log('Building the app. The first time takes about a minute…')
  const [command, args, options] = expoCommand('browser', ['start', '--localhost', '--port', String(port)], {
    EXPO_PUBLIC_API_URL: town.url,
  })
  const expo = spawn(command, args, { ...options, stdio: ['ignore', 'ignore', 'inherit'] })
  const running = new AbortController()
  const exited = once(expo, 'exit').then(([code]) => {
    if (!running.signal.aborted) {
      process.exitCode = code ?? 1
      process.kill(process.pid, 'SIGTERM')
    }
  })

  const greeting = [
    `\nBaylet is at ${url}\n`,
    ...Object.values(LOGINS).map(
      ({ displayName, email, password }) => `  ${displayName.padEnd(15)}${email.padEnd(20)}${password}`,
    ),
    `\nThe API is at ${town.url}. Ctrl-C stops both.`,
  ]
  waitForBundle(url, running.signal).then(
    () => console.log(greeting.join('\n')),
    (error) => running.signal.aborted || console.error(`The preview at ${url} does not answer: ${error.message}`),
  )

  return {
    stop: async () => {
      running.abort()
      expo.kill()
      await Promise.all([exited, town.stop()])
    },
  }
})
