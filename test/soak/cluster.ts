import { openPool } from '@baylet/backend/src/models/database'
import { dropDatabase, ensureDatabase } from '@baylet/dev/backend/localDatabase'
import { openLocalWallet } from '@baylet/dev/backend/localWallet'
import { launch, productionSettings } from '../support/instance'
import { startSmtp } from '../support/smtp'
import { freshDatabaseUrl } from '../support/world'
import { calmConditions, timeUnder } from './conditions'

const CONNECTION_NAME = 'soak_instance'

/** Two server processes on a database of their own, with a wallet and an SMTP server that can be made to fail. */
export const openCluster = async () => {
  const url = freshDatabaseUrl()
  await ensureDatabase(url)
  const [smtp, wallet, pool] = [await startSmtp(), await openLocalWallet(url, 'USD'), openPool(url, { max: 2 })]
  const named = new URL(url)
  named.searchParams.set('application_name', CONNECTION_NAME)
  const settings = {
    ...productionSettings(smtp),
    DATABASE_URL: named.href,
    LEDGER_URL: url,
    CURRENCY: 'USD',
    JOB_LOCK_SECONDS: '3',
    SESSION_DAYS: '365',
    MAX_UNPAID_AT_ONCE: '100',
  }
  const instances = []
  const crashes = []
  let conditions = calmConditions()

  const tell = ({ child }) => child.send(conditions, () => {})

  const start = async (index) => {
    const instance = launch(
      [process.execPath, '--import', 'tsx', `${__dirname}/server.ts`],
      { ...settings, CONDITIONS: JSON.stringify(conditions) },
      { stdio: ['ignore', 'pipe', 'pipe', 'ipc'] },
    )
    instances[index] = instance
    void instance.ended.then(
      ({ code, output }) => (code || !instance.child.killed) && crashes.push(output.slice(-2000)),
    )
    instance.url = await instance.listening()
    tell(instance)
  }

  const query = async (text, ...values) => (await pool.query(text, values)).rows
  const stop = (signal) => Promise.all(instances.map((instance) => instance.stop(signal)))

  return {
    smtp,
    wallet,
    crashes,
    query,
    stop,
    start: () => Promise.all([start(0), start(1)]),
    urls: () => instances.map((instance) => instance.url).filter(Boolean),
    now: () => timeUnder(conditions),
    change: (values, leap = 0) => {
      conditions = { ...conditions, timeThen: timeUnder(conditions) + leap, since: Date.now(), ...values }
      instances.forEach(tell)
    },
    killAndReplace: (index) => instances[index].stop('SIGKILL').then(() => start(index)),
    cutConnections: () =>
      query(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = $1',
        CONNECTION_NAME,
      ),
    close: async () => {
      await stop('SIGKILL')
      await Promise.all([smtp.stop(), wallet.close(), pool.end()])
      await dropDatabase(url)
    },
  }
}
