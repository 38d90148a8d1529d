import '@/native/intl'
import { registerRootComponent } from 'expo'
import type { ReactElement } from 'react'
import App from '@/App'
import { phoneAdapters } from '@/native/adapters'

// app.config.ts refuses to build without it.
const apiUrl = process.env.EXPO_PUBLIC_API_URL as string

const Baylet = (): ReactElement => <App {...phoneAdapters} apiUrl={apiUrl} />

registerRootComponent(Baylet)
