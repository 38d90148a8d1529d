import type { Locale } from '@baylet/rules'
import type { ComponentType } from 'react'
import type { MapViewProps, Position } from './map'
import type { PushChannel } from './push'
import type { Wallet } from './wallet'

export interface SecureStore {
  read(key: string): Promise<string | null>
  write(key: string, value: string): Promise<void>
  remove(key: string): Promise<void>
}

export interface Locator {
  /** Asks if it may. `blocked` means that only the phone's settings can change the answer. */
  requestPermission(): Promise<'granted' | 'denied' | 'blocked'>
  /** May reject, or never settle. With `mayAsk`, Android offers to switch its location service on. */
  current(mayAsk: boolean): Promise<Position>
  lastKnown(): Promise<Position | null>
}

/**
 * Open for as long as it is mounted. Values are what a wall clock shows, YYYY-MM-DD or HH:mm, so the phone's own
 * time zone plays no part.
 */
export interface DatePickerProps {
  mode: 'date' | 'time'
  title: string
  value: string
  min?: string
  max?: string
  onPick(value: string): void
  onDismiss(): void
}

/** What leaves the app. Each resolves quietly if the user backs out. */
export interface Outlets {
  print(html: string): Promise<void>
  sharePdf(fileName: string, html: string): Promise<void>
  shareFile(fileName: string, mediaType: string, text: string): Promise<void>
  /** Deletes the copies that sharing files has left on the phone. */
  forgetShared?(): void
  shareText(text: string): Promise<void>
  /** In the phone's own maps app. */
  openDirections(destination: Position, name: string): Promise<void>
  /** This app's page in the phone's settings. */
  openSettings(): Promise<void>
}

/** Everything that differs between a phone and anywhere else that the app runs. An entry point hands these to App. */
export interface Adapters {
  apiUrl: string
  MapView: ComponentType<MapViewProps>
  DatePicker: ComponentType<DatePickerProps>
  secureStore: SecureStore
  locator: Locator
  outlets: Outlets
  /** A local JPEG as this platform's FormData takes it. */
  toFormPart(uri: string): Promise<Blob>
  /** Called whenever the locale is settled, before anything is formatted in it. */
  loadLocale?(locale: Locale): void
  /** Without one the app offers cash. */
  wallet?: Wallet
  /** Without one, reminders arrive in the app and by e-mail. */
  push?: PushChannel
}
