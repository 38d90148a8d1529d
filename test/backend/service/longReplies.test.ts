import { setScene } from '../booking/scene'

const scene = setScene()

const addSpots = (count) =>
  scene.host.call('addSpots', { body: { ...scene.spot, firstLabel: 'B1', lastLabel: `B${count}` } })

test('a long reply is compressed, if the client accepts that', async () => {
  await addSpots(199)
  const list = (limit, encoding) =>
    scene.host.send('listOwnSpots', { query: { limit }, headers: { 'accept-encoding': encoding } })
  const replies = await Promise.all([
    list(200, 'br, gzip'),
    list(200, 'identity'),
    list(200, 'gzip;q=0'),
    list(5, 'gzip'),
  ])
  expect(replies.map(({ headers }) => headers.get('content-encoding'))).toEqual(['gzip', null, null, null])
  expect(replies[0].body.items).toHaveLength(200)
  expect(replies[0].body).toEqual(replies[1].body)
})

test.each([250, 501])('an export that is read in batches holds each of %i spots once', async (count) => {
  await addSpots(count - 1)
  const { spots } = await scene.host.call('exportMe')
  expect([spots.length, new Set(spots.map(({ id }) => id)).size]).toEqual([count, count])
  expect(spots).toContainEqual(scene.spot)
})
