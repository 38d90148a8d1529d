import { PAYMENT_METHODS, type PaymentMethod } from '@baylet/types'
import { memo, type ReactNode } from 'react'
import RadioList from '@/components/choice/RadioList'
import { useAdapters } from '@/context/AdaptersContext'
import { t } from '@/lang/i18n'

const ICONS = { wallet: 'account-balance-wallet', cash: 'payments' } as const

interface MethodPickerProps {
  value: PaymentMethod
  /** Then the wallet's free cancellation is no use. */
  startsNow: boolean
  onChange(method: PaymentMethod): void
}

const MethodPicker = ({ startsNow, ...choice }: MethodPickerProps): ReactNode => {
  const { wallet } = useAdapters()
  const methods = PAYMENT_METHODS.filter((value) => wallet || value === 'cash')
  return (
    <RadioList
      label={t('pay.title')}
      options={methods.map((value) => ({
        value,
        icon: ICONS[value],
        label: t(`pay.${value}`),
        detail: startsNow && value === 'wallet' ? undefined : t(`pay.${value}Detail`),
      }))}
      {...choice}
    />
  )
}

export default memo(MethodPicker)
