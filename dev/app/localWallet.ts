import type { Wallet } from '../../mobile/types/wallet'
import { callDevRoute } from './callDevRoute'

export type PaymentOutcome = 'paid' | 'failed'

/** Pays into the dev backend's ledger, where the server then finds the payment. */
export const createLocalWallet = (apiUrl: string, nextOutcome: () => PaymentOutcome): Wallet => ({
  createPayment: (bookingId, amount) =>
    callDevRoute(apiUrl, 'wallet/payments', { bookingId, amount, outcome: nextOutcome() }),
})
