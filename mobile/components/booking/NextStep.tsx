import { allows, MINUTE } from '@baylet/rules'
import type { Booking } from '@baylet/types'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import Button from '@/components/ui/Button'
import { useConfirm } from '@/context/ConfirmContext'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import type { Navigation } from '@/types/navigation'

interface NextStepProps {
  booking: Booking
  now: number
  small?: boolean
  onPay(): void
}

/** The one thing that the driver of a live booking does next. */
const NextStep = ({ booking, now, small, onPay }: NextStepProps): ReactNode => {
  const navigation = useNavigation<Navigation>()
  const confirm = useConfirm()
  const shared = { small, needsServer: true, grow: true, icon: 'qr-code-scanner' } as const
  const scan = (action: 'checkIn' | 'checkOut'): void => navigation.navigate('Scanner', { id: booking.id, action })

  if (allows(booking, 'pay', now)) {
    const label = t('pay.amount', { price: format.money(booking.totalPrice, booking.currency) })
    return <Button {...shared} icon="account-balance-wallet" label={label} onPress={onPay} />
  }
  if (allows(booking, 'check_out', now)) {
    const left = Date.parse(booking.endAt) - now
    const onConfirm = (): void => scan('checkOut')
    const question = {
      title: t('booking.earlyTitle'),
      body: t(booking.cashDue > 0 ? 'booking.earlyBodyCash' : 'booking.earlyBody', {
        time: format.duration(left),
        price: format.money(booking.cashDue, booking.currency),
      }),
      action: t('booking.checkOut'),
      onConfirm,
    }
    return (
      <Button {...shared} label={t('booking.checkOut')} onPress={left > MINUTE ? () => confirm(question) : onConfirm} />
    )
  }
  return (
    <Button
      {...shared}
      disabled={!allows(booking, 'check_in', now)}
      label={t('booking.checkIn')}
      onPress={() => scan('checkIn')}
    />
  )
}

export default NextStep
