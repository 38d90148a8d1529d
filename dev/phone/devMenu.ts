import { MINUTE, toIso } from '@baylet/rules'
import { DevSettings } from 'react-native'
import * as ClockService from '@/services/ClockService'
import { queryClient } from '@/services/queryClient'
import { callDevRoute } from '../app/callDevRoute'
import type { PaymentOutcome } from '../app/localWallet'

let outcome: PaymentOutcome = 'paid'

export const takeOutcome = (): PaymentOutcome => {
  const taken = outcome
  outcome = 'paid'
  return taken
}

export const fillDevMenu = (apiUrl: string): void => {
  DevSettings.addMenuItem('Make the next payment fail', () => {
    outcome = 'failed'
  })
  DevSettings.addMenuItem('Move the clock on 10 minutes', async () => {
    await callDevRoute(apiUrl, 'clock', { now: toIso(ClockService.serverNow() + 10 * MINUTE) })
    await queryClient.invalidateQueries()
  })
}
