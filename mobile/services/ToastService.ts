import type { ReactNode } from 'react'
import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'

export type ToastKind = 'done' | 'failed' | 'news'

const LIFETIME_MS: Record<ToastKind, number> = { done: 2500, failed: 6000, news: 10_000 }

let showing: ToastKind | undefined

export const hideNews = (): void => (showing === 'news' ? Toast.hide() : undefined)

export const show = (
  kind: ToastKind,
  message: string,
  { extra, onOpen }: { extra?: ReactNode; onOpen?(): void } = {},
): void => {
  showing = kind
  AccessibilityInfo.announceForAccessibility(message)
  Toast.show({
    type: kind,
    text1: message,
    props: { extra },
    visibilityTime: LIFETIME_MS[kind],
    onPress: () => {
      Toast.hide()
      onOpen?.()
    },
  })
}
