import { refusalSchema, routes, successStatus } from '@baylet/types'
import { startWorld } from '../../support/world'
import { entitledTo, sampleRequest, setScene } from './scene'

const ROLES = ['guest', 'stranger', 'driver', 'host']
const QR_ROUTES = ['readQr', 'regenerateQr', 'listZoneQrs']

let world
beforeAll(async () => {
  world = await startWorld()
  await world.setClock('2030-06-03T14:00:00Z')
})
afterAll(() => world.stop())

const keptFrom = (role, name, scene) => {
  const { qr, zone, booking } = scene
  const others = ['stranger', 'driver', 'host'].filter((other) => other !== role).map((other) => scene[other])
  const mayReadNotes = role === 'host' || (role === 'driver' && routes[name].path.startsWith('/bookings/:id'))
  return [
    ...others.flatMap(({ email, accessToken }) => [email, accessToken]),
    ...(role === 'host' && QR_ROUTES.includes(name) ? [] : [qr.content.split(':')[2], qr.shortCode]),
    // A calendar file folds its lines, so a short piece is looked for.
    ...(mayReadNotes && !routes[name].gives ? [] : [zone.accessNotes.slice(-12)]),
    ...(['driver', 'host'].includes(role) ? [] : [booking.id, booking.plate]),
  ]
}

const refusalsFor = (role, name) => {
  if (role === 'guest') {
    return [401]
  }
  return name === 'removeMe' ? [409] : [403, 404]
}

test.each(Object.keys(routes))('%s lets in whom it should, leaks nothing and keeps to its schema', async (name) => {
  const route = routes[name]
  const scene = await setScene(world)
  const entitled = entitledTo(name)

  // The refused go first, while the thing is still there to be had.
  for (const role of [...ROLES.filter((each) => !entitled.includes(each)), ...entitled]) {
    const { status, body, headers } = await scene[role].send(name, await sampleRequest(name, scene, scene[role]))

    if (!entitled.includes(role)) {
      expect(refusalsFor(role, name).map((each) => `${role} ${each}`)).toContain(`${role} ${status}`)
      expect(body).toEqual(refusalSchema.parse(body))
    } else {
      expect({ role, status, code: body.code }).toEqual({ role, status: successStatus(route) })
      if (route.gives) {
        expect(headers.get('content-type')).toContain(route.gives)
      } else {
        // Parsing drops unknown keys, so this also fails on a field that the contract lacks.
        expect(body).toEqual(route.reply ? route.reply.parse(body) : '')
      }
    }

    const text = JSON.stringify([body, [...headers]])
    expect({ role, leaked: keptFrom(role, name, scene).filter((secret) => text.includes(secret)) }).toEqual({
      role,
      leaked: [],
    })
    expect(text).not.toMatch(/\$2[aby]\$|(password|code)_?hash|qr_?secret/i)
  }
})

test('guests reach only health, auth and the reads under zones and spots', () => {
  const open = Object.values(routes).filter((route) => route.access === 'guest')
  const lines = open.map(({ method, path }) => `${method} ${path}`)
  expect(lines.filter((line) => !/^(get \/(health$|zones|spots)|\w+ \/auth\/)/.test(line))).toEqual([])
})
