import { setScene } from '../../support/bookingScene'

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

test('an earnings export that is read in batches has one header, and its payments in order', async () => {
  await scene.sql(
    `insert into payments (method, status, amount, currency, host_id, zone_id, zone_name, local_date, created_at)
    select 'cash', 'cash_received', n * 100, 'USD', $1, $2, 'Yard', '2027-03-01', to_timestamp(n)
    from generate_series(501, 1, -1) n`,
    scene.host.id,
    scene.zone.id,
  )
  const lines = (await scene.host.call('exportEarnings')).split('\r\n').slice(1, -1)
  expect(lines).toEqual(Array.from({ length: 501 }, (_slot, at) => `2027-03-01,Yard,,,Cash,Received,${at + 1}.00,USD`))
})

test.each(['exportMe', 'exportEarnings'])('%s is the same for a client that takes no gzip', async (route) => {
  const [packed, plain] = await Promise.all(
    ['gzip', 'identity'].map((encoding) => scene.host.send(route, { headers: { 'accept-encoding': encoding } })),
  )
  expect([packed, plain].map(({ headers }) => headers.get('content-encoding'))).toEqual(['gzip', null])
  expect(plain).toMatchObject({ status: 200, body: packed.body })
})

test('bulk writes that wait their turn are all answered, also after refusals', async () => {
  const replies = await Promise.allSettled(Array.from({ length: 6 }, () => addSpots(3)))
  expect(replies.filter(({ status }) => status === 'fulfilled')).toHaveLength(1)
})
