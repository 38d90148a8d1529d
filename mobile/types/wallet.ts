export interface WalletPayment {
  providerRef: string
  status: 'pending' | 'paid' | 'failed'
}

/** The result proves nothing by itself: the app reports the reference, and the server asks the provider. */
export interface Wallet {
  /** `amount` is in minor units. */
  createPayment(bookingId: string, amount: number): Promise<WalletPayment>
}
