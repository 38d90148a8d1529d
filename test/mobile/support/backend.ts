import { launch } from '../../support/instance'
import { peopleOf } from '../../support/world'

// The server cannot load under React Native's preset, so it runs in a process of its own.
jest.mock('@baylet/dev/backend/devBackend', () => ({}))
jest.mock('@baylet/dev/backend/localDatabase', () => ({}))

/** The real backend on a fresh database, for the tests of one file. */
export const world = {}

let server

beforeAll(async () => {
  server = launch([process.execPath, '--import', 'tsx', require.resolve('./serveWorld')])
  const url = await server.listening()
  Object.assign(world, { url, ...peopleOf(url) })
})

afterAll(async () => {
  server.child.stdin.end()
  await server.ended
})
