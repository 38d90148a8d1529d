import type { Booking } from '@baylet/types'
import type { ReactNode } from 'react'
import Button, { type ButtonProps } from '@/components/ui/Button'
import { useConfirm } from '@/context/ConfirmContext'
import { useAction } from '@/hooks/useAction'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import { call } from '@/services/apiClient'

/** Sends the amount that it showed, so that the server can refuse if the driver has extended meanwhile. */
const MarkCashButton = ({ booking, ...look }: Partial<ButtonProps> & { booking: Booking }): ReactNode => {
  const { id, cashDue, currency, driverName, plate } = booking
  const confirm = useConfirm()
  const mark = useAction((amount: number) => call('markCash', { id, body: { amount } }), { toast: t('cash.marked') })
  const price = format.money(cashDue, currency)
  const ask = (): void =>
    confirm({
      title: t('cash.title', { price }),
      body: t('cash.body', { driverName, plate }),
      action: t('cash.confirm'),
      onConfirm: () => mark.run(cashDue),
    })
  return (
    <Button {...look} needsServer icon="payments" label={t('cash.mark', { price })} busy={mark.busy} onPress={ask} />
  )
}

export default MarkCashButton
