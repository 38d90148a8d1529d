import { spawn } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import path from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'

export const ROOT = path.join(__dirname, '../..')

/** All that a production server needs but its database. */
export const productionSettings = (smtp) => ({
  BAYLET_SECRET: randomUUID(),
  SMTP_URL: smtp.url,
  MAIL_FROM: 'Baylet <baylet@example.com>',
  HOST: '127.0.0.1',
  PORT: '0',
  LOG_LEVEL: 'info',
  PASSWORD_COST: '4',
  DATABASE_POOL_SIZE: '4',
})

/** Gives the first truthy result. The limit only ends a run that is stuck. */
export const eventually = async (look) => {
  for (const limit = Date.now() + 55_000; Date.now() < limit; await sleep(50)) {
    const result = await look()
    if (result) {
      return result
    }
  }
  throw new Error(`Never true: ${look}`)
}

/** A process of its own. `ended` gives its exit code and all that it printed. */
export const launch = ([command, ...args], settings, options = {}) => {
  const child = spawn(command, args, { cwd: ROOT, env: { ...process.env, ...settings }, ...options })
  let output = ''
  let over = false
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text))
  }
  const ended = once(child, 'close').then(([code]) => {
    over = true
    return { code, output }
  })
  const listening = () =>
    eventually(() => {
      if (over) {
        throw new Error(`The server ended:\n${output}`)
      }
      const port = /"port":(\d+)\D/.exec(output)?.[1]
      return port && `http://127.0.0.1:${port}`
    })
  const stop = (signal = 'SIGTERM') => {
    child.kill(signal)
    return ended
  }
  return { child, ended, listening, stop, output: () => output }
}
