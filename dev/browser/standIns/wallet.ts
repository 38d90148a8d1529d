import { useSyncExternalStore } from 'react'
import { createLocalWallet, type PaymentOutcome } from '../../app/localWallet'
import { settings } from '../settings'

const KEY = 'baylet.preview.nextPayment'

const read = (): PaymentOutcome => (localStorage.getItem(KEY) === 'failed' ? 'failed' : 'paid')

const subscribe = (listener: () => void): (() => void) => {
  addEventListener(KEY, listener)
  return () => removeEventListener(KEY, listener)
}

export const setNextPayment = (outcome: PaymentOutcome): void => {
  localStorage.setItem(KEY, outcome)
  dispatchEvent(new Event(KEY))
}

export const useNextPayment = (): PaymentOutcome => useSyncExternalStore(subscribe, read)

export const wallet = createLocalWallet(settings.apiUrl, () => {
  const outcome = read()
  setNextPayment('paid')
  return outcome
})
