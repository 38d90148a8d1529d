import { createSmtpMailer, readSettings, runUntilStopped, startServer } from '@baylet/backend/src/server'
import { openLocalWallet } from '@baylet/dev/backend/localWallet'
import { timeUnder } from './conditions'

let conditions = JSON.parse(process.env.CONDITIONS)
process.on('message', (next) => (conditions = next))
process.on('disconnect', () => process.exit())

/** A `deaf` wallet does as it is asked, and its answer is lost. */
const unreliable = (call) => async (argument) => {
  const { wallet } = conditions
  const result = wallet !== 'down' && (await call(argument))
  if (wallet !== 'up') {
    throw new Error('No answer')
  }
  return result
}

void runUntilStopped(async () => {
  const settings = readSettings(process.env)
  const { listPayments, refund } = await openLocalWallet(process.env.LEDGER_URL, settings.CURRENCY)
  const wallet = { listPayments: unreliable(listPayments), refund: unreliable(refund) }
  return startServer({ settings, mailer: createSmtpMailer(settings), wallet, clock: () => timeUnder(conditions) })
}).then(() => process.disconnect())
