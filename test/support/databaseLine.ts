import { once } from 'node:events'
import net from 'node:net'
import { pipeline } from 'node:stream'
import pg from 'pg'

/** A way to a database that can be cut, which to its client is PostgreSQL going down. `join` connects its two ends. */
export const openLineTo = async (databaseUrl, join = (near, far) => pipeline(near, far, near, () => {})) => {
  const { host, port } = new pg.Client({ connectionString: databaseUrl })
  const sockets = []
  const relay = net.createServer((near) => {
    const far = host.startsWith('/') ? net.connect(`${host}/.s.PGSQL.${port}`) : net.connect(port, host)
    sockets.push(near, far)
    join(near, far)
  })
  const listen = (at) => once(relay.listen(at, '127.0.0.1').unref(), 'listening')
  await listen(0)
  const relayPort = relay.address().port
  const url = Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${relayPort}` })
  url.searchParams.delete('host')
  return {
    url: url.href,
    cut: () => {
      relay.close()
      sockets.forEach((socket) => socket.destroy())
    },
    mend: () => listen(relayPort),
  }
}
