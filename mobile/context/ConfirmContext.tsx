import { createContext, use } from 'react'
import { t } from '@/lang/i18n'

export interface Question {
  title: string
  body: string
  action: string
  /** The way out; "Cancel" by default. */
  keep?: string
  danger?: boolean
  onConfirm(): void
}

export const ConfirmContext = createContext<(question: Question) => void>(() => {})

export const useConfirm = (): ((question: Question) => void) => use(ConfirmContext)

export const deletion = (name: string, body: string, onConfirm: () => void): Question => ({
  title: t('common.deleteNamed', { name }),
  body,
  action: t('common.delete'),
  danger: true,
  onConfirm,
})

export const discarding = (onConfirm: () => void): Question => ({
  title: t('leave.title'),
  body: t('leave.body'),
  action: t('leave.discard'),
  keep: t('leave.keep'),
  danger: true,
  onConfirm,
})
