import { closesAt, rangeOf } from '@baylet/rules'
import type { BookingDetail } from '@baylet/types'
import type { ReactNode } from 'react'
import { spotOf } from '@/components/booking/wording'
import Sheet from '@/components/overlay/Sheet'
import AmountRow from '@/components/ui/AmountRow'
import Button from '@/components/ui/Button'
import Chip from '@/components/ui/Chip'
import Row from '@/components/ui/Row'
import Stack from '@/components/ui/Stack'
import Text from '@/components/ui/Text'
import { useBookingAction } from '@/hooks/booking/useBooking'
import { useNow } from '@/hooks/useNow'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import { call } from '@/services/apiClient'
import * as PaymentService from '@/services/PaymentService'
import * as ToastService from '@/services/ToastService'
import type { KnownBooking } from '@/types/booking'
import type { Wallet } from '@/types/wallet'

interface PaymentSheetProps {
  booking: KnownBooking
  wallet: Wallet
  onClose(): void
}

const refundsOf = ({ refundPending = 0, refundedAmount = 0 }: KnownBooking): number => refundPending + refundedAmount

/** Pays for a booking or its pending extension. Closing it keeps the hold. */
const PaymentSheet = ({ booking, wallet, onClose }: PaymentSheetProps): ReactNode => {
  const { id, walletDue = 0, holdExpiresAt, currency } = booking
  const now = useNow()
  const extension = booking.extensions?.find(({ paymentStatus }) => paymentStatus === 'pending')

  // An extension goes with its booking, if that ends first.
  const heldFor =
    Math.min(holdExpiresAt ? Date.parse(holdExpiresAt) : Infinity, closesAt(booking, extension ? 'extend' : 'pay')) -
    now

  // Also if the hold has lapsed during the payment, and taken this sheet along.
  const tell = (result: BookingDetail): BookingDetail => {
    const paid = extension ? result.endAt !== booking.endAt : result.status === 'confirmed'
    const failure = refundsOf(result) > refundsOf(booking) ? 'pay.tooLate' : 'pay.failed'
    ToastService.show(paid ? 'done' : 'failed', t(paid ? 'pay.done' : failure))
    return result
  }
  const pay = useBookingAction(() => PaymentService.pay(wallet, booking, extension).then(tell), onClose)
  const release = useBookingAction(() => call(extension ? 'dropExtension' : 'cancel', { id }), onClose)

  const price = format.money(walletDue, currency)
  const buttons = (
    <>
      <Button
        needsServer
        icon="account-balance-wallet"
        label={t('pay.amount', { price })}
        busy={pay.busy}
        disabled={release.busy || heldFor <= 0}
        onPress={pay.run}
      />
      <Button
        small
        needsServer
        look="link"
        label={t(extension ? 'extend.drop' : 'pay.release')}
        busy={release.busy}
        disabled={pay.busy}
        onPress={release.run}
      />
    </>
  )
  return (
    <Sheet busy={pay.busy} title={t('pay.wallet')} footer={buttons} onClose={onClose}>
      <Stack gap={2}>
        <Text kind="strong">{format.facts(booking.zoneName, spotOf(booking))}</Text>
        <Text kind="detail" ink="muted">
          {extension
            ? t('extend.line', { length: format.length(booking.unit, extension.addedQuantity) })
            : format.labelledRange(rangeOf(booking), booking.timeZone)}
        </Text>
      </Stack>
      <Row>
        <Chip
          icon="hourglass-top"
          label={heldFor > 0 ? t('pay.held', { time: format.duration(heldFor) }) : t('pay.lapsed')}
        />
      </Row>
      <AmountRow total label={t('payment.total')} amount={price} />
    </Sheet>
  )
}

export default PaymentSheet
