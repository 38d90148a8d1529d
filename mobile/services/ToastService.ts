import type { ReactNode } from 'react'
import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'

export type ToastKind = 'done' | 'failed' | 'news'

const LIFETIME_MS: Record<ToastKind, number> = { done: 2500, failed: 6000, news: 10_000 }

let showing: ToastKind | undefined
let waitingNews: (() => void) | undefined

/** No toast is on screen any more, so news that waited gets its turn. */
export const advance = (): void => {
  const next = waitingNews
  showing = waitingNews = undefined
  next?.()
}

export const hideNews = (): void => {
  waitingNews = undefined
  if (showing === 'news') {
    Toast.hide()
  }
}

/** Replaces the toast on screen, except that news waits behind the answer to what the user did. */
export const show = (
  kind: ToastKind,
  message: string,
  { extra, onOpen }: { extra?: ReactNode; onOpen?(): void } = {},
): void => {
  if (kind === 'news' && showing && showing !== 'news') {
    waitingNews = () => show(kind, message, { extra, onOpen })
    return
  }
  showing = kind
  AccessibilityInfo.announceForAccessibility(message)
  Toast.show({
    type: kind,
    text1: message,
    props: { extra },
    visibilityTime: LIFETIME_MS[kind],
    onHide: advance,
    onPress: () => {
      Toast.hide()
      onOpen?.()
    },
  })
}
