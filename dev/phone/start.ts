import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { expoCommand } from '../expoCommand'
import { startTown } from '../town/startTown'
import { LOGINS, TOWN } from '../town/town'

const [platform, ...options] = process.argv.slice(2)

const start = async (): Promise<void> => {
  if (platform !== 'android' && platform !== 'ios') {
    throw new Error('Usage: npm run dev:phone -- android|ios [options of `expo run`, such as --device]')
  }
  const backend = await startTown(process.env)
  console.log(
    `Baylet's dev backend is at ${backend.url}. The sample town is around ${TOWN.centre.lat}, ${TOWN.centre.lng}.`,
  )
  console.table(LOGINS, ['email', 'password'])

  // Android's loopback is its own, so the port is forwarded once Expo has found or started a device.
  const port = `tcp:${backend.port}`
  const forwarding =
    platform === 'android'
      ? spawn('adb', ['wait-for-device', 'reverse', port, port], { stdio: ['ignore', 'ignore', 'inherit'] })
      : undefined
  forwarding?.on('error', () => console.error('adb is not on the PATH, so the app will not reach the backend.'))

  const [command, args, place] = expoCommand('phone', [`run:${platform}`, ...options], {
    EXPO_PUBLIC_API_URL: process.env.PHONE_API_URL || backend.url,
    // Headless, Expo takes no keys and cannot ask which device to use.
    EXPO_UNSTABLE_HEADLESS: '0',
    EXPO_UNSTABLE_BONJOUR: '0',
  })
  const expo = spawn(command, args, { ...place, stdio: 'inherit' })
  process.on('SIGINT', () => expo.kill()).on('SIGTERM', () => expo.kill())
  const [code] = await once(expo, 'exit')

  forwarding?.kill()
  await backend.stop()
  process.exitCode = code ?? 0
}

start().catch((error: Error) => {
  console.error(error.message)
  process.exitCode = 1
})
