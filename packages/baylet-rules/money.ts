import type { Booking, Takings } from '@baylet/types'
import { memoize } from './memoize'

const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ')
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ')

/** By ISO 4217. What Intl says changes between its releases, so the phone and the server could disagree. */
export const decimalsOf = (currency: string): number => {
  if (NO_DECIMALS.includes(currency)) {
    return 0
  }
  return THREE_DECIMALS.includes(currency) ? 3 : 2
}

const currencyFormat = memoize((locale: string, currency: string, fraction: 'always' | 'none') => {
  const decimals = fraction === 'none' ? 0 : decimalsOf(currency)
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  })
})

export const toMajor = (amount: number, currency: string): number => amount / 10 ** decimalsOf(currency)

export const formatMoney = (amount: number, currency: string, locale: string): string =>
  currencyFormat(locale, currency, 'always').format(toMajor(amount, currency))

/** Drops the decimals of a whole amount, for tight places. */
export const formatMoneyBriefly = (amount: number, currency: string, locale: string): string => {
  const major = toMajor(amount, currency)
  return currencyFormat(locale, currency, Number.isInteger(major) ? 'none' : 'always').format(major)
}

/** Major units with a decimal point and nothing else, as a form field or a spreadsheet takes them. */
export const plainMoney = (amount: number, currency: string): string =>
  toMajor(amount, currency).toFixed(decimalsOf(currency))

/** Reads typed major units. A thousands separator is refused, since "1,500" could be either of two amounts. */
export const parseMoney = (
  typed: string,
  currency: string,
): number | 'required' | 'money' | 'decimals' | 'noDecimals' => {
  const text = typed.trim().replace(/^\p{Sc}\s*|\s*\p{Sc}$/u, '')
  if (!text) {
    return 'required'
  }
  if (!/^[\d.,]+$/.test(text) || !/\d/.test(text)) {
    return 'money'
  }
  const decimals = decimalsOf(currency)
  const [whole, fraction = '', ...rest] = text.split(/[.,]/)
  if (rest.length > 0 || fraction.length > decimals) {
    return decimals === 0 ? 'noDecimals' : 'decimals'
  }
  return Number(whole + fraction.padEnd(decimals, '0'))
}

export const cashDueOf = (
  booking: Pick<Booking, 'paymentMethod' | 'status' | 'totalPrice' | 'cashReceived'>,
): number =>
  booking.paymentMethod === 'cash' && booking.status !== 'cancelled' ? booking.totalPrice - booking.cashReceived : 0

/** What a host has really got: neither cash that is due, nor refunds. */
export const takenOf = ({ wallet, cashReceived }: Takings): number => wallet + cashReceived
