import { gzipSync } from 'node:zlib'
import { fillPath, routes } from '@baylet/types'
import fc from 'fast-check'
import supertest from 'supertest'
import { startWorld } from '../../support/world'
import { entitledTo, photoForm, sampleRequest, setScene, smallJpeg } from './scene'

const SEED = Number(process.env.INPUT_SEED ?? 1)
const RUNS_PER_FIELD = Number(process.env.INPUT_RUNS ?? 15)

const NIL = '00000000-0000-0000-0000-000000000000'
const oddNumber = fc.constantFrom(
  0,
  1,
  -1,
  0.5,
  90,
  -90,
  180,
  -180,
  1e8,
  2 ** 31,
  2 ** 53 - 1,
  -(2 ** 53 - 1),
  1e308,
  5e-324,
)
const oddText = fc.constantFrom(
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\uD800',
    '%',
    '_',
    '\\',
    "';--",
    '%{limit}',
    '$&',
    ':* & !(',
    '__proto__',
    '🚗',
    'ß',
    'ﷺ'.repeat(20),
  ],
  ...['x'.repeat(3000), '9'.repeat(20), 'A99999999999999999', 'NaN', 'Infinity', '1e999', '24:00', NIL],
)
const oddTime = fc.constantFrom(
  ...['0000-01-01T00:00:00Z', '2000-01-01T00:00:00+23:59', '2199-12-31T23:59:59.999999-23:59', '2030-02-30T00:00:00Z'],
  ...['2030-06-30T23:59:60Z', '+275760-09-13T00:00:00Z', '2000-01-01', '2199-12-31', '2000-01', '2199-12', 'infinity'],
)
const scalar = fc.oneof(
  oddNumber,
  oddText,
  oddTime,
  fc.constantFrom(null, undefined, true, false),
  fc.string({ unit: 'binary' }),
)
const anything = fc.oneof(
  { weight: 5, arbitrary: scalar },
  fc.array(scalar, { maxLength: 3 }),
  fc.jsonValue({ maxDepth: 3 }),
)
const cursor = fc
  .tuple(fc.array(scalar, { minLength: 1, maxLength: 3 }), fc.option(fc.nat(2), { freq: 3 }))
  .map(([key, idAt]) => (idAt === null ? key : key.toSpliced(idAt + 1, 0, NIL)))
  .map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'))

/** Half of the values are of the field's own kind, so that they get past the schema. */
const valuesFor = (field, sample) => {
  if (field === 'cursor') {
    return fc.oneof({ weight: 5, arbitrary: cursor }, anything)
  }
  if (/At$|^(from|to|date|month)$/.test(field)) {
    return fc.oneof(oddTime, anything)
  }
  return fc.oneof(
    typeof sample === 'number' || /price|amount|radius|^l(at|ng)$/i.test(field) ? oddNumber : oddText,
    anything,
  )
}

const asText = (value) => (typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed()

const inputsOf = (route) => [
  ...[...route.path.matchAll(/:(\w+)/g)].map(([, field]) => ['path', field]),
  ...['query', 'body'].flatMap((part) =>
    Object.keys(route[part] ? route[part].shape : {}).map((field) => [part, field]),
  ),
  ...(route.idempotent ? [['headers', 'idempotency-key']] : []),
]

const withValue = (request, part, field, value) => {
  if (part === 'path') {
    return { ...request, [field]: asText(value) }
  }
  if (part === 'body' && request.body instanceof URLSearchParams) {
    return { body: new URLSearchParams({ ...Object.fromEntries(request.body), [field]: asText(value) }) }
  }
  const sent = { body: value, query: asText(value), headers: encodeURIComponent(asText(value)) }[part]
  return { ...request, [part]: { ...request[part], [field]: sent } }
}

const JSON_TYPE = { 'content-type': 'application/json' }
const BROKEN_REQUESTS = [
  [JSON_TYPE, '{"cut":'],
  [JSON_TYPE, 'null'],
  [JSON_TYPE, '{"__proto__":{"a":1},"email":{"toString":1},"quantity":1e999}'],
  [JSON_TYPE, `{"ids":${'['.repeat(20_000)}${']'.repeat(20_000)}}`],
  [JSON_TYPE, JSON.stringify({ name: 'x'.repeat(110_000) })],
  [{ 'content-type': 'application/json; charset=none', 'accept-language': 'fr-ZZZZ-x;q=x,,*' }, '{}'],
  [{ 'content-type': 'text/plain', 'content-encoding': 'gzip', 'accept-language': 'en-__proto__' }, 'plain'],
  [{ 'content-type': 'text/plain', 'content-encoding': 'gzip' }, gzipSync(Buffer.alloc(1e6))],
  [{ 'content-type': 'application/x-www-form-urlencoded' }, 'email=%ff&email=%00&email[a]=1'],
  [{ 'content-type': 'multipart/form-data' }, 'no boundary'],
  [
    { 'content-type': 'multipart/form-data; boundary=b' },
    '--b\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\ncut',
  ],
  [{ ...JSON_TYPE, authorization: 'Bearer e30.e30.' }, '{}'],
]

let world
beforeAll(async () => {
  world = await startWorld()
  await world.setClock('2030-06-03T14:00:00Z')
})
afterAll(() => world.stop())

test.each(Object.keys(routes))('%s never answers 5xx', async (name) => {
  const route = routes[name]
  const scene = await setScene(world)
  const caller = scene[entitledTo(name).at(-1)]
  let sample = await sampleRequest(name, scene, caller)
  const failures = []
  const note = (input, { status }) =>
    status >= 500 && failures.push({ status, input: JSON.stringify(input).slice(0, 200) })

  let seed = SEED * 1e5 + Object.keys(routes).indexOf(name) * 100
  for (const [part, field] of inputsOf(route)) {
    for (const value of fc.sample(valuesFor(field, sample[part]?.[field]), { seed: seed++, numRuns: RUNS_PER_FIELD })) {
      const reply = await caller.send(name, withValue(sample, part, field, value))
      note([part, field, value], reply)
      if (reply.status === 201) {
        sample = await sampleRequest(name, scene, caller)
      }
    }
  }

  const send = (path) => supertest(world.url)[route.method](path).set('authorization', `Bearer ${caller.accessToken}`)
  const path = `${fillPath(route.path, sample)}?${new URLSearchParams(sample.query)}`
  for (const [headers, body] of BROKEN_REQUESTS) {
    note(
      [headers, body],
      await send(path)
        .set(headers)
        .send(route.body || route.takes ? body : undefined),
    )
  }
  for (const odd of [route.path.replace(/:\w+/g, '%E0%A4%A'), `${path}&limit=1&limit=2&cursor[a]=%ff&lat=1&q=%`]) {
    note(odd, await send(odd))
  }
  expect(failures).toEqual([])
})

test('a damaged photo is stored or refused', async () => {
  const { host, spot } = await setScene(world)
  const jpeg = await smallJpeg()
  for (const [at, byte] of fc.sample(fc.tuple(fc.nat(jpeg.length - 1), fc.nat(255)), {
    seed: SEED,
    numRuns: RUNS_PER_FIELD,
  })) {
    for (const damaged of [jpeg.with(at, byte), jpeg.subarray(0, at)]) {
      expect([200, 422]).toContain((await host.send('putPhoto', { id: spot.id, body: photoForm(damaged) })).status)
    }
  }
})
