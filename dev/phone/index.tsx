import '@/native/intl'
import { registerRootComponent } from 'expo'
import type { ReactElement } from 'react'
import App from '@/App'
import { phoneAdapters } from '@/native/adapters'
import { createLocalWallet } from '../app/localWallet'
import { fillDevMenu, takeOutcome } from './devMenu'
import { createNotifeeChannel } from './notifeeChannel'
import { ReminderFeed } from './ReminderFeed'

// start.ts sets it.
const apiUrl = process.env.EXPO_PUBLIC_API_URL as string
const wallet = createLocalWallet(apiUrl, takeOutcome)
const push = createNotifeeChannel()

const BayletDev = (): ReactElement => (
  <App {...phoneAdapters} apiUrl={apiUrl} wallet={wallet} push={push}>
    <ReminderFeed channel={push} />
  </App>
)

fillDevMenu(apiUrl)
registerRootComponent(BayletDev)
