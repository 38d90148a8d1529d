import { execFileSync } from 'node:child_process'
import { once } from 'node:events'
import { existsSync } from 'node:fs'
import path from 'node:path'
import { expoCommand } from '@baylet/dev/expoCommand'
import express from 'express'

export const OUTPUT = path.resolve(__dirname, '../../output/e2e')

const BUILD = path.join(OUTPUT, 'web')

/** E2E_SKIP_BUILD=1 keeps the last build, if there is one. */
export const buildPreview = () => {
  if (process.env.E2E_SKIP_BUILD !== '1' || !existsSync(path.join(BUILD, 'index.html'))) {
    console.log('Building the browser preview…')
    execFileSync(...expoCommand('browser', ['export', '--platform', 'web', '--output-dir', BUILD]))
  }
}

export const servePreview = async () => {
  const server = express()
    // A page of the app's origin without the app, in which its storage can be filled.
    .get('/blank', (_request, response) => response.send('<title>Blank</title>'))
    .use(express.static(BUILD))
    .use((_request, response) => response.sendFile('index.html', { root: BUILD }))
    .listen(0, '127.0.0.1')
  await once(server, 'listening')
  return { url: `http://127.0.0.1:${server.address().port}`, stop: () => server.close().closeAllConnections() }
}
