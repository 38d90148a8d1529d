import { dropDatabase, ensureDatabase } from '@baylet/dev/backend/localDatabase'
import { openLocalWallet } from '@baylet/dev/backend/localWallet'
import { freshDatabaseUrl } from '../../support/world'

export const openSandbox = async () => {
  const url = freshDatabaseUrl()
  await ensureDatabase(url)
  const wallet = await openLocalWallet(url, 'EUR')
  return {
    provider: wallet,
    currency: 'EUR',
    pay: wallet.pay,
    close: () => wallet.close().then(() => dropDatabase(url)),
  }
}
