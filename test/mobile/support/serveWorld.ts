import { startWorld } from '../../support/world'

// Its input closes when the test is done with it, or dies.
void startWorld().then(({ port, stop }) => {
  console.log(JSON.stringify({ port }))
  process.stdin.on('end', stop).resume()
})
