export interface ProviderPayment {
  providerRef: string
  status: 'pending' | 'paid' | 'failed' | 'refunded'
  /** In minor units. */
  amount: number
  /** ISO 4217, in upper case. */
  currency: string
}

/** The server's own line to the wallet. What the app says about a payment is believed only if this confirms it. */
export interface PaymentProvider {
  /** Every payment ever made for the booking, its extensions included. */
  listPayments(bookingId: string): Promise<ProviderPayment[]>
  /** Refunds a payment in full. Resolves once the provider has accepted, and must be safe to repeat. */
  refund(providerRef: string): Promise<void>
}
