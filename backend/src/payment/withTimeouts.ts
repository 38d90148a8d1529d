import type { PaymentProvider } from './PaymentProvider'

const TIMEOUT_MS = 10_000

const inTime = <Result>(call: Promise<Result>): Promise<Result> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new DOMException('The wallet did not answer', 'TimeoutError')), TIMEOUT_MS)
    call.then(resolve, reject).finally(() => clearTimeout(timer))
  })

/** A provider that hangs must not hold up a request, a deadline or a shutdown. */
export const withTimeouts = (provider: PaymentProvider): PaymentProvider => ({
  listPayments: (bookingId) => inTime(provider.listPayments(bookingId)),
  refund: (providerRef) => inTime(provider.refund(providerRef)),
})
